import { course } from '../../src/services/catalogue/course';
import { prerequisitesOf } from '../../src/utils/hebrew/prerequisites';

// Reads exercises from their Hebrew alone, and shares no code with what draws them.

const [SHVA, HOLAM, DAGESH] = ['\u05B0', '\u05B9', '\u05BC'];
// prettier-ignore
const CONSONANTS = {
  '': [''], ש: ['S', 's'],
  א: [''], ב: ['v'], בּ: ['b'], ג: ['g'], ד: ['d'], ה: ['h', ''], ו: ['v'], ז: ['z'], ח: ['x'], ט: ['t'], י: ['y', ''],
  כ: ['x'], כּ: ['k'], ך: ['x'], ל: ['l'], מ: ['m'], ם: ['m'], נ: ['n'], ן: ['n'], ס: ['s'], ע: [''], פ: ['f'], פּ: ['p'],
  ף: ['f'], צ: ['ts'], ץ: ['ts'], ק: ['k'], ר: ['r'], שׁ: ['S'], שׂ: ['s'], ת: ['t'], 'ג׳': ['J'], 'ז׳': ['Z'], 'צ׳': ['C'],
};
// prettier-ignore
const VOWELS = {
  '': [''], [SHVA]: ['e', ''], '\u05B1': ['e'], '\u05B2': ['a'], '\u05B3': ['o'], '\u05B4': ['i'], '\u05B5': ['e'],
  '\u05B6': ['e'], '\u05B7': ['a'], '\u05B8': ['a', 'o'], [HOLAM]: ['o'], '\u05BA': ['o'], '\u05BB': ['u'],
  וֹ: ['o'], וּ: ['u'],
};

/** Each letter, with the dot that changes its sound, and its vowel. */
export function signsIn(hebrew) {
  const signs = [];
  for (const word of hebrew.replace(/[\u0591-\u05AF\u05BD]/g, '').split(/[ ־]/)) {
    for (const [index, cluster] of (word.match(/[א-ת][\u05B0-\u05BC\u05C1\u05C2׳]*/g) ?? []).entries()) {
      const isVowel = cluster === `ו${HOLAM}` || cluster === `ו${DAGESH}`;
      if (isVowel && index > 0 && signs.at(-1).vowel === '') signs.at(-1).vowel = cluster;
      else if (index === 0 && cluster === `ו${DAGESH}`) signs.push({ consonant: '', vowel: cluster });
      else {
        const dot = /^[בכפ]/.test(cluster) ? /\u05BC/.exec(cluster) : /[\u05C1\u05C2׳]/.exec(cluster);
        signs.push({ consonant: cluster[0] + (dot?.[0] ?? ''), vowel: /[\u05B0-\u05BB]/.exec(cluster)?.[0] ?? '' });
      }
    }
  }
  return signs;
}

/** Every way that it could come out in speech, however careless. */
function soundsOf(hebrew) {
  return signsIn(hebrew).reduce(
    (sofar, { consonant, vowel }, index) => {
      const heard = consonant === 'י' && index === 0 ? ['y'] : CONSONANTS[consonant];
      return sofar.flatMap((start) => heard.flatMap((sound) => VOWELS[vowel].map((end) => start + sound + end)));
    },
    [''],
  );
}

const canSoundAlike = (first, second) => soundsOf(first).some((sound) => soundsOf(second).includes(sound));

const written = [...course.letters, ...course.finalForms];
const cardOfLetter = (consonant) => written.find(({ glyph }) => glyph === consonant[0])?.id;
const cardOfVowel = (vowel) => course.vowels.find(({ mark }) => mark === vowel.replace('\u05BA', HOLAM))?.id;

export function cardsIn(hebrew) {
  return signsIn(hebrew).flatMap(({ consonant, vowel }) =>
    [cardOfLetter(consonant), cardOfVowel(vowel)].filter(Boolean),
  );
}

const consonants = course.letters.flatMap((letter) => letter.sounds.map((sound) => ({ ...sound, letter })));

/** The skill that it takes to read one consonant or vowel. */
export function skillOf(sign) {
  const consonant = consonants.find(({ glyph }) => glyph === sign);
  return consonant ? `c_${consonant.id}` : (cardOfVowel(sign) ?? cardOfLetter(sign));
}

export function cardOfSkill(skill) {
  return consonants.find(({ id }) => `c_${id}` === skill)?.letter.id ?? skill.replace(/^h_/, '');
}

const isWholeText = ({ kind, item, said }) =>
  kind !== 'match' && item?.itemType !== 'syllable' && signsIn(said.hebrew).length > 1;

/** The signs and rules that an exercise shows, in its prompt or in any option that is not a sound, and that `met` lacks. */
export function unmetIn(exercise, met) {
  const texts = [exercise.said, ...(exercise.kind === 'say' ? [] : exercise.options.map(({ said }) => said))];
  return texts.flatMap((said, index) => {
    // A letter, a lone syllable and a tile are read by their cards alone.
    const hasRules = exercise.kind === 'build' && index > 0 ? false : isWholeText(exercise);
    const rules = hasRules ? prerequisitesOf({ hebrew: said.hebrew, transliteration: said.reading }) : [];
    return [...cardsIn(said.hebrew), ...rules].filter((id) => !met.has(id)).map((id) => `${said.hebrew} needs ${id}`);
  });
}

function arrangements(tiles, length) {
  if (length === 0) return [[]];
  return tiles.flatMap((tile) =>
    arrangements(
      tiles.filter((other) => other !== tile),
      length - 1,
    ).map((rest) => [tile, ...rest]),
  );
}

/** Everything that can be put together from a Build's tiles, with as many tiles as the word has. */
export function buildable({ options, rightIds }) {
  const tiles = options.map(({ shows }) => ({ hebrew: shows.hebrew }));
  return [...new Set(arrangements(tiles, rightIds.length).map((row) => row.map(({ hebrew }) => hebrew).join('')))];
}

/** Wrong answers that can sound like the right one, and options that can sound like each other. */
export function soundAlikesIn(exercise) {
  const right = exercise.said.hebrew;
  if (exercise.kind === 'build') {
    const sounds = new Set(soundsOf(right));
    const passes = (text) => text !== right && soundsOf(text).some((sound) => sounds.has(sound));
    return buildable(exercise)
      .filter(passes)
      .map((text) => `${text} for ${right}`);
  }
  // A word read without its rule keeps its spelling.
  const readings = exercise.options.map(({ said }) => said.reading);
  if (exercise.skills.some((skill) => skill.startsWith('r_')))
    return readings.filter((reading, index) => readings.indexOf(reading) < index);
  const texts = exercise.options.map(({ said }) => said.hebrew);
  const pairs = texts.flatMap((text, index) => texts.slice(0, index).map((other) => [text, other]));
  return pairs
    .filter((pair) => (exercise.kind !== 'match' || pair.includes(right)) && canSoundAlike(...pair))
    .map((pair) => pair.join(' and '));
}

/** The Name's card also shows its four letters apart, and ה׳, which have no vowels to read. */
export const isSpelledOut = ({ hebrew }) => /[\u05B0-\u05BC]/.test(hebrew);
