import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useFeedback } from '../../providers/FeedbackProvider';

/** Stops the sound when the screen closes or is covered, and when `subject` changes. */
export function useHushOnLeaving(subject?: unknown): void {
  const { hush } = useFeedback();
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? hush : undefined), [hush, isFocused, subject]);
}
