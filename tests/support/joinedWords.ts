import { readFileSync } from 'node:fs';
import { course } from '../../src/services/catalogue/course';
import { readWord } from '../../src/utils/hebrew/readWord';
import { joinWord } from '../../src/utils/voice/joinWord';
import { pieceFilesOf } from '../../src/utils/voice/pieces';

const WORDS = ['שֶׁעָשָׂה', 'נִסִּים', 'לַאֲבוֹתֵינוּ'];

/** Words that have no card. */
export const BLESSING = { hebrew: WORDS.join(' '), ipa: WORDS.map((word) => readWord(word, course.glossary).ipa) };

/** How many samples the joined word has, by which `watchSound` names it. */
export function lengthOf(ipa: string): number {
  return joinWord(ipa, new Map(pieceFilesOf(ipa).map((name) => [name, readFileSync(`assets/voice/${name}`)]))).length;
}
