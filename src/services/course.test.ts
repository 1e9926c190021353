import { Text } from 'havarotjs';
import { readdirSync } from 'node:fs';
import clips from '../../assets/audio/clips.json';
import { audioFiles } from '../../assets/audioFiles';
import icons from '../../assets/fonts/icons.json';
import { handwritingFiles } from '../../assets/handwritingFiles';
import releasedIds from '../../tests/fixtures/released-ids.json';
import { readingNotes } from '../utils/readingNotes';
import { rulesToRead } from '../utils/readingRules';
import { transliterate } from '../utils/transliteration';
import { nearestSyllable } from '../utils/wheels';
import { findItem, itemsByType } from './catalogue';
import { course } from './course';
import { itemCard } from './itemCard';

const { letters, finalForms, vowels, syllables, categories, words } = course;
const items = Object.values(itemsByType).flat();
const consonants = letters.flatMap(({ sounds }) => sounds);
const spoken = [...items.map(({ record }) => record), ...consonants];

describe('the catalogue', () => {
  test('has the alphabet in order, with its finals and 26 consonants', () => {
    expect(letters.map(({ glyph }) => glyph).join('')).toBe('אבגדהוזחטיכלמנסעפצקרשת');
    expect(finalForms.map(({ glyph, baseLetterId }) => findItem(baseLetterId).hebrew + glyph)).toEqual([
      'כך',
      'מם',
      'נן',
      'פף',
      'צץ',
    ]);
    expect([consonants.length, vowels.length]).toEqual([26, 13]);
  });

  test('ids are unique, and every released id still names its item', () => {
    expect(new Set(items.map(({ itemId }) => itemId)).size).toBe(items.length);
    const now = Object.keys(releasedIds).map((id) => [id, findItem(id)?.hebrew.replace('◌', '')]);
    expect(Object.fromEntries(now)).toEqual(releasedIds);
  });

  test('is in NFC', () => {
    expect(JSON.stringify(course)).toBe(JSON.stringify(course).normalize('NFC'));
  });

  test('every card has something to say, and its links lead somewhere', () => {
    for (const item of items) expect(itemCard(item).paragraphs.join(' ')).toMatch(/^(?!.*undefined).{15,}/);
    for (const { id, exampleSyllableIds } of vowels) {
      expect(exampleSyllableIds.map((example) => findItem(example).record.vowelId)).toEqual([id, id, id, id]);
    }
    for (const { glyph, exampleWordId } of finalForms) expect(findItem(exampleWordId).hebrew).toContain(glyph);
  });

  test('every word is in a category, and every category has words and an icon', () => {
    expect([...new Set(words.map(({ categoryId }) => categoryId))].sort()).toEqual(
      categories.map(({ id }) => id).sort(),
    );
    expect(categories.filter(({ icon }) => !(icon in icons))).toEqual([]);
  });

  test('hatafs stand only under gutturals, and vav has its own holam', () => {
    const withHataf = syllables.filter(({ text }) => /[\u05B1-\u05B3]/.test(text));
    expect(withHataf.map(({ text }) => text[0]).join('')).toBe('אאאהההחחחעעע');
    expect(findItem('s_vav_holam').hebrew).toBe('\u05D5\u05BA');
  });

  test('the wheels always find a syllable with the same vowel sound', () => {
    for (const consonant of consonants) {
      const own = syllables.filter(({ consonantId }) => consonantId === consonant.id);
      for (const vowel of vowels) expect(nearestSyllable(own, vowel)?.ipa).toBe(consonant.phoneme + vowel.ipa);
    }
  });
});

describe('assets', () => {
  test('every clip exists and was made from its item’s present ipa', () => {
    const stale = spoken.filter(({ audioAsset, ipa }) => clips[audioAsset]?.ipa !== ipa || !audioFiles[audioAsset]?.());
    expect(stale.map(({ id }) => id)).toEqual([]);
  });

  test('items that sound alike share a clip, and no clip is spare', () => {
    const used = new Set(spoken.map(({ audioAsset }) => audioAsset));
    expect(used.size).toBe(new Set(spoken.map(({ ipa }) => ipa)).size);
    const files = readdirSync('assets/audio').filter((name) => name.endsWith('.m4a'));
    expect(files.filter((name) => !used.has(name)).sort()).toEqual(['effect_right.m4a', 'effect_wrong.m4a']);
  });

  test('every letter and final has its handwriting', () => {
    expect(
      [...letters, ...finalForms].filter(({ handwrittenAsset }) => !handwritingFiles[handwrittenAsset]?.()),
    ).toEqual([]);
  });
});

describe('pointed text, transliteration and ipa agree', () => {
  const readable = [
    ...words.map(({ hebrew, transliteration, ipa }) => [hebrew, transliteration, ipa]),
    ...syllables.map(({ text, transliteration, ipa }) => [text, transliteration, ipa]),
    ...[...letters, ...finalForms].map(({ hebrewName, ipa }) => [hebrewName, transliterate(ipa), ipa]),
  ];

  test('by the course’s reading rules', () => {
    const disagreeing = readable.filter(
      ([hebrew, transliteration, ipa]) =>
        transliterate(ipa) !== transliteration || !rulesToRead(hebrew, transliteration),
    );
    expect(disagreeing).toEqual([]);
  });

  test('with one stress mark in each word of several syllables', () => {
    const parts = spoken.flatMap(({ ipa }) => ipa.split(' '));
    expect(
      parts.filter((part) => part.split('ˈ').length - 1 !== Math.min(1, part.match(/[aeiou]/g).length - 1)),
    ).toEqual([]);
  });

  test('kamatz is read “o” only where listed, and the card says so', () => {
    const exceptions = words.filter(({ hebrew, transliteration }) =>
      rulesToRead(hebrew, transliteration).some(({ rule }) => rule === 'kamatzAsO'),
    );
    // Its first syllable is closed and unstressed.
    expect(exceptions.map(({ id }) => id)).toEqual(['w_khokhma']);
    expect(readingNotes(exceptions[0]).join()).toContain('is read “o”');
  });

  test('shva is heard only where listed', () => {
    const exceptions = words.filter(({ hebrew, transliteration }) =>
      rulesToRead(hebrew, transliteration).some(({ rule }) => rule === 'spokenShva'),
    );
    // Each starts with a prefix, or with a cluster that Israelis don't say.
    expect(exceptions.map(({ id }) => id)).toEqual(['w_bevakasha', 'w_lehitraot', 'w_mekhonit']);
  });

  test('havarotjs hears the same vowels and syllables in every word', () => {
    const SOUNDS = {
      QAMATS_QATAN: 'o',
      HATAF_QAMATS: 'o',
      HOLAM: 'o',
      QUBUTS: 'u',
      SHUREQ: 'u',
      HIRIQ: 'i',
      TSERE: 'e',
      SEGOL: 'e',
      HATAF_SEGOL: 'e',
      QAMATS: 'a',
      PATAH: 'a',
      HATAF_PATAH: 'a',
      SHEVA: 'e?',
    };
    const disagreeing = words.filter(({ hebrew, transliteration }) => {
      const pattern = new Text(hebrew).syllables.map(({ vowelNames }) => SOUNDS[vowelNames[0]]).join('');
      return !new RegExp(`^${pattern}$`).test(transliteration.replace(/[^aeiou]/g, ''));
    });
    expect(disagreeing.map(({ id }) => id)).toEqual([]);
  });
});
