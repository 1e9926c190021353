/** A line of print, with the room that is taken above and below it, in dp. */
interface MappedRow {
  place: number;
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

/** Where each row of a page is, in dp from its top. */
export class PageMap {
  readonly height: number = 0;
  readonly rows: { index: number; offset: number; length: number; place: number; lineTop: number }[] = [];

  constructor(
    rows: MappedRow[],
    readonly lineHeight: number,
  ) {
    for (const [index, { place, above, below }] of rows.entries()) {
      const length = above + lineHeight + below;
      this.rows.push({ index, offset: this.height, length, place, lineTop: this.height + above });
      this.height += length;
    }
  }

  topOf(place: number): number {
    return place === PAGE_END ? this.height : (this.rows.findLast((row) => row.place <= place)?.lineTop ?? 0);
  }

  /** The index of the row that is at `y`, or of the nearest. */
  rowAt(y: number): number {
    return this.rows.findLast(({ offset }) => offset <= y)?.index ?? 0;
  }

  /** The place of the first line that starts at or below `y`. */
  placeBelow(y: number): number {
    return this.rows.find(({ lineTop }) => lineTop >= y)?.place ?? PAGE_END;
  }

  anchorAt(y: number, place = y > 0 ? this.placeBelow(y) : PAGE_TOP): Anchor {
    return { place, inset: y - this.topOf(place) };
  }

  offsetOf({ place, inset }: Anchor): number {
    return Math.max(0, this.topOf(place) + inset);
  }
}
