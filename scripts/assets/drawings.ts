import { MARK } from '../../src/utils/hebrewText';
import { penStroke, type Point } from './penStroke';
import type { Drawing } from './redraw';

// Paths are in font units: 1000 to the em, with y upward from the baseline.

/** A hairline ring for a lone vowel to sit on. The usual circle of dots would hide the vowel's own. */
export function carrier([x, y]: Point, radius: number): Drawing {
  const [left, right, top, bottom] = [x - radius, x + radius, y + radius, y - radius];
  const pull = Math.round(0.55 * radius);
  const path = `M ${x},${top}
    C ${x + pull},${top} ${right},${y + pull} ${right},${y} C ${right},${y - pull} ${x + pull},${bottom} ${x},${bottom}
    C ${x - pull},${bottom} ${left},${y - pull} ${left},${y} C ${left},${y + pull} ${x - pull},${top} ${x},${top}`;
  return { outline: penStroke(path, 18) };
}

const PEN = 86;

/** Lamed, final pe and final tsadi all start with this loop on the line, and rise from it. */
const FOOT_LOOP =
  'M 215,390 C 320,385 395,300 395,195 C 395,90 330,28 240,28 C 150,28 95,90 105,180 C 115,280 225,380 280,520';
const HEAD_LOOP = `${FOOT_LOOP} C 325,640 335,900 480,900 C 560,900 600,840 590,770 C 578,680 470,625 340,625`;

/** Playpen Sans draws these four in a style of its own. Here they have the shapes that schools teach. */
export const SCHOOL_LETTERS: Record<string, Drawing> = {
  ל: {
    outline: penStroke(`${FOOT_LOOP} C 320,625 335,850 450,850 C 485,850 510,830 525,800`, PEN),
    advance: 540,
    anchors: { [MARK.kamatz]: [245, 0], [MARK.dagesh]: [250, 190] },
  },
  נ: {
    outline: penStroke('M 305,546 C 312,440 318,330 312,220 C 305,80 230,28 75,28', PEN),
    advance: 425,
    anchors: { [MARK.kamatz]: [205, 0], [MARK.dagesh]: [150, 290], [MARK.holam]: [150, 590] },
  },
  ף: { outline: penStroke(`${HEAD_LOOP} C 220,625 110,610 40,540`, PEN), advance: 640 },
  ץ: { outline: penStroke(`${HEAD_LOOP} C 190,625 90,720 90,880`, PEN), advance: 640 },
};
