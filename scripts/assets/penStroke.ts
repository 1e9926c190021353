export type Point = [x: number, y: number];

const STEPS = 10;

function onCurve([start, first, second, end]: [Point, Point, Point, Point], t: number): Point {
  const mix = (axis: 0 | 1): number =>
    (1 - t) ** 3 * start[axis] +
    3 * (1 - t) ** 2 * t * first[axis] +
    3 * (1 - t) * t ** 2 * second[axis] +
    t ** 3 * end[axis];
  return [mix(0), mix(1)];
}

/** Points along an SVG path of the form "M x,y C x,y x,y x,y C …". */
function pointsAlong(path: string): Point[] {
  const controls = [...path.matchAll(/(-?\d+),(-?\d+)/g)].map(([, x, y]): Point => [Number(x), Number(y)]);
  const points = controls.slice(0, 1);
  for (let index = 0; index + 3 < controls.length; index += 3) {
    const curve = controls.slice(index, index + 4) as [Point, Point, Point, Point];
    for (let step = 1; step <= STEPS; step += 1) points.push(onCurve(curve, step / STEPS));
  }
  return points;
}

/** The left edge of the stroke, then its round end. */
function edgeAndCap(points: Point[], radius: number): Point[] {
  return points.flatMap(([x, y], index) => {
    const [fromX, fromY] = points[index - 1] ?? [x, y];
    const [toX, toY] = points[index + 1] ?? [x, y];
    const left = Math.atan2(toY - fromY, toX - fromX) + Math.PI / 2;
    const turns = index === points.length - 1 ? [0, 1, 2, 3, 4, 5] : [0];
    return turns.map((turn): Point => {
      const angle = left - (turn * Math.PI) / 6;
      return [Math.round(x + radius * Math.cos(angle)), Math.round(y + radius * Math.sin(angle))];
    });
  });
}

/** The clockwise outline that a round pen leaves along `path`. It overlaps itself where the path crosses. */
export function penStroke(path: string, penWidth: number): Point[] {
  const points = pointsAlong(path);
  return [...edgeAndCap(points, penWidth / 2), ...edgeAndCap([...points].reverse(), penWidth / 2)];
}
