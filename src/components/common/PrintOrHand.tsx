import type { ReactElement } from 'react';
import { Handwriting } from './Handwriting';
import { HebrewText } from './HebrewText';

interface Props {
  hebrew: string;
  size: number;
  isHandwritten?: boolean;
}

export function PrintOrHand({ hebrew, size, isHandwritten }: Props): ReactElement {
  return isHandwritten ? <Handwriting hebrew={hebrew} size={size} /> : <HebrewText size={size}>{hebrew}</HebrewText>;
}
