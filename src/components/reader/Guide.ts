import { course } from '../../services/catalogue/course';
import type { Feedback } from '../../services/feedback/feedback';
import { readWord, type WordReading } from '../../utils/hebrew/readWord';
import type { UnreadWord } from '../../utils/hebrew/unreadWord';
import type { PageWord } from '../../utils/reader/boxes';

export const PAUSE_MS = { word: 150, sentence: 500 };
const ENDS_SENTENCE = /[.:!?\u05C3]/;
const NOTHING_TO_READ = 'There are no words with vowels to read here.';

export interface GuideState {
  /** The one that is lit. */
  word?: PageWord;
  /** Set while its help is shown. */
  help?: WordReading | UnreadWord;
  isListening?: boolean;
  /** The last word that was heard, once Listen has run out of them. */
  endedAt?: PageWord;
}

const readingOf = ({ text, setting }: PageWord): WordReading | UnreadWord => readWord(text, course.glossary, setting);

function clipsOf(word: PageWord | undefined): string[] {
  const reading = word && readingOf(word);
  return reading && reading.source !== 'unread' ? [reading.clip] : [];
}

/** The index of the first word from `start` on that can be read, or else -1. */
function firstReadable(words: PageWord[], start: number): number {
  return words.findIndex((word, index) => index >= start && clipsOf(word).length > 0);
}

function spokenHelp(help: WordReading | UnreadWord): string {
  if (help.source === 'unread') return help.message;
  const readings = [help, ...help.otherReadings].map(({ transliteration }) => transliteration).join(', or ');
  return help.meaning === undefined ? readings : `${readings}: ${help.meaning}`;
}

/**
 * The finger on the page: it lights a word, helps with it and reads on.
 * It is outside React's state, so that a move redraws two words and not the page.
 */
export class Guide {
  state: GuideState;
  /** The words that were tapped, in that order. */
  readonly helped = new Set<PageWord>();
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly feedback: Feedback,
    word?: PageWord,
  ) {
    this.state = { word };
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  help(word: PageWord): void {
    const help = readingOf(word);
    this.helped.add(word);
    this.set({ word, help });
    this.feedback.speakUnasked(help.source === 'unread' ? [] : help.clip);
    this.feedback.announce(spokenHelp(help));
  }

  /** Reads `words` on from `place`, or from their start if none is left there that can be read. */
  listen(words: PageWord[], place = 0): void {
    const start = words.findIndex((word) => word.place >= place && clipsOf(word).length > 0);
    const index = start < 0 ? firstReadable(words, 0) : start;
    if (index < 0) this.feedback.tell(NOTHING_TO_READ);
    else this.read(words, index);
  }

  /** Gets ready to say this word. The first call also loads the rules of reading, which a tap then needn't wait for. */
  prepare(word: PageWord | undefined): void {
    this.feedback.prepare(clipsOf(word));
  }

  /** The word stays lit. */
  pause(): void {
    this.stopListening();
    this.feedback.hush();
  }

  /** Goes quiet, and lights nothing. */
  clear(): void {
    this.pause();
    this.set({});
  }

  private read(words: PageWord[], index: number): void {
    const word = words[index];
    if (!word) return this.set({ endedAt: this.state.word });
    const next = firstReadable(words, index + 1);
    this.set({ word, isListening: true });
    this.feedback.speak(clipsOf(word), {
      pauseMs: PAUSE_MS[ENDS_SENTENCE.test(word.text) ? 'sentence' : 'word'],
      end: () => this.read(words, next),
      cancel: () => this.stopListening(),
      failure: () => this.pause(),
    });
    this.prepare(words[next]);
  }

  private stopListening(): void {
    if (this.state.isListening) this.set({ word: this.state.word });
  }

  private set(state: GuideState): void {
    this.state = state;
    for (const listener of this.listeners) listener();
  }
}
