import type { Consonant } from '../course/course';
import { fullForm, type CourseItem, type ItemsByType } from '../course/courseItem';
import type { Option, Utterance } from '../exercise/exercise';
import { MARK } from '../hebrew/hebrewText';
import type { QuizType } from './quiz';
import { consonantSkill, type SkillId } from '../course/skills';
import { transliterate } from '../hebrew/transliteration';

/** Something that has to be read. Two options differ in it if it has another `value` in each. */
export interface Part {
  skill: SkillId;
  value: string;
}

/** One way that an item can stand in a quiz, as the question or as a wrong option. */
export interface Candidate extends Omit<Option, 'slips'> {
  item: CourseItem;
  /** A syllable's consonant and vowel. Anything else has one. */
  parts: Part[];
  /** Everything that it can be taken to say. Items that share one never meet in a question. */
  answers: string[];
  /** Another fair reading of its prompt, which must not be offered as a wrong option. */
  alsoRight?: string;
}

const whole = (skill: SkillId): Part[] => [{ skill, value: skill }];

function utterance(hebrew: string, { ipa, audioAsset }: Pick<Consonant, 'ipa' | 'audioAsset'>): Utterance {
  return { hebrew, reading: transliterate(ipa), clips: [audioAsset] };
}

/** A letter with two sounds is two choices. */
function soundChoices(item: CourseItem): Candidate[] {
  const { itemId, hebrew, record } = item;
  const forms =
    'sounds' in record
      ? record.sounds.map((sound) => ({ id: consonantSkill(sound.id), glyph: sound.glyph, sound }))
      : [{ id: itemId, glyph: hebrew, sound: record }];
  const answers = forms.map(({ sound }) => sound.ipa);
  if ('alsoReads' in record && record.alsoReads) answers.push(record.alsoReads);
  return forms.map(({ id, glyph, sound }) => ({
    id,
    item,
    said: utterance(glyph, sound),
    shows: { hebrew: glyph },
    parts: whole(id),
    answers,
  }));
}

function namedChoice(item: CourseItem, type: QuizType, items: ItemsByType): Candidate {
  const { itemId, hebrew, label } = item;
  const choice = {
    id: itemId,
    item,
    said: utterance(hebrew, item.record),
    // Both names, whichever form is asked. Both forms in the prompt would point at the option with two names.
    shows: { label: fullForm(item).label },
    parts: whole(itemId),
    answers: [label],
  };
  switch (item.itemType) {
    case 'letter':
      return { ...choice, parts: item.record.sounds.slice(0, 1).flatMap(({ id }) => whole(consonantSkill(id))) };
    case 'finalForm': {
      const base = items.letter.find((letter) => letter.itemId === item.record.baseLetterId);
      return type === 'finals' && base
        ? { ...choice, shows: { hebrew: base.record.glyph, label: fullForm(base).label } }
        : choice;
    }
    case 'vowel':
      return choice;
    case 'syllable': {
      const { consonantId, vowelId } = item.record;
      const { ipa: vowel = '', alsoReads } = items.vowel.find((other) => other.itemId === vowelId)?.record ?? {};
      const sounds = items.letter.find((letter) => letter.itemId === item.record.letterId)?.record.sounds;
      const consonant = transliterate(sounds?.find(({ id }) => id === consonantId)?.phoneme ?? '');
      return {
        ...choice,
        parts: [
          { skill: consonantSkill(consonantId), value: consonant },
          { skill: vowelId, value: vowel },
        ],
        // Vav with holam is only a dot's width from holam male.
        alsoRight: hebrew.includes(MARK.holamForVav) ? vowel : alsoReads && consonant + alsoReads,
      };
    }
    case 'word':
      return { ...choice, answers: [...label.split(' / '), ...(item.record.alsoMeans ?? [])] };
  }
}

export function candidatesFor(item: CourseItem, type: QuizType, items: ItemsByType): Candidate[] {
  return type === 'sounds' ? soundChoices(item) : [namedChoice(item, type, items)];
}
