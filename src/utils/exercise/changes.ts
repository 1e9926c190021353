import { perRecord } from '../perRecord';
import type { Random } from '../random';
import type { Aim } from './aim';
import { preferring, shuffled } from './choosing';
import { knownSigns, type Known } from './known';
import { nearMiss, type Change, type Layout, type NearMiss, type Place } from './nearMisses';
import { hardestFirst } from './signs';

export interface Changed {
  change: Change;
  miss: NearMiss;
}

export interface Changes {
  /** The places that meet the aim, and all places, each best first. */
  aimed: Place[];
  places: Place[];
  /** Each near miss that differs in one place, hardest first. */
  at: (place: Place) => Iterable<Changed>;
}

/** A word has hundreds of near misses and an exercise needs three, so each is made only when it is reached. */
export function changesTo(known: Known, layout: Layout, aim: Aim, random: Random): Changes {
  const { wanted = [], near } = aim;
  const isNear = ({ tile }: Place): boolean => Boolean(near && layout.tiles[tile]?.hebrew.includes(near));
  const wantedFirst = preferring(shuffled(layout.places, random), ({ sign }) => wanted.includes(sign.skill));
  const places = preferring(wantedFirst, isNear);
  const attemptsAt = perRecord((place: Place) => {
    const others = knownSigns(known).filter(({ role }) => (role === 'vowel') === (place.slot === 'vowel'));
    return hardestFirst(others, place.sign, random).map((to): Change => ({ place, to }));
  });
  const missBy = perRecord((change: Change) => nearMiss(known, layout, [change]));

  function* at(place: Place): Iterable<Changed> {
    for (const change of attemptsAt(place)) {
      const miss = missBy(change);
      if (miss) yield { change, miss };
    }
  }

  return { places, aimed: places.filter(({ sign }) => aim.signs?.includes(sign.skill) ?? true), at };
}
