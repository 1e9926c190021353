import { once } from '../once';
import { buildLine, lookUp } from './buildLines';
import type { CourseText, Glossary, Line, Paragraph, StoryQuestion, Word } from './course';

/** A sentence, or one word, whose meaning is then the glossary's. Its id comes from its place, unless it has one. */
type TextLineSource = Pick<Line, 'hebrew'> & Partial<Pick<Line, 'id' | 'meaning' | 'unpointed'>>;

interface QuestionSource extends Pick<Line, 'hebrew' | 'meaning'> {
  answerId: string;
  wrongIds: string[];
}

export interface TextSource extends Pick<CourseText, 'id' | 'title' | 'afterLessonId' | 'pictures'> {
  paragraphs: (Omit<Paragraph, 'lines'> & { lines: TextLineSource[] })[];
  /** A page of words has none. */
  questions?: QuestionSource[];
}

function buildParagraphs({ id, paragraphs }: TextSource, glossary: Glossary): Paragraph[] {
  return paragraphs.map((paragraph, paragraphIndex) => ({
    ...paragraph,
    lines: paragraph.lines.map((line, lineIndex) => {
      const meaning = line.meaning ?? lookUp(line.hebrew, glossary).meaning;
      return buildLine({ id: `${id}_${paragraphIndex + 1}_${lineIndex + 1}`, ...line, meaning }, glossary);
    }),
  }));
}

/** The options stand in the order of the word list, which says nothing of the answer. */
function buildQuestions({ id, questions = [] }: TextSource, words: Word[], glossary: Glossary): StoryQuestion[] {
  return questions.map(({ answerId, wrongIds, ...prompt }, index) => ({
    prompt: buildLine({ id: `${id}_question_${index + 1}`, ...prompt }, glossary),
    options: words.filter((word) => word.id === answerId || wrongIds.includes(word.id)),
    answerId,
  }));
}

/** Its words are looked up when it is opened, so that listing the texts costs next to nothing. */
export function buildText(source: TextSource, words: Word[], glossary: () => Glossary): CourseText {
  const { id, title, afterLessonId, pictures } = source;
  const paragraphs = once(() => buildParagraphs(source, glossary()));
  const questions = once(() => buildQuestions(source, words, glossary()));
  return {
    id,
    kind: source.questions ? 'story' : 'words',
    title,
    afterLessonId,
    pictures,
    hebrew: source.paragraphs.map(({ lines }) => lines.map(({ hebrew }) => hebrew).join(' ')).join('\n'),
    get paragraphs() {
      return paragraphs();
    },
    get questions() {
      return questions();
    },
  };
}

export function linesOf({ paragraphs }: CourseText): Line[] {
  return paragraphs.flatMap(({ lines }) => lines);
}
