import type { CourseItem, ItemsByType } from './courseItem';
import { MARK } from './hebrewText';
import type { Option, Prompt, QuizType } from './quiz';

/** One way that an item can stand in a quiz, as the question or as a wrong option. */
export interface Choice {
  prompt: Prompt;
  option: Option;
  /** Everything that its option can be taken to say. Options that share one never meet in a question. */
  answers: string[];
  /** Another fair reading of its prompt, which must not be offered as a wrong option. */
  alsoRight?: string;
}

function otherReading(item: CourseItem, items: ItemsByType): string | undefined {
  if (item.itemType !== 'syllable') return undefined;
  // Vav with holam is only a dot's width from holam male.
  if (item.hebrew.includes(MARK.holamForVav)) return 'o';
  const alsoReads = items.vowel.find(({ itemId }) => itemId === item.record.vowelId)?.record.alsoReads;
  return alsoReads && item.label.slice(0, -1) + alsoReads;
}

function soundChoices({ itemId, hebrew, record }: CourseItem): Choice[] {
  const sounds = 'sounds' in record ? record.sounds : [{ ...record, glyph: hebrew }];
  const answers = sounds.map(({ ipa }) => ipa);
  if ('alsoReads' in record && record.alsoReads) answers.push(record.alsoReads);
  return sounds.map(({ glyph, audioAsset }) => ({
    prompt: { kind: 'sound', audioAsset },
    option: { itemId, hebrew: glyph },
    answers,
  }));
}

export function choicesFor(item: CourseItem, type: QuizType, items: ItemsByType): Choice[] {
  if (type === 'sounds') return soundChoices(item);
  const baseLetter =
    type === 'finals' && item.itemType === 'finalForm'
      ? items.letter.find(({ itemId }) => itemId === item.record.baseLetterId)
      : undefined;
  return [
    {
      prompt: { kind: 'hebrew', hebrew: item.hebrew },
      option: { itemId: item.itemId, hebrew: baseLetter?.hebrew, label: (baseLetter ?? item).label },
      answers: item.itemType === 'word' ? [...item.label.split(' / '), ...(item.record.alsoMeans ?? [])] : [item.label],
      alsoRight: otherReading(item, items),
    },
  ];
}
