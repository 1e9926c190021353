import { SPACE, TARGET, TYPE } from '../../providers/theme';
import type { Option } from '../../utils/exercise/exercise';
import { fittedSize, HEBREW_LINE_HEIGHT } from '../common/HebrewText';
import { fitsBox, fittingScale, type Box } from './fitText';
import { CHOICE_INSET } from './useChoiceStyles';
import type { Stage } from './useStage';

/** The most of the stage's height that the options take. */
const SHARE = { words: 0.3, hebrew: 0.42, sounds: 0.44, pictures: 0.53, rows: 0.56 };
const MAX_PICTURE = 112;
const MAX_HEBREW = 84;
const GLYPH_BESIDE_LABEL = 40;

/** One size for all of a question's options, since an odd one would draw the eye. */
export interface OptionGrid {
  cell: Box;
  height: number;
  variant: 'reading' | 'body';
  maxScale: number;
  hebrewSize: number;
  pictureSize: number;
}

/** One cell of a grid that takes `share` of the stage's height, and the grid's own height. */
function cells(stage: Stage, count: number, columns: number, share: number): [Box, number] {
  const { restWidth, height, isSplit } = stage;
  const rows = Math.ceil(count / columns);
  const room = height * (isSplit ? 1 : share);
  // Two options are no taller than four.
  const tallRows = isSplit ? rows : Math.max(2, rows);
  const cellHeight = Math.max(TARGET, Math.floor((room + SPACE.s) / tallRows) - SPACE.s);
  const cell = { width: Math.floor((restWidth + SPACE.s) / columns) - SPACE.s, height: cellHeight };
  return [cell, rows * (cellHeight + SPACE.s) - SPACE.s];
}

/** Lays the options out so that all are in view, whatever the screen and the text size. */
export function optionGrid(options: Option[], stage: Stage): OptionGrid {
  const { fontScale, isSplit } = stage;
  const labels = options.flatMap(({ shows }) => shows.label ?? []);
  const spellings = options.flatMap(({ shows }) => shows.hebrew ?? []);
  const hasPictures = options.some(({ shows }) => shows.picture !== undefined);
  const glyphWidth = labels.length > 0 && spellings.length > 0 ? GLYPH_BESIDE_LABEL : 0;
  const inside = ({ width, height }: Box): Box => ({
    width: width - 2 * CHOICE_INSET - glyphWidth,
    height: height - 2 * CHOICE_INSET,
  });
  const allFit = (box: Box, scale: number): boolean => labels.every((label) => fitsBox(label, 'reading', box, scale));

  const share = hasPictures ? SHARE.pictures : labels.length === 0 ? SHARE.hebrew : SHARE.words * Math.sqrt(fontScale);
  const square = cells(stage, options.length, 2, Math.min(share, SHARE.pictures));
  const needsRows = !hasPictures && !isSplit && !allFit(inside(square[0]), fontScale);
  const rowsShare = Math.min(SHARE.rows, (options.length * (TYPE.reading.lineHeight * fontScale + 34)) / stage.height);
  const [cell, height] = needsRows ? cells(stage, options.length, 1, rowsShare) : square;

  const box = inside(cell);
  const variant = !hasPictures && allFit(box, 1) ? 'reading' : 'body';
  const labelBox = hasPictures ? { ...box, height: box.height * 0.4 } : box;
  const maxScale = fittingScale(labels, variant, labelBox, fontScale);
  const line = TYPE[variant].lineHeight * maxScale;
  const isOneLine = labels.every((label) => fitsBox(label, variant, { ...box, height: line }, maxScale));
  const hebrewLimit = Math.min(MAX_HEBREW, cell.height / HEBREW_LINE_HEIGHT - SPACE.xs);
  return {
    cell,
    height,
    variant,
    maxScale,
    hebrewSize: Math.min(...spellings.map((hebrew) => fittedSize(hebrew, glyphWidth || box.width, hebrewLimit))),
    pictureSize: Math.floor(Math.min(MAX_PICTURE, box.height - (isOneLine ? 1 : 2) * line)),
  };
}

export type SoundGrid = Pick<OptionGrid, 'cell' | 'height' | 'variant' | 'maxScale'>;

/** A reading stands below the icons in its button's corners. */
export const CORNER_ICONS_HEIGHT = 22;

/** Say's square, with room for its readings, so that no button moves when those appear. */
export function soundGrid(options: Option[], stage: Stage): SoundGrid {
  const readings = options.map(({ said }) => said.reading);
  const [cell, height] = cells(stage, options.length, 2, SHARE.sounds);
  const box = { width: cell.width - 2 * CHOICE_INSET, height: cell.height - CORNER_ICONS_HEIGHT - CHOICE_INSET };
  const variant = readings.every((reading) => fitsBox(reading, 'reading', box, 1)) ? 'reading' : 'body';
  return { cell, height, variant, maxScale: fittingScale(readings, variant, box, stage.fontScale) };
}
