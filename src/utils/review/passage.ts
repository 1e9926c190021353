import { linesOf } from '../course/buildTexts';
import type { Course, CourseText, Line } from '../course/course';
import type { ReviewPassage } from '../lesson/step';
import { daysBetween } from '../progress/studyDays';
import type { OwnText } from '../progress/textRecords';
import type { Tables } from '../progress/userData';
import { pick } from '../random';
import { boxesBetween, boxParagraphs, wordsIn, type PageWord } from '../reader/boxes';
import { storyText } from '../reader/passages';
import { hasSignsFor } from './hasSignsFor';
import { lessonsTaken } from './lessonsTaken';

export type ReadingTables = Pick<Tables, 'lessons' | 'progress' | 'ownTexts' | 'readings' | 'practice'>;

const MOST_WORDS = 40;
/** A passage is cut no shorter than this for the sake of a good ending. */
const FEWEST_WORDS = 26;
/** Best first: the end of a sentence, a verse or a line; a comma or an etnahta; a space, which a maqaf doesn't have. */
const ENDINGS = [/[.!?:\u05C3\n]/, /[,;\u0591]/, /\s/];

const isPathOver = ({ lessons }: Course, records: ReadingTables['lessons']): boolean =>
  Boolean(records[lessons.at(-1)?.id ?? '']?.finishedAt);

/** The one last added or read, of those that are not marked as read or have been begun again, once it can be read. */
function ownTextBeingRead(course: Course, tables: ReadingTables): OwnText | undefined {
  const { ownTexts, readings, practice, lessons } = tables;
  const open = ownTexts.filter(({ id }) => !readings[id]?.finishedAt || readings[id].place !== null);
  const text = open.find(({ id }) => id === practice.ownTextId) ?? open.at(-1);
  return text && (isPathOver(course, lessons) || hasSignsFor(course, tables, text.hebrew)) ? text : undefined;
}

/** Such a learner has a passage even on a day with nothing due. */
export const readsDaily = (course: Course, tables: ReadingTables): boolean =>
  isPathOver(course, tables.lessons) || ownTextBeingRead(course, tables) !== undefined;

export const isPassageDue = (course: Course, tables: ReadingTables, today: string): boolean =>
  tables.practice.reviewedOn !== today && readsDaily(course, tables);

/** How many of `words` make a passage. */
function lengthOfPassage(hebrew: string, words: PageWord[]): number {
  if (words.length <= MOST_WORDS) return words.length;
  const withGaps = words.slice(0, MOST_WORDS).map(({ place }, index) => hebrew.slice(place, words[index + 1]?.place));
  const lengths = ENDINGS.map((ending) => withGaps.findLastIndex((word) => ending.test(word)) + 1);
  return lengths.find((length) => length >= FEWEST_WORDS) ?? MOST_WORDS;
}

/** From the learner's place. After its end the text starts again, since a portion is practised until it is known. */
function ownPassage({ id, title, hebrew }: OwnText, place: number): ReviewPassage {
  const whole = boxParagraphs(hebrew);
  const all = wordsIn(whole);
  const words = all.slice(
    Math.max(
      0,
      all.findIndex((word) => word.place >= place),
    ),
  );
  const length = lengthOfPassage(hebrew, words);
  const [start = 0, last] = [words[0]?.place, words[length - 1]];
  const span = { textId: id, cutAt: place, start, last: last?.place ?? start, next: words[length]?.place ?? 0 };
  const paragraphs = boxesBetween(whole, start, span.last);
  return { hebrew: hebrew.slice(start, last && last.place + last.text.length), paragraphs, title, span };
}

/** As many of the first lines as make a passage. */
function linesThatFit(lines: Line[]): Line[] {
  let count = 0;
  return lines.filter(({ words }, index) => (count += words.length) <= MOST_WORDS || index === 0);
}

/** The last is filled from the end backwards, so that no day gets only a scrap. */
function inPassages(lines: Line[], from = 0): Line[][] {
  const first = linesThatFit(lines.slice(from));
  if (from + first.length < lines.length) return [first, ...inPassages(lines, from + first.length)];
  return [linesThatFit([...lines].reverse()).reverse()];
}

/** Each in turn, one a day. */
const todays = <Item>(items: Item[], today: string): Item =>
  pick(items, () => (Math.abs(daysBetween('1970-01-01', today) % items.length) + 0.5) / items.length);

function storyPassage(stories: CourseText[], today: string): ReviewPassage {
  const all = stories.flatMap((story) => inPassages(linesOf(story)).map((lines) => ({ lines, title: story.title })));
  const { lines, title } = todays(all, today);
  return { hebrew: storyText(lines), translation: storyText(lines, 'meaning'), title };
}

/** One line while the path lasts, and as many as fit after it. */
function lessonPassage(course: Course, lineIds: string[], isOver: boolean, today: string): ReviewPassage {
  const taken = course.lines.filter(({ id }) => lineIds.includes(id));
  const lines = todays(isOver ? inPassages(taken) : taken.map((line) => [line]), today);
  const apart = (side: 'hebrew' | 'meaning'): string => lines.map((line) => line[side]).join('\n');
  return { hebrew: apart('hebrew'), translation: apart('meaning') };
}

/**
 * The next of the learner's own text, else part of a story that was read, else a lesson's line. It is cut out only when
 * it is called for, which keeps that work from a review's opening.
 */
export function passageFor(course: Course, tables: ReadingTables, today: string): (() => ReviewPassage) | undefined {
  const own = ownTextBeingRead(course, tables);
  if (own) return () => ownPassage(own, tables.readings[own.id]?.place ?? 0);
  const stories = course.texts.filter(({ id, kind }) => kind === 'story' && tables.readings[id]?.finishedAt);
  if (stories.length > 0) return () => storyPassage(stories, today);
  const lineIds = lessonsTaken(course, tables.lessons).flatMap(({ lesson }) => lesson.lineIds);
  if (lineIds.length === 0) return undefined;
  return () => lessonPassage(course, lineIds, isPathOver(course, tables.lessons), today);
}
