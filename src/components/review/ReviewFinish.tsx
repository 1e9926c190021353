import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../providers/storeHooks';
import { useNow } from '../../providers/useNow';
import { describeSkill } from '../../services/catalogue/describeSkill';
import { selectNextReview } from '../../services/store/reviewSelectors';
import type { SkillId } from '../../utils/course/skills';
import { isPass, scoreOfOutcomes } from '../../utils/lesson/score';
import { missedSkills, strongerSkills } from '../../utils/review/reviewResult';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Heading } from '../common/Heading';
import { goHome } from '../navigation/navigation';
import { Body, Screen } from '../common/Screen';
import { FinishCover } from '../lesson/FinishCover';
import { GETS_EASIER, NOT_YET } from '../lesson/finishWords';
import { StepFooter } from '../steps/StepFooter';
import { WordShelf } from '../common/WordShelf';
import type { ReviewResult } from './useReviewRun';

/** "Again". */
const EMBLEM = 'שׁוּב';

function useWhenToComeBack(): string {
  const now = useNow();
  const days = useAppSelector((state) => selectNextReview(state, now));
  if (days === undefined) return 'Take a lesson, and what you learn will come back here.';
  return days <= 1 ? 'Come back tomorrow.' : `Come back in ${days} days.`;
}

function SkillShelf({ title, skills }: { title: string; skills: SkillId[] }): ReactElement | null {
  if (skills.length === 0) return null;
  return (
    <>
      <Heading>{title}</Heading>
      <WordShelf entries={skills.flatMap((skill) => describeSkill(skill) ?? [])} />
    </>
  );
}

function ReviewCover({ outcomes }: Pick<ReviewResult, 'outcomes'>): ReactElement {
  const comeBack = useWhenToComeBack();
  const score = scoreOfOutcomes(outcomes);
  if (score.asked === 0) return <FinishCover emblem={EMBLEM} title="That was today’s reading" message={comeBack} />;
  if (isPass(score))
    return <FinishCover emblem={EMBLEM} score={score} title="Review finished!" message={comeBack} isCelebrated />;
  return (
    <FinishCover
      emblem={EMBLEM}
      score={score}
      title={NOT_YET}
      message={`${GETS_EASIER} What you missed will come back.`}
    />
  );
}

export function ReviewFinish({ work, outcomes }: ReviewResult): ReactElement {
  return (
    <Screen title="Review">
      <View testID="lesson-done" style={styles.finish}>
        <Body>
          <ReviewCover outcomes={outcomes} />
          <SkillShelf title="Stronger now" skills={strongerSkills(work, outcomes)} />
          <SkillShelf title="To practice" skills={missedSkills(outcomes)} />
        </Body>
        <StepFooter label="Home" icon="home" onPress={goHome} />
      </View>
    </Screen>
  );
}

export function NothingDue(): ReactElement {
  return (
    <Screen title="Review">
      <Body>
        <EmptyState icon="check-circle-outline" message={`Nothing needs review now. ${useWhenToComeBack()}`}>
          <Button kind="filled" icon="home" label="Go home" onPress={goHome} />
        </EmptyState>
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({ finish: { flex: 1 } });
