import type { ReactElement } from 'react';
import { boxParagraphs } from '../../utils/reader/boxes';
import { useRoom } from '../common/useLayout';
import type { Guide } from './Guide';
import { Lines } from './Lines';
import { useTypeset } from './useTypeset';

interface Props {
  hebrew: string;
  /** Of its first word. It must be clear of the other words that `guide` can light. */
  place: number;
  size: number;
  guide: Guide;
  wordTestID: string;
}

/** A few centred words after a text, with the same help as its own. */
export function Phrase({ hebrew, place, size, ...rest }: Props): ReactElement {
  const typeset = useTypeset();
  const lines = typeset(boxParagraphs(hebrew, place), useRoom() / size);
  return <Lines {...rest} lines={lines} size={size} isCentered />;
}
