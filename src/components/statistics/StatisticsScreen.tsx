import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../providers/storeHooks';
import { SPACE } from '../../providers/theme';
import { themedStyles } from '../../providers/ThemeProvider';
import { useNow } from '../../providers/useNow';
import { itemsByType } from '../../services/catalogue/catalogue';
import { selectFinishedLessonCount } from '../../services/store/lessonSelectors';
import { selectQuizTotals, selectTotalAnswers } from '../../services/store/selectors';
import { SECTIONS } from '../../utils/course/sections';
import { daysInARow } from '../../utils/progress/studyDays';
import { AppText } from '../common/AppText';
import { boxStyle } from '../common/boxStyle';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Panel } from '../common/Panel';
import { Body, Screen } from '../common/Screen';
import { columnsFor, useLayout } from '../common/useLayout';
import { LearnedProgress } from '../course/LearnedProgress';
import { NeedsPractice } from './NeedsPractice';
import { QuizScores } from './QuizScores';

function Figure({ value, label, testID }: { value: number; label: string; testID: string }): ReactElement {
  const styles = useStyles();
  const layout = useLayout();
  // Two or four columns, so that the four figures fill their rows.
  const { width } = columnsFor(layout, Math.max(136, layout.contentWidth / (layout.isLandscape ? 4 : 2) - SPACE.s));
  return (
    <View accessible style={[styles.figure, { width }]}>
      <AppText testID={testID} variant="title" color="accent">
        {value}
      </AppText>
      <AppText variant="caption" color="fadedInk" centered>
        {label}
      </AppText>
    </View>
  );
}

export function StatisticsScreen(): ReactElement {
  const styles = useStyles();
  const now = useNow();
  const lessonCount = useAppSelector(selectFinishedLessonCount);
  const { quizzes } = useAppSelector(selectQuizTotals);
  const answers = useAppSelector(selectTotalAnswers);
  const studyDays = useAppSelector((state) => state.studyDays);
  const hasScores = useAppSelector((state) => Object.keys(state.bestScores).length > 0);
  return (
    <Screen title="Statistics">
      <Body>
        <View style={styles.figures}>
          <Figure testID="stat-days-in-a-row" value={daysInARow(studyDays, now)} label="Days in a row" />
          <Figure testID="stat-lessons-finished" value={lessonCount} label="Lessons finished" />
          <Figure testID="stat-quizzes-taken" value={quizzes} label="Quizzes taken" />
          <Figure testID="stat-total-answers" value={answers} label="Total answers" />
        </View>
        <NeedsPractice now={now} />
        <Panel title="Quizzes">
          {hasScores ? (
            <QuizScores />
          ) : (
            <EmptyState icon="chart-box-outline" message="Take a quiz to see your statistics.">
              <Button kind="filled" label="Choose a quiz" onPress={() => router.dismissTo('/quiz')} />
            </EmptyState>
          )}
        </Panel>
        <Panel title="Course">
          {SECTIONS.map(({ id, title, itemType }) => (
            <View key={id} accessible>
              <AppText>{title}</AppText>
              <LearnedProgress items={itemsByType[itemType]} />
            </View>
          ))}
        </Panel>
      </Body>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  figure: {
    ...boxStyle(colors),
    alignItems: 'center',
    paddingVertical: SPACE.m,
    paddingHorizontal: SPACE.xs,
  },
}));
