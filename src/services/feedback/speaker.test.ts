import { lengthOf } from '../../../tests/support/joinedWords';
import { phoneFiles } from '../../../tests/support/phoneFiles';
import { joinedClip } from '../../utils/voice/clips';
import { DeviceSpeaker } from './speaker';

// Other tests put the word's name in its file.
jest.unmock('../../utils/voice/joinWord');

const WAV_HEADER_BYTES = 44;

async function play(ipa: string) {
  const onEnd = jest.fn();
  new DeviceSpeaker().play(joinedClip(ipa), onEnd);
  await jest.runAllTimersAsync();
  return onEnd.mock.calls.flat();
}

beforeEach(() => jest.useFakeTimers());

test('a phone joins a word from the bundled pieces, and plays it from a WAV file in the cache folder', async () => {
  expect(await play('liʃuaˈteχa')).toEqual(['finished']);
  const wav = Buffer.from(phoneFiles.contents.get('file:///cache/word-1.wav'));
  expect([wav.toString('ascii', 0, 4), wav.length]).toEqual(['RIFF', WAV_HEADER_BYTES + 2 * lengthOf('liʃuaˈteχa')]);
});

test('a word that the voice has no pieces for fails', async () => {
  expect(await play('θa')).toEqual(['failed']);
});
