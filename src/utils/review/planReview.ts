import { linesOf } from '../course/buildTexts';
import type { Course, Line } from '../course/course';
import { cardOfSkill, type SkillId } from '../course/skills';
import { promptOf, type Exercise } from '../exercise/exercise';
import type { Known } from '../exercise/known';
import type { Step } from '../lesson/step';
import type { Tables } from '../progress/userData';
import { pick, type Random } from '../random';
import { askSkill } from './askSkill';
import { askableRecords, dueWork } from './dueWork';
import { lessonsTaken } from './lessonsTaken';
import type { MixUp } from './reviewRecords';

/** What a learner has done, up to today. */
export type History = Pick<Tables, 'schedule' | 'mixUps' | 'lessons' | 'readings'> & { today: string };

export const MOST_QUESTIONS = 12;
const MOST_MEANINGS = 4;
/** Each takes two questions, which leaves half of a review for what else is due. */
const MOST_PAIRS = 3;
const DRAWS_FOR_A_NEW_PROMPT = 8;

/** The questions of one review. They are drawn as they are planned, since one can test several skills that are due. */
class Questions {
  readonly steps: Step[] = [];
  private readonly prompts: string[] = [];

  /** `wanted` holds the due skills that no question has tested yet. */
  constructor(
    private readonly known: Known,
    private wanted: SkillId[],
    private readonly random: Random,
  ) {}

  get count(): number {
    return this.prompts.length;
  }

  wants(skill: SkillId): boolean {
    return this.count < MOST_QUESTIONS && this.wanted.includes(skill);
  }

  addPair({ skill, takenFor }: MixUp): void {
    this.steps.push({ id: `pair:${skill}:${takenFor}`, kind: 'pair', skills: [skill, takenFor] });
    // A handwritten letter has one prompt, so it goes second if it has just been asked.
    const isAsked = this.add(skill, takenFor);
    this.add(takenFor, skill);
    if (!isAsked) this.add(skill, takenFor);
  }

  /** Adds nothing, and says so, if it could only repeat the last prompt. */
  add(skill: SkillId, rival: SkillId | undefined): boolean {
    const exercise = this.draw(skill, rival);
    if (!exercise) return false;
    this.prompts.push(promptOf(exercise));
    this.wanted = this.wanted.filter((other) => other !== skill && !exercise.skills.includes(other));
    this.steps.push({ id: `ask:${this.count}:${skill}`, kind: 'exercise', draw: () => exercise });
    return true;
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

/** As long as a lesson's lines are. A quotation that runs on past the line would be cut off. */
function isShortLine({ words, hebrew }: Line): boolean {
  return words.length >= 2 && words.length <= 6 && hebrew.split('"').length % 2 === 1;
}

/** Of one story that was read to its end, or with none yet, of the lessons taken. */
function linesRead(course: Course, history: History, random: Random): string[] {
  const stories = course.texts.filter(({ id, kind }) => kind === 'story' && history.readings[id]?.finishedAt);
  const lines = stories.length > 0 ? linesOf(pick(stories, random)).filter(isShortLine) : [];
  if (lines.length > 0) return lines.map(({ id }) => id);
  return lessonsTaken(course, history.lessons).flatMap(({ lesson }) => lesson.lineIds);
}

function rivalOf(skill: SkillId, mixUps: MixUp[]): SkillId | undefined {
  const mixUp = mixUps.find((each) => each.skill === skill || each.takenFor === skill);
  return mixUp && (mixUp.skill === skill ? mixUp.takenFor : mixUp.skill);
}

/** Mixed-up pairs, then the signs and rules that are due, then a few words, and a line to read. Empty if nothing is due. */
export function planReview(course: Course, history: History, random: Random): Step[] {
  const { dueSkills, mixUps } = dueWork(askableRecords(course, history.schedule, history.mixUps), history.today);
  const questions = new Questions(knownFrom(course, history), dueSkills, random);
  const wordIds = new Set(course.words.map(({ id }) => id));

  for (const mixUp of mixUps.slice(0, MOST_PAIRS)) questions.addPair(mixUp);
  for (const skill of dueSkills.filter((id) => !wordIds.has(id))) {
    if (questions.wants(skill)) questions.add(skill, rivalOf(skill, mixUps.slice(MOST_PAIRS)));
  }
  for (const word of dueSkills.filter((id) => wordIds.has(id)).slice(0, MOST_MEANINGS)) {
    if (questions.wants(word)) questions.add(word, undefined);
  }

  const lineIds = linesRead(course, history, random);
  if (questions.count === 0 || lineIds.length === 0) return questions.steps;
  return [...questions.steps, { id: 'line', kind: 'line', lineId: pick(lineIds, random) }];
}
