import type { Word } from '../course/course';
import { tilesOf } from '../hebrew/splitWord';
import type { Random } from '../random';
import { shuffled } from './choosing';
import type { BuildExercise, Option, Slip } from './exercise';
import type { Cell } from './grid';
import type { Known } from './known';
import { madeUp } from './madeUp';
import { skillsAgainst, spelling, utteranceOf, wordItem } from './options';

const tileOption = (tile: Cell, index: number, slips: Slip[]): Option => ({
  ...spelling(utteranceOf(tile), slips),
  id: `tile-${index}`,
});

/** A spoken word, from its tiles and a spare or two. The spares take the signs of the word's own lesson for known. */
export function drawBuild(_: Known, word: Word, random: Random): BuildExercise | undefined {
  const listed = madeUp.spares[word.id];
  if (!listed) return undefined;
  const right = tilesOf(word).map((tile, index) => tileOption(tile, index, []));
  const spares = listed.map(({ skill, takenFor, ...tile }, index) =>
    tileOption(tile, right.length + index, [{ skill, takenFor }]),
  );
  return {
    kind: 'build',
    item: wordItem(word),
    skills: skillsAgainst(spares),
    said: utteranceOf(word),
    options: shuffled([...right, ...spares], random),
    rightIds: right.map(({ id }) => id),
  };
}
