import { course } from '../../src/services/catalogue/course';

/** The label of the right option for a prompt, looked up in the catalogue as a learner would know it. */
export function rightLabel(prompt: string, quizType?: string) {
  const form = course.finalForms.find(({ glyph }) => glyph === prompt);
  const letter = course.letters.find(
    ({ id, glyph }) => glyph === prompt || (quizType === 'finals' && id === form?.baseLetterId),
  );
  return (
    letter?.sounds.map(({ name }) => name).join(' / ') ??
    form?.name ??
    course.vowels.find(({ mark }) => `◌${mark}` === prompt)?.name ??
    course.words.find(({ hebrew }) => hebrew === prompt)?.meaning ??
    course.syllables.find(({ text }) => text === prompt)?.transliteration
  );
}
