import { SPACE, TYPE } from '../../providers/theme';
import type { Option } from '../../utils/exercise/exercise';
import { fitsBox, fittingScale, type Box } from './fitText';
import { cells, OPTION_INSET } from './optionGrid';
import type { Stage } from './useStage';

const MAX_SPEAKER = 72;
/** Of the stage's height. */
const SHARE = 0.44;

export interface SoundGrid {
  /** The buttons lie one above another, for readings that are too long to stand side by side. */
  isStacked: boolean;
  cell: Box;
  height: number;
  speakerSize: number;
  variant: 'reading' | 'body';
  maxScale: number;
}

/** Lays Say's buttons out in a square, with room for their readings, so that no button moves when those appear. */
export function soundGrid(options: Option[], stage: Stage): SoundGrid {
  const readings = options.map(({ said }) => said.reading);
  const allFit = (variant: SoundGrid['variant'], box: Box): boolean =>
    readings.every((reading) => fitsBox(reading, variant, box, 1));
  const underSpeaker = ({ width, height }: Box): Box => ({
    width: width - 2 * OPTION_INSET,
    height: Math.max(TYPE.reading.lineHeight, height * 0.45),
  });

  const square = cells(stage, options.length, options.length === 3 ? 3 : 2, SHARE);
  // A sideways phone has no height for four rows.
  const isStacked = !stage.isSplit && !allFit('body', underSpeaker(square[0]));
  const [cell, height] = isStacked ? cells(stage, options.length, 1, SHARE) : square;
  const speakerSize = Math.min(MAX_SPEAKER, Math.floor(cell.height * (isStacked ? 0.7 : 0.45)));
  const besideSpeaker = { width: cell.width - 2 * (speakerSize + SPACE.m), height: cell.height - SPACE.xs };
  const box = isStacked ? besideSpeaker : underSpeaker(cell);
  const variant = allFit('reading', box) ? 'reading' : 'body';
  const maxScale = fittingScale(readings, variant, box, stage.fontScale);
  return { isStacked, cell, height, speakerSize, variant, maxScale };
}
