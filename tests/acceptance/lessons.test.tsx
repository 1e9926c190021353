import { router } from 'expo-router';
import { act, screen, within } from 'expo-router/testing-library';
import { course } from '../../src/services/catalogue/course';
import { FONT } from '../../src/services/platform/fonts';
import { readingParts } from '../../src/utils/hebrew/transliteration';
import {
  launch,
  layOutPath,
  openTab,
  press,
  relaunch,
  tap,
  tapButton,
  tapText,
  text,
  textOf,
  wait,
} from '../support/app';
import { answerPlaces } from '../support/lessons';
import { device } from '../support/device';
import { ofKind, openStep, PATH, speech, SPEECH_MS } from '../support/openStep';
import { answerStep, currentTurn, nextStep } from '../support/playLesson';
import { clipOf } from '../../src/utils/voice/clips';

test('a newcomer meets Aleph, and has sounded out the first word within 12 taps', async () => {
  await launch();
  await tapText('Start with Aleph');
  await wait(SPEECH_MS);
  expect(text('item-glyph')).toBe('א');
  expect(speech()).toEqual(['l_aleph.m4a', 's_a.m4a']);
  let taps = 1;
  while (!screen.queryByTestId('lesson-word')) {
    if (currentTurn().exercise) {
      await answerStep(true);
      taps += currentTurn().kind === 'say' ? 2 : 1;
    }
    await nextStep();
    taps += 1;
  }
  expect(text('lesson-word')).toBe('אַבָּא'.normalize('NFC'));
  expect(taps + 1).toBeLessThanOrEqual(12);
});

test('a word is silent and unexplained until the learner has had a go, and then its tiles speak in turn', async () => {
  await openStep(({ id }) => id === 'word:w_aba');
  expect([speech(), screen.queryByText('dad'), screen.queryByTestId('item-reading')]).toEqual([[], null, null]);
  await tap('lesson-next');
  await wait(SPEECH_MS);
  expect(speech()).toEqual(['s_a.m4a', 's_ba.m4a', 'w_aba.m4a']);
  expect(text('item-reading')).toBe('aba');
  expect(screen.getByText('dad')).toBeVisible();
});

test('tapping every tile leads on to the whole word', async () => {
  await openStep(({ id }) => id === 'word:w_aba');
  await press(screen.getAllByTestId('syllable-tile')[0]);
  await wait(SPEECH_MS);
  expect(screen.queryByText('dad')).toBeNull();
  await press(screen.getAllByTestId('syllable-tile')[1]);
  await wait(SPEECH_MS);
  expect(speech()).toEqual(['s_a.m4a', 's_ba.m4a', 'w_aba.m4a']);
  expect(screen.getByText('dad')).toBeVisible();
});

test('a line says its words in turn, and keeps its translation until asked', async () => {
  const { step } = await openStep(ofKind('line'));
  const { words, meaning } = course.lines.find(({ id }) => id === step.lineId);
  expect(screen.queryByText(meaning, { exact: false })).toBeNull();
  await press(screen.getAllByTestId('text-word')[1]);
  await wait(SPEECH_MS);
  expect(screen.getByText(words[1].meaning, { exact: false })).toBeVisible();
  await tapButton('Listen');
  await wait(SPEECH_MS);
  expect(speech()).toEqual([words[1], ...words].map(clipOf));
  await tapButton('Show the translation');
  expect(screen.getByText(meaning, { exact: false })).toBeVisible();
});

test('a row is silent and unexplained until a syllable is tapped, and then all six are heard in turn', async () => {
  const { syllables } = (await openStep(ofKind('row'))).step;
  const cells = () => screen.getAllByTestId('row-syllable');
  expect([speech(), cells().map(textOf)]).toEqual([[], syllables.map(({ hebrew }) => hebrew)]);
  await press(cells()[2]);
  await wait(SPEECH_MS);
  expect([speech(), textOf(cells()[2])]).toEqual([[syllables[2].clip], syllables[2].hebrew + syllables[2].reading]);
  await tap('lesson-next');
  await wait(2 * SPEECH_MS);
  expect(speech()).toEqual(syllables.map(({ clip }) => clip));
  expect(cells().map(textOf)).toEqual(syllables.map(({ hebrew, reading }) => hebrew + reading));
});

test.each([
  ['syllable-tile', ({ id }) => id === 'word:w_aba'],
  ['row-syllable', ofKind('row')],
  ['lesson-placed', ofKind('build')],
])('each %s tells a screen reader its place, since a phone may read the row from the left', async (testID, isStep) => {
  if ((await openStep(isStep)).exercise) await answerStep(true);
  const row = screen.getAllByTestId(testID);
  row.forEach((one, index) => expect(one).toHaveAccessibleName(new RegExp(`, ${index + 1} of ${row.length}`)));
});

const afterTheFirst = (kind) => (turn) => turn.kind === kind && !turn.step.showsHow;

test('the first Say of all plays its sounds in turn, and picks none', async () => {
  const { exercise } = await openStep(ofKind('say'));
  expect(speech()).toEqual(exercise.options.map(({ said }) => said.clip));
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  expect(PATH.filter(({ step }) => step.showsHow)).toHaveLength(1);
});

test('a row of words gives help on a tap', async () => {
  await openStep(ofKind('wordRow'));
  const words = screen.getAllByTestId('text-word');
  await press(words[0]);
  expect([words.length, text('item-reading')]).toEqual([6, 'yamim']);
});

