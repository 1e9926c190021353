import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFeedback } from '../../providers/FeedbackProvider';
import { Fresh } from '../../providers/TapGuard';
import { SPACE } from '../../providers/theme';
import { themedStyles } from '../../providers/ThemeProvider';
import type { CourseText } from '../../utils/course/course';
import { withoutExtras } from '../../utils/hebrew/spelling';
import type { OwnText } from '../../utils/progress/textRecords';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { barScale, MaxScaleContext } from '../common/maxScale';
import { useLayout } from '../common/useLayout';
import { goBack } from '../navigation/navigation';
import type { Guide } from './Guide';
import { Phrase } from './Phrase';
import { Question } from './Question';
import { useSpread } from './Spread';

/** The latest are kept. More would be a second text, and no warm-up. */
const MOST_HELPED = 12;
/** Any larger, and a question would push its pictures out of sight. */
const LARGEST_SIZE = 40;

interface Props {
  text: CourseText | OwnText;
  size: number;
  guide: Guide;
  showsTranslation: boolean;
  /** 0 while the text is being read, then one for each question, and one more for the finish. */
  step: number;
  onStep: (step: number) => void;
  onFinish: () => void;
  onReadAgain: () => void;
}

/** The foot of a page: a story's questions, and then the offer to read it again. */
export function Ending({
  text,
  size,
  guide,
  showsTranslation,
  step,
  onStep,
  onFinish,
  onReadAgain,
}: Props): ReactElement {
  const styles = useStyles();
  const { announce } = useFeedback();
  const { height } = useLayout();
  const { textHeight } = useSpread();
  const [rightCount, setRightCount] = useState(0);
  const [helped, setHelped] = useState('');
  const questions = 'kind' in text ? text.questions : [];
  const question = questions[step - 1];
  const phrase = { place: text.hebrew.length, size: Math.min(size, LARGEST_SIZE), guide };
  const headingOf = (at: number): string =>
    at > questions.length ? 'The end' : `Question ${at} of ${questions.length}`;

  const moveOn = (): void => {
    guide.clear();
    onStep(step + 1);
    announce(headingOf(step + 1));
    if (step < questions.length) return;
    onFinish();
    const words = questions.length > 0 ? [...guide.helped].filter(({ place }) => place < phrase.place) : [];
    setHelped([...new Set(words.map((word) => withoutExtras(word.text)))].slice(-MOST_HELPED).join(' '));
  };

  const finish = (
    <>
      {questions.length > 0 && (
        <AppText
          testID="story-score"
          centered
        >{`${rightCount} of ${questions.length} right at the first try.`}</AppText>
      )}
      {helped !== '' && (
        <>
          <AppText color="fadedInk" centered>
            These words needed help. Try them first, then read it again.
          </AppText>
          <Phrase {...phrase} hebrew={helped} wordTestID="helped-word" />
        </>
      )}
      <View style={styles.actions}>
        <Button kind="filled" icon="refresh" label="Read again" onPress={onReadAgain} style={styles.action} />
        <Button icon="check" label="Done" onPress={goBack} style={styles.action} />
      </View>
    </>
  );

  return (
    <MaxScaleContext value={barScale(height)}>
      <View style={[styles.ending, step > 0 && { minHeight: textHeight }]}>
        <View style={styles.rule} />
        <Fresh key={step}>
          {step === 0 ? (
            <Button
              testID="text-end"
              icon={questions.length > 0 ? 'arrow-right' : 'check'}
              label={questions.length > 0 ? 'Questions' : 'I’ve read it'}
              onPress={moveOn}
              style={styles.start}
            />
          ) : (
            <>
              <AppText role="heading" variant="heading" color="accent" centered>
                {headingOf(step)}
              </AppText>
              {question ? (
                <Question
                  question={question}
                  onNext={(wasRight) => {
                    if (wasRight) setRightCount(rightCount + 1);
                    moveOn();
                  }}
                >
                  <Phrase {...phrase} hebrew={question.prompt.hebrew} wordTestID="question-word" />
                  {showsTranslation && (
                    <AppText color="fadedInk" centered>
                      {question.prompt.meaning}
                    </AppText>
                  )}
                </Question>
              ) : (
                finish
              )}
            </>
          )}
        </Fresh>
      </View>
    </MaxScaleContext>
  );
}

const useStyles = themedStyles((colors) => ({
  ending: { gap: SPACE.s, paddingTop: SPACE.m, paddingBottom: SPACE.l },
  rule: { alignSelf: 'center', width: 64, height: 1, backgroundColor: colors.rule },
  start: { alignSelf: 'center', marginTop: SPACE.s },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  action: { flexGrow: 1 },
}));
