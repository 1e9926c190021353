import { readFileSync } from 'node:fs';
import path from 'node:path';
import { transliterate } from '../../src/utils/hebrew/transliteration';
import { isRudeInEnglish, rudeEnglishInside } from './english';
import { syllableSounds } from './syllableSounds';

const listOf = (text: string): string[] => text.trim().split(/\s+/);

/** The Name, its short forms, and whatever comes close. */
const THE_NAME = /(?:^| )יה|יהו|הוה|יי/;

const LETTERS = listOf(`
  אל אלי אלה אלוה אלהים אלוהים שדי אדני אדוני אהיה צבאות השם שטן שד שדה ישו לילית
  זין זונה זנה זיון חרא חרה תחת כוס כוסית פות פין ציצי פיפי קקי קקה בולבול הומו כושי נאצי דפוק מפגר סקס זבל כלבה ישבן אנס
  אונס שתן נוד צואה קיא ערס ממזר גוי טיפש טפש דביל מת מות רצח שואה סם זרע ערום ערוה`);

/** By sound, since any spelling of these is the same aloud. */
const SOUNDS = listOf(`
  el eli ela eloa eloha elohim shaday adonay yahu yahave yehova hashem ala alla satan shed yeshu lilit baal
  zayin zain zona zonot ziyun khara takhat kus kusit pot pin tsitsi pipi kaki kaka bulbul homo kush kushi shet shat natsi dafuk mefager
  seks zevel kalba manyak shmok tusik yashvan ones anas sheten nod tsoa ars mamzer goy shiksa tipesh debil met mavet retsakh
  shoa khamas arom erva`);
const FEWEST_LETTERS_TO_COUNT_INSIDE = 4;

/** A word that ends in a name of God, as יִשְׂרָאֵל does, is never varied. */
export const holdsAName = (hebrew: string): boolean => hebrew.endsWith('אֵל');

export const lettersOf = (hebrew: string): string => hebrew.replace(/\u05BE/g, ' ').replace(/[^\u05D0-\u05EA ]/g, '');
const plain = (reading: string): string => reading.replace(/['’-]/g, '');

const excluded = readFileSync(path.join(__dirname, 'excluded.txt'), 'utf8')
  .split('\n')
  .map((line) => line.replace(/#.*/, '').trim())
  .filter(Boolean)
  .map((entry) => (/[a-z]/.test(entry) ? plain(entry).replaceAll(' ', '') : lettersOf(entry)));
const barred = new Set([...LETTERS, ...SOUNDS, ...excluded]);

interface Text {
  hebrew: string;
  ipa: string;
}

/** Whether it is, as a whole, something that the app must not show or say. */
export function isBarred({ hebrew, ipa }: Text): boolean {
  const [letters, reading] = [lettersOf(hebrew), plain(transliterate(ipa))];
  const sounds = [reading.replaceAll(' ', ''), ...reading.split(' ')];
  return (
    THE_NAME.test(letters) ||
    [letters, ...letters.split(' '), ...sounds].some((text) => barred.has(text)) ||
    sounds.some(isRudeInEnglish)
  );
}

/** A closed syllable stands out in a word, and as a tile it is heard alone. An open one is on a card of its own. */
function hasRudeSyllable(ipa: string): boolean {
  const closed = syllableSounds(ipa).filter((syllable) => !/[aeiou]$/.test(syllable));
  return closed.map(transliterate).some((syllable) => SOUNDS.includes(syllable) || isRudeInEnglish(syllable));
}

function rudePartsOf(ipa: string): string[] {
  const reading = plain(transliterate(ipa));
  return [
    ...rudeEnglishInside(reading),
    ...SOUNDS.filter((sound) => sound.length >= FEWEST_LETTERS_TO_COUNT_INSIDE && reading.includes(sound)),
  ];
}

/** Whether made-up text may be shown and played. Letters that run across syllables are let by if the real word has them. */
export function isDecent(text: Text, sourceIpa = ''): boolean {
  if (isBarred(text) || hasRudeSyllable(text.ipa)) return false;
  const parts = rudePartsOf(text.ipa);
  const own = parts.length > 0 ? rudePartsOf(sourceIpa) : [];
  return parts.every((part) => own.includes(part));
}
