import type { ItemRef } from '../course/courseItem';
import type { SkillId } from '../course/skills';

/** Hebrew as it is written and as it is said. */
export interface Utterance {
  hebrew: string;
  /** Shown to a learner who can't hear it. */
  reading: string;
  /** Spells `reading` too, and marks the stress. A letter's name has none. */
  ipa?: string;
  clip: string;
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

/** The prompt is `said` in print, in silence. The options are sounds, all voiced in one way, and show nothing. */
export interface SayExercise extends Asked {
  kind: 'say';
  rightId: string;
}

/** The prompt is played, and the options are tiles to put in order. */
export interface BuildExercise extends Asked {
  kind: 'build';
  /** In reading order. */
  rightIds: string[];
}

/** Quizzes, lessons and review all ask these. */
export type Exercise = ChoiceExercise | SayExercise | BuildExercise;

export function optionsOf({ options }: Exercise, ids: string[]): Option[] {
  return ids.flatMap((id) => options.filter((option) => option.id === id));
}

export function rightOptions(exercise: Exercise): Option[] {
  return optionsOf(exercise, exercise.kind === 'build' ? exercise.rightIds : [exercise.rightId]);
}

/** Takes a placed tile back, or places one that is not, while there is a slot for it. */
export function withTileMoved(exercise: Exercise, placedIds: string[], id: string): string[] {
  if (placedIds.includes(id)) return placedIds.filter((placed) => placed !== id);
  return placedIds.length < rightOptions(exercise).length ? [...placedIds, id] : placedIds;
}

/** Exercises that share it ask about the same sound, and must not follow each other. */
export const promptOf = ({ said }: Exercise): string => said.reading;
