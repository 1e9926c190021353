import type { Course, Tile } from '../course/course';
import type { Slip, Utterance } from './exercise';
import { perRecord } from '../perRecord';
import { readAs } from '../hebrew/readingRules';
import { tilesOf } from '../hebrew/splitWord';
import { transliterate } from '../hebrew/transliteration';
import { isDecent, lettersOf } from './decency';
import { canRead, type Known, type Text } from './known';
import { syllableOf, type Sign } from './signs';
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

export interface WordTile extends Tile {
  /** The space, maqaf or punctuation that follows it. */
  after: string;
  parts?: Parts;
}

/** A word, cut up so that near misses can be made of it. */
export interface Layout {
  tiles: WordTile[];
  places: Place[];
}

/** A made-up word that a learner can read and the app can say. */
export interface NearMiss {
  said: Utterance;
  tiles: WordTile[];
  slips: Slip[];
}

const clipsBySound = perRecord(({ tiles }: Course) => new Map(tiles.map(({ ipa, audioAsset }) => [ipa, audioAsset])));

export function layoutOf(course: Course, text: Text): Layout {
  const tiles = tilesOf(text).map((tile): WordTile => {
    const hebrew = tile.hebrew.replace(/[ \u05BE\u05C3.,?!:]+$/, '');
    const after = tile.hebrew.slice(hebrew.length);
    return { ...tile, hebrew, after, parts: partsOf(course, { hebrew, ipa: tile.ipa }) };
  });
  const places = tiles.flatMap(({ parts }, tile) =>
    SLOTS.flatMap((slot) => (parts?.[slot] ? [{ tile, slot, sign: parts[slot] }] : [])),
  );
  return { tiles, places };
}

function changedTile(course: Course, tiles: WordTile[], index: number, changes: Change[]): WordTile | undefined {
  const tile = tiles[index];
  const own = changes.filter(({ place }) => place.tile === index);
  // A rule's example is no course word, so even its own syllables can lack a clip.
  if (!tile || own.length === 0) return tile && clipsBySound(course).has(tile.ipa) ? tile : undefined;
  const position = {
    isFirst: tiles[index - 1]?.after !== '',
    isLast: tile.after !== '' || index === tiles.length - 1,
    isBeforeDagesh: /^.[\u05B0-\u05BB]?\u05BC/.test(tiles[index + 1]?.hebrew ?? ''),
  };
  const parts = own.reduce((sofar, { place, to }) => sofar && swap(sofar, place.slot, to, position), tile.parts);
  if (!parts || !syllableOf(course, parts.onset, parts.vowel)) return undefined;
  const ipa = soundOf(parts);
  const audioAsset = clipsBySound(course).get(ipa);
  return audioAsset ? { hebrew: spellingOf(parts), ipa, clips: [audioAsset], after: tile.after, parts } : undefined;
}

const DOUBLED_SILENCE = /[אע]{2}|הה/;

/** One sound twice in a row is heard as one. */
const hasDoubledSound = (tiles: WordTile[]): boolean =>
  tiles.some(({ parts }, index) => parts?.coda && parts.coda.sound === tiles[index + 1]?.parts?.onset.sound);

/** Undefined unless the changes make something plausible, decent and readable, with a clip for each syllable. */
export function nearMiss(known: Known, layout: Layout, changes: Change[]): NearMiss | undefined {
  const tiles: WordTile[] = [];
  for (const index of layout.tiles.keys()) {
    const tile = changedTile(known.course, layout.tiles, index, changes);
    if (!tile) return undefined;
    tiles.push(tile);
  }
  const hebrew = tiles.map((tile) => tile.hebrew + tile.after).join('');
  const reading = transliterate(tiles.map(({ ipa, after }) => (after ? `${ipa} ` : ipa)).join('')).trim();
  if (hasDoubledSound(tiles) || DOUBLED_SILENCE.test(lettersOf(hebrew)) || !isDecent(hebrew, reading)) return undefined;
  if (!readAs(hebrew, reading) || !canRead(known, { hebrew, transliteration: reading })) return undefined;
  return {
    said: { hebrew, reading, clips: tiles.flatMap(({ clips }) => clips) },
    tiles,
    slips: changes.map(({ place, to }) => ({ skill: place.sign.skill, takenFor: to.skill })),
  };
}
