import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useAppSelector, useAppStore } from '../../providers/storeHooks';
import { selectPlace, selectText } from '../../services/store/textSelectors';
import type { CourseText } from '../../utils/course/course';
import type { OwnText } from '../../utils/progress/textRecords';
import { boxParagraphs, wordsIn } from '../../utils/reader/boxes';
import { PAGE_END } from '../../utils/reader/pageMap';
import { passagesOf } from '../../utils/reader/passages';
import { titleOf } from '../../utils/reader/title';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { useHushOnLeaving } from '../common/useHushOnLeaving';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { Ending } from './Ending';
import { Page } from './Page';
import { ReaderControls } from './ReaderControls';
import { Spread, useBookSize, useSpread } from './Spread';
import { useEnding, VERDICTS } from './useEnding';
import { useGuide } from './useGuide';
import type { PageView } from './usePageScroll';
import { usePlace } from './usePlace';
import { useRows } from './useRows';
import { ByRuleNote, Hint, WordHelp } from './WordHelp';

interface Props {
  text: CourseText | OwnText;
  onReadAgain: () => void;
}

/** One reading of a text, from the saved place to its end. */
function Reader({ text, onReadAgain }: Props): ReactElement {
  const store = useAppStore();
  const { textWidth, textHeight } = useSpread();
  const size = useBookSize(textHeight);
  const bundled = 'kind' in text ? text : undefined;

  const [{ passages, words, savedWord }] = useState(() => {
    const passages = passagesOf(text);
    const words = passages.flatMap(({ paragraphs }) => wordsIn(paragraphs));
    const saved = selectPlace(store.getState(), text.id);
    const savedWord = saved ? (words.find(({ place }) => place >= saved) ?? words.at(-1)) : undefined;
    return { passages, words, savedWord };
  });
  const guide = useGuide(words, savedWord);
  const { scrolledTo, finish } = usePlace(text.id, words, guide);
  const ending = useEnding(text, guide, finish);
  const page = useRef<PageView>(null);
  const [showsTranslation, setShowsTranslation] = useState(false);
  const [isUnpointed, setUnpointed] = useState(false);
  useHushOnLeaving();

  const isCentered = bundled?.kind === 'words';
  const rows = useRows(passages, { width: textWidth / size, isCentered, showsTranslation, isUnpointed });
  const { question, verdict } = ending;
  const listen = (): void => {
    const place = page.current?.place();
    if (question && place === PAGE_END)
      guide.listen(wordsIn(boxParagraphs(question.prompt.hebrew, text.hebrew.length)));
    else guide.listen(words, place);
  };
  // Scrolling back from the end has given the text a place again.
  const readAgain = (): void => {
    finish();
    onReadAgain();
  };
  return (
    <Screen
      title={titleOf(text)}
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
          <WordHelp guide={guide}>
            {verdict ? <AppText centered>{VERDICTS[verdict]}</AppText> : <Hint>Tap a word for help.</Hint>}
            {!bundled && <ByRuleNote />}
          </WordHelp>
        }
        controls={
          <ReaderControls
            guide={guide}
            onListen={listen}
            onNext={verdict === 'right' ? ending.moveOn : undefined}
            isUnpointed={passages.some(({ unpointed }) => unpointed) ? isUnpointed : undefined}
            onUnpointed={setUnpointed}
          />
        }
      >
        <Page
          ref={page}
          rows={rows}
          size={size}
          height={textHeight}
          isCentered={isCentered}
          guide={guide}
          endingStep={ending.step}
          onScrolledTo={scrolledTo}
        >
          <Ending
            text={text}
            state={ending}
            size={size}
            guide={guide}
            showsTranslation={showsTranslation}
            onReadAgain={readAgain}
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
