import type { ReactElement } from 'react';
import { domElement } from './domElement';
import type { SettlingProps } from './Settling';

export function Settling({ motion, isWaiting, style, ...props }: SettlingProps): ReactElement {
  const animation = {
    '--from': `scale(${motion.fromScale}) rotate(${motion.fromDegrees}deg)`,
    animationDuration: `${motion.duration}ms`,
    animationTimingFunction: `cubic-bezier(${motion.curve.join()})`,
    animationPlayState: isWaiting ? 'paused' : 'running',
  };
  return domElement('div', 'view settling', { ...props, style: [style, animation] });
}
