import practiceWords from '../../../assets/content/practice-words.json';
import { cardOfSkill, cardsIn } from '../../../tests/support/examiner';
import { figure } from '../../../tests/support/figure';
import { faults, paths, runs, wordOf, wrongOptions } from '../../../tests/support/playPath';
import { lookUp } from '../../utils/course/buildLines';
import { prerequisitesOf } from '../../utils/hebrew/prerequisites';
import { NAME } from '../../utils/hebrew/readingRules';
import { printedWords, withoutExtras } from '../../utils/hebrew/spelling';
import { skillsTaughtBy, wordsGainedIn } from '../../utils/lesson/lessonScope';
import { planLesson } from '../../utils/lesson/planLesson';
import { seededRandom } from '../../utils/random';
import { course } from './course';

const isSign = (id) => !id.startsWith('r_');
const triesOn = (id, exercises) => exercises.filter(({ skills }) => skills.map(cardOfSkill).includes(id)).length;
const fromLesson = (number) => paths.flatMap((path) => path.slice(number - 1));
// No two of its vowels differ in sound, so no option can tell them apart.
const UNTESTED_AT_FIRST = ['v_kamatz', 'v_patach'];

describe('the order of a lesson', () => {
  it('starts with Aleph, and shows the first word within 11 taps of a new install', () => {
    for (const [{ steps }] of paths) {
      const before = steps.slice(
        0,
        steps.findIndex(({ kind }) => kind === 'soundOut'),
      );
      expect(steps[0].itemId).toBe('l_aleph');
      expect(before.reduce((taps, { exercise }) => taps + (exercise ? 2 : 1), 1)).toBeLessThanOrEqual(11);
    }
  });

  it('has at most 29 steps with ids of their own, and never three explanations in a row', () => {
    for (const { lesson, steps } of runs) {
      const shape = steps.map(({ kind }) => (kind === 'meet' || kind === 'rule' ? 'E' : '.')).join('');
      expect(`${lesson.id} ${shape}`).toMatch(/ (?!.*EEE).{1,29}$/);
      expect(new Set(steps.map(({ id }) => id)).size).toBe(steps.length);
    }
  });

  it('teaches in the listed order, sounds out each word once it can be read, and ends with a row and the lines', () => {
    for (const { lesson, steps } of runs) {
      const words = steps.filter(({ wordId }) => wordId);
      expect(steps.flatMap(({ itemId, ruleId }) => itemId ?? ruleId ?? [])).toEqual(lesson.teaches);
      expect(words.map(({ wordId }) => wordId).sort()).toEqual([...lesson.wordIds].sort());
      expect(words.flatMap(({ wordId, met }) => prerequisitesOf(wordOf(wordId)).filter((id) => !met.has(id)))).toEqual(
        [],
      );
      const ending = steps
        .filter(({ kind, checks }) => kind !== 'lastCheck' && !checks)
        .slice(-lesson.lineIds.length - 1);
      expect(ending.map(({ id, lineId }) => lineId ?? id)).toEqual(['row', ...lesson.lineIds]);
    }
  });

  it('uses each sign at once, after the first lesson, but for shva, which waits for its rule', () => {
    for (const { steps } of paths.flatMap((path) => path.slice(1))) {
      for (const [index, { itemId }] of steps.entries())
        if (itemId && itemId !== 'v_shva') expect(steps[index + 1].exercise.skills.map(cardOfSkill)).toContain(itemId);
    }
  });

  it('is the same for one seed, and asks a missed step about the same thing again', () => {
    for (const lesson of course.lessons) {
      const subjects = (optionSeed) =>
        planLesson(course, lesson, seededRandom(7)).map(({ id, draw }) => [id, draw?.(seededRandom(optionSeed)).said]);
      expect(subjects(1)).toEqual(subjects(2));
    }
  });

  it('never asks one prompt twice running', () => {
    for (const { lesson, exercises } of runs) {
      const repeats = exercises.filter(({ said }, index) => said.reading === exercises[index - 1]?.said.reading);
      expect(repeats.map(({ said }) => `${lesson.id} ${said.reading}`)).toEqual([]);
    }
  });

  it('asks a letter in print before it asks its handwriting', () => {
    for (const path of paths) {
      const cards = path.flatMap(({ exercises }) => exercises).map(({ kind, said }) => [kind, cardsIn(said.hebrew)]);
      const firstKinds = [...course.letters, ...course.finalForms].map(
        ({ id }) => cards.find(([, own]) => own.includes(id))[0],
      );
      expect(firstKinds).not.toContain('match');
    }
  });

  it('shows no word before it is sounded out', () => {
    const early = runs.flatMap(({ steps }) =>
      steps.flatMap(({ wordId, name }, index) => {
        const earlier = steps.slice(0, index).flatMap(({ shown }) => shown);
        return wordId && earlier.includes(wordOf(wordId).hebrew) ? name : [];
      }),
    );
    expect(early).toEqual([]);
  });

  it('has a row of six known syllables, with no sound twice running', () => {
    for (const { syllables, met } of runs.flatMap(({ steps }) => steps.filter(({ kind }) => kind === 'row'))) {
      expect(new Set(syllables.map(({ hebrew }) => hebrew)).size).toBe(6);
      expect(syllables.flatMap(({ hebrew }) => cardsIn(hebrew)).filter((id) => !met.has(id))).toEqual([]);
      expect(syllables.filter(({ reading }, index) => reading === syllables[index - 1]?.reading)).toEqual([]);
    }
  });

  it('has a row of six words from the shva lesson on, each after its signs and rules', () => {
    for (const { lesson, steps } of runs) {
      const { hebrew = '', met } = steps.find(({ id }) => id === 'row');
      const words = printedWords(hebrew).map((word) => lookUp(word, course.glossary));
      const isLate = course.lessons.indexOf(lesson) >= course.lessons.findIndex(({ id }) => id === 'shva');
      expect(new Set(words.map(({ ipa }) => ipa)).size).toBe(isLate ? 6 : 0);
      expect(words.flatMap(prerequisitesOf).filter((id) => !met.has(id))).toEqual([]);
    }
  });

  it('is the same in whatever order its steps are reached', () => {
    const shownBy = ({ prompt, syllables }) => prompt ?? syllables;
    for (const lesson of course.lessons) {
      const plan = () => planLesson(course, lesson, seededRandom(7));
      expect(plan().reverse().map(shownBy).reverse()).toEqual(plan().map(shownBy));
    }
  });
});

