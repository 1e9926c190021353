import { course } from '../../services/catalogue/course';
import type { Feedback } from '../../services/feedback/feedback';
import { readWord, type WordReading } from '../../utils/hebrew/readWord';
import type { UnreadWord } from '../../utils/hebrew/unreadWord';
import type { PageWord } from '../../utils/reader/boxes';

/** Longer than the gap between a word's syllables, so that the words stand apart. */
export const PAUSE_MS = { word: 250, sentence: 650 };
const ENDS_SENTENCE = /[.:!?\u05C3]/;

export interface GuideState {
  /** The one that is lit. */
  word?: PageWord;
  /** Set while its help is shown. */
  help?: WordReading | UnreadWord;
  isListening?: boolean;
}

function clipsOf(word: PageWord | undefined): string[] {
  const reading = word && readWord(word.text, course.glossary);
  return reading && reading.source !== 'unread' ? [reading.clip] : [];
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
  private timer?: ReturnType<typeof setTimeout>;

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
    const help = readWord(word.text, course.glossary);
    this.helped.add(word);
    this.set({ word, help });
    this.feedback.speak(help.source === 'unread' ? [] : help.clip);
    this.feedback.announce(spokenHelp(help));
  }

  /** Reads `words` in turn, from the one at `index`. */
  listen(words: PageWord[], index = 0): void {
    const word = words[index];
    if (!word) return this.set({});
    this.set({ word, isListening: true });
    const pause = PAUSE_MS[ENDS_SENTENCE.test(word.text) ? 'sentence' : 'word'];
    this.feedback.speak(clipsOf(word), {
      end: () => (this.timer = setTimeout(() => this.listen(words, index + 1), pause)),
      cancel: () => this.stopListening(),
    });
    this.prepare(word, words[index + 1]);
  }

  /** Gets ready to say these words. The first call also loads the rules of reading, which a tap then needn't wait for. */
  prepare(...words: (PageWord | undefined)[]): void {
    this.feedback.prepare(words.flatMap(clipsOf));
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

  stopListening(): void {
    if (this.state.isListening) this.set({ word: this.state.word });
  }

  private set(state: GuideState): void {
    clearTimeout(this.timer);
    this.state = state;
    for (const listener of this.listeners) listener();
  }
}
