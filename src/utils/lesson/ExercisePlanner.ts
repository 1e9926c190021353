import { cardOfSkill, type SkillId } from '../course/skills';
import { drawExercise, type Kind, type Subjects } from '../exercise/drawExercise';
import { promptOf, type Exercise } from '../exercise/exercise';
import type { Known } from '../exercise/known';
import type { Random } from '../random';
import type { ExerciseStep } from './step';

export type Planned = ExerciseStep & { id: string; prompt: string; asks: Kind };

/** Makes one lesson's exercises, and keeps count of what they show and ask. */
export class ExercisePlanner {
  private readonly exercises: Exercise[] = [];
  private readonly ids: string[] = [];
  private readonly shown = new Set<string>();

  constructor(readonly random: Random) {}

  /** The prompt of the exercise that was planned last. */
  get lastPrompt(): string | undefined {
    const last = this.exercises.at(-1);
    return last && promptOf(last);
  }

  count(kind?: Kind): number {
    return this.exercises.filter((exercise) => kind === undefined || exercise.kind === kind).length;
  }

  hasTested(skill: SkillId): boolean {
    return this.exercises.some(({ skills }) => skills.includes(skill));
  }

  triesOn({ course }: Known, cardId: string): number {
    return this.exercises.filter(({ skills }) => skills.some((skill) => cardOfSkill(course, skill) === cardId)).length;
  }

  /** Notes Hebrew that another step shows. */
  show(...texts: { hebrew: string }[]): void {
    for (const { hebrew } of texts) this.shown.add(hebrew);
  }

  hasShown({ hebrew }: { hebrew: string }): boolean {
    return this.shown.has(hebrew);
  }

  /** An exercise on the first of `subjects` that makes a fair one, and has not been asked in this way or just before. */
  ask<Asked extends Kind>(
    kind: Asked,
    known: Known,
    subjects: Iterable<Subjects[Asked]>,
    label: string,
  ): Planned | undefined {
    for (const subject of subjects) {
      const exercise = drawExercise(kind, known, subject, this.random);
      if (!exercise || this.repeats(exercise)) continue;
      this.exercises.push(exercise);
      this.show(exercise.said, ...exercise.options.map(({ said }) => said));
      const draw = (random: Random): Exercise => drawExercise(kind, known, subject, random) ?? exercise;
      return { id: this.newId(`ask:${kind}:${label}`), kind: 'exercise', asks: kind, prompt: promptOf(exercise), draw };
    }
    return undefined;
  }

  private repeats(exercise: Exercise): boolean {
    return (
      promptOf(exercise) === this.lastPrompt ||
      this.exercises.some(({ kind, said }) => kind === exercise.kind && said.hebrew === exercise.said.hebrew)
    );
  }

  private newId(id: string): string {
    this.ids.push(id);
    const count = this.ids.filter((earlier) => earlier === id).length;
    return count > 1 ? `${id}:${count}` : id;
  }
}
