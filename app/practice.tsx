import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PracticeScreen } from '../src/components/course/PracticeScreen';

export default function PracticeRoute(): ReactElement {
  const { itemId } = useLocalSearchParams<{ itemId?: string }>();
  return <PracticeScreen itemId={itemId} />;
}
