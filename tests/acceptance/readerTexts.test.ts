import { course } from '../../src/services/catalogue/course';
import { selectNextStory, STORIES } from '../../src/services/store/textSelectors';
import { linesOf } from '../../src/utils/course/buildTexts';
import { readWord } from '../../src/utils/hebrew/readWord';
import { boxParagraphs, wordsIn } from '../../src/utils/reader/boxes';
import { passagesOf } from '../../src/utils/reader/passages';
import { clipOf } from '../../src/utils/voice/clips';

test('the help reads every word of the course’s texts and lines as the course does, and can link its rules', () => {
  const ruleIds = new Set(course.rules.map(({ id }) => id));
  const pages = [
    ...course.texts.map((each) => [passagesOf(each).flatMap(({ paragraphs }) => paragraphs), linesOf(each)]),
    ...[...course.lines, ...STORIES.flatMap(({ questions }) => questions.map(({ prompt }) => prompt))].map((line) => [
      boxParagraphs(line.hebrew),
      [line],
    ]),
  ];
  for (const [paragraphs, lines] of pages) {
    const readings = wordsIn(paragraphs).map((word) => readWord(word.text, course.glossary));
    expect(readings.map(({ ipa, clip }) => [ipa, clip])).toEqual(
      lines.flatMap((line) => line.words).map((word) => [word.ipa, clipOf(word)]),
    );
    expect(readings.flatMap((reading) => reading.ruleIds).filter((id) => !ruleIds.has(id))).toEqual([]);
  }
});

test('the next story is the first unread one, and then the one read longest ago', () => {
  const read = (count) =>
    Object.fromEntries(STORIES.slice(0, count).map(({ id }, at) => [id, { finishedAt: at === 3 ? '2026' : '2027' }]));
  expect([0, 5, STORIES.length].map((count) => STORIES.indexOf(selectNextStory({ readings: read(count) })))).toEqual([
    0, 5, 3,
  ]);
});
