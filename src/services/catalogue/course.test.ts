import { Text } from 'havarotjs';
import forms from '../../../assets/content/forms.json';
import practiceWords from '../../../assets/content/practice-words.json';
import { handwritingFiles } from '../../../assets/handwritingFiles';
import { syllableSounds } from '../../../scripts/made-up/syllableSounds';
import releasedIds from '../../../tests/fixtures/released-ids.json';
import { isSpelledOut } from '../../../tests/support/examiner';
import { prerequisitesOf } from '../../utils/hebrew/prerequisites';
import { readAs } from '../../utils/hebrew/readingRules';
import { printedWords, spellsTheName, unitsOf, withoutExtras } from '../../utils/hebrew/spelling';
import { tilesOf } from '../../utils/hebrew/splitWord';
import { buildForm, lookUp } from '../../utils/course/buildLines';
import { linesOf } from '../../utils/course/buildTexts';
import { fullForm } from '../../utils/course/courseItem';
import { transliterate } from '../../utils/hebrew/transliteration';
import { nearestSyllable } from '../../utils/course/wheels';
import { findItem, itemsByType } from './catalogue';
import { course } from './course';
import { itemCard } from './itemCard';

const { letters, finalForms, vowels, syllables, categories, words, lessons, rules, texts } = course;
const lines = [
  ...course.lines,
  ...texts.flatMap(linesOf),
  ...texts.flatMap(({ questions }) => questions.map(({ prompt }) => prompt)),
];
const items = Object.values(itemsByType).flat();
const consonants = letters.flatMap(({ sounds }) => sounds);
const inRows = lessons
  .flatMap(({ wordRow = '' }) => printedWords(wordRow))
  .map((word) => lookUp(word, course.glossary));
const inUse = [
  ...lines.flatMap((line) => line.words),
  ...rules.flatMap(({ examples }) => examples).filter(isSpelledOut),
  ...inRows,
];
const practice = Object.values(practiceWords).flat().map(buildForm);
const allWords = [...words, ...inUse, ...practice];
const needing = (rule) =>
  [
    ...new Set(allWords.filter((word) => prerequisitesOf(word).includes(rule)).map((word) => word.transliteration)),
  ].sort();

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

  test('ids are unique, and every released id still names its item, lesson, rule, line or text', () => {
    const named = [
      ...items.map(({ itemId, hebrew }) => [itemId, hebrew.replace('◌', '')]),
      ...lessons.map(({ id }) => [id, 'lesson']),
      ...rules.map(({ id }) => [id, 'rule']),
      ...lines.map(({ id }) => [id, 'line']),
      ...texts.map(({ id }) => [id, 'text']),
    ];
    expect(new Map(named).size).toBe(named.length);
    // A text's lines are numbered by their place in it.
    expect(Object.fromEntries(named.filter(([id]) => !/^t_.*_\d+$/.test(id)))).toEqual(releasedIds);
  });

  test('has at most 200 words, each with its own spelling, meaning and picture', () => {
    expect(words.length).toBeLessThanOrEqual(200);
    const repeated = (values) => values.filter((value, index) => values.indexOf(value) !== index);
    expect(repeated([...words, ...forms].map(({ hebrew }) => withoutExtras(hebrew)))).toEqual([]);
    expect(repeated(words.flatMap(({ meaning }) => meaning.split(' / ')))).toEqual([]);
    expect(repeated(words.flatMap(({ picture }) => picture ?? []))).toEqual([]);
  });

  test('no form is spare, and each `alsoMeans` is another word’s meaning', () => {
    const used = inUse.map(({ hebrew }) => withoutExtras(hebrew));
    expect(forms.filter(({ hebrew }) => !used.includes(withoutExtras(hebrew)))).toEqual([]);
    const meanings = words.flatMap(({ meaning }) => meaning.split(' / '));
    expect(words.flatMap(({ alsoMeans }) => alsoMeans ?? []).filter((also) => !meanings.includes(also))).toEqual([]);
  });

  test('never prints the four-letter Name', () => {
    expect(JSON.stringify(course).split('"').filter(spellsTheName)).toEqual([]);
  });

  test('a letter with two sounds is headed by both forms and both names', () => {
    expect(fullForm(findItem('l_bet'))).toEqual({ hebrew: ['ב', 'בּ'].join(' '), label: 'Bet / Vet' });
    expect(fullForm(findItem('l_dalet'))).toEqual({ hebrew: 'ד', label: 'Dalet' });
    expect(itemCard(findItem('l_bet')).samples.map(({ reading }) => reading)).toEqual(['ba (Bet)', 'va (Vet)']);
  });

  test('shva’s card shows it silent in a word', () => {
    expect(itemCard(findItem('v_shva')).samples.at(-1).reading).toBe('yalda (girl)');
  });

  test('is in NFC', () => {
    expect(JSON.stringify(course)).toBe(JSON.stringify(course).normalize('NFC'));
  });

  test('every card’s text is whole, and its links lead somewhere', () => {
    for (const item of items) {
      const { paragraphs } = itemCard(item);
      if (item.itemType !== 'word') expect(paragraphs).not.toEqual([]);
      for (const paragraph of paragraphs) expect(paragraph).toMatch(/^(?!.*undefined).{15,}/);
    }
    for (const { id, exampleSyllableIds } of vowels) {
      expect(exampleSyllableIds.map((example) => findItem(example).record.vowelId)).toEqual([id, id, id, id]);
    }
    for (const { glyph, exampleWordId } of finalForms) expect(findItem(exampleWordId).hebrew).toContain(glyph);
  });

  test('every word is in a category, and every category has words', () => {
    expect([...new Set(words.map(({ categoryId }) => categoryId))].sort()).toEqual(
      categories.map(({ id }) => id).sort(),
    );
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
  test('every letter and final has its handwriting', () => {
    expect(
      [...letters, ...finalForms].filter(({ handwrittenAsset }) => !handwritingFiles[handwrittenAsset]?.()),
    ).toEqual([]);
  });
});

