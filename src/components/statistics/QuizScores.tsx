import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../providers/storeHooks';
import { SPACE } from '../../providers/theme';
import { percent, totalsByType } from '../../utils/quiz/scoring';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { QUIZ_TEXT } from '../quiz/quizText';

/** Accuracy and the best score, for each type of quiz. */
export function QuizScores(): ReactElement {
  const attempts = useAppSelector((state) => state.quizAttempts);
  const bestScores = useAppSelector((state) => state.bestScores);
  return (
    <>
      {totalsByType(attempts).map((totals) => {
        const { type, quizzes } = totals;
        const accuracy = quizzes > 0 ? percent(totals) : 0;
        const best = bestScores[type];
        const facts = [quizzes > 0 && `${quizzes} taken · ${accuracy}% accuracy`, best && `best ${best.percent}%`];
        return (
          <View key={type} accessible>
            <AppText>{QUIZ_TEXT[type].title}</AppText>
            <AppText testID={`stat-${type}`} variant="caption" color="fadedInk" style={styles.facts}>
              {facts.filter(Boolean).join(' · ') || 'Not taken yet'}
            </AppText>
            <ProgressBar fraction={accuracy / 100} />
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ facts: { marginBottom: SPACE.xs } });
