import { isVowel } from './phonemes';
import type { Segment } from './segments';
import { ASPIRATION, type Blend } from './sounds';

export interface Alignment {
  /** Token strings of one length. The model's readings of them are averaged. */
  spellings: string[];
  /** How many 25 ms frames each token is held. */
  tokenFrames: number[];
}

interface Token {
  blend: Blend;
  start: number;
}

const BLEND_SIZE = 3;
/** The share of the last sound that is left to its own token, since no next sound needs that token. */
const LAST_SOUND_SHARE = 0.3;

const pure = (token: string): Blend => token.repeat(BLEND_SIZE);

/** Kokoro's alignment runs one token late: a sound's token starts as the sound ends, and leads into the next. */
function tokensOf({ blend, stressed, aspirated, start }: Segment, handover: number): Token[] {
  const own = { blend, start: handover };
  if (aspirated)
    return [
      { blend, start: handover - 1 },
      { blend: ASPIRATION, start: handover },
    ];
  if (!stressed) return [own];
  // A long vowel that rests on one token turns creaky, so it is spelt twice.
  return [{ blend: pure('ˈ'), start: start + 1 }, { blend, start: Math.ceil((start + 1 + handover) / 2) }, own];
}

export function alignTokens(segments: Segment[], frameCount: number): Alignment {
  const spoken = segments.flatMap((segment, index): Token[] => {
    const { symbol, shape, end } = segment;
    if (index < segments.length - 1) return tokensOf(segment, end - 1);
    // A full stop makes a last vowel creak. With a length mark it stays steady, and is faded out instead.
    const close = isVowel(symbol) ? { blend: pure('ː'), start: end } : { blend: pure('.'), start: end - 1 };
    return [...tokensOf(segment, end - 1 - Math.round(LAST_SOUND_SHARE * shape.length)), close];
  });
  const tokens = [{ blend: pure('$'), start: 0 }, ...spoken, { blend: pure('$'), start: frameCount }];
  return {
    spellings: Array.from({ length: BLEND_SIZE }, (_, part) => tokens.map(({ blend }) => blend[part]).join('')),
    tokenFrames: tokens.map(({ start }, index) => (tokens[index + 1]?.start ?? frameCount) - start),
  };
}
