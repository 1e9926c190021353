import type { CourseText, Line } from '../course/course';
import type { OwnText } from '../progress/textRecords';
import { boxParagraphs, type BoxParagraph } from './boxes';

/** A stretch of Hebrew, with the pictures and the English that may stand above and below it. */
export interface Passage {
  paragraphs: BoxParagraph[];
  pictures?: string[];
  heading?: string;
  note?: string;
  translation?: string;
  /** Its everyday spelling without vowels. */
  unpointed?: string;
}

const isSpeech = (line: Line | undefined): boolean => line?.hebrew.includes('"') ?? false;

/** A story's sentences run on, but each that someone speaks has lines of its own. */
export function storyText(lines: Line[], side: 'hebrew' | 'meaning' = 'hebrew'): string {
  const before = (index: number): string => (isSpeech(lines[index]) || isSpeech(lines[index - 1]) ? '\n' : ' ');
  return lines.map((line, index) => (index > 0 ? before(index) : '') + line[side]).join('');
}

/** A story has a passage for each paragraph, a page of words one for each word, and an own text only one. */
export function passagesOf(text: CourseText | OwnText): Passage[] {
  if (!('kind' in text)) return [{ paragraphs: boxParagraphs(text.hebrew) }];
  let place = 0;
  return text.paragraphs.flatMap(({ heading, note, lines }) =>
    (text.kind === 'story' ? [lines] : lines.map((line) => [line])).map((group, index) => {
      const hebrew = storyText(group);
      const pictures = place === 0 && text.pictures.length > 0 ? text.pictures : undefined;
      const paragraphs = boxParagraphs(hebrew, place);
      place += hebrew.length + 1;
      const translation = storyText(group, 'meaning');
      return {
        paragraphs,
        pictures,
        translation,
        unpointed: group[0]?.unpointed,
        ...(index === 0 && { heading, note }),
      };
    }),
  );
}
