import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useClipsOnShow, useFeedback } from '../../providers/FeedbackProvider';
import { getLine } from '../../services/catalogue/catalogue';
import { boxParagraphs, wordsIn } from '../../utils/reader/boxes';
import { heightOf, type SetLine } from '../../utils/reader/typeset';
import { TOGGLE_REPEAT_MS } from '../../utils/TapRegion';
import { AppText } from '../common/AppText';
import { FOOTER_HEIGHT } from '../common/Screen';
import { Scroller } from '../common/Scroller';
import { Reading } from '../course/Reading';
import { useOnArrival } from '../exercise/useOnArrival';
import { lineHeightFor, Lines } from '../reader/Lines';
import { Spread, useSpread, type SpreadSizes } from '../reader/Spread';
import { useGuide, useGuideState } from '../reader/useGuide';
import { useTypeset } from '../reader/useTypeset';
import { Hint, WordHelp } from '../reader/WordHelp';
import { clipOf } from '../../utils/voice/clips';
import { StepFooter, StepHelper, type StepProps } from './StepFooter';

const SIZES = [72, 60, 52, 46, 40, 36, 32];
const LEAST_SIZE = 28;
/** In ems: a line holds about two words. */
const LEAST_WIDTH = 5;
/** A lesson's progress bar and its taller footer, which the reader lacks. */
const LESSON_CHROME = 32;
const INSTRUCTION = 'Read it aloud. Tap a word for help.';

/** The largest size at which all of the line is seen. */
function sizeFor(linesAt: (size: number) => SetLine[], { textWidth, textHeight }: SpreadSizes): number {
  const fits = (size: number): boolean =>
    textWidth / size >= LEAST_WIDTH && heightOf(linesAt(size)) * lineHeightFor(size) <= textHeight;
  return SIZES.find(fits) ?? LEAST_SIZE;
}

/** A line to read, on the reader's page and with its help. */
export function LineStep({ lineId, onNext }: StepProps & { lineId: string }): ReactElement {
  const { hebrew, words, meaning } = getLine(lineId);
  const { announce } = useFeedback();
  const spread = useSpread();
  const typeset = useTypeset();
  const guide = useGuide();
  const isListening = useGuideState(guide, (state) => state.isListening);
  const [showsTranslation, setShowsTranslation] = useState(false);
  useClipsOnShow(words.map(clipOf));
  useOnArrival(() => announce(INSTRUCTION));

  const paragraphs = boxParagraphs(hebrew);
  const linesAt = (size: number): SetLine[] => typeset(paragraphs, spread.textWidth / size);
  const chrome = LESSON_CHROME + (spread.isSplit ? FOOTER_HEIGHT : 0);
  const size = sizeFor(linesAt, { ...spread, textHeight: spread.textHeight - chrome });
  const translate = (): void => {
    guide.clear();
    setShowsTranslation(true);
    announce(meaning);
  };
  return (
    <>
      <Spread
        help={
          <WordHelp guide={guide} width={spread.helpWidth}>
            {showsTranslation ? (
              <>
                <AppText centered>{`“${meaning}”`}</AppText>
                <Reading ipa={words.map(({ ipa }) => ipa).join(' ')} />
              </>
            ) : (
              <Hint>{INSTRUCTION}</Hint>
            )}
          </WordHelp>
        }
      >
        <Scroller style={styles.area} contentContainerStyle={[styles.page, { width: spread.textWidth }]}>
          <Lines lines={linesAt(size)} size={size} guide={guide} isCentered />
        </Scroller>
      </Spread>
      <StepFooter onPress={onNext}>
        <StepHelper
          icon={isListening ? 'pause' : 'volume-high'}
          name={isListening ? 'Pause' : 'Listen'}
          repeatMs={TOGGLE_REPEAT_MS}
          onPress={() => (isListening ? guide.pause() : guide.listen(wordsIn(paragraphs)))}
        />
        <StepHelper icon="translate" name="Show the translation" onPress={translate} />
      </StepFooter>
    </>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  page: { flexGrow: 1, alignSelf: 'center', justifyContent: 'center' },
});
