import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CategoryScreen } from '../../src/components/course/SectionScreen';

export default function CategoryRoute(): ReactElement {
  const { categoryId } = useLocalSearchParams<{ categoryId: string }>();
  return <CategoryScreen categoryId={categoryId} />;
}
