import type { ReactElement } from 'react';
import { View } from 'react-native';
import { boxParagraphs } from '../../utils/reader/boxes';
import { useRoom } from '../common/useLayout';
import type { Guide } from './Guide';
import { Line } from './Line';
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
  return (
    <View>
      {lines.map((line) => (
        <Line key={line.place} {...rest} line={line} size={size} isCentered />
      ))}
    </View>
  );
}
