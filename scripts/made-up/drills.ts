import { course } from '../../src/services/catalogue/course';
import { firstOf } from '../../src/utils/exercise/choosing';
import type { Cell } from '../../src/utils/exercise/grid';
import { knownSigns, type Known } from '../../src/utils/exercise/known';
import { findSign, signsOf, syllableOf, type Sign } from '../../src/utils/exercise/signs';
import { MARK } from '../../src/utils/hebrew/hebrewText';
import { isUsable, layoutOf } from './nearMisses';
import { chanceOf, ranked } from './ranking';
import { canEndWord, isHataf, SOFT, takesDageshFirst } from './swaps';
import { spellingOf } from './syllableParts';
import type { Table } from './table';
import { squareOf } from './wordTables';

function syllable(onset: Sign, vowel: Sign, coda: Sign | undefined, isFirst: boolean): Cell | undefined {
  if (!syllableOf(course, onset, vowel) || (isFirst && SOFT.includes(onset.text))) return undefined;
  const bare = { lead: '', leadSound: '', rest: '', restSound: '', vowelSound: vowel.sound };
  const hasPlainDagesh = isFirst && takesDageshFirst(onset);
  const hebrew = spellingOf({ ...bare, onset, hasPlainDagesh, vowel, coda, codaHasShva: coda?.text === 'ך' });
  return { hebrew, ipa: onset.sound + vowel.sound + (coda?.sound ?? '') };
}

const ATTEMPTS = 300;

/** An open syllable and a closed one, as in גָּמָל, with `sign` in one of the two places that vary. */
export function drillOf(known: Known, sign: Sign, salt: string): Table | undefined {
  const signs = knownSigns(known).filter(({ text }) => text !== MARK.shva);
  const consonants = signs.filter(({ role }) => role === 'consonant');
  const vowels = signs.filter((other) => other.role === 'vowel' && (other === sign || !isHataf(other)));
  const slots = [consonants, vowels, consonants, vowels.filter((vowel) => !isHataf(vowel)), signs.filter(canEndWord)];
  const open = slots.flatMap((slot, index) => (slot.includes(sign) ? index : []));
  // A vowel is best asked in the second syllable.
  const homes = sign.role === 'vowel' ? open.slice(-1) : open;

  return firstOf(Array(ATTEMPTS).keys(), (attempt) => {
    const key = `${sign.skill} ${salt} ${attempt}`;
    const home = homes[Math.floor(chanceOf(key) * homes.length)];
    const [onset, vowel, second, secondVowel, coda] = slots.map((slot, index) =>
      index === home ? sign : ranked(slot, ({ skill }) => key + index + skill)[0],
    );
    const start = onset && vowel && syllable(onset, vowel, undefined, true);
    const end = second && secondVowel && coda && syllable(second, secondVowel, coda, false);
    if (!start || !end || home === undefined) return undefined;
    const text = { hebrew: start.hebrew + end.hebrew, ipa: `${start.ipa}ˈ${end.ipa}` };
    if (!isUsable(known, text)) return undefined;
    const layout = layoutOf(text);
    const place = layout.places.find((each) => each.sign === sign && each.tile === (home < 2 ? 0 : 1));
    return place && squareOf(known, layout, { place, isStrict: true });
  });
}

const CLOSED_ONSETS = ['c_bet', 'c_mem', 'c_lamed'];
const CLOSED_VOWELS = ['v_patach', 'v_hirik'];

/** Every letter that can end a word against every other, so that any mix-up with a final can be asked. */
export function closedTables(everything: Known): Table[] {
  const codas = signsOf(course).filter(canEndWord);
  return CLOSED_ONSETS.map((skill) => ({
    rows: codas.map((coda) => coda.skill),
    columns: CLOSED_VOWELS,
    cells: codas.flatMap((coda) =>
      CLOSED_VOWELS.map((vowelSkill) => {
        const [onset, vowel] = [findSign(course, skill), findSign(course, vowelSkill)];
        const cell = onset && vowel && syllable(onset, vowel, coda, true);
        return cell && isUsable(everything, cell) ? cell : undefined;
      }),
    ),
  }));
}
