import { screen, within } from 'expo-router/testing-library';
import { course } from '../../src/services/catalogue/course';
import { launch, press, relaunch, tap, tapButton, text, textOf, wait } from '../support/app';
import { device } from '../support/device';
import { stoppedAt } from '../support/lessons';
import { ofKind, openStep, PATH, speech, SPEECH_MS } from '../support/openStep';
import { answerStep, playLesson } from '../support/playLesson';

const CANNOT_LISTEN = { settings: { cannotListen: true } };
const theSwitch = () => screen.getByRole('switch', { name: 'I can’t listen now' });
const sounds = () => screen.getAllByTestId('quiz-option');

test('“I can’t listen now” shows the reading, and lasts into another lesson until it is switched off', async () => {
  const { exercise } = await openStep(ofKind('hear'));
  expect(text('quiz-prompt')).not.toContain(exercise.said.reading);
  expect(textOf(theSwitch()).replace('\n', '')).toContain('I can’t listen now');
  await press(theSwitch());
  expect(text('quiz-prompt')).toContain(exercise.said.reading);
  expect(screen.getByText('Sound is off for an hour')).toBeOnTheScreen();

  speech();
  await relaunch(`/lesson/${course.lessons[4].id}`);
  await wait(SPEECH_MS);
  expect(theSwitch()).toBeChecked();
  expect(speech()).toEqual([]);
  await press(theSwitch());
  await wait(SPEECH_MS);
  expect(device.storage.json('settings').cannotListen).toBe(false);
});

test('with it on, a whole lesson can be passed without a sound', async () => {
  await launch(`/lesson/${course.lessons[2].id}`, CANNOT_LISTEN);
  await playLesson();
  await wait(SPEECH_MS);
  expect(screen.getByText('Well done!')).toBeVisible();
  expect(device.heard).toEqual([]);
});

test('with it on, Say’s sounds are readings, and no tap plays before the answer or after it', async () => {
  const { exercise } = await openStep(ofKind('say'), CANNOT_LISTEN);
  exercise.options.forEach(({ said }, place) => expect(textOf(sounds()[place])).toContain(said.reading));
  await answerStep(false);
  await press(sounds()[0]);
  await tap('lesson-hear-right');
  await wait(SPEECH_MS);
  expect([device.heard, screen.queryByText(/Tap each/)]).toEqual([[], null]);
});

test('with it on, a tapped tile shows its reading in silence, and only Listen plays', async () => {
  await openStep(({ id }) => id === 'word:w_aba', CANNOT_LISTEN);
  const readings = () => screen.getAllByTestId('syllable-tile').map((tile) => textOf(tile).replace(/[^a-z]/g, ''));
  expect(readings()).toEqual(['', '']);
  await press(screen.getAllByTestId('syllable-tile')[1]);
  expect(readings()).toEqual(['', 'ba']);
  await tap('lesson-next');
  await wait(SPEECH_MS);
  expect([readings(), device.heard]).toEqual([['a', 'ba'], []]);
  await tapButton('Listen');
  await wait(SPEECH_MS);
  expect(speech()).toEqual(['s_a.m4a', 's_ba.m4a', 'w_aba.m4a']);
});

test.each(['hear', 'build', 'row', 'rule'])('with it on, nothing on a %s step plays for a tap', async (kind) => {
  if ((await openStep(ofKind(kind), CANNOT_LISTEN)).exercise) await answerStep(false);
  const step = within(screen.getByTestId('lesson-step'));
  const inFooter = within(screen.getByTestId('footer')).getAllByRole('button');
  for (const button of step.getAllByRole('button')) if (!inFooter.includes(button)) await press(button);
  await wait(SPEECH_MS);
  expect(device.heard).toEqual([]);
});

test('a prompt whose clip fails shows its reading', async () => {
  const { said } = PATH.find(ofKind('hear')).exercise;
  device.brokenClips.add(said.clip);
  await openStep(ofKind('hear'));
  expect(text('quiz-prompt')).toContain(said.reading);
});

test('when one of Say’s clips fails, all of its sounds are written out', async () => {
  const { options } = (await openStep(ofKind('say'))).exercise;
  device.brokenClips.add(options[0].said.clip);
  await press(sounds()[0]);
  await wait(SPEECH_MS);
  options.forEach(({ said }, place) => expect(textOf(sounds()[place])).toContain(said.reading));
});

test('a screen reader gets the instruction only once the clip has ended', async () => {
  const turn = PATH.find(ofKind('hear'));
  await launch(`/lesson/${turn.lesson.id}`, stoppedAt(turn));
  expect(device.announced).toEqual([]);
  await wait(SPEECH_MS);
  expect([speech(), device.announced]).toEqual([[turn.exercise.said.clip], ['Tap what you hear.']]);
});
