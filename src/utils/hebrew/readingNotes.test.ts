import { readingNotes } from './readingNotes';

test.each([
  ['שָׁעוֹן', "sha'on", []],
  ['לְהִתְרָאוֹת', "lehitra'ot", ['are a quick “e”', 'are silent']],
  ['רָגוּעַ', "ragu'a", ['עַ is read vowel first']],
  ['לוּחַ', "lu'akh", ['חַ is read vowel first']],
  ['בֵּיצָה', 'beytsa', ['“ey”', 'ה at the end is silent']],
  ['לֹא', 'lo', ['א with no vowel is silent']],
  ['כָּל', 'kol', ['is read “o”']],
  ['גִ׳יפּ', 'jip', ['ג׳ says “j”', 'י with no mark adds no sound']],
])('%s has the notes that it needs', (hebrew, transliteration, expected) => {
  expect(readingNotes({ hebrew, transliteration })).toEqual(expected.map((part) => expect.stringContaining(part)));
});
