import type { Course } from '../course/course';
import { shuffled, spreadOut } from '../exercise/choosing';
import { utteranceOf } from '../exercise/options';
import { spotsIn, syllableGrid } from '../exercise/spots';
import { pick, type Random } from '../random';
import type { Candidate } from './candidates';
import { QUIZ_LENGTH } from './quiz';

const soundOf = ({ said }: Candidate): string => said.reading;

/** One candidate for each item, such that no two play one clip. */
function withoutEchoes([first, ...rest]: Candidate[][], taken: Candidate[] = []): Candidate[] | undefined {
  if (!first) return taken;
  for (const candidate of first.filter((each) => taken.every((other) => soundOf(other) !== soundOf(each)))) {
    const found = withoutEchoes(rest, [...taken, candidate]);
    if (found) return found;
  }
  return undefined;
}

/** Aleph, kamatz and patach all play "a". Where nothing can come between two such, the second is played in a syllable. */
function withoutRepeats(course: Course, asked: Candidate[], random: Random): Candidate[] {
  const sounds = asked.map(soundOf);
  return asked.map((candidate, index) => {
    if (sounds[index] !== sounds[index - 1]) return candidate;
    const syllables = spotsIn(syllableGrid(course), candidate.id).map(({ cell }) => utteranceOf(cell));
    const unused = syllables.filter(({ reading }) => !sounds.includes(reading));
    const said = pick(unused.length > 0 ? unused : syllables, random);
    sounds[index] = said.reading;
    return { ...candidate, said: { ...said, hebrew: candidate.said.hebrew } };
  });
}

/** `pool` holds the candidates of each item. A small one is asked in full, echoes and all. */
export function drawSounds(course: Course, pool: Candidate[][], random: Random): Candidate[] {
  const kept: Candidate[][] = [];
  const echoes: Candidate[] = [];
  for (const forms of shuffled(pool, random).map((own) => shuffled(own, random))) {
    if (kept.length === QUIZ_LENGTH) break;
    if (withoutEchoes([...kept, forms])) kept.push(forms);
    else echoes.push(pick(forms, random));
  }
  const asked = [...(withoutEchoes(kept) ?? []), ...echoes].slice(0, QUIZ_LENGTH);
  return withoutRepeats(course, spreadOut(shuffled(asked, random), soundOf), random);
}
