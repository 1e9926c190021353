import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useFeedback } from '../../providers/FeedbackProvider';
import { useAppDispatch } from '../../providers/storeHooks';
import { afterPaint } from '../../services/platform/afterPaint';
import { movePlaceIn } from '../../services/store/runThunks';
import type { ReviewPassage } from '../../utils/lesson/step';
import { quoted } from '../../utils/quoted';
import { boxParagraphs, wordsIn } from '../../utils/reader/boxes';
import { titleOf } from '../../utils/reader/title';
import { heightOf, type SetLine } from '../../utils/reader/typeset';
import { AppText } from '../common/AppText';
import { FOOTER_HEIGHT } from '../common/Screen';
import { Transliteration } from '../course/Transliteration';
import { useOnArrival } from '../exercise/useOnArrival';
import { lineHeightFor } from '../reader/Line';
import { ListenButton } from '../reader/ListenButton';
import { Page } from '../reader/Page';
import { Spread, useBookSize, useSpread } from '../reader/Spread';
import { useGuide } from '../reader/useGuide';
import type { PageView } from '../reader/usePageScroll';
import { useTypeset } from '../reader/useTypeset';
import { ByRuleNote, Hint, WordHelp } from '../reader/WordHelp';
import { StepFooter, StepHelper } from './StepFooter';

/** No more words than this are a line, which is centred, as large as can be seen whole, and heard whole. */
const LINE_WORDS = 6;
const LINE_SIZES = [72, 60, 52, 46, 40, 36, 32];
const LEAST_LINE_SIZE = 28;
/** In ems: a line holds about two words. */
const LEAST_WIDTH = 5;
/** A lesson's progress bar and its taller footer, which the reader lacks. */
const LESSON_CHROME = 32;
const INSTRUCTION = 'Read it aloud. Tap a word for help.';

interface Props extends ReviewPassage {
  /** Its reading, which is shown with the translation. */
  ipa?: string;
  instruction?: string;
  onNext: () => void;
}

/** A step that is a row of words, a line or a passage to read aloud, on the reader's page and with its help. */
export function PassageStep({
  hebrew,
  paragraphs: inText,
  title,
  translation,
  ipa,
  span,
  instruction = INSTRUCTION,
  onNext,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { announce } = useFeedback();
  const { textWidth, textHeight, isSplit } = useSpread();
  const height = textHeight - LESSON_CHROME - (isSplit ? FOOTER_HEIGHT : 0);
  const bookSize = useBookSize(height);
  const typeset = useTypeset();
  const paragraphs = inText ?? boxParagraphs(hebrew);
  const words = wordsIn(paragraphs);
  const guide = useGuide(words);
  const page = useRef<PageView>(null);
  const [showsTranslation, setShowsTranslation] = useState(false);
  useOnArrival(() => announce(instruction));
  useEffect(
    () =>
      span &&
      guide.subscribe(() => {
        const { word } = guide.state;
        if (word) afterPaint(() => dispatch(movePlaceIn(span, word.place)));
      }),
    [dispatch, guide, span],
  );

  const isLine = words.length <= LINE_WORDS;
  const linesAt = (size: number): SetLine[] => typeset(paragraphs, textWidth / size);
  const fits = (size: number): boolean =>
    textWidth / size >= LEAST_WIDTH && heightOf(linesAt(size)) * lineHeightFor(size) <= height;
  const size = isLine ? (LINE_SIZES.find(fits) ?? LEAST_LINE_SIZE) : bookSize;
  const translate = (english: string): void => {
    guide.clear();
    setShowsTranslation(true);
    announce(english);
  };
  return (
    <>
      <Spread
        help={
          <WordHelp guide={guide}>
            {showsTranslation ? (
              <>
                <AppText centered>{isLine ? quoted(translation ?? '') : translation}</AppText>
                {ipa !== undefined && <Transliteration ipa={ipa} />}
              </>
            ) : (
              <>
                <Hint>{instruction}</Hint>
                {title !== undefined && (
                  <AppText variant="caption" color="fadedInk" centered>
                    {titleOf({ title })}
                  </AppText>
                )}
                {span && <ByRuleNote />}
              </>
            )}
          </WordHelp>
        }
      >
        <Page ref={page} rows={linesAt(size)} size={size} height={height} guide={guide} isCentered={isLine} />
      </Spread>
      <StepFooter onPress={onNext}>
        <ListenButton
          guide={guide}
          kind="outlined"
          onListen={() => guide.listen(words, isLine ? 0 : page.current?.place())}
        />
        {translation !== undefined && (
          <StepHelper icon="translate" name="Show the translation" onPress={() => translate(translation)} />
        )}
      </StepFooter>
    </>
  );
}