describe('pointed text, transliteration and ipa agree', () => {
  const readable = [
    ...allWords.map(({ hebrew, transliteration, ipa }) => [hebrew, transliteration, ipa]),
    ...syllables.map(({ text, transliteration, ipa }) => [text, transliteration, ipa]),
    ...[...letters, ...finalForms].map(({ hebrewName, ipa }) => [hebrewName, transliterate(ipa), ipa]),
  ];

  test('by the course’s reading rules', () => {
    const disagreeing = readable.filter(
      ([hebrew, transliteration, ipa]) => transliterate(ipa) !== transliteration || !readAs(hebrew, transliteration),
    );
    expect(disagreeing).toEqual([]);
  });

  test('with one stress mark in each word of several syllables', () => {
    const parts = [...items.map(({ record }) => record), ...consonants, ...allWords].flatMap(({ ipa }) =>
      ipa.split(' '),
    );
    expect(
      parts.filter((part) => part.split('ˈ').length - 1 !== Math.min(1, part.match(/[aeiou]/g).length - 1)),
    ).toEqual([]);
  });

  test('kamatz is read “o” only where listed', () => {
    // Each is in a closed, unstressed syllable, or before a hataf kamatz.
    expect(needing('r_kamatz_o').join(' ')).toBe(
      "bekhol bekhol dor bekhol et ha'oznayim khofshi khokhma kodshekha kol kol hayamim kol yom korbano kotvenu lekhol lekhol khay oholo omnam oznayim tokhnit tsohorayim vekhol vekhotmenu",
    );
  });

  test('shva is heard under a prefix and a first י ל מ נ ר, and otherwise only where listed', () => {
    expect(needing('r_first_shva').filter((word) => /^[ylmnr]/.test(word))).toEqual([]);
    // Each is the second of two shvas, or follows a prefix, or parts a cluster that Israelis don't say.
    expect(
      needing('r_spoken_shva')
        .filter((word) => !/^[bvylmnr]e/.test(word))
        .join(' '),
    ).toBe(
      "et hamelakhim gevina hame'orot hamelakhim hamenahel kehayom makhshevim makhshevotav mishpekhoteynu nishbera nishmera tikhtevu tilmedi uleshalom umekhake unesaper yishmeru yismekhu ze'ev",
    );
  });

  test('a word’s tiles join back to it, and each has one vowel', () => {
    for (const word of words) {
      const parts = tilesOf(word);
      expect(parts.map(({ hebrew }) => hebrew).join('')).toBe(word.hebrew);
      expect(parts.map(({ ipa }) => ipa)).toEqual(syllableSounds(word.ipa));
      expect(parts.filter(({ ipa }) => !/^[^aeiou]*[aeiou][^aeiou]*$/.test(ipa))).toEqual([]);
    }
  });

  test('havarotjs hears the same vowels and syllables in every word', () => {
    const SOUNDS = {
      QAMATS_QATAN: 'o',
      HATAF_QAMATS: 'o',
      HOLAM: 'o',
      HOLAM_HASER: 'o',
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
    const disagreeing = [...words, ...practice, ...lines, ...rules.flatMap(({ examples }) => examples)].filter(
      ({ hebrew, transliteration }) => {
        // The Name is not read as it is spelled.
        if (transliteration.includes('adonay')) return false;
        const pattern = new Text(hebrew).syllables.map(({ vowelNames }) => SOUNDS[vowelNames[0]]).join('');
        return !new RegExp(`^${pattern}$`).test(transliteration.replace(/[^aeiou]/g, ''));
      },
    );
    // havarotjs lacks these four with kamatz read "o", shuruk after a geresh, and shin's dot as a holam too.
    expect(disagreeing.map(({ meaning }) => meaning)).toEqual([
      'plan',
      'indeed',
      'inscribe us',
      'and seal us',
      'judo',
      'Moses, with one dot',
    ]);
  });
});

describe('pointing follows the grammar', () => {
  const pointed = allWords.flatMap(({ hebrew }) => printedWords(hebrew)).map((word) => [word, unitsOf(word)]);
  const isSoft = ({ consonant }) => /^[בגדכפת]$/.test(consonant);

  test('ב ג ד כ פ ת take a dagesh at the start of a word', () => {
    // A lone syllable is no word.
    expect(pointed.filter(([, units]) => units.length > 1 && isSoft(units[0])).map(([word]) => word)).toEqual([]);
  });

  test('ב ג ד כ פ ת lose it after the prefixes וְ, לְ and בְּ', () => {
    const prefixed = forms.filter(
      ({ hebrew, meaning }) => /^[ולב]\u05B0/.test(hebrew) && /^(and|to|in|on|with) /.test(meaning),
    );
    const isHard = ({ consonant }) => /^[בגדכפת]\u05BC/.test(consonant);
    expect(prefixed.length).toBeGreaterThan(30);
    expect(prefixed.filter(({ hebrew }) => isHard(unitsOf(hebrew)[1]))).toEqual([]);
  });

  test('final shapes stand last, and only there', () => {
    const misplaced = pointed.filter(([word]) => /[ךםןףץ].|[כמנפצ]$/.test(word.replace(/[^א-ת]/g, '')));
    expect(misplaced.map(([word]) => word)).toEqual([]);
  });

  test('the article doubles the next letter, unless that is a guttural or resh', () => {
    const withArticle = forms.filter(({ hebrew, meaning }) => /^[הבל]/.test(hebrew) && /^(\w+ )?the /.test(meaning));
    const starts = withArticle.map(({ hebrew }) => unitsOf(hebrew).slice(0, 2));
    const isRight = ([article, next]) =>
      /[אער]/.test(next.consonant)
        ? article.vowel === '\u05B8'
        : /[הח]/.test(next.consonant)
          ? article.vowel === (next.vowel === '\u05B8' ? '\u05B6' : '\u05B7')
          : article.vowel === '\u05B7' && next.consonant.includes('\u05BC');
    expect(withArticle.length).toBeGreaterThan(30);
    expect(withArticle.filter((_, index) => !isRight(starts[index]))).toEqual([]);
  });
});
