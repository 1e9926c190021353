import { MARK } from './hebrewText';
import type { PastedWord } from './pastedWord';

/** The chanting marks that sit on the stressed syllable, and yetiv, which only a word stressed on its first can take. */
export const ON_THE_STRESS = /[\u0591\u0593-\u0597\u059A-\u059C\u059E\u059F\u05A1-\u05A8\u05AA\u05AC]/;
/** Segolta, zarqa, pashta and the telishas keep to a word's edge. Some books repeat them on the stress. */
const AT_THE_END = /[\u0592\u0598\u0599\u05A9\u05AE]/;
const TELISHA_GEDOLA = '\u05A0';
const PASHTA = '\u0599';
const ANY_ACCENT = /[\u0591-\u05AE]/;
const SHVA_OR_HATAF = /[\u05B0-\u05B3]/;

const lastIndex = (syllables: string[], test: (syllable: string) => boolean): number =>
  syllables.map(test).lastIndexOf(true);

function accented(syllables: string[]): number {
  const last = syllables.length - 1;
  const edgeMark = AT_THE_END.exec(syllables[last] ?? '')?.[0];
  const repeated = edgeMark ? lastIndex(syllables.slice(0, last), (syllable) => syllable.includes(edgeMark)) : -1;
  if (repeated >= 0) return repeated;
  const telisha = lastIndex(syllables, (syllable) => syllable.includes(TELISHA_GEDOLA));
  if (telisha > 0) return telisha;
  const marked = lastIndex(syllables, (syllable) => ON_THE_STRESS.test(syllable));
  // Pashta is always written twice when the stress isn't last, the first time often as qadma.
  if (edgeMark === PASHTA) return marked >= 0 && marked >= last - 1 ? marked : last;
  // Beside a mark at the edge, another is only a helper.
  return edgeMark || telisha === 0 ? -1 : marked;
}

/**
 * A meteg marks the stress in a verse's last word, and in prayer books wherever the stress isn't last. Anywhere else it
 * is a lesser stress, which never stands just before a last syllable unless a shva or a hataf comes between.
 */
function withMeteg(syllables: string[], { isJoined, endsVerse }: PastedWord): number {
  const last = syllables.length - 1;
  const marked = lastIndex(syllables, (syllable) => syllable.includes(MARK.meteg));
  if (isJoined || marked < 0) return -1;
  if (marked === last) return endsVerse ? marked : -1;
  return marked === last - 1 && !SHVA_OR_HATAF.test(syllables[marked]?.replace(/^[^\u05BD]*\u05BD/, '') ?? '')
    ? marked
    : -1;
}

/** The index of the syllable that a word's own marks stress, if they say. */
export function markedStress(syllables: string[], word: PastedWord): number | undefined {
  const index = syllables.some((syllable) => ANY_ACCENT.test(syllable))
    ? accented(syllables)
    : withMeteg(syllables, word);
  return index < 0 ? undefined : index;
}