test('Say is silent, a tap plays and picks a sound, and only Check answers', async () => {
  const { exercise, rightPlaces } = await openStep(afterTheFirst('say'));
  const sounds = () => screen.getAllByTestId('quiz-option');
  expect([speech(), text('quiz-prompt')]).toEqual([[], exercise.said.hebrew]);
  expect(screen.getByTestId('lesson-next')).toBeDisabled();
  for (const [place, { said }] of exercise.options.entries()) {
    await press(sounds()[place]);
    await wait(SPEECH_MS);
    expect([speech(), screen.getByRole('radio', { checked: true })]).toEqual([[said.clip], sounds()[place]]);
    expect(sounds()[place]).toHaveAccessibleName(`Sound ${place + 1}`);
    expect(textOf(sounds()[place])).not.toMatch(/[a-zא-ת]/);
  }
  expect(device.storage.json('practice')).toBeNull();
  await press(sounds()[rightPlaces[0]]);
  await tap('lesson-next');
  expect(screen.getByText('Right!')).toBeVisible();
});

test('a word asked by Say shows its meaning once it is answered', async () => {
  const { exercise } = await openStep((turn) => turn.kind === 'say' && turn.exercise.item?.itemType === 'word');
  const meaning = `“${course.words.find(({ id }) => id === exercise.item.itemId).meaning}”`;
  expect(screen.queryByText(meaning)).toBeNull();
  await answerStep(false);
  expect(screen.getByText(meaning)).toBeVisible();
});

test.each(['say', 'hear', 'read', 'match'])('a missed %s exercise waits, and plays both answers', async (kind) => {
  const turn = await openStep(afterTheFirst(kind));
  const { said, options } = turn.exercise;
  expect(speech()).toEqual(kind === 'hear' ? [said.clip] : []);
  expect(screen.getByTestId('lesson-next')).toBeDisabled();
  await answerStep(false);
  await wait(SPEECH_MS);
  expect([speech().slice(-1), currentTurn().id]).toEqual([[said.clip], turn.id]);
  const [chosen] = answerPlaces(turn, false);
  await press(kind === 'say' ? screen.getAllByTestId('quiz-option')[chosen] : screen.getByTestId('lesson-hear-wrong'));
  await wait(SPEECH_MS);
  expect(speech()).toEqual([options[chosen].said.clip]);
});

test('a wrong Build gives way to the right word, and its wrong tile is heard only alone', async () => {
  const turn = await openStep(ofKind('build'));
  const { said, options } = turn.exercise;
  await answerStep(false);
  await wait(SPEECH_MS);
  expect(speech()).toEqual([said.clip, said.clip]);
  screen.getAllByTestId('lesson-placed').forEach((tile, slot) => {
    expect(textOf(tile)).toContain(options[turn.rightPlaces[slot]].said.hebrew);
  });
  await tapButton(/, wrong$/);
  await wait(SPEECH_MS);
  expect(speech()).toEqual([options[answerPlaces(turn, false)[0]].said.clip]);
});

test('the reading under an answer shows its stress', async () => {
  const { exercise } = await openStep((turn) => turn.kind === 'hear' && turn.exercise.said.ipa?.includes('ˈ'));
  await answerStep(true);
  const { text: stressed } = readingParts(exercise.said.ipa).find((part) => part.stressed);
  expect(within(screen.getByTestId('lesson-hear-right')).getByText(stressed)).toHaveStyle({
    fontFamily: FONT.printBold,
  });
});

test('the card on direction has an arrow', async () => {
  await launch('/rule/r_right_to_left');
  expect(screen.getByRole('img', { name: 'An arrow from right to left' })).toBeVisible();
});

test('the card on chanting marks shows each mark apart from its word', async () => {
  await launch('/rule/r_chant_marks');
  expect(text('rule-mark')).toMatch(/^◌[\u0591-\u05AF]$/);
  for (const example of screen.getAllByRole('button', { name: /^Play/ }))
    expect(textOf(example)).toMatch(/^◌([\u0591-\u05AF\u05BD]).*\1/);
});

test('a placed tile can be taken back, and a second tap on a tile places nothing', async () => {
  await openStep(ofKind('build'));
  const [tile] = screen.getAllByTestId('lesson-tile');
  await press(tile);
  await press(tile);
  expect(screen.getAllByTestId('lesson-placed')).toHaveLength(1);
  await tap('lesson-placed');
  await answerStep(true);
  expect(screen.getByText('Right!')).toBeVisible();
});

test('the rule on stress shows it in bold, and Settings names the pronunciation', async () => {
  await launch('/rule/r_stress');
  const agada = within(screen.getByRole('button', { name: new RegExp('אַגָּדָה'.normalize('NFC')) }));
  expect(agada.getByText('a')).toHaveStyle({ fontFamily: FONT.printBold });
  expect(agada.getByText('agada')).not.toHaveStyle({ fontFamily: FONT.printBold });
  await relaunch('/settings');
  expect(screen.getByText(/everyday Israeli pronunciation/)).toBeVisible();
});

test.each(['/lesson/verbs', '/rule/r_nothing'])('%s gets the friendly page', async (url) => {
  await launch(url);
  expect(screen.getByText('Page not found')).toBeVisible();
});

test('Learn opens any lesson and any rule', async () => {
  const [last, rule] = [course.lessons.at(-1), course.rules[1]];
  await launch();
  await openTab('Learn');
  await layOutPath();
  await tap(`path-${last.id}`);
  expect(screen).toHavePathname(`/lesson/${last.id}`);
  act(() => router.back());
  await tapText('Reading rules');
  await tapText(rule.title);
  expect(text('rule-emblem')).toBe(rule.emblem);
});
