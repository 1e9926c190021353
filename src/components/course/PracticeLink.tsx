import type { ReactElement } from 'react';
import { Button } from '../common/Button';
import { openScreen } from '../navigation/navigation';

export function PracticeLink(): ReactElement {
  return <Button icon="swap-vertical" label="Syllable practice" onPress={() => openScreen('practice')} />;
}
