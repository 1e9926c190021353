import { useState, type ReactElement } from 'react';
import { useClipsOnShow } from '../../providers/FeedbackProvider';
import { SPACE } from '../../providers/theme';
import { themedStyles } from '../../providers/ThemeProvider';
import { getLine } from '../../services/catalogue/catalogue';
import { announce } from '../../services/feedback/screenReader';
import type { WordForm } from '../../utils/course/course';
import { Appear } from '../common/Appear';
import { FRAME_INSET } from '../common/Frame';
import { fittedSize, HebrewText } from '../common/HebrewText';
import { Tappable } from '../common/Tappable';
import { StageFrame, StageView } from '../exercise/StageView';
import { Status, type StatusLine } from '../exercise/Status';
import { useOnArrival } from '../exercise/useOnArrival';
import { StepFooter, StepHelper, type StepProps } from './StepFooter';
import { useReadAlong } from '../common/useReadAlong';

const MAX_SIZE = 76;
const MIN_SIZE = 34;
const INSTRUCTION: StatusLine = { text: 'Read it aloud. Tap a word for help.', icon: 'book-open-variant' };

/** A line to read. Each word says itself and its meaning when tapped. */
export function LineStep({ lineId, stage, onNext }: StepProps & { lineId: string }): ReactElement {
  const styles = useStyles();
  const { words, meaning, transliteration } = getLine(lineId);
  const { lit, say } = useReadAlong(words.map(({ audioAsset }) => [audioAsset]));
  useClipsOnShow(words.map(({ audioAsset }) => audioAsset));
  const [status, setStatus] = useState(INSTRUCTION);
  useOnArrival(() => announce(INSTRUCTION.text));

  const explain = (reading: string, sense: string): void => {
    setStatus({ text: `${reading}\n“${sense}”`, icon: 'translate', color: 'ink' });
    announce(sense);
  };
  const tapWord = (word: WordForm, index: number): void => {
    say([index]);
    explain(word.transliteration, word.meaning);
  };

  // A line needs the width, so on a sideways phone too its help stands below it.
  const column = { ...stage, isSplit: false };
  const width = stage.width - 2 * FRAME_INSET;
  const limit = Math.max(MIN_SIZE, Math.min(MAX_SIZE, stage.height * 0.11, width / 5));
  const size = Math.min(...words.map(({ hebrew }) => fittedSize(hebrew, width, limit)));
  const help = { width: stage.width, height: Math.max(48, stage.height * 0.2) };
  return (
    <>
      <StageView
        stage={column}
        framed={
          <StageFrame stage={column}>
            <Appear style={styles.line}>
              {words.map((word, index) => (
                <Tappable
                  key={index}
                  testID="line-word"
                  onPress={() => tapWord(word, index)}
                  style={[styles.word, index === lit && styles.lit]}
                >
                  <HebrewText size={size} color={index === lit ? 'accent' : 'ink'}>
                    {word.hebrew}
                  </HebrewText>
                </Tappable>
              ))}
            </Appear>
          </StageFrame>
        }
      >
        <Status line={status} box={help} fontScale={stage.fontScale} />
      </StageView>
      <StepFooter onPress={onNext}>
        <StepHelper icon="volume-high" name="Listen" onPress={() => say(words.map((_, index) => index))} />
        <StepHelper icon="translate" name="Show the translation" onPress={() => explain(transliteration, meaning)} />
      </StepFooter>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  line: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: SPACE.xs,
    maxWidth: '100%',
  },
  word: { alignItems: 'center', justifyContent: 'center' },
  lit: { backgroundColor: colors.selected },
}));
