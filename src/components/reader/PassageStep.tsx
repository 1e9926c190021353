import { useRef, useState, type ReactElement } from 'react';
import { useFeedback } from '../../providers/FeedbackProvider';
import { boxParagraphs, wordsIn } from '../../utils/reader/boxes';
import { titleOf } from '../../utils/reader/title';
import { heightOf, type SetLine } from '../../utils/reader/typeset';
import { AppText } from '../common/AppText';
import { FOOTER_HEIGHT } from '../common/Screen';
import { Reading } from '../course/Reading';
import { useOnArrival } from '../exercise/useOnArrival';
import { StepFooter, StepHelper } from '../steps/StepFooter';
import { lineHeightFor } from './Line';
import { ListenButton } from './ListenButton';
import { Page } from './Page';
import { Spread, useBookSize, useSpread } from './Spread';
import { useGuide } from './useGuide';
import type { PageView } from './usePageScroll';
import { useTypeset } from './useTypeset';
import { ByRuleNote, Hint, WordHelp } from './WordHelp';

/** No more words than this are a line, which is centred, as large as can be seen whole, and heard whole. */
const LINE_WORDS = 6;
const LINE_SIZES = [72, 60, 52, 46, 40, 36, 32];
const LEAST_LINE_SIZE = 28;
/** In ems: a line holds about two words. */
const LEAST_WIDTH = 5;
/** A lesson's progress bar and its taller footer, which the reader lacks. */
const LESSON_CHROME = 32;
const INSTRUCTION = 'Read it aloud. Tap a word for help.';

interface Props {
  hebrew: string;
  /** Of the text that it comes from. */
  title?: string;
  translation?: string;
  /** Its reading, which is shown with the translation. */
  ipa?: string;
  isOwn?: boolean;
  onNext: () => void;
}

/** A step that is a line or a passage to read aloud, on the reader's page and with its help. */
export function PassageStep({ hebrew, title, translation, ipa, isOwn, onNext }: Props): ReactElement {
  const { announce } = useFeedback();
  const { textWidth, textHeight, isSplit } = useSpread();
  const height = textHeight - LESSON_CHROME - (isSplit ? FOOTER_HEIGHT : 0);
  const bookSize = useBookSize(height);
  const typeset = useTypeset();
  const paragraphs = boxParagraphs(hebrew);
  const words = wordsIn(paragraphs);
  const guide = useGuide(words);
  const page = useRef<PageView>(null);
  const [showsTranslation, setShowsTranslation] = useState(false);
  useOnArrival(() => announce(INSTRUCTION));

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
                <AppText centered>{isLine ? `“${translation}”` : translation}</AppText>
                {ipa !== undefined && <Reading ipa={ipa} />}
              </>
            ) : (
              <>
                <Hint>{INSTRUCTION}</Hint>
                {title !== undefined && (
                  <AppText variant="caption" color="fadedInk" centered>
                    {titleOf({ title })}
                  </AppText>
                )}
                {isOwn && <ByRuleNote />}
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
