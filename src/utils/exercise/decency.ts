/** The Name, its short forms, and whatever comes close. */
const SACRED_LETTERS = /(?:^| )יה|יהו|הוה|יי/;

// prettier-ignore
const RUDE_LETTERS = new Set([
  'זין', 'זונה', 'זנה', 'זיון', 'חרא', 'חרה', 'תחת', 'כוסית', 'פות', 'פין', 'ציצי', 'פיפי', 'קקי', 'קקה', 'בולבול', 'הומו',
  'כושי', 'נאצי', 'דפוק', 'מפגר', 'סקס', 'זבל', 'כלבה', 'ישבן', 'אנס', 'אונס', 'שתן', 'נוד',
]);

/** By sound, since any spelling of these is rude aloud. The last rows are rude to an English speaker. */
// prettier-ignore
const RUDE_SOUNDS = new Set([
  'zayin', 'zain', 'zona', 'zonot', 'ziyun', 'khara', 'takhat', 'kus', 'kusit', 'pot', 'tsitsi', 'pipi', 'kaki', 'kaka',
  'bulbul', 'homo', 'kushi', 'natsi', 'dafuk', 'mefager', 'seks', 'zevel', 'kalba', 'manyak', 'shmok', 'tusik',
  'shit', 'fak', 'fuk', 'dik', 'kok', 'pis', 'tit', 'tits', 'fag', 'kum', 'nig', 'niga', 'niger', 'pusi', 'kant',
  'yid',
]);

export const lettersOf = (hebrew: string): string => hebrew.replace(/\u05BE/g, ' ').replace(/[^\u05D0-\u05EA ]/g, '');

/** Whether text that the app made up may be shown and played. */
export function isDecent(hebrew: string, transliteration: string): boolean {
  const letters = lettersOf(hebrew);
  const sounds = transliteration.replaceAll("'", '').split(' ');
  return (
    !SACRED_LETTERS.test(letters) &&
    !letters.split(' ').some((word) => RUDE_LETTERS.has(word)) &&
    !sounds.some((word) => RUDE_SOUNDS.has(word))
  );
}
