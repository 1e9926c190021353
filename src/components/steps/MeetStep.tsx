import type { ReactElement } from 'react';
import { SPACE } from '../../providers/theme';
import { getItem } from '../../services/catalogue/catalogue';
import { fullForm } from '../../utils/course/courseItem';
import { Appear } from '../common/Appear';
import { FRAME_INSET } from '../common/Frame';
import { fittedSize, HEBREW_LINE_HEIGHT, HebrewText } from '../common/HebrewText';
import { ItemForms } from '../course/ItemForms';
import { SoundSamples } from '../course/SoundSamples';
import { StageFrame, StageView } from '../exercise/StageView';
import { frameBox, type Stage } from '../exercise/useStage';
import { Explanation } from './Explanation';
import { StepFooter, StepHelper, type StepProps } from './StepFooter';
import { useIntroduction } from './useIntroduction';

const MIN_FRAME = 180;
const FRAME_SHARE = 0.58;
/** The title, three lines and a row of samples. */
const WORDS_HEIGHT = 220;
const MAX_VOWEL = 280;
/** The title and two lines. */
const VOWEL_WORDS_HEIGHT = 110;

/** A mark is small beside its placeholder, and much the same by hand, so it has the whole frame. */
function LoneVowel({ hebrew, stage }: { hebrew: string; stage: Stage }): ReactElement {
  const { width, height } = frameBox(stage, VOWEL_WORDS_HEIGHT + SPACE.xl);
  const limit = Math.min(MAX_VOWEL, (height - 2 * SPACE.m) / HEBREW_LINE_HEIGHT);
  return (
    <StageFrame stage={stage}>
      <Appear>
        <HebrewText testID="item-glyph" size={fittedSize(hebrew, width - 2 * FRAME_INSET, limit)} color="accent">
          {hebrew}
        </HebrewText>
      </Appear>
    </StageFrame>
  );
}

/** Apart from the step, which then is not drawn again as each clip starts. */
function Voice({ title, clips }: { title: string; clips: string[] }): ReactElement {
  const { listen } = useIntroduction(title, clips);
  return <StepHelper icon="volume-high" name="Listen" onPress={listen} />;
}

/** A new sign. A letter is shown in print and by hand, and says its name and then each of its sounds. */
export function MeetStep({ itemId, stage, onNext }: StepProps & { itemId: string }): ReactElement {
  const item = getItem(itemId);
  const { record } = item;
  const sounds = 'sounds' in record ? record.sounds : [];

  const { isSplit, frameWidth, height } = stage;
  return (
    <>
      <StageView
        stage={stage}
        framed={
          item.itemType === 'vowel' ? (
            <LoneVowel hebrew={item.hebrew} stage={stage} />
          ) : (
            <Appear>
              <ItemForms
                item={item}
                width={frameWidth}
                height={isSplit ? height : Math.max(MIN_FRAME, Math.min(height * FRAME_SHARE, height - WORDS_HEIGHT))}
                arrangement="beside"
              />
            </Appear>
          )
        }
      >
        <Explanation title={fullForm(item).label} text={'intro' in record ? record.intro : ''}>
          {sounds.length > 1 && (
            <SoundSamples
              samples={sounds.map(({ glyph, name, audioAsset }) => ({ hebrew: glyph, reading: name, audioAsset }))}
            />
          )}
        </Explanation>
      </StageView>
      <StepFooter onPress={onNext}>
        <Voice title={item.label} clips={[record, ...sounds].map(({ audioAsset }) => audioAsset)} />
      </StepFooter>
    </>
  );
}
