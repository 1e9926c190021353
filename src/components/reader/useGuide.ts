import { useEffect, useState, useSyncExternalStore } from 'react';
import { useFeedback } from '../../providers/FeedbackProvider';
import { afterPaint } from '../../services/platform/afterPaint';
import type { PageWord } from '../../utils/reader/boxes';
import { Guide, type GuideState } from './Guide';

/** A guide to `words`, which starts with `lit` lit. */
export function useGuide(words: PageWord[], lit?: PageWord): Guide {
  const feedback = useFeedback();
  const [guide] = useState(() => new Guide(feedback, lit));
  const first = lit ?? words[0];
  useEffect(() => afterPaint(() => guide.prepare(first)), [guide, first]);
  return guide;
}

export function useGuideState<Part>(guide: Guide, select: (state: GuideState) => Part): Part {
  return useSyncExternalStore(guide.subscribe, () => select(guide.state));
}