describe('what a lesson asks', () => {
  it('gives each new sign at least 4 first tries, and brings it back in a later lesson', () => {
    const short = paths.flatMap((path) =>
      path.flatMap(({ lesson, exercises }, index) => {
        const later = path.slice(index + 1).flatMap((run) => run.exercises);
        return lesson.teaches.filter(
          (id) =>
            isSign(id) && ((triesOn(id, exercises) < 4 && !UNTESTED_AT_FIRST.includes(id)) || triesOn(id, later) === 0),
        );
      }),
    );
    expect(short).toEqual([]);
  });

  it('asks every sound, handwriting and rule that it hands to review', () => {
    for (const { lesson, exercises } of runs) {
      const handed = skillsTaughtBy(course, lesson).filter((skill) => !lesson.wordIds.includes(skill));
      expect(exercises.flatMap(({ skills }) => skills)).toEqual(
        expect.arrayContaining(handed.filter((skill) => !UNTESTED_AT_FIRST.includes(skill))),
      );
      expect([...new Set(handed.map(cardOfSkill))].filter(isSign)).toEqual(lesson.teaches.filter(isSign));
    }
  });

  it('turns on what it teaches a third of the time or more', () => {
    // These rules have no exercise, and are met in words that carry their marks.
    const MARKS = {
      r_holam_shin: /ש\u05B9|\u05B9ש/,
      r_maqaf: /\u05BE/,
      r_sof_pasuk: /\u05C3/,
      r_chant_marks: /[\u0591-\u05AF\u05BD]/,
    };
    const shares = runs.map(({ lesson: { teaches }, steps, exercises }) => {
      const isOwn = ({ exercise, checks }) =>
        checks ||
        teaches.some((id) => exercise?.skills.map(cardOfSkill).includes(id) || MARKS[id]?.test(exercise?.said.hebrew));
      return steps.filter(isOwn).length / exercises.length;
    });
    expect(figure('Own matter, in the run with least', Math.min(...shares))).toBeGreaterThanOrEqual(1 / 3);
  });

  it('sets a silent shva against a spoken one, both ways round, and never asks a shva alone', () => {
    for (const { exercises } of runs.filter(({ lesson }) => lesson.id === 'shva')) {
      const [silent, spoken] = ['r_silent_shva', 'r_spoken_shva'].map((id) => triesOn(id, exercises));
      expect(Math.min(silent, spoken)).toBeGreaterThanOrEqual(2);
      expect((silent + spoken) / exercises.length).toBeGreaterThanOrEqual(1 / 3);
    }
    const alone = runs.flatMap(({ steps }) =>
      steps.filter(({ exercise }) => exercise?.kind !== 'build').flatMap(({ shown }) => shown),
    );
    expect(alone.filter((hebrew) => /^.\u05B0[\u05BC\u05C1\u05C2]*$/.test(hebrew))).toEqual([]);
  });

  it('asks the Name’s short form and real words in the lessons on a prayer book and a Bible', () => {
    for (const { lesson, steps, exercises } of runs.filter((run) => ['prayer_book', 'bible'].includes(run.lesson.id))) {
      const real = [...practiceWords[lesson.id].map(({ hebrew }) => hebrew), NAME];
      const said = exercises.filter(({ kind }) => kind === 'say').map(({ said }) => said.hebrew);
      expect(said.filter((hebrew) => !real.includes(hebrew))).toEqual([]);
      expect(said.includes(NAME)).toBe(lesson.id === 'prayer_book');
      for (const { wordId, printed } of steps.filter((step) => step.printed))
        expect(withoutExtras(printed)).toBe(wordOf(wordId).hebrew);
    }
  });

  it('asks no sound of a bare letter, before any vowel is known', () => {
    for (const [{ exercises }] of paths) expect(['alef', 'bet']).toContain(exercises[0].said.reading);
  });

  it('is Say a third of the time or more, from the second lesson', () => {
    const shares = fromLesson(2).map(
      ({ exercises }) => exercises.filter(({ kind }) => kind === 'say').length / exercises.length,
    );
    expect(figure('Say, in the run with least', Math.min(...shares))).toBeGreaterThanOrEqual(1 / 3);
  });

  it('mostly has the learner say what has not been shown before, from the fourth lesson', () => {
    const isUnseen = ({ exercise, wasShown }) => !wasShown(exercise.said.hebrew);
    const shareIn = (some) => {
      const says = some.flatMap(({ steps }) => steps.filter(({ exercise }) => exercise?.kind === 'say'));
      return says.filter(isUnseen).length / says.length;
    };
    const byLesson = course.lessons.slice(3).map((lesson) => shareIn(runs.filter((run) => run.lesson === lesson)));
    figure('Say, unseen', shareIn(fromLesson(4)));
    expect(figure('Say, unseen, in the lesson with least', Math.min(...byLesson))).toBeGreaterThanOrEqual(0.5);
  });

  it('uses four kinds of exercise or more', () => {
    const plain = runs.filter(({ exercises }) => new Set(exercises.map(({ kind }) => kind)).size < 4);
    expect(plain.map(({ lesson }) => lesson.id)).toEqual([]);
  });

  it('asks a meaning only once its word is sounded out, by pictures of words that were', () => {
    const untaught = ({ kind, options }, { met }) =>
      kind === 'read' ? options.filter(({ id, shows }) => !met.has(id) || !shows.picture).map(({ id }) => id) : [];
    expect(faults(untaught)).toEqual([]);
  });

  it('has English on an option only beside a picture', () => {
    expect(faults(({ options }) => options.filter(({ shows }) => shows.label && !shows.picture))).toEqual([]);
  });

  it('counts only what a wrong option stands against, and a word only in Read', () => {
    const unopposed = (exercise) => {
      const opposed = wrongOptions(exercise).flatMap(({ slips }) => slips.map(({ skill }) => skill));
      return [
        ...exercise.skills.filter((skill) => !opposed.includes(skill)),
        ...opposed.filter((skill) => skill.startsWith('w_') !== (exercise.kind === 'read')),
      ];
    };
    expect(faults(unopposed)).toEqual([]);
  });

  it('counts only signs that the right answer holds', () => {
    const stray = ({ skills, said }) =>
      skills.filter((skill) => /^[cfhv]_/.test(skill) && !cardsIn(said.hebrew).includes(cardOfSkill(skill)));
    expect(faults(stray)).toEqual([]);
  });

  it('makes every word readable in some lesson, and names its own words first', () => {
    const gained = course.lessons.map((lesson) => wordsGainedIn(course, lesson).map(({ id }) => id));
    expect(new Set(gained.flat()).size).toBe(course.words.length);
    for (const [index, { wordIds }] of course.lessons.entries())
      expect(gained[index].slice(0, wordIds.length)).toEqual(wordIds);
  });
});
