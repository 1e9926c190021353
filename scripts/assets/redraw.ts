import { create, type Font } from 'fontkit';
import subsetFont from 'subset-font';
import type { Point } from './penStroke';

export interface Drawing {
  outline: Point[];
  advance?: number;
  /** Where a mark's own anchor goes. The marks that attach as it does move with it. */
  anchors?: Record<string, Point>;
}

type Drawings = Record<string, Drawing>;

/** The parts of the font's tables that fontkit parses but has no types for. */
interface Tables {
  directory: { tables: Record<'glyf' | 'loca' | 'head' | 'hmtx' | 'maxp', { offset: number }> };
  loca: { offsets: number[] };
  GPOS: { lookupList: { toArray(): { subTables: (MarkToBase & { extension?: MarkToBase })[] }[] } };
}

interface MarkToBase {
  markCoverage: Coverage;
  baseCoverage: Coverage;
  markArray: { class: number }[];
  baseArray: ({ _startOffset: number } | null)[][];
}

interface Coverage {
  glyphs?: number[];
  rangeRecords?: { start: number; end: number }[];
}

const [ON_CURVE, OVERLAPS] = [0x01, 0x40];

function int16s(values: number[]): Buffer {
  return Buffer.from(Int16Array.from(values).buffer).swap16();
}

/** A TrueType glyph of one contour. Its points are control points, which rounds the corners between them. */
function encodeGlyph(outline: Point[]): Buffer {
  const [xs, ys] = [outline.map(([x]) => x), outline.map(([, y]) => y)];
  const steps = (values: number[]): number[] => values.map((value, index) => value - (values[index - 1] ?? 0));
  return Buffer.concat([
    int16s([1, Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys), outline.length - 1, 0]),
    Buffer.from(outline.map((_, index) => (index === 0 ? ON_CURVE | OVERLAPS : 0))),
    int16s([...steps(xs), ...steps(ys)]),
  ]);
}

function covered({ glyphs, rangeRecords = [] }: Coverage): number[] {
  return (
    glyphs ?? rangeRecords.flatMap(({ start, end }) => Array.from({ length: end - start + 1 }, (_, n) => start + n))
  );
}

function markTables({ GPOS }: Tables): MarkToBase[] {
  const subTables = GPOS.lookupList.toArray().flatMap((lookup) => lookup.subTables);
  return subTables.map((table) => table.extension ?? table).filter((table) => 'baseArray' in table);
}

function moveAnchor(file: Buffer, tables: MarkToBase[], letterId: number, markId: number, place: Point): void {
  const othersAnchors = tables.flatMap(({ baseArray, baseCoverage }) =>
    baseArray.filter((_, index) => covered(baseCoverage)[index] !== letterId).flat(),
  );
  for (const { markCoverage, baseCoverage, markArray, baseArray } of tables) {
    const mark = markArray[covered(markCoverage).indexOf(markId)];
    const anchor = mark && baseArray[covered(baseCoverage).indexOf(letterId)]?.[mark.class];
    if (!anchor) continue;
    if (othersAnchors.some((other) => other?._startOffset === anchor._startOffset))
      throw new Error(
        `Glyph ${letterId} shares its anchor for mark ${markId}, so moving it would move another letter's mark.`,
      );
    int16s(place).copy(file, anchor._startOffset + 2);
  }
}

/** Puts a table's new contents at the end of the file, and points the directory at them. */
function withTable(file: Buffer, tag: string, table: Buffer): Buffer {
  const longer = Buffer.concat([file, table]);
  const entry = longer.indexOf(tag);
  longer.writeUInt32BE(file.length, entry + 8);
  longer.writeUInt32BE(table.length, entry + 12);
  return longer;
}

/** A TrueType font with some characters drawn anew. All else stays, their anchors too unless a drawing moves them. */
export function redraw(source: Buffer, drawings: Drawings): Promise<Buffer> {
  const font = create(source) as Font & Tables;
  const { glyf, head, hmtx, maxp } = font.directory.tables;
  const idOf = (character: string): number => font.glyphForCodePoint(character.charCodeAt(0)).id;
  const { offsets } = font.loca;
  const glyphs = offsets
    .slice(1)
    .map((end, id) => source.subarray(glyf.offset + (offsets[id] ?? 0), glyf.offset + end));
  const file = Buffer.from(source);

  for (const [character, { outline, advance, anchors = {} }] of Object.entries(drawings)) {
    const id = idOf(character);
    glyphs[id] = encodeGlyph(outline);
    const leftBearing = Math.min(...outline.map(([x]) => x));
    int16s([advance ?? font.getGlyph(id).advanceWidth, leftBearing]).copy(file, hmtx.offset + 4 * id);
    const mostPoints = maxp.offset + 6;
    file.writeUInt16BE(Math.max(outline.length, file.readUInt16BE(mostPoints)), mostPoints);
    for (const [mark, place] of Object.entries(anchors)) moveAnchor(file, markTables(font), id, idOf(mark), place);
  }

  const starts = glyphs.reduce((all, { length }, id) => [...all, (all[id] ?? 0) + length], [0]);
  // The new "loca" has 32-bit offsets.
  file.writeInt16BE(1, head.offset + 50);
  const loca = Buffer.from(Uint32Array.from(starts).buffer).swap32();
  // HarfBuzz writes the file out afresh, aligned and with true checksums.
  return subsetFont(withTable(withTable(file, 'loca', loca), 'glyf', Buffer.concat(glyphs)), '', {
    keepAllGlyphs: true,
    preserveNameIds: LICENCE_NAMES,
  });
}

/** The entries of a font's name table that hold its licence. */
export const LICENCE_NAMES = [13, 14];
