import { MARK } from '../../src/utils/hebrew/hebrewText';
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
  return { outline: penStroke(path, 18), anchors: { [MARK.kamatz]: [x, 0] } };
}

const PEN = 86;

/** Lamed, final pe and final tsadi all start with this loop on the line, and rise from its right side. */
const FOOT_LOOP = 'M 350,345 C 215,400 75,330 75,180 C 75,85 130,28 200,28 C 310,28 345,200 365,450';
const HEAD_LOOP = `${FOOT_LOOP} C 380,640 385,900 540,900 C 620,900 660,840 650,770 C 638,680 530,625 400,625`;

/** Playpen Sans draws ל נ ף ץ in a style of its own. Here they have the shapes that schools teach. */
export const SCHOOL_LETTERS: Record<string, Drawing> = {
  ל: {
    outline: penStroke(`${FOOT_LOOP} C 380,640 385,850 495,850 C 530,850 555,830 570,800`, PEN),
    advance: 560,
    anchors: { [MARK.kamatz]: [215, 0], [MARK.dagesh]: [207, 195] },
  },
  // Playpen's own vav leaves no room for shuruk's dot, which runs into the next letter.
  ו: {
    outline: penStroke('M 212,546 C 215,400 212,200 205,28', PEN),
    advance: 335,
    anchors: {
      [MARK.kamatz]: [200, 0],
      [MARK.dagesh]: [70, 290],
      [MARK.holam]: [212, 605],
      [MARK.holamForVav]: [80, 605],
    },
  },
  נ: {
    outline: penStroke('M 305,546 C 312,440 318,330 312,220 C 305,80 230,28 75,28', PEN),
    advance: 425,
    anchors: { [MARK.kamatz]: [205, 0], [MARK.dagesh]: [150, 290], [MARK.holam]: [150, 590] },
  },
  ף: { outline: penStroke(`${HEAD_LOOP} C 270,625 160,625 85,555`, PEN), advance: 700 },
  ץ: { outline: penStroke(`${HEAD_LOOP} C 250,625 140,720 140,880`, PEN), advance: 700 },
};
