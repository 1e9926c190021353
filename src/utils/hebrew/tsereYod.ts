import { LISTED, listed } from './listedWords';
import { firstVerdict, type Row } from './wordShape';

const SILENT_YOD_WORDS = listed(LISTED.silentYod, (shape) => shape.replace('ēy', 'ēy_'));

/** In these shapes _ follows the yod in question. */
export const SILENT_YOD_ROWS: Row<boolean>[] = [
  ['A listed word', SILENT_YOD_WORDS, true, 'רֵיקָם כֵּיף'],
  ['Before resh or a guttural, where full spelling adds it', 'ēy_[rʾḥʿ]V', true, 'רֵיחַ שֵׁירוּת'],
];

/** After tsere a yod makes "ey", but for these. `shape` has _ after the yod. */
export const isSilentYod = (shape: string): boolean => firstVerdict(shape, SILENT_YOD_ROWS) ?? false;
