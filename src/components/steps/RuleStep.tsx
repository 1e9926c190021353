import type { ReactElement } from 'react';
import { getRule } from '../../services/catalogue/catalogue';
import { RuleCard } from '../rules/RuleCard';
import { clipOf } from '../../utils/voice/clips';
import { StepFooter, StepHelper, type StepProps } from './StepFooter';
import { useIntroduction } from './useIntroduction';

export function RuleStep({ ruleId, stage, onNext }: StepProps & { ruleId: string }): ReactElement {
  const rule = getRule(ruleId);
  const { listen, lit } = useIntroduction(rule.title, rule.examples.map(clipOf));
  return (
    <>
      <RuleCard rule={rule} stage={stage} lit={lit} />
      <StepFooter onPress={onNext}>
        <StepHelper icon="volume-high" name="Listen" onPress={listen} />
      </StepFooter>
    </>
  );
}
