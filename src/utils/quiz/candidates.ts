import type { Course } from '../course/course';
import { fullForm, type CourseItem, type ItemsByType } from '../course/courseItem';
import { consonantSkill, skillsOfCard } from '../course/skills';
import type { Option } from '../exercise/exercise';
import { utteranceOf } from '../exercise/options';
import { findSign, signsOfItem, type Sign } from '../exercise/signs';
import type { QuizType } from './quiz';

/** What a quiz is drawn from. */
export interface Catalogue {
  type: QuizType;
  course: Course;
  items: ItemsByType;
}

/** One way that an item can stand in a quiz, as the question or as a wrong option. */
export interface Candidate extends Omit<Option, 'slips'> {
  item: CourseItem;
  /** What has to be read: a syllable's consonant and vowel, or one sign. A word has none. */
  signs: Sign[];
  /** Where a sound is asked, all the signs on its card. */
  heardAs: Sign[];
}

/** A letter with two sounds is two candidates. */
function soundCandidates(item: CourseItem, course: Course): Candidate[] {
  const { itemId, hebrew, record } = item;
  const heardAs = signsOfItem(course, itemId);
  const forms =
    'sounds' in record
      ? record.sounds.map((sound) => ({ ...sound, id: consonantSkill(sound.id), hebrew: sound.glyph }))
      : [{ ...record, id: itemId, hebrew }];
  return forms.map((form) => ({
    id: form.id,
    item,
    said: utteranceOf(form),
    shows: { hebrew: form.hebrew },
    signs: heardAs.filter(({ skill }) => skill === form.id),
    heardAs,
  }));
}

function namedCandidate(item: CourseItem, { type, course, items }: Catalogue): Candidate {
  const { itemId, itemType, hebrew, record } = item;
  const signs = skillsOfCard(course, itemId).flatMap((skill) => findSign(course, skill) ?? []);
  const asksBase = type === 'finals' && item.itemType === 'finalForm';
  const base = asksBase ? items.letter.find((letter) => letter.itemId === item.record.baseLetterId) : undefined;
  return {
    id: itemId,
    item,
    said: utteranceOf({ ...record, hebrew }),
    // Both names, whichever form is asked. Both forms in the prompt would point at the option with two names.
    shows: { ...(base && { hebrew: base.record.glyph }), label: fullForm(base ?? item).label },
    signs: itemType === 'letter' ? signs.slice(0, 1) : signs,
    heardAs: [],
  };
}

export function candidatesFor(item: CourseItem, catalogue: Catalogue): Candidate[] {
  return catalogue.type === 'sounds' ? soundCandidates(item, catalogue.course) : [namedCandidate(item, catalogue)];
}
