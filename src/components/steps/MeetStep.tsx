import type { ReactElement } from 'react';
import { getItem } from '../../services/catalogue/catalogue';
import { fullForm } from '../../utils/course/courseItem';
import { Appear } from '../common/Appear';
import { ItemForms } from '../course/ItemForms';
import { SoundSamples } from '../course/SoundSamples';
import { StageView } from '../exercise/StageView';
import { Explanation } from './Explanation';
import { StepFooter, StepHelper, type StepProps } from './StepFooter';
import { useIntroduction } from './useIntroduction';

const MIN_FRAME = 180;
const FRAME_SHARE = 0.58;
/** The title, three lines and a row of samples. */
const WORDS_HEIGHT = 220;

/** A new sign, in print and by hand. A letter says its name, and then each of its sounds. */
export function MeetStep({ itemId, stage, onNext }: StepProps & { itemId: string }): ReactElement {
  const item = getItem(itemId);
  const { record } = item;
  const sounds = 'sounds' in record ? record.sounds : [];
  const { listen } = useIntroduction(
    item.label,
    [record, ...sounds].map(({ audioAsset }) => audioAsset),
  );
  const { isSplit, frameWidth, height } = stage;
  return (
    <>
      <StageView
        stage={stage}
        framed={
          <Appear>
            <ItemForms
              item={item}
              width={frameWidth}
              height={isSplit ? height : Math.max(MIN_FRAME, Math.min(height * FRAME_SHARE, height - WORDS_HEIGHT))}
              arrangement="beside"
            />
          </Appear>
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
        <StepHelper icon="volume-high" name="Listen" onPress={listen} />
      </StepFooter>
    </>
  );
}
