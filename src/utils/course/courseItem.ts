import type { Course, FinalForm, ItemType, Letter, Syllable, Vowel, Word } from './course';
import { onDottedCircle } from '../hebrew/hebrewText';

export interface ItemRef {
  itemType: ItemType;
  itemId: string;
}

interface ItemOf<Type extends ItemType, Source> extends ItemRef {
  itemType: Type;
  hebrew: string;
  /** Its name, reading or meaning. */
  label: string;
  record: Source;
}

/** The one shape that grids, the detail screen and quizzes work with. */
export type CourseItem =
  | ItemOf<'letter', Letter>
  | ItemOf<'finalForm', FinalForm>
  | ItemOf<'vowel', Vowel>
  | ItemOf<'syllable', Syllable>
  | ItemOf<'word', Word>;

export type ItemsByType = { [Type in ItemType]: Extract<CourseItem, { itemType: Type }>[] };

function toItem<Type extends ItemType, Source extends { id: string }>(
  itemType: Type,
  record: Source,
  hebrew: string,
  label: string,
): ItemOf<Type, Source> {
  return { itemType, itemId: record.id, hebrew, label, record };
}

export function normaliseCourse(course: Course): ItemsByType {
  return {
    letter: course.letters.map((letter) => toItem('letter', letter, letter.glyph, letter.name)),
    finalForm: course.finalForms.map((form) => toItem('finalForm', form, form.glyph, form.name)),
    vowel: course.vowels.map((vowel) => toItem('vowel', vowel, onDottedCircle(vowel.mark), vowel.name)),
    syllable: course.syllables.map((syllable) => toItem('syllable', syllable, syllable.text, syllable.transliteration)),
    word: course.words.map((word) => toItem('word', word, word.hebrew, word.meaning)),
  };
}

/** An item as a heading: a letter with two sounds has both of its forms and both of its names, as in "Bet / Vet". */
export function fullForm(item: CourseItem): Pick<CourseItem, 'hebrew' | 'label'> {
  if (item.itemType !== 'letter') return item;
  const { sounds } = item.record;
  // Hebrew runs the other way, so the forms are reversed to stand over their own names.
  const glyphs = sounds.map(({ glyph }) => glyph).reverse();
  return { hebrew: glyphs.join(' '), label: sounds.map(({ name }) => name).join(' / ') };
}

export function itemKey({ itemType, itemId }: ItemRef): string {
  return `${itemType}:${itemId}`;
}

/** Just the two fields that saved records hold. */
export function itemRef({ itemType, itemId }: ItemRef): ItemRef {
  return { itemType, itemId };
}
