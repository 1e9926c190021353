import type { CourseItem } from '../../utils/course/courseItem';
import { MARK, pointConsonant } from '../../utils/hebrew/hebrewText';
import { readingNotes } from '../../utils/hebrew/readingNotes';
import { transliterate } from '../../utils/hebrew/transliteration';
import { getItem } from './catalogue';

export interface Sample {
  hebrew: string;
  reading: string;
  audioAsset: string;
}

/** What an item's card says below its picture. */
interface ItemCard {
  /** A word has none: it shows its reading, with the stress. */
  subtitle?: string;
  paragraphs: string[];
  samples: Sample[];
  link?: { item: CourseItem; detail: string };
}

const soundOf = (transliteration: string): string =>
  transliteration === 'silent' ? 'no sound of its own' : `says ${transliteration}`;

function sampleOf(item: CourseItem): Sample {
  const reading = item.itemType === 'word' ? `${item.record.transliteration} (${item.label})` : item.label;
  return { hebrew: item.hebrew, reading, audioAsset: item.record.audioAsset };
}

function syllableCard({ hebrew, label, record }: Extract<CourseItem, { itemType: 'syllable' }>): ItemCard {
  const [letter, vowel] = [getItem(record.letterId), getItem(record.vowelId)];
  const consonant =
    letter.itemType === 'letter' ? letter.record.sounds.find(({ id }) => id === record.consonantId) : undefined;
  const consonantSound = consonant?.phoneme ? `says “${label.slice(0, -1)}”` : 'is silent';
  const paragraphs = [
    `${consonant?.glyph} ${consonantSound}, and ${vowel.label.toLowerCase()} says “${vowel.record.ipa}”. Together they make “${label}”.`,
  ];
  if (hebrew.includes(MARK.shva)) paragraphs.push('Inside a word, shva is often silent.');
  if (hebrew.includes(MARK.holamForVav))
    paragraphs.push('This dot sits to the left of the ו. With the dot right on top, וֹ is just “o”.');
  return { subtitle: `${consonant?.name} with ${vowel.label.toLowerCase()}`, paragraphs, samples: [] };
}

export function itemCard(item: CourseItem): ItemCard {
  switch (item.itemType) {
    case 'letter': {
      const { transliteration, explanation, sounds, finalFormId } = item.record;
      return {
        subtitle: soundOf(transliteration),
        paragraphs: [explanation],
        samples: sounds.map((sound) => ({
          hebrew: pointConsonant(sound.glyph, MARK.kamatz),
          reading: sounds.length > 1 ? `${sound.transliteration} (${sound.name})` : sound.transliteration,
          audioAsset: sound.audioAsset,
        })),
        link: finalFormId ? { item: getItem(finalFormId), detail: 'At the end of a word' } : undefined,
      };
    }
    case 'finalForm':
      return {
        subtitle: soundOf(item.record.transliteration),
        paragraphs: [item.record.explanation, `Its Hebrew name is “${transliterate(item.record.ipa)}”.`],
        samples: [sampleOf(getItem(item.record.exampleWordId))],
        link: { item: getItem(item.record.baseLetterId), detail: 'Its shape everywhere else' },
      };
    case 'vowel': {
      const { soundLabel, explanation, exampleSyllableIds, exampleWordId = [] } = item.record;
      return {
        subtitle: soundLabel,
        paragraphs: [explanation],
        samples: exampleSyllableIds.concat(exampleWordId).map(getItem).map(sampleOf),
      };
    }
    case 'syllable':
      return syllableCard(item);
    case 'word':
      return { paragraphs: readingNotes(item.record), samples: [] };
  }
}
