import type { ReactElement } from 'react';
import { getLine } from '../../services/catalogue/catalogue';
import { PassageStep } from '../reader/PassageStep';
import type { StepProps } from './StepFooter';

export function LineStep({ lineId, onNext }: StepProps & { lineId: string }): ReactElement {
  const { hebrew, words, meaning } = getLine(lineId);
  const ipa = words.map((word) => word.ipa).join(' ');
  return <PassageStep hebrew={hebrew} translation={meaning} ipa={ipa} onNext={onNext} />;
}
