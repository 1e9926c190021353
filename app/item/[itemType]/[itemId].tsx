import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ItemScreen } from '../../../src/components/course/ItemScreen';

export default function ItemRoute(): ReactElement {
  const { itemType, itemId, misses } = useLocalSearchParams<{ itemType: string; itemId: string; misses?: string }>();
  return <ItemScreen itemType={itemType} itemId={itemId} missedIds={misses?.toString()} />;
}
