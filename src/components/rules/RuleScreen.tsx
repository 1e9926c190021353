import type { ReactElement } from 'react';
import { useClipsOnShow } from '../../providers/FeedbackProvider';
import { findRule } from '../../services/catalogue/catalogue';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { Screen } from '../common/Screen';
import { useHushOnLeaving } from '../common/useHushOnLeaving';
import { useStage } from '../exercise/useStage';
import { clipOf } from '../../utils/voice/clips';
import { RuleCard } from './RuleCard';

export function RuleScreen({ ruleId }: { ruleId: string }): ReactElement {
  const stage = useStage({ hasFooter: false });
  const rule = findRule(ruleId);
  useClipsOnShow(rule?.examples.map(clipOf) ?? []);
  useHushOnLeaving();
  if (!rule) return <NotFoundScreen />;
  return (
    <Screen title="Reading rules">
      <RuleCard rule={rule} stage={stage} />
    </Screen>
  );
}
