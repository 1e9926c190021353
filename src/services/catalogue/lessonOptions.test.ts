import { audioFiles } from '../../../assets/audioFiles';
import { buildable, cardsIn, signsIn, skillOf, soundAlikesIn, unmetIn } from '../../../tests/support/examiner';
import { expectedScore, GUESSERS, PART_READERS, SOUND_GUESSERS, SOUND_READERS } from '../../../tests/support/guessers';
import { figure } from '../../../tests/support/figure';
import { asked, faults, ofKind, paths, runs, wordOf, wrongOptions } from '../../../tests/support/playPath';
import { PICTURED_ALIKE } from '../../utils/exercise/fairness';
import { grade } from '../../utils/exercise/grade';
import { looksAlike } from '../../utils/hebrew/lookAlikes';
import { course } from './course';
import { joinedClip } from '../../utils/voice/clips';

const WRITTEN = [...course.letters.flatMap(({ sounds }) => sounds), ...course.finalForms].map(({ glyph }) => glyph);

describe('options', () => {
  it('never come before their signs and rules', () => {
    expect(faults((exercise, { met }) => unmetIn(exercise, met))).toEqual([]);
    const cards = ({ options }) => options.flatMap(({ said }) => cardsIn(said.hebrew));
    expect(faults((exercise, { met }) => cards(exercise).filter((id) => !met.has(id)))).toEqual([]);
  });

  it('never sound like the right one or like each other', () => {
    expect(faults(soundAlikesIn)).toEqual([]);
  });

  it('have one right answer, a wrong one, and a clip for all that they say', () => {
    for (const { exercise } of asked) {
      expect(grade(exercise, exercise.rightIds ?? [exercise.rightId]).correct).toBe(true);
      expect(wrongOptions(exercise).length).toBeGreaterThan(0);
      expect(new Set(exercise.options.map(({ id }) => id)).size).toBe(exercise.options.length);
    }
    const sounds = ({ said, options }) => [said, ...options.map((option) => option.said)];
    const isSilent = ({ clip, ipa }) => !(clip in audioFiles) && clip !== joinedClip(ipa);
    expect(faults((exercise) => sounds(exercise).filter(isSilent))).toEqual([]);
  });

  it('are spelled as Hebrew is', () => {
    const misspelling =
      /[ךםןףץ][\u05B0-\u05BC]*[א-ת]|[כמנפצ]\u05B0?$|[^אהחע][\u05B1-\u05B3]|[אחער][\u05B0-\u05BB]?\u05BC/;
    const madeUp = (exercise) =>
      exercise.kind === 'hear' ? wrongOptions(exercise).map(({ said }) => said.hebrew) : [];
    const isWrong = (text) => text !== text.normalize('NFC') || (text.length > 3 && misspelling.test(text));
    expect(faults((exercise) => madeUp(exercise).filter(isWrong))).toEqual([]);
  });

  it('never spell the Name, however the tiles are laid', () => {
    const texts = (exercise) =>
      exercise.kind === 'build' ? buildable(exercise) : wrongOptions(exercise).map(({ said }) => said.hebrew);
    const isName = (text) => /יהוה|^יה$|^יי$/.test(text.replace(/[^א-ת]/g, ''));
    expect(faults((exercise) => texts(exercise).filter(isName))).toEqual([]);
  });

  it('name exactly the signs in which they differ', () => {
    // A letter with no sound of its own comes and goes with the vowel before it.
    const sounded = (text) =>
      signsIn(text)
        .filter(({ consonant, vowel }) => vowel !== '' || !'אהי'.includes(consonant))
        .flatMap(({ consonant, vowel }) => [consonant, consonant === 'ך' && vowel === '\u05B0' ? '' : vowel]);
    const nearMisses = ofKind('hear').filter(({ said }) => signsIn(said.hebrew)[0].vowel !== '');
    for (const exercise of nearMisses) {
      const right = sounded(exercise.said.hebrew);
      for (const { said, slips } of wrongOptions(exercise)) {
        const differences = sounded(said.hebrew).flatMap((sign, index) =>
          sign === right[index] ? [] : `${skillOf(right[index])} ${skillOf(sign)}`,
        );
        const named = slips.filter(({ takenFor }) => takenFor).map(({ skill, takenFor }) => `${skill} ${takenFor}`);
        expect([said.hebrew, ...named.sort()]).toEqual([said.hebrew, ...differences.sort()]);
      }
    }
  });

  it('in Read all have pictures, and share no picture or meaning', () => {
    for (const { options } of ofKind('read')) {
      const words = options.map(({ id }) => wordOf(id));
      const meanings = words.flatMap(({ meaning, alsoMeans = [] }) => [
        ...new Set([...meaning.split(' / '), ...alsoMeans]),
      ]);
      expect(new Set(options.flatMap(({ shows }) => shows.picture ?? [])).size).toBe(options.length);
      expect(meanings).toEqual([...new Set(meanings)]);
      expect(options.filter(({ shows }) => shows.hebrew)).toEqual([]);
    }
  });

  it('in Read never hold two pictures that look alike, such as mom and dad', () => {
    const groups = [['w_aba', 'w_ima'], ...PICTURED_ALIKE];
    const alike = ({ options }) => groups.filter((group) => options.filter(({ id }) => group.includes(id)).length > 1);
    expect(faults(alike)).toEqual([]);
    expect(PICTURED_ALIKE.flat().filter((id) => !wordOf(id))).toEqual([]);
  });

  it('in Read often start alike, and in Match mostly hold a look-alike', () => {
    const share = (exercises, isHard) =>
      exercises.filter((exercise) =>
        wrongOptions(exercise).some(({ said }) => isHard(said.hebrew, exercise.said.hebrew)),
      ).length / exercises.length;
    expect(
      figure(
        'Read, starts alike',
        share(ofKind('read'), (wrong, right) => wrong[0] === right[0]),
      ),
    ).toBeGreaterThan(0.75);
    expect(share(ofKind('match'), looksAlike)).toBeGreaterThan(0.5);
  });
});

