import type { CourseItem, ItemsByType } from './courseItem';
import { MARK } from './hebrewText';
import type { Option, Prompt, QuizType } from './quiz';

/** One way that an item can stand in a quiz, as the question or as a wrong option. */
export interface Choice {
  prompt: Prompt;
  option: Option;
  /** Every answer that would be right for it. Choices that share one never meet in a question. */
  answers: string[];
}

function acceptedAnswers(item: CourseItem, items: ItemsByType): string[] {
  if (item.itemType === 'word') return [...item.label.split(' / '), ...(item.record.alsoMeans ?? [])];
  if (item.itemType !== 'syllable') return [item.label];

  // Vav with holam is only a dot's width from holam male.
  if (item.hebrew.includes(MARK.holamForVav)) return [item.label, 'o'];
  const alsoReads = items.vowel.find(({ itemId }) => itemId === item.record.vowelId)?.record.alsoReads;
  return alsoReads ? [item.label, item.label.slice(0, -1) + alsoReads] : [item.label];
}

function soundChoices(item: CourseItem): Choice[] {
  const heardAs = (hebrew: string, audioAsset: string, answers: string[]): Choice => ({
    prompt: { kind: 'sound', audioAsset },
    option: { itemId: item.itemId, hebrew },
    answers,
  });
  if (item.itemType === 'letter') {
    const everySound = item.record.sounds.map(({ ipa }) => ipa);
    return item.record.sounds.map(({ glyph, audioAsset }) => heardAs(glyph, audioAsset, everySound));
  }
  const { ipa, audioAsset } = item.record;
  const alsoReads = item.itemType === 'vowel' && item.record.alsoReads;
  return [heardAs(item.hebrew, audioAsset, alsoReads ? [ipa, alsoReads] : [ipa])];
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
      answers: acceptedAnswers(item, items),
    },
  ];
}
