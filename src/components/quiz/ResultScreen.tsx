import type { ReactElement } from 'react';
import { useFeedback } from '../../providers/FeedbackProvider';
import { useAppDispatch, useAppSelector } from '../../providers/storeHooks';
import { CORNER, SPACE } from '../../providers/theme';
import { themedStyles, useColors } from '../../providers/ThemeProvider';
import { getItem } from '../../services/catalogue/catalogue';
import type { FinishedQuiz } from '../../services/store/activeQuiz';
import { startQuiz } from '../../services/store/quizThunks';
import { itemKey } from '../../utils/course/courseItem';
import { percent } from '../../utils/quiz/scoring';
import { Appear } from '../common/Appear';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Frame } from '../common/Frame';
import { Heading } from '../common/Heading';
import Icon from '../common/Icon';
import { openMisses } from '../navigation/navigation';
import { Body, Footer, Screen } from '../common/Screen';
import { ItemRow } from '../course/ItemRow';
import { useOnArrival } from '../exercise/useOnArrival';
import { MissRow } from './MissRow';
import { QUIZ_TEXT } from './quizText';

export function ResultScreen({ quiz }: { quiz: FinishedQuiz }): ReactElement {
  const { attempt, isNewBest, questions, chosenIds } = quiz;
  const styles = useStyles();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const { announce } = useFeedback();
  const { type, scope, correct, total, missedIds, finishedAt } = attempt;
  const [firstMissed] = missedIds;
  const progress = useAppSelector((state) => state.progress);
  const justLearned = questions
    .filter(({ item }) => progress[itemKey(item)]?.learnedAt === finishedAt)
    .map(({ item }) => getItem(item.itemId));
  useOnArrival(() => announce(`Quiz finished: ${correct} of ${total} right.`));

  return (
    <Screen title={QUIZ_TEXT[type].title}>
      <Body style={styles.body}>
        <Frame style={[styles.score, !firstMissed && styles.perfect]}>
          <AppText testID="quiz-score" variant="display">{`${correct} / ${total}`}</AppText>
          <AppText variant="reading" color="fadedInk">{`${percent(attempt)}%`}</AppText>
          {isNewBest && (
            <Appear style={styles.badge}>
              <Icon name="trophy" color={colors.gilt} size={20} />
              <AppText variant="heading" color="onCover">
                New best
              </AppText>
            </Appear>
          )}
          {!firstMissed && (
            <AppText variant="lesson" color="right" centered>
              Every answer was right. Well done!
            </AppText>
          )}
        </Frame>
        {justLearned.length > 0 && <Heading>Now learned</Heading>}
        {justLearned.map((item) => (
          <ItemRow key={item.itemId} item={item} detail="Right three times in a row" />
        ))}
        {firstMissed && <Heading>Missed</Heading>}
        {questions.map(
          (question, index) =>
            missedIds.includes(question.item.itemId) && (
              <MissRow
                key={question.item.itemId}
                question={question}
                chosenIds={chosenIds.slice(index, index + 1)}
                onOpen={() => openMisses(missedIds, question.item)}
              />
            ),
        )}
      </Body>
      <Footer style={styles.actions}>
        {firstMissed && (
          <Button
            label="Review missed"
            onPress={() => openMisses(missedIds, getItem(firstMissed))}
            style={styles.action}
          />
        )}
        <Button
          testID="quiz-retry"
          kind="filled"
          label="Retry"
          onPress={() => dispatch(startQuiz(type, scope))}
          style={styles.action}
        />
      </Footer>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  body: { gap: SPACE.s },
  score: { gap: SPACE.s, paddingVertical: SPACE.xl },
  perfect: { flexGrow: 1 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: CORNER,
    backgroundColor: colors.cover,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: { flexGrow: 1 },
}));
