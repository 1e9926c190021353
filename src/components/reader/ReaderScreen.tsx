import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useAppSelector, useAppStore } from '../../providers/storeHooks';
import { afterPaint } from '../../services/platform/afterPaint';
import { selectPlace, selectText } from '../../services/store/textSelectors';
import type { CourseText } from '../../utils/course/course';
import type { OwnText } from '../../utils/progress/textRecords';
import { wordsIn } from '../../utils/reader/boxes';
import { passagesOf } from '../../utils/reader/passages';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { useHushOnLeaving } from '../common/useHushOnLeaving';
import { useLayout } from '../common/useLayout';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { Ending } from './Ending';
import { Page } from './Page';
import { ReaderControls } from './ReaderControls';
import { Spread, useSpread } from './Spread';
import { useGuide } from './useGuide';
import { indexAt, usePlace } from './usePlace';
import { useSetPassages } from './useSetPassages';
import { Hint, WordHelp } from './WordHelp';

const BOOK_SIZE = { phone: 30, tablet: 38 };
/** Large text stops growing where a line would hold less than this many ems, or the view fewer than three lines. */
const LEAST = { width: 4.5, height: 5 };
const NO_PICTURES: string[] = [];

function useBookSize(): number {
  const { isTablet, fontScale } = useLayout();
  const { textWidth, textHeight } = useSpread();
  const usual = BOOK_SIZE[isTablet ? 'tablet' : 'phone'];
  const most = Math.max(usual, Math.min(textWidth / LEAST.width, textHeight / LEAST.height));
  return Math.floor(Math.min(most, usual * Math.max(1, fontScale)));
}

interface Props {
  text: CourseText | OwnText;
  onReadAgain: () => void;
}

/** One reading of a text, from the saved place to its end. */
function Reader({ text, onReadAgain }: Props): ReactElement {
  const store = useAppStore();
  const { textWidth, helpWidth } = useSpread();
  const size = useBookSize();
  const bundled = 'kind' in text ? text : undefined;

  const [{ passages, words, firstWord }] = useState(() => {
    const passages = passagesOf(text);
    const words = passages.flatMap(({ paragraphs }) => wordsIn(paragraphs));
    const saved = selectPlace(store.getState(), text.id);
    return { passages, words, firstWord: saved ? words[indexAt(words, saved)] : undefined };
  });
  const guide = useGuide(firstWord);
  const place = usePlace(text.id, words, guide);
  const [showsTranslation, setShowsTranslation] = useState(false);
  const [isUnpointed, setUnpointed] = useState(false);
  const [endingStep, setEndingStep] = useState(0);

  useHushOnLeaving();
  useEffect(() => afterPaint(() => guide.prepare(firstWord ?? words[0])), [guide, firstWord, words]);

  const isCentered = bundled?.kind === 'words';
  const pictures = bundled?.pictures ?? NO_PICTURES;
  const set = useSetPassages(passages, {
    width: textWidth / size,
    pictures,
    isCentered,
    showsTranslation,
    isUnpointed,
  });
  return (
    <Screen
      title={text.title}
      trailing={
        bundled ? (
          <Button
            kind={showsTranslation ? 'filled' : 'plain'}
            role="switch"
            aria-checked={showsTranslation}
            aria-label="Show the translation"
            icon="translate"
            onPress={() => setShowsTranslation(!showsTranslation)}
          />
        ) : (
          <Button
            kind="plain"
            icon="pencil-outline"
            aria-label="Edit this text"
            onPress={() => router.navigate(`/read/edit/${text.id}`)}
          />
        )
      }
    >
      <Spread
        help={
          <WordHelp guide={guide} width={helpWidth}>
            <Hint>Tap a word for help.</Hint>
            {!bundled && (
              <AppText variant="caption" color="fadedInk" centered>
                The readings of your own texts are worked out by rule, and a few will be wrong.
              </AppText>
            )}
          </WordHelp>
        }
        controls={
          <ReaderControls
            guide={guide}
            onListen={place.listen}
            isUnpointed={passages.some(({ unpointed }) => unpointed) ? isUnpointed : undefined}
            onUnpointed={setUnpointed}
          />
        }
      >
        <Page
          passages={set}
          size={size}
          isCentered={isCentered}
          guide={guide}
          endingStep={endingStep}
          onScrolledTo={place.scrolledTo}
        >
          <Ending
            text={text}
            size={size}
            guide={guide}
            showsTranslation={showsTranslation}
            step={endingStep}
            onStep={setEndingStep}
            onFinish={place.finish}
            onReadAgain={onReadAgain}
          />
        </Page>
      </Spread>
    </Screen>
  );
}

export function ReaderScreen({ textId }: { textId: string }): ReactElement {
  const text = useAppSelector((state) => selectText(state, textId));
  const [round, setRound] = useState(0);
  if (!text) return <NotFoundScreen />;
  // Reading again, or an edit, starts the reader afresh.
  return <Reader key={`${round} ${text.hebrew}`} text={text} onReadAgain={() => setRound(round + 1)} />;
}