describe('four-option Hear', () => {
  const squares = ofKind('hear').filter(({ options }) => options.length === 4);

  it('is most of Hear', () => {
    expect(figure('four options', squares.length / ofKind('hear').length)).toBeGreaterThan(0.85);
  });

  it.each(Object.keys(PART_READERS))('gives at most 60%% for reading only %s', (name) => {
    expect(figure(name, expectedScore(PART_READERS[name], squares))).toBeLessThanOrEqual(0.6);
  });

  it.each(Object.keys(GUESSERS))('gives at most 35%% for picking the option that is %s', (name) => {
    expect(figure(name, expectedScore(GUESSERS[name], squares))).toBeLessThanOrEqual(0.35);
  });
});

describe('Say', () => {
  const says = paths
    .flatMap((path) => path.slice(1))
    .flatMap(({ exercises }) => exercises.filter(({ kind }) => kind === 'say'));

  it('has four sounds once two vowels are known, and shows none of them', () => {
    expect(says.filter(({ options }) => options.length !== 4)).toEqual([]);
    expect(says.flatMap(({ options }) => options.flatMap(({ shows }) => Object.values(shows)))).toEqual([]);
  });

  it('voices all of them by cards’ clips, or all by joining', () => {
    const isMixed = ({ options }) => new Set(options.map(({ said }) => said.clip in audioFiles)).size > 1;
    expect(says.filter(isMixed)).toEqual([]);
    expect(says.filter(({ options }) => new Set(options.map(({ said }) => said.clip)).size < 3)).toEqual([]);
  });

  it('puts the stress of all its sounds in one place', () => {
    const stressOf = ({ said: { ipa } }) => {
      const [before, after] = ipa.split('ˈ').map((part) => part.replace(/[^aeiou]/g, '').length);
      return after === undefined ? [0, before] : [before, after];
    };
    // A rule can add a syllable on either side of it.
    const isMixed = ({ options }) =>
      [0, 1].every((side) => new Set(options.map((each) => stressOf(each)[side])).size > 1);
    expect(says.filter(isMixed).map(({ said }) => said.reading)).toEqual([]);
  });

  describe.each(Object.entries({ ...SOUND_READERS, ...SOUND_GUESSERS }))('one who %s', (name, guesser) => {
    const most = name in SOUND_READERS ? 0.55 : 0.4;

    it(`gets at most ${most} right over the path`, () => {
      expect(figure(`Say, ${name}`, expectedScore(guesser, ofKind('say')))).toBeLessThanOrEqual(most);
    });

    it('gets at most 0.65 right in any lesson from the fourth, its rules aside', () => {
      // Saying "a" wins or loses a question outright, so a handful of them shows nothing.
      const fewest = name.includes('“a”') ? 20 : 1;
      const scores = course.lessons.slice(3).map((lesson) => {
        const exercises = runs.filter((run) => run.lesson === lesson).flatMap((run) => run.exercises);
        const plain = exercises.filter(
          ({ kind, skills }) => kind === 'say' && !skills.some((id) => id.startsWith('r_')),
        );
        return plain.length >= fewest ? expectedScore(guesser, plain) : 0;
      });
      expect(figure('  in the worst lesson', Math.max(...scores))).toBeLessThanOrEqual(0.65);
    });
  });

  it('offers a look-alike or a dot’s twin half the time or more, where one is known', () => {
    const glyphOf = (skill) => WRITTEN.find((sign) => skillOf(sign) === skill);
    const isAlike = (first, second) => first !== second && (first[0] === second[0] || looksAlike(first, second));
    const offers = asked.flatMap(({ exercise, met }) =>
      wrongOptions(exercise).flatMap(({ slips }) => {
        const [right, wrong] = [glyphOf(slips[0].skill), glyphOf(slips[0].takenFor)];
        const isCounted = exercise.kind === 'say' && slips.length === 1 && right && wrong;
        const hasAlike = isCounted && WRITTEN.some((other) => isAlike(right, other) && met.has(cardsIn(other)[0]));
        return hasAlike ? isAlike(right, wrong) : [];
      }),
    );
    expect(figure('Say, look-alikes', offers.filter(Boolean).length / offers.length)).toBeGreaterThanOrEqual(0.5);
  });

  // What a learner who lacks the rule makes of the right reading. Written out here, apart from what makes the list.
  const WITHOUT_RULE = {
    r_closed_syllable: (right, wrong) => wrong === `${right}a`,
    r_patach_first: (right, wrong) => wrong === right.replace(/'akh$/, 'kha'),
    r_silent_shva: (right, wrong) => wrong !== right && wrong.replace(/[e']/g, '') === right.replace(/[e']/g, ''),
    r_spoken_shva: (right, wrong) =>
      right.length > wrong.length && wrong.replaceAll('e', '') === right.replaceAll('e', ''),
    r_name: (right, wrong) => right === 'adonay' && wrong.startsWith('ye'),
    r_first_shuruk: (right, wrong) => wrong === `v${right}`,
    r_kamatz_o: (right, wrong) => wrong === right.replace('o', 'a'),
    r_ending_av: (right, wrong) => wrong === right.replace(/av$/, 'ayv'),
    r_vav_vo: (right, wrong) => wrong.replace("'", '') === right.replace(/v([ou])/, '$1'),
    r_geresh: (right, wrong) => wrong === right.replace('j', 'g').replace('zh', 'z').replace('ch', 'ts'),
  };

  it('asks every rule, and offers the word as it is read without the rule', () => {
    const rulesIn = ({ skills }) => skills.filter((skill) => skill.startsWith('r_'));
    const passable = (exercise) =>
      rulesIn(exercise).filter((rule) => {
        const taken = wrongOptions(exercise).find(({ said }) =>
          WITHOUT_RULE[rule](exercise.said.reading, said.reading),
        );
        return exercise.kind !== 'say' || grade(exercise, [taken?.id]).slips[0]?.skill !== rule;
      });
    expect(faults(passable)).toEqual([]);
    expect(new Set(asked.flatMap(({ exercise }) => rulesIn(exercise)))).toEqual(new Set(Object.keys(WITHOUT_RULE)));
  });
});
