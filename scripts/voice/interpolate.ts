export type Point = [position: number, value: number];

/** The value at `position` on straight lines through `points`, which are in order. Level beyond the ends. */
export function interpolate(points: Point[], position: number): number {
  const before = points.filter(([at]) => at <= position).at(-1);
  const after = points.find(([at]) => at > position);
  if (!before || !after) return (before ?? after)?.[1] ?? 0;
  return before[1] + ((after[1] - before[1]) * (position - before[0])) / (after[0] - before[0]);
}
