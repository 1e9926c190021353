/** A repeatable stand-in for Math.random (Lehmer's generator). */
export function seeded(seed: number) {
  let state = (seed * 2654435761) % 2147483646 || 1;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}
