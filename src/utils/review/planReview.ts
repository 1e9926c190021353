import type { Course } from '../course/course';
import { cardOfSkill, handwritingSkill, type SkillId } from '../course/skills';
import { preferring } from '../exercise/choosing';
import { promptOf, type Exercise } from '../exercise/exercise';
import type { Known } from '../exercise/known';
import type { Step } from '../lesson/step';
import { once } from '../once';
import type { Tables } from '../progress/userData';
import type { Random } from '../random';
import { askSkill } from './askSkill';
import { askableRecords, dueWork } from './dueWork';
import { lessonsTaken } from './lessonsTaken';
import { isPassageDue, passageFor, type ReadingTables } from './passage';
import type { MixUp } from './reviewRecords';

/** What a learner has done, up to today. */
export type History = Pick<Tables, 'schedule' | 'mixUps'> & ReadingTables & { today: string };

export const MOST_QUESTIONS = 12;
const MOST_HANDWRITING = 2;
/** Each takes two questions, which leaves half of a review for what else is due. */
const MOST_PAIRS = 3;
const DRAWS_FOR_A_NEW_PROMPT = 8;

/** The questions of one review. They are drawn as they are planned, since one can test several skills that are due. */
class Questions {
  readonly steps: Step[] = [];
  private readonly prompts: string[] = [];
  private pairs = 0;
  private handwritten = 0;

  /** `wanted` holds the due skills that no question has tested yet. */
  constructor(
    private readonly known: Known,
    private wanted: SkillId[],
    private readonly random: Random,
  ) {}

  wants(skill: SkillId): boolean {
    return this.hasRoom(skill, 1) && this.wanted.includes(skill);
  }

  /** Adds nothing, and says so, if there is no room for it. */
  addPair({ skill, takenFor }: MixUp): boolean {
    if (this.pairs === MOST_PAIRS || !this.hasRoom(skill, 2)) return false;
    this.pairs += 1;
    this.steps.push({ id: `pair:${skill}:${takenFor}`, kind: 'pair', skills: [skill, takenFor] });
    // With few signs known, the first may have only the prompt that has just been asked, and then goes second.
    const isAsked = this.add(skill, takenFor);
    this.add(takenFor, skill);
    if (!isAsked) this.add(skill, takenFor);
    return true;
  }

  /** Adds nothing, and says so, if it could only repeat the last prompt. */
  add(skill: SkillId, rival: SkillId | undefined): boolean {
    const exercise = this.draw(skill, rival);
    if (!exercise) return false;
    this.prompts.push(promptOf(exercise));
    if (exercise.kind === 'match') this.handwritten += 1;
    this.wanted = this.wanted.filter((other) => other !== skill && !exercise.skills.includes(other));
    this.steps.push({ id: `ask:${this.prompts.length}:${skill}`, kind: 'exercise', draw: () => exercise });
    return true;
  }

  private hasRoom(skill: SkillId, count: number): boolean {
    const isHandwriting = skill.startsWith(handwritingSkill(''));
    return (
      this.prompts.length + count <= MOST_QUESTIONS && !(isHandwriting && this.handwritten + count > MOST_HANDWRITING)
    );
  }

  private draw(skill: SkillId, rival: SkillId | undefined): Exercise | undefined {
    for (let draws = 0; draws < DRAWS_FOR_A_NEW_PROMPT; draws += 1) {
      // A wanted partner would lead to the same prompt again.
      const wanted = draws === 0 ? this.wanted.filter((other) => other !== skill) : [];
      const exercise = askSkill(this.known, skill, { rival, wanted }, this.random);
      if (promptOf(exercise) !== this.prompts.at(-1)) return exercise;
    }
    return undefined;
  }
}

/** Lessons are counted too, as a rule with no exercise is known and not scheduled. */
function knownFrom(course: Course, history: History): Known {
  const scheduled = Object.keys(history.schedule).flatMap((skill) => cardOfSkill(course, skill) ?? []);
  const taught = lessonsTaken(course, history.lessons).flatMap(({ lesson }) => lesson.teaches);
  return { course, ids: new Set([...scheduled, ...taught]) };
}

function rivalOf(skill: SkillId, mixUps: MixUp[]): SkillId | undefined {
  const mixUp = mixUps.find((each) => each.skill === skill || each.takenFor === skill);
  return mixUp && (mixUp.skill === skill ? mixUp.takenFor : mixUp.skill);
}

function planQuestions(course: Course, history: History, random: Random): Step[] {
  const { dueSkills, mixUps } = dueWork(askableRecords(course, history.schedule, history.mixUps), history.today);
  const questions = new Questions(knownFrom(course, history), dueSkills, random);
  const wordIds = new Set(course.words.map(({ id }) => id));

  const waiting = mixUps.filter((mixUp) => !questions.addPair(mixUp));
  for (const skill of preferring(dueSkills, (id) => !wordIds.has(id))) {
    if (questions.wants(skill)) questions.add(skill, rivalOf(skill, waiting));
  }
  return questions.steps;
}

/** Mixed-up pairs, then the signs and rules that are due, then words, and a passage. Empty if there is nothing to do. */
export function planReview(course: Course, history: History, random: Random): Step[] {
  const questions = planQuestions(course, history, random);
  const cut = passageFor(course, history, history.today);
  if (!cut || (questions.length === 0 && !isPassageDue(course, history, history.today))) return questions;
  const passage = once(cut);
  return [
    ...questions,
    {
      id: 'passage',
      kind: 'passage',
      get passage() {
        return passage();
      },
    },
  ];
}
