import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LessonScreen } from '../../src/components/lesson/LessonScreen';

export default function LessonRoute(): ReactElement {
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  return <LessonScreen lessonId={lessonId} />;
}
