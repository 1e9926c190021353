import { course } from '../../src/services/catalogue/course';
import { preferring } from '../../src/utils/exercise/choosing';
import { easilyMixedUp } from '../../src/utils/exercise/fairness';
import type { Cell } from '../../src/utils/exercise/grid';
import { canRead, knownSigns, type Known } from '../../src/utils/exercise/known';
import { syllableOf, type Sign } from '../../src/utils/exercise/signs';
import { MARK } from '../../src/utils/hebrew/hebrewText';
import { readAs } from '../../src/utils/hebrew/readingRules';
import { readWord } from '../../src/utils/hebrew/readWord';
import { tilesOf } from '../../src/utils/hebrew/splitWord';
import { transliterate } from '../../src/utils/hebrew/transliteration';
import { chanceOf, ranked } from './ranking';
import { isDecent, lettersOf } from './screen';
import { SLOTS, swap, type Slot } from './swaps';
import { partsOf, soundOf, spellingOf, type Parts } from './syllableParts';

/** A sign of a word that another could stand in for. */
export interface Place {
  tile: number;
  slot: Slot;
  sign: Sign;
}

export interface Change {
  place: Place;
  to: Sign;
}

export interface WordTile extends Cell {
  /** The space that follows it, if any. */
  after: string;
  isStressed: boolean;
  parts?: Parts;
}

/** A word, cut up so that near misses can be made of it. */
export interface Layout {
  text: Cell;
  tiles: WordTile[];
  places: Place[];
}

const PATACH_READ_FIRST = /^[הע]\u05B7\u05BC?$/;

export function layoutOf(text: Cell): Layout {
  const stresses = text.ipa.match(/[^aeiou]*[aeiou]/g) ?? [];
  const tiles = tilesOf(text).map((tile, index, all): WordTile => {
    const isLast = index === all.length - 1;
    const [hebrew, { ipa }] = [tile.hebrew.trimEnd(), tile];
    const isStressed = stresses[index]?.includes('ˈ') ?? false;
    return {
      hebrew,
      ipa,
      after: tile.hebrew.slice(hebrew.length),
      isStressed,
      parts: index > 0 && PATACH_READ_FIRST.test(hebrew) && isLast ? undefined : partsOf(course, { hebrew, ipa }),
    };
  });
  const places = tiles.flatMap(({ parts }, tile) =>
    SLOTS.flatMap((slot) => (parts?.[slot] ? [{ tile, slot, sign: parts[slot] }] : [])),
  );
  return { text, tiles, places: ranked(places, ({ tile, slot }) => text.hebrew + tile + slot) };
}

const LOOK_ALIKE_SHARE = 0.75;

/** Each known sign that might stand in one place, more often than not with the look-alikes first. */
export function changesAt(known: Known, { text }: Layout, place: Place): Change[] {
  const key = text.hebrew + place.tile + place.slot;
  const others = knownSigns(known).filter(({ role }) => (role === 'vowel') === (place.slot === 'vowel'));
  const prefersAlike = place.slot !== 'vowel' && chanceOf(key) < LOOK_ALIKE_SHARE;
  const mixed = ranked(others, ({ skill }) => key + skill);
  return preferring(mixed, (sign) => prefersAlike && easilyMixedUp(sign, place.sign)).map((to) => ({ place, to }));
}

/** Undefined if Hebrew would not spell it so. */
export function changedTiles({ tiles }: Layout, changes: Change[]): WordTile[] | undefined {
  const changed = tiles.map((tile, index) => {
    const own = changes.filter(({ place }) => place.tile === index);
    if (own.length === 0) return tile;
    const position = {
      isFirst: tiles[index - 1]?.after !== '',
      isLast: tile.after !== '' || index === tiles.length - 1,
      isBeforeDagesh: /^.[\u05B0-\u05BB]?\u05BC/.test(tiles[index + 1]?.hebrew ?? ''),
    };
    const parts = own.reduce((sofar, { place, to }) => sofar && swap(sofar, place.slot, to, position), tile.parts);
    if (!parts || !syllableOf(course, parts.onset, parts.vowel)) return undefined;
    return { ...tile, hebrew: spellingOf(parts), ipa: soundOf(parts), parts };
  });
  return changed.every((tile) => tile !== undefined) ? changed : undefined;
}

export function joined(tiles: WordTile[]): Cell {
  const sounds = tiles.map(({ ipa, after, isStressed, parts }, index) => {
    const previous = tiles[index - 1];
    // The course's words have one at each aleph and ayin, so their near misses must too.
    const needsBreak = /^[aeiou]/.test(ipa) && previous?.after === '' && (parts ?? previous.parts?.coda);
    return (isStressed ? 'ˈ' : '') + (needsBreak ? 'ʔ' : '') + ipa + after;
  });
  return { hebrew: tiles.map(({ hebrew, after }) => hebrew + after).join(''), ipa: sounds.join('') };
}

const DOUBLED_SILENCE = /[אע]{2}|הה/;

/** What a reader of Hebrew would stumble on, though each sign is in a lawful place. */
const isAwkward = (tiles: WordTile[]): boolean =>
  tiles.some(({ ipa, parts, isStressed }, index) => {
    const next = tiles[index + 1];
    const [coda, onset] = [parts?.coda?.sound, next?.parts?.onset.sound];
    return (
      // One sound twice in a row is heard as one, and "t" before "s" as a tsadi.
      (coda !== undefined && (coda === onset || `${coda}${onset}` === 'ts')) ||
      // A patach is read first only after another vowel than "a".
      (ipa.endsWith('a') && next?.ipa === 'aχ' && !next.parts) ||
      // In a last syllable that is closed and unstressed, a kamatz would be "o".
      (!next && index > 0 && !isStressed && coda !== undefined && parts?.vowel.text === MARK.kamatz)
    );
  });

const realSpellings = new Set(course.words.map(({ hebrew }) => hebrew));
// An open syllable is on a card of its own.
const realSounds = new Set(
  course.words.map(({ transliteration }) => transliteration).filter((sound) => sound.length > 2),
);

function isReadByRule({ hebrew, ipa }: Cell): boolean {
  const readings = hebrew.split(' ').map((word) => readWord(word, new Map()));
  return readings.map((reading) => 'ipa' in reading && reading.transliteration).join(' ') === transliterate(ipa);
}

/** Whether it may stand as a made-up word. A course word may not, or it would be shown ahead of its lesson. */
export function isUsable(known: Known, cell: Cell, sourceIpa?: string): boolean {
  const { hebrew } = cell;
  const transliteration = transliterate(cell.ipa);
  return (
    !realSpellings.has(hebrew) &&
    !realSounds.has(transliteration) &&
    !DOUBLED_SILENCE.test(lettersOf(hebrew)) &&
    readAs(hebrew, transliteration) !== undefined &&
    canRead(known, { hebrew, transliteration }) &&
    isDecent(cell, sourceIpa) &&
    isReadByRule(cell)
  );
}

/** Undefined unless the changes make something plausible, readable and decent. */
export function nearMiss(known: Known, layout: Layout, changes: Change[]): Cell | undefined {
  const tiles = changedTiles(layout, changes);
  if (!tiles || isAwkward(tiles)) return undefined;
  const cell = joined(tiles);
  return isUsable(known, cell, layout.text.ipa) ? cell : undefined;
}
