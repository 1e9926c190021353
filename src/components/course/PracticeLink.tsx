import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../common/Button';

export function PracticeLink(): ReactElement {
  return <Button icon="swap-vertical" label="Syllable practice" onPress={() => router.navigate('/practice')} />;
}
