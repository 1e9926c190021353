import { widthOf, type Box, type BoxParagraph } from './boxes';

// The page breaks its own lines. So it knows where every word is without drawing it, on every platform alike.

export interface SetLine {
  place: number;
  /** The empty room above it, in line heights. */
  gap: number;
  /** Part of a paragraph that is mostly English. */
  isLeftToRight: boolean;
  boxes: Box[];
}

/** In ems, on each side of a box. Two make a word space, and one holds the marks that hang over a word's edge. */
export const SIDE_ROOM = 0.22;
/** In line heights. */
export const GAP = { paragraph: 0.3, blankLine: 0.8 };
/** A word that would have to be smaller than this to fit a line is broken across lines. */
const LEAST_SCALE = 0.5;

const OTHER_LETTERS = /[A-Za-z\u00C0-\u058F]/g;
const HEBREW_LETTERS = /[\u05D0-\u05EA]/g;

export const hasOtherLetters = ({ text }: Box): boolean => text.search(OTHER_LETTERS) >= 0;

function runsLeftToRight(boxes: Box[]): boolean {
  if (boxes.find((box) => box.word ?? hasOtherLetters(box))?.word) return false;
  const text = boxes.map((box) => box.text).join('');
  return (text.match(OTHER_LETTERS)?.length ?? 0) > (text.match(HEBREW_LETTERS)?.length ?? 0);
}

/** Makes a box that is wider than `room` smaller, or else breaks it, though never before a mark. */
function fitted(box: Box, room: number): Box[] {
  const shrink = room / box.width;
  if (box.word && shrink >= LEAST_SCALE) return [{ ...box, scale: box.scale * shrink, width: room }];
  let part = { ...box, text: '', width: 0 };
  const parts = [part];
  for (const character of box.text) {
    const width = widthOf(character) * box.scale;
    if (width > 0 && part.width > 0 && part.width + width > room) {
      part = { ...box, place: part.place + part.text.length, text: '', width: 0, touches: true };
      parts.push(part);
    }
    part.text += character;
    part.width += width;
  }
  return parts;
}

/** The width of the box at `index`, with those that follow it and touch. */
function chainWidth(boxes: Box[], index: number): number {
  let width = boxes[index]?.width ?? 0;
  for (let next = index + 1; boxes[next]?.touches; next += 1) width += boxes[next]?.width ?? 0;
  return width;
}

/** A run of English is one box on its line, and so keeps its own order. */
function addBox(line: Box[], box: Box): void {
  const last = line.at(-1);
  if (!last) line.push({ ...box, touches: false });
  else if (last.word || box.word) line.push(box);
  else {
    const space = box.touches ? '' : ' ';
    const width = last.width + widthOf(space) * box.scale + box.width;
    line[line.length - 1] = { ...last, text: last.text + space + box.text, width };
  }
}

function breakLines(whole: Box[], lineWidth: number): Box[][] {
  const room = lineWidth - 2 * SIDE_ROOM;
  const boxes = whole.some(({ width }) => width > room)
    ? whole.flatMap((box) => (box.width > room ? fitted(box, room) : box))
    : whole;
  const lines: Box[][] = [];
  let line: Box[] = [];
  let used = Infinity;
  boxes.forEach((box, index) => {
    const space = box.touches ? 0 : 2 * SIDE_ROOM;
    if (used + space + (box.touches ? box.width : chainWidth(boxes, index)) > room) {
      line = [];
      lines.push(line);
      used = -space;
    }
    addBox(line, box);
    used += space + box.width;
  });
  return lines;
}

/** Each word alone, and each run of anything else. */
function wordByWord(boxes: Box[]): Box[][] {
  const groups: Box[][] = [];
  for (const box of boxes) {
    const group = groups.at(-1);
    if (group && !group[0]?.word && !box.word) group.push(box);
    else groups.push([box]);
  }
  return groups;
}

function setLines(paragraphs: BoxParagraph[], toLines: (boxes: Box[]) => Box[][]): SetLine[] {
  const lines: SetLine[] = [];
  let gap = 0;
  for (const { boxes: all, endsInBlankLine } of paragraphs) {
    const isLeftToRight = runsLeftToRight(all);
    for (const boxes of toLines(all)) {
      lines.push({ place: boxes[0]?.place ?? 0, gap, isLeftToRight, boxes });
      gap = 0;
    }
    gap = GAP[endsInBlankLine ? 'blankLine' : 'paragraph'];
  }
  return lines;
}

/** Sets paragraphs in lines `width` ems wide. */
export function typeset(paragraphs: BoxParagraph[], width: number): SetLine[] {
  return setLines(paragraphs, (boxes) => breakLines(boxes, width));
}

/** The same, with one word to a line. */
export function typesetInColumn(paragraphs: BoxParagraph[], width: number): SetLine[] {
  return setLines(paragraphs, (boxes) => wordByWord(boxes).flatMap((group) => breakLines(group, width)));
}

/** In line heights. */
export function heightOf(lines: SetLine[]): number {
  return lines.reduce((height, { gap }) => height + gap + 1, 0);
}

/** Cuts a left-to-right line into its English, and the runs of Hebrew between, which go from right to left. */
export function runsOf(boxes: Box[]): Box[][] {
  const runs: Box[][] = [];
  boxes.forEach((box, index) => {
    const run = runs.at(-1);
    const staysInHebrew = box.word ?? (!hasOtherLetters(box) && boxes[index + 1]?.word);
    if (run?.[0]?.word && staysInHebrew) run.push(box);
    else runs.push([{ ...box, touches: false }]);
  });
  return runs;
}
