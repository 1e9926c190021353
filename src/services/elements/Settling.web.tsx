import type { ReactElement } from 'react';
import { domElement } from './domElement';
import type { SettlingProps } from './Settling';

export function Settling({ duration, isWaiting, style, ...props }: SettlingProps): ReactElement {
  const motion = { animationDuration: `${duration}ms`, animationPlayState: isWaiting ? 'paused' : 'running' };
  return domElement('div', 'view settling', { ...props, style: [style, motion] });
}
