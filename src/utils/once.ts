/** Puts off `make` until its result is first wanted, and keeps that. */
export function once<Value extends object>(make: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= make());
}
