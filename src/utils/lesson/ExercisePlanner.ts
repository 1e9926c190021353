import { cardOfSkill, type SkillId } from '../course/skills';
import { drawExercise, type Kind, type Subjects } from '../exercise/drawExercise';
import { promptOf, type Exercise } from '../exercise/exercise';
import type { Known } from '../exercise/known';
import { once } from '../once';
import type { Random } from '../random';
import type { ExerciseStep, Step } from './step';

export interface Planned extends Pick<ExerciseStep, 'draw'> {
  prompt: string;
  asks: Kind;
}

/** Makes one lesson's exercises, and keeps count of what they show and ask. */
export class ExercisePlanner {
  private readonly exercises: Exercise[] = [];
  private readonly shown = new Set<string>();
  private planSoFar?: () => unknown;

  constructor(readonly random: Random) {}

  /** The prompt of the exercise that was planned last. */
  get lastPrompt(): string | undefined {
    const last = this.exercises.at(-1);
    return last && promptOf(last);
  }

  count(counts: (exercise: Exercise) => boolean = () => true): number {
    return this.exercises.filter(counts).length;
  }

  hasTested(skill: SkillId): boolean {
    return this.exercises.some(({ skills }) => skills.includes(skill));
  }

  triesOn({ course }: Known, cardId: string): number {
    return this.count(({ skills }) => skills.some((skill) => cardOfSkill(course, skill) === cardId));
  }

  /** Notes Hebrew that another step shows. */
  show(...texts: { hebrew: string }[]): void {
    for (const { hebrew } of texts) this.shown.add(hebrew);
  }

  hasShown({ hebrew }: { hebrew: string }): boolean {
    return this.shown.has(hebrew);
  }

  /** An exercise on the first of `subjects` that makes a fair one, and has not been asked in this way or just before. */
  ask<Asked extends Kind>(kind: Asked, known: Known, subjects: Iterable<Subjects[Asked]>): Planned | undefined {
    for (const subject of subjects) {
      const exercise = drawExercise(kind, known, subject, this.random);
      if (!exercise || this.repeats(exercise)) continue;
      this.exercises.push(exercise);
      this.show(exercise.said, ...exercise.options.map(({ said }) => said));
      const draw = (random: Random): Exercise => drawExercise(kind, known, subject, random) ?? exercise;
      return { asks: kind, prompt: promptOf(exercise), draw };
    }
    return undefined;
  }

  /** Puts `plan` off until it is wanted. All that was put off before it runs first, so one seed gives one lesson. */
  later<Value extends object>(plan: () => Value): () => Value {
    const earlier = this.planSoFar;
    const planned = once(() => {
      earlier?.();
      return plan();
    });
    this.planSoFar = planned;
    return planned;
  }

  /** A step whose exercise is chosen when it is first wanted, so that a lesson opens without choosing any. */
  step(id: string, ask: () => Planned | undefined, showsHow?: boolean): Step {
    const planned = this.later(() => {
      const found = ask();
      if (!found) throw new Error(`made-up.json has nothing for the step "${id}". Run: npm run made-up:make`);
      return found;
    });
    return {
      id,
      kind: 'exercise',
      showsHow,
      get prompt() {
        return planned().prompt;
      },
      draw: (random) => planned().draw(random),
    };
  }

  private repeats(exercise: Exercise): boolean {
    return (
      promptOf(exercise) === this.lastPrompt ||
      this.exercises.some(({ kind, said }) => kind === exercise.kind && said.hebrew === exercise.said.hebrew)
    );
  }
}
