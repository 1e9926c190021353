import type { CourseText } from '../course/course';
import type { OwnText } from '../progress/textRecords';
import { boxParagraphs, type BoxParagraph } from './boxes';

/** A stretch of Hebrew, with the English that may stand above and below it. */
export interface Passage {
  paragraphs: BoxParagraph[];
  heading?: string;
  note?: string;
  translation?: string;
  /** Its everyday spelling without vowels. */
  unpointed?: string;
}

/** A story has a passage for each paragraph, a page of words one for each word, and an own text only one. */
export function passagesOf(text: CourseText | OwnText): Passage[] {
  if (!('kind' in text)) return [{ paragraphs: boxParagraphs(text.hebrew) }];
  let place = 0;
  return text.paragraphs.flatMap(({ heading, note, lines }) =>
    (text.kind === 'story' ? [lines] : lines.map((line) => [line])).map((group, index) => {
      const hebrew = group.map((line) => line.hebrew).join(' ');
      const paragraphs = boxParagraphs(hebrew, place);
      place += hebrew.length + 1;
      const translation = group.map(({ meaning }) => meaning).join(' ');
      return { paragraphs, translation, unpointed: group[0]?.unpointed, ...(index === 0 && { heading, note }) };
    }),
  );
}
