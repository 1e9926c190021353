import { storyText } from './passages';
import { titleOf } from './title';

test('each speaker starts a line, and the telling runs on', () => {
  const lines = ['א.', 'ב.', 'ג: "ד"', '"ה"', 'ו.', 'ז.'].map((hebrew, meaning) => ({ hebrew, meaning }));
  expect([storyText(lines), storyText(lines, 'meaning')]).toEqual(['א. ב.\nג: "ד"\n"ה"\nו. ז.', '0 1\n2\n3\n4 5']);
});

test('only a name that starts in Hebrew runs right to left', () => {
  const titles = ['מַה זֶּה?', '2. שִׁיר (part 1)', 'Song: שִׁיר', '12'].map((title) => titleOf({ title }));
  expect(titles).toEqual(['\u2067מַה זֶּה?\u2069', '\u20672. שִׁיר (part 1)\u2069', 'Song: שִׁיר', '12']);
});
