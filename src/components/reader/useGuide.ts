import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useFeedback } from '../../providers/FeedbackProvider';
import type { PageWord } from '../../utils/reader/boxes';
import { Guide, type GuideState } from './Guide';

/** A guide that starts at `word`, and stops reading when its screen closes or is covered. */
export function useGuide(word?: PageWord): Guide {
  const feedback = useFeedback();
  const isFocused = useIsFocused();
  const [guide] = useState(() => new Guide(feedback, word));
  useEffect(() => (isFocused ? () => guide.stopListening() : undefined), [guide, isFocused]);
  return guide;
}

export function useGuideState<Part>(guide: Guide, select: (state: GuideState) => Part): Part {
  return useSyncExternalStore(guide.subscribe, () => select(guide.state));
}
