import { MARK } from '../../src/utils/hebrew/hebrewText';
import { penStroke, type Point } from './penStroke';
import type { Drawing } from './redraw';

// Paths are in font units: 1000 to the em, with y upward from the baseline.

const line = (from: Point, to: Point): string => `M ${from} C ${from} ${to} ${to}`;

/**
 * What a lone vowel sits on: a small, open box in a hairline, which marks a letter's place. A ring would pass for
 * samekh, and the usual circle of dots would hide the vowel's own.
 */
export function carrier(middle: number): Drawing {
  const [left, right, top, bottom] = [middle - 185, middle + 185, 530, 90];
  const [across, down] = [80, 90];
  const corner = (x: number, y: number, toX: number, toY: number): Point[][] => [
    penStroke(line([x, y], [x + toX, y]), 10),
    penStroke(line([x, y], [x, y + toY]), 10),
  ];
  return {
    outlines: [
      ...corner(left, top, across, -down),
      ...corner(right, top, -across, -down),
      ...corner(left, bottom, across, down),
      ...corner(right, bottom, -across, down),
    ],
    anchors: { [MARK.kamatz]: [middle, 0] },
  };
}

const PEN = 86;

/** Lamed, final pe and final tsadi all start with this loop on the line, and rise from its right side. */
const FOOT_LOOP = 'M 350,345 C 215,400 75,330 75,180 C 75,85 130,28 200,28 C 310,28 345,200 365,450';
const HEAD_LOOP = `${FOOT_LOOP} C 380,640 385,900 540,900 C 620,900 660,840 650,770 C 638,680 530,625 400,625`;

/** Playpen Sans draws ל נ ף ץ in a style of its own. Here they have the shapes that schools teach. */
export const SCHOOL_LETTERS: Record<string, Drawing> = {
  ל: {
    outlines: [penStroke(`${FOOT_LOOP} C 380,640 385,850 495,850 C 530,850 555,830 570,800`, PEN)],
    advance: 560,
    anchors: { [MARK.kamatz]: [215, 0], [MARK.dagesh]: [207, 195] },
  },
  // Playpen's own vav leaves no room for shuruk's dot, which runs into the next letter.
  ו: {
    outlines: [penStroke('M 212,546 C 215,400 212,200 205,28', PEN)],
    advance: 335,
    anchors: {
      [MARK.kamatz]: [200, 0],
      [MARK.dagesh]: [70, 290],
      [MARK.holam]: [212, 605],
      [MARK.holamForVav]: [80, 605],
    },
  },
  נ: {
    outlines: [penStroke('M 305,546 C 312,440 318,330 312,220 C 305,80 230,28 75,28', PEN)],
    advance: 425,
    anchors: { [MARK.kamatz]: [205, 0], [MARK.dagesh]: [150, 290], [MARK.holam]: [150, 590] },
  },
  ף: { outlines: [penStroke(`${HEAD_LOOP} C 270,625 160,625 85,555`, PEN)], advance: 700 },
  ץ: { outlines: [penStroke(`${HEAD_LOOP} C 250,625 140,720 140,880`, PEN)], advance: 700 },
};
