// Reads UTF-8 text on standard input, and prints a record for each of its Hebrew words.
import { buffer } from 'node:stream/consumers';
import { course } from '../src/services/catalogue/course';
import { readWord } from '../src/utils/hebrew/readWord';
import { textProblem } from '../src/utils/hebrew/textProblem';
import { boxParagraphs, wordsIn, type PageWord } from '../src/utils/reader/boxes';

function refuse(message: string): never {
  console.error(message);
  process.exit(1);
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return refuse(
      'The input is not UTF-8 text. It may be in another encoding (UTF-16, which Windows calls Unicode, or ' +
        'Windows-1255), or a document such as .docx. Save it as plain text in UTF-8.',
    );
  }
}

function recordOf({ text: hebrew, setting }: PageWord): object {
  const reading = readWord(hebrew, course.glossary, setting);
  if (reading.source === 'unread') {
    return { hebrew, transliteration: null, stressFromEnd: null, ipa: null, reason: reading.reason };
  }
  const { transliteration, stressFromEnd, ipa, source, otherReadings } = reading;
  const others = otherReadings.map((other) => other.transliteration);
  return { hebrew, transliteration, stressFromEnd, ipa, source, otherReadings: others };
}

async function main(): Promise<void> {
  const text = decode(await buffer(process.stdin));
  const problem = textProblem(text);
  if (problem) refuse(problem);
  console.log(JSON.stringify(wordsIn(boxParagraphs(text)).map(recordOf), null, 2));
}

void main();
