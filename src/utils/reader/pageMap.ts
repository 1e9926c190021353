import { heightOf, type SetLine } from './typeset';

/** Lines, with the heights of whatever is drawn above and below them. */
export interface MappedPassage {
  lines: SetLine[];
  above: number;
  below: number;
}

/** A position that outlasts a new layout: so far below the top of the line that holds `place`. */
export interface Anchor {
  place: number;
  inset: number;
}

/** The places of what is above the first line and below the last. */
export const PAGE_TOP = -1;
export const PAGE_END = Infinity;

/** How many of `sorted` pass a test that holds only for some first ones. */
function countWhile<Item>(sorted: Item[], holds: (item: Item) => boolean): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (holds(sorted[middle] as Item)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Where each line of a page is, in dp from its top. */
export class PageMap {
  readonly height: number = 0;
  private readonly passages: { lines: SetLine[]; top: number }[] = [];

  constructor(
    passages: MappedPassage[],
    readonly lineHeight: number,
  ) {
    for (const { lines, above, below } of passages) {
      this.passages.push({ lines, top: this.height + above });
      this.height += above + heightOf(lines) * lineHeight + below;
    }
  }

  topOf(place: number): number {
    if (place === PAGE_END) return this.height;
    const passage = this.passages.findLast(({ lines }) => (lines[0]?.place ?? Infinity) <= place);
    if (!passage) return 0;
    const line = passage.lines[countWhile(passage.lines, (each) => each.place <= place) - 1];
    return passage.top + (line?.top ?? 0) * this.lineHeight;
  }

  /** How many of a passage's lines start above `y`. */
  linesAbove(passageIndex: number, y: number): number {
    const { lines = [], top = 0 } = this.passages[passageIndex] ?? {};
    return countWhile(lines, (line) => top + line.top * this.lineHeight < y);
  }

  /** The place of the first line that starts at or below `y`. */
  placeBelow(y: number): number {
    for (const [index, { lines }] of this.passages.entries()) {
      const line = lines[this.linesAbove(index, y)];
      if (line) return line.place;
    }
    return PAGE_END;
  }

  anchorAt(y: number): Anchor {
    const place = y < (this.passages[0]?.top ?? 0) ? PAGE_TOP : this.placeBelow(y);
    return { place, inset: y - this.topOf(place) };
  }

  offsetOf({ place, inset }: Anchor): number {
    return Math.max(0, this.topOf(place) + inset);
  }
}
