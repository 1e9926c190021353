import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReaderScreen } from '../../src/components/reader/ReaderScreen';

export default function TextRoute(): ReactElement {
  const { textId } = useLocalSearchParams<{ textId: string }>();
  return <ReaderScreen key={textId} textId={textId} />;
}
