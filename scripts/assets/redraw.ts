import { create, type Font } from 'fontkit';
import subsetFont from 'subset-font';
import type { Point } from './penStroke';

export interface Drawing {
  /** Left out, the character keeps its own. */
  outlines?: Point[][];
  advance?: number;
  /** Where a mark's own anchor goes. The marks that attach as it does move with it. */
  anchors?: Record<string, Point>;
  /** For an anchor that other letters share, and so can't move: the letter whose anchor each mark takes instead. */
  anchorsOf?: Record<string, string>;
}

type Drawings = Record<string, Drawing>;

/** The parts of the font's tables that fontkit parses but has no types for. */
interface Tables {
  directory: { tables: Record<'glyf' | 'loca' | 'head' | 'hmtx' | 'maxp', { offset: number }> };
  loca: { offsets: number[] };
  GPOS: { lookupList: { toArray(): { subTables: (MarkToBase & { extension?: MarkToBase })[] }[] } };
}

interface MarkToBase {
  _startOffset: number;
  classCount: number;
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

/** A TrueType glyph. Each contour's points are control points, which rounds the corners between them. */
function encodeGlyph(outlines: Point[][]): Buffer {
  const points = outlines.flat();
  if (points.length === 0) return Buffer.alloc(0);
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  const steps = (values: number[]): number[] => values.map((value, index) => value - (values[index - 1] ?? 0));
  const ends = outlines.map((_, index) => outlines.slice(0, index + 1).flat().length - 1);
  return Buffer.concat([
    int16s([outlines.length, Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys), ...ends, 0]),
    Buffer.from(points.map((_, index) => (index === 0 ? ON_CURVE | OVERLAPS : 0))),
    int16s([...steps(xs), ...steps(ys)]),
  ]);
}

/** A "cmap" whose one subtable, of format 4, has a segment for each character. HarfBuzz will pack it. */
function encodeCharacterMap(glyphIds: Map<number, number>): Buffer {
  const codes = [...glyphIds.keys(), 0xffff].sort((a, b) => a - b);
  const deltas = codes.map((code) => (glyphIds.get(code) ?? 0) - code);
  const header = [4, 16 + 8 * codes.length, 0, 2 * codes.length, 0, 0, 0];
  const forUnicodeAndWindows = [0, 2, 0, 3, 0, 20, 3, 1, 0, 20];
  return int16s([...forUnicodeAndWindows, ...header, ...codes, 0, ...codes, ...deltas, ...codes.map(() => 0)]);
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

function borrowAnchor(file: Buffer, tables: MarkToBase[], letterId: number, markId: number, lenderId: number): void {
  for (const { _startOffset, classCount, markCoverage, baseCoverage, markArray } of tables) {
    const mark = markArray[covered(markCoverage).indexOf(markId)];
    if (!mark) continue;
    // A subtable's sixth field leads to its bases: a count, and then each one's offsets to its anchors.
    const bases = _startOffset + file.readUInt16BE(_startOffset + 10) + 2;
    const entryOf = (id: number): number => bases + 2 * (covered(baseCoverage).indexOf(id) * classCount + mark.class);
    file.writeUInt16BE(file.readUInt16BE(entryOf(lenderId)), entryOf(letterId));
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

/**
 * A TrueType font with some characters drawn anew. All else stays, their anchors too unless a drawing moves them.
 * Each key of `standIns` is a character that the font lacks, and it gets the glyph of its value.
 */
export function redraw(source: Buffer, drawings: Drawings, standIns: Record<string, string> = {}): Promise<Buffer> {
  const font = create(source) as Font & Tables;
  const { glyf, head, hmtx, maxp } = font.directory.tables;
  const idOf = (character: string): number => font.glyphForCodePoint(character.charCodeAt(0)).id;
  const { offsets } = font.loca;
  const glyphs = offsets
    .slice(1)
    .map((end, id) => source.subarray(glyf.offset + (offsets[id] ?? 0), glyf.offset + end));
  const file = Buffer.from(source);

  for (const [character, { outlines, advance, anchors = {}, anchorsOf = {} }] of Object.entries(drawings)) {
    const id = idOf(character);
    for (const [mark, lender] of Object.entries(anchorsOf))
      borrowAnchor(file, markTables(font), id, idOf(mark), idOf(lender));
    if (!outlines) continue;
    glyphs[id] = encodeGlyph(outlines);
    const points = outlines.flat();
    const leftBearing = points.length === 0 ? 0 : Math.min(...points.map(([x]) => x));
    int16s([advance ?? font.getGlyph(id).advanceWidth, leftBearing]).copy(file, hmtx.offset + 4 * id);
    // "maxp" holds the most points and the most contours that any glyph has.
    [points.length, outlines.length].forEach((count, index) => {
      const most = maxp.offset + 6 + 2 * index;
      file.writeUInt16BE(Math.max(count, file.readUInt16BE(most)), most);
    });
    for (const [mark, place] of Object.entries(anchors)) moveAnchor(file, markTables(font), id, idOf(mark), place);
  }

  const starts = glyphs.reduce((all, { length }, id) => [...all, (all[id] ?? 0) + length], [0]);
  // The new "loca" has 32-bit offsets.
  file.writeInt16BE(1, head.offset + 50);
  const loca = Buffer.from(Uint32Array.from(starts).buffer).swap32();
  const present = font.characterSet.filter((code) => code < 0xffff).map((code) => String.fromCharCode(code));
  const characters = [...present, ...Object.keys(standIns)];
  const cmap = encodeCharacterMap(new Map(characters.map((one) => [one.charCodeAt(0), idOf(standIns[one] ?? one)])));
  const tables = Object.entries({ loca, cmap, glyf: Buffer.concat(glyphs) });
  const redrawn = tables.reduce<Buffer>((longer, [tag, table]) => withTable(longer, tag, table), file);
  // HarfBuzz writes the file out afresh, aligned and with true checksums.
  return subsetFont(redrawn, '', {
    keepAllGlyphs: true,
    preserveNameIds: LICENCE_NAMES,
  });
}

/** The entries of a font's name table that hold its licence. */
export const LICENCE_NAMES = [13, 14];
