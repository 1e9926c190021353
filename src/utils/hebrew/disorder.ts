import { withoutUnseen } from './tokens';

const POINT = '[\\u05B0-\\u05BC\\u05C1\\u05C2\\u05C7]';
const VOWEL_BELOW = '[\\u05B1-\\u05B8]';

/** What no way of pointing gives, nor a mark that is left out. */
const OUT_OF_ORDER = new RegExp(
  [
    // A mark with no letter before it. A geresh may stand between, and a dotted circle for the letter.
    `(?:^|[^\\u0591-\\u05F4'’"\\u25CC])${POINT}`,
    // The dot of ש on another letter.
    `[א-רת][\\u05B0-\\u05BC]*[\\u05C1\\u05C2]`,
    // A vav ahead of the letter that has its dot: וסֹף, אָמְורּ.
    `(?:^|[\\u05B0-\\u05B8][\\u05BC\\u05C1\\u05C2]*)ו[א-הז-ת](?:\\u05B9|\\u05BC(?![\\u05B0-\\u05BBו]))`,
    // A vav behind the letter after its own, with that letter's vowel: קֹרוִין.
    `\\u05B9[\\u05BC\\u05C1\\u05C2]*[ב-ת]ו[\\u05B0-\\u05B8]`,
    // The same of a yod or an aleph: מֵאֵמיָתַי.
    `[\\u05B4-\\u05B6][\\u05BC\\u05C1\\u05C2]*[ב-הז-טכ-ת]י${VOWEL_BELOW}`,
    // A final letter first, as in a word that runs backwards.
    `^[ךםןףץ]${POINT}*[א-ת]`,
  ].join('|'),
);

/** A clean text has a slip or two of this kind in a thousand words. */
const MOST_SHARE = 0.03;
const FEWEST_WORDS = 2;

/** Whether so many of a text's letters and marks are out of order as copying from a PDF leaves them. */
export function isDisordered(text: string): boolean {
  const hasPoint = new RegExp(POINT);
  const words = withoutUnseen(text)
    .normalize('NFD')
    .split(/\s/)
    .filter((word) => hasPoint.test(word));
  const disordered = words.filter((word) => OUT_OF_ORDER.test(word)).length;
  return disordered >= FEWEST_WORDS && disordered > MOST_SHARE * words.length;
}
