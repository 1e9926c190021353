import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TextFormScreen } from '../../../src/components/reader/TextFormScreen';

export default function EditTextRoute(): ReactElement {
  const { textId } = useLocalSearchParams<{ textId: string }>();
  return <TextFormScreen key={textId} textId={textId} />;
}
