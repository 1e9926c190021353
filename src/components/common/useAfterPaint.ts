import { startTransition, useEffect, useState } from 'react';
import { afterPaint } from '../../services/platform/afterPaint';

/** `value`, a frame late: for whatever follows from a tap but need not be in the frame that answers it. */
export function useAfterPaint<Value>(value: Value, first = value): Value {
  const [late, setLate] = useState(first);
  useEffect(() => afterPaint(() => startTransition(() => setLate(value))), [value]);
  return late;
}
