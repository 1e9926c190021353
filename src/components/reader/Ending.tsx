import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Fresh } from '../../providers/TapGuard';
import { SPACE } from '../../providers/theme';
import { themedStyles } from '../../providers/ThemeProvider';
import type { CourseText } from '../../utils/course/course';
import type { OwnText } from '../../utils/progress/textRecords';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { barScale, MaxScaleContext } from '../common/maxScale';
import { useLayout } from '../common/useLayout';
import { goBack } from '../navigation/navigation';
import type { Guide } from './Guide';
import { Phrase } from './Phrase';
import { QuestionOptions } from './QuestionOptions';
import { useSpread } from './Spread';
import type { EndingState } from './useEnding';

/** Any larger, and a question would push its pictures out of sight. */
const LARGEST_SIZE = 40;

interface Props {
  text: CourseText | OwnText;
  state: EndingState;
  size: number;
  guide: Guide;
  showsTranslation: boolean;
  onReadAgain: () => void;
}

/** The foot of a page: a story's questions, and then the offer to read it again. */
export function Ending({ text, state, size, guide, showsTranslation, onReadAgain }: Props): ReactElement {
  const styles = useStyles();
  const { height } = useLayout();
  const { textHeight } = useSpread();
  const { step, heading, question, chosenIds, rightCount, helped, choose, moveOn } = state;
  const questionCount = 'kind' in text ? text.questions.length : 0;
  const phrase = { place: text.hebrew.length, size: Math.min(size, LARGEST_SIZE), guide };

  const finish = (
    <>
      {questionCount > 0 && (
        <AppText testID="story-score" centered>{`${rightCount} of ${questionCount} right at the first try.`}</AppText>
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
              icon={questionCount > 0 ? 'arrow-right' : 'check'}
              label={questionCount > 0 ? 'Questions' : 'I’ve read it'}
              onPress={moveOn}
              style={styles.start}
            />
          ) : (
            <>
              <AppText role="heading" variant="heading" color="accent" centered>
                {heading}
              </AppText>
              {question ? (
                <>
                  <Phrase {...phrase} hebrew={question.prompt.hebrew} wordTestID="question-word" />
                  {showsTranslation && (
                    <AppText color="fadedInk" centered>
                      {question.prompt.meaning}
                    </AppText>
                  )}
                  <QuestionOptions question={question} chosenIds={chosenIds} onChoose={choose} />
                </>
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
