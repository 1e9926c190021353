import { SPACE, TARGET } from '../../providers/theme';
import type { Option } from '../../utils/exercise/exercise';
import { fitsBox, fittingScale, type Box } from './fitText';
import type { Stage } from './useStage';

const INSET = 2 + SPACE.xs;
const MAX_SPEAKER = 72;
const TALLEST = { column: 180, row: 72 };
/** Of the stage's height. */
const SHARE = { column: 0.32, rows: 0.42 };

export interface SoundGrid {
  /** The buttons lie one above another, for readings that are too long to stand side by side. */
  isStacked: boolean;
  cell: Box;
  height: number;
  speakerSize: number;
  maxScale: number;
}

/** Lays Say's buttons out with room for their readings, so that nothing moves when those appear. */
export function soundGrid(options: Option[], { restWidth, height, isSplit, fontScale }: Stage): SoundGrid {
  const readings = options.map(({ said }) => said.reading);
  const count = options.length;
  const column = {
    width: Math.floor((restWidth + SPACE.s) / count) - SPACE.s,
    height: Math.floor(Math.min(TALLEST.column, height * (isSplit ? 1 : SHARE.column))),
  };
  const underSpeaker = { width: column.width - 2 * INSET, height: column.height * 0.4 };
  if (readings.every((reading) => fitsBox(reading, 'reading', underSpeaker, Math.min(fontScale, 1.5))))
    return {
      isStacked: false,
      cell: column,
      height: column.height,
      speakerSize: Math.min(MAX_SPEAKER, column.width / 2, column.height * 0.38),
      maxScale: fittingScale(readings, 'reading', underSpeaker, fontScale),
    };

  const share = (height * (isSplit ? 1 : SHARE.rows) + SPACE.s) / count - SPACE.s;
  const row = { width: restWidth, height: Math.floor(Math.max(TARGET, Math.min(TALLEST.row, share))) };
  const speakerSize = row.height * 0.7;
  const besideSpeaker = { width: row.width - 2 * (speakerSize + SPACE.m), height: row.height - 4 };
  return {
    isStacked: true,
    cell: row,
    height: count * (row.height + SPACE.s) - SPACE.s,
    speakerSize,
    maxScale: fittingScale(readings, 'reading', besideSpeaker, fontScale),
  };
}
