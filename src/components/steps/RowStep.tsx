import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useClipsOnShow, useFeedback } from '../../providers/FeedbackProvider';
import { SPACE, TYPE } from '../../providers/theme';
import { themedStyles } from '../../providers/ThemeProvider';
import type { Utterance } from '../../utils/exercise/exercise';
import { Appear } from '../common/Appear';
import { FRAME_INSET } from '../common/Frame';
import { fittedSize, HEBREW_LINE_HEIGHT, HebrewText } from '../common/HebrewText';
import { Tappable } from '../common/Tappable';
import { placeInRow } from '../common/TileButton';
import { useReadAlong } from '../common/useReadAlong';
import { fittingScale } from '../exercise/fitText';
import { SaidReading } from '../exercise/SaidReading';
import { StageFrame, StageView } from '../exercise/StageView';
import { Status, useFrameParts, type StatusLine } from '../exercise/Status';
import { useOnArrival } from '../exercise/useOnArrival';
import { RevealFooter } from './RevealFooter';
import type { StepProps } from './StepFooter';

const MAX_SIZE = 96;
const INSTRUCTION: StatusLine = { text: 'Read aloud, from the right.', icon: 'arrow-left' };

interface Props extends StepProps {
  syllables: Utterance[];
  isPassed: boolean;
}

/** A primer's row. A syllable's sound and reading wait for a tap, so that the learner reads it first. */
export function RowStep({ syllables, stage, isPassed, onNext }: Props): ReactElement {
  const styles = useStyles();
  const { announce } = useFeedback();
  const sounds = syllables.map(({ clip }) => clip);
  const { lit, say, sayUnasked } = useReadAlong(sounds);
  useClipsOnShow(sounds);
  useOnArrival(() => announce(INSTRUCTION.text));
  const all = syllables.map((_, index) => index);
  const [shown, setShown] = useState(isPassed ? all : []);
  const hear = (indices: number[]): void => {
    setShown([...shown, ...indices]);
    sayUnasked(indices);
  };

  // The row needs the width, so on a sideways phone too its frame takes the whole stage.
  const column = { ...stage, isSplit: false, frameWidth: stage.width };
  const parts = useFrameParts(column, 0);
  // There the instruction takes one line, and the syllables get the other.
  const spare = stage.isSplit ? TYPE.body.lineHeight : 0;
  const prompt = { ...parts.prompt, height: parts.prompt.height + spare };
  const status = { ...parts.status, height: parts.status.height - spare };
  const rows = prompt.width > 1.5 * prompt.height ? 1 : 2;
  const width = Math.floor((stage.width - 2 * FRAME_INSET) / Math.ceil(syllables.length / rows));
  const readings = syllables.map(({ reading }) => reading);
  const maxScale = fittingScale(readings, 'body', { width, height: prompt.height / rows / 3 }, stage.fontScale);
  const readingHeight = TYPE.body.lineHeight * maxScale;
  const limit = Math.min(MAX_SIZE, (prompt.height / rows - readingHeight) / HEBREW_LINE_HEIGHT);
  const size = Math.min(...syllables.map(({ hebrew }) => fittedSize(hebrew, width - SPACE.s, limit)));
  return (
    <>
      <StageView
        stage={column}
        framed={
          <StageFrame stage={column}>
            <Appear style={[styles.row, { height: prompt.height }]}>
              {syllables.map((said, index) => (
                <Tappable
                  key={index}
                  testID="row-syllable"
                  aria-label={`Play ${shown.includes(index) ? said.reading : 'syllable'}, ${placeInRow(index, all.length)}`}
                  onPress={() => hear([index])}
                  style={[styles.syllable, index === lit && styles.lit, { width }]}
                >
                  <HebrewText size={size} color={index === lit ? 'accent' : 'ink'}>
                    {said.hebrew}
                  </HebrewText>
                  <View style={{ height: readingHeight }}>
                    {shown.includes(index) && <SaidReading said={said} variant="body" maxScale={maxScale} />}
                  </View>
                </Tappable>
              ))}
            </Appear>
            <Status line={INSTRUCTION} box={status} fontScale={stage.fontScale} />
          </StageFrame>
        }
      />
      <RevealFooter
        isRevealed={all.every((index) => shown.includes(index))}
        onReveal={() => hear(all)}
        onListen={() => say(all)}
        onNext={onNext}
      />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row-reverse', flexWrap: 'wrap', justifyContent: 'center', alignContent: 'center' },
  syllable: { alignItems: 'center' },
  lit: { backgroundColor: colors.selected },
}));
