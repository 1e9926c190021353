import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RuleScreen } from '../../src/components/rules/RuleScreen';

export default function RuleRoute(): ReactElement {
  const { ruleId } = useLocalSearchParams<{ ruleId: string }>();
  return <RuleScreen ruleId={ruleId} />;
}
