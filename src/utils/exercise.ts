import type { ItemRef } from './courseItem';
import type { SkillId } from './skills';

/** Hebrew as it is written and as it is said. */
export interface Utterance {
  hebrew: string;
  /** Shown to a learner who can't hear it. */
  reading: string;
  /** Played in turn. A made-up word has one for each syllable. */
  clips: string[];
}

/** A skill that a wrong answer shows to be weak, and the one that it was taken for. */
export interface Slip {
  skill: SkillId;
  takenFor?: SkillId;
}

/** Something to tap. */
export interface Option {
  /** Unique in its exercise. */
  id: string;
  /** What it stands for, whatever it shows. */
  said: Utterance;
  shows: { hebrew?: string; label?: string; picture?: string };
  /** What choosing it wrongly shows. Empty on the right option. */
  slips: Slip[];
}

interface Asked {
  /** The item whose three in a row this counts toward. */
  item?: ItemRef;
  /** The skills that it takes to tell the right answer from the others. */
  skills: SkillId[];
  /** The Hebrew that the prompt shows or plays, and that is spoken after the answer. */
  said: Utterance;
  options: Option[];
}

/** The prompt is `said`: played (hear), in print (read) or handwritten (match). */
export interface ChoiceExercise extends Asked {
  kind: 'hear' | 'read' | 'match';
  rightId: string;
}

/** The prompt is played, and the options are tiles to put in order. */
export interface BuildExercise extends Asked {
  kind: 'build';
  /** In reading order. */
  rightIds: string[];
}

/** Quizzes, lessons and review all ask these. */
export type Exercise = ChoiceExercise | BuildExercise;

/** What an answer shows about the learner. */
export interface Outcome {
  item?: ItemRef;
  correct: boolean;
  passed: SkillId[];
  slips: Slip[];
}

export function optionsOf({ options }: Exercise, ids: string[]): Option[] {
  return ids.flatMap((id) => options.filter((option) => option.id === id));
}

export function rightOptions(exercise: Exercise): Option[] {
  return optionsOf(exercise, exercise.kind === 'build' ? exercise.rightIds : [exercise.rightId]);
}

/** Twin tiles, as in דָּ דָּ, can stand in each other's place. */
const face = (options: Option[]): string => JSON.stringify(options.map(({ shows }) => shows));

/** `chosenIds` holds one option, or the tiles in the order that they were placed. */
export function grade(exercise: Exercise, chosenIds: string[]): Outcome {
  const { item, skills } = exercise;
  const chosen = optionsOf(exercise, chosenIds);
  if (face(chosen) === face(rightOptions(exercise))) return { item, correct: true, passed: skills, slips: [] };
  const shown = chosen.flatMap(({ slips }) => slips);
  // The right tiles in the wrong order say only that the word was not read.
  if (shown.length === 0) return { item, correct: false, passed: [], slips: item ? [{ skill: item.itemId }] : [] };
  const passed = skills.filter((skill) => !shown.some((slip) => slip.skill === skill));
  return { item, correct: false, passed, slips: shown };
}
