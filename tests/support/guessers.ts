import { signsIn } from './examiner';

function distance(first, second) {
  let row = Array.from({ length: second.length + 1 }, (_, index) => index);
  for (const [index, character] of [...first].entries()) {
    const above = row;
    row = [index + 1];
    for (let at = 1; at <= second.length; at += 1)
      row.push(Math.min(above[at] + 1, row[at - 1] + 1, above[at - 1] + Number(character !== second[at - 1])));
  }
  return row.at(-1);
}

const reading = (part) => (texts, right) => texts.filter((text) => part(text) === part(right));
const best = (score) => (texts) => {
  const scores = texts.map((text) => score(text, texts));
  return texts.filter((_, index) => scores[index] === Math.max(...scores));
};
const unlikeness = (text, texts) => texts.reduce((sum, other) => sum + distance(text, other), 0);
const letters = (text) => text.replace(/[^א-ת]/g, '');

/** Each gives the options that it is left to guess among. */
export const PART_READERS = {
  'the first letter': reading((text) => signsIn(text)[0].consonant),
  // The letters that stand for vowels count too, as they do for a reader who skips the points.
  'the consonants': reading((text) => letters(text) + signsIn(text).map(({ consonant }) => consonant)),
  'the vowels': reading((text) =>
    signsIn(text)
      .flatMap(({ vowel }) => vowel || [])
      .join(),
  ),
};

export const GUESSERS = {
  'most like the others': best((text, texts) => -unlikeness(text, texts)),
  'least like the others': best(unlikeness),
  longest: best((text) => text.length),
  shortest: best((text) => -text.length),
  'most letters': best((text) => letters(text).length),
  'fewest letters': best((text) => -letters(text).length),
};

const soundsOf = (reading) => reading.replaceAll("'", '');
// Two readings start alike if they agree up to the consonant that opens the second syllable.
const firstSyllable = (reading) =>
  /^[^aeiou]*[aeiou](?:[^aeiou]*$|(?:[ks]h|ts|[^aeiou])(?=(?![hs])[^aeiou]))?/.exec(reading)[0];

/** The same for Say, whose options are sounds. */
export const SOUND_GUESSERS = {
  'reads only the first syllable': reading((sound) => firstSyllable(soundsOf(sound))),
  'reads only the consonants': reading((sound) => soundsOf(sound).replace(/[aeiou]/g, '')),
  'reads only the vowels': reading((sound) => sound.replace(/[^aeiou]/g, '')),
  'picks the sound most like the others': GUESSERS['most like the others'],
  'picks the sound least like the others': GUESSERS['least like the others'],
};

export function expectedScore(guesser, exercises) {
  const chances = exercises.map(({ kind, options, said }) => {
    const face = (text) => (kind === 'say' ? text.reading : text.hebrew);
    const left = guesser(
      options.map((option) => face(option.said)),
      face(said),
    );
    return left.includes(face(said)) ? 1 / left.length : 0;
  });
  return chances.reduce((sum, chance) => sum + chance, 0) / chances.length;
}
