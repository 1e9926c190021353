import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SectionScreen } from '../../src/components/course/SectionScreen';

export default function SectionRoute(): ReactElement {
  const { sectionId } = useLocalSearchParams<{ sectionId: string }>();
  return <SectionScreen sectionId={sectionId} />;
}
