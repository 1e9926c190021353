import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAppDispatch } from '../../providers/storeHooks';
import { CORNER, SPACE } from '../../providers/theme';
import { themedStyles, useColors } from '../../providers/ThemeProvider';
import { getItem } from '../../services/catalogue';
import type { FinishedQuiz } from '../../services/store/activeQuiz';
import { startQuiz } from '../../services/store/quizThunks';
import { percent } from '../../utils/scoring';
import { Appear } from '../common/Appear';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Frame } from '../common/Frame';
import Icon from '../common/Icon';
import { openItem } from '../common/navigation';
import { Body, Footer, Screen } from '../common/Screen';
import { ItemRow } from '../course/ItemRow';
import { QUIZ_TEXT } from './quizText';

export function ResultScreen({ quiz: { attempt, isNewBest } }: { quiz: FinishedQuiz }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const { type, scope, correct, total } = attempt;
  const missed = attempt.missedIds.map(getItem);
  const [firstMissed] = missed;
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(`Quiz finished: ${correct} of ${total} right.`),
    [correct, total],
  );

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
        {firstMissed && (
          <AppText role="heading" variant="heading" color="accent" style={styles.missed}>
            Missed
          </AppText>
        )}
        {missed.map((item) => (
          <ItemRow key={item.itemId} item={item} />
        ))}
      </Body>
      <Footer style={styles.actions}>
        {firstMissed && <Button label="Review missed" onPress={() => openItem(firstMissed)} style={styles.action} />}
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
  missed: { marginTop: SPACE.s },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: { flexGrow: 1 },
}));
