import { useEffect, useState } from 'react';
import { watchScreenReader } from '../services/feedback/screenReader';

/** Always false in a browser. */
export function useScreenReader(): boolean {
  const [isOn, setIsOn] = useState(false);
  useEffect(() => watchScreenReader(setIsOn), []);
  return isOn;
}
