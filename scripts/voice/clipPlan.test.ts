import { listClips, planClips, type Clip, type Manifest } from './clipPlan';

const shalom: Clip = { file: 'w_shalom.m4a', ipa: 'ʃaˈlom', itemId: 'w_shalom' };
const ken: Clip = { file: 'w_ken.m4a', ipa: 'ken', itemId: 'w_ken' };
const bothFiles = new Set([shalom.file, ken.file]);
const upToDate: Manifest = { [shalom.file]: { ipa: shalom.ipa }, [ken.file]: { ipa: ken.ipa } };

describe('listClips', () => {
  it("lists a letter's name and sounds, and a shared file once", () => {
    const ba = { ipa: 'ba', audioAsset: 's_ba.m4a' };
    const bet = { id: 'l_bet', ipa: 'bet', audioAsset: 'l_bet.m4a' };
    const sounds = [
      { id: 'bet', ...ba },
      { id: 'vet', ipa: 'va', audioAsset: 's_va.m4a' },
    ];
    const clips = listClips({ letters: [{ ...bet, sounds }], syllables: [{ id: 's_bet_patach', ...ba }] });
    expect(clips.map(({ file }) => file)).toEqual(['l_bet.m4a', 's_ba.m4a', 's_va.m4a']);
  });

  it('finds tiles and the words of lines, which have no id', () => {
    const lines = [{ id: 'line_1', words: [{ hebrew: 'בָּא', ipa: 'ba', audioAsset: 's_ba.m4a' }] }];
    expect(listClips({ lines, tiles: [{ ipa: 'am', audioAsset: 's_am.m4a' }] })).toEqual([
      { file: 's_ba.m4a', ipa: 'ba', itemId: 'בָּא' },
      { file: 's_am.m4a', ipa: 'am', itemId: 's_am.m4a' },
    ]);
  });

  it('names both items when one file has two pronunciations', () => {
    const words = [
      { id: 'w_morning', ipa: 'ˈbokeʁ', audioAsset: 'w_boker.m4a' },
      { id: 'w_cowboy', ipa: 'boˈkeʁ', audioAsset: 'w_boker.m4a' },
    ];
    expect(() => listClips({ words })).toThrow(/w_morning.*w_cowboy/);
  });

  it('refuses a file outside the audio folder', () => {
    expect(() => listClips({ words: [{ id: 'w_ken', ipa: 'ken', audioAsset: '../ken.m4a' }] })).toThrow('w_ken');
  });
});

describe('planClips', () => {
  it('has nothing to do when all is up to date', () => {
    expect(planClips([shalom, ken], upToDate, bothFiles)).toEqual({ make: [], remove: [], warnings: [] });
  });

  it('remakes only the clip whose ipa changed', () => {
    const changed = { ...shalom, ipa: 'ˈʃalom' };
    expect(planClips([changed, ken], upToDate, bothFiles).make).toEqual([changed]);
  });

  it('makes a clip that is new or whose file is gone', () => {
    expect(planClips([shalom, ken], { [ken.file]: { ipa: ken.ipa } }, new Set()).make).toEqual([shalom, ken]);
  });

  it('deletes a clip that nothing names, and leaves unlisted files alone', () => {
    expect(planClips([ken], upToDate, new Set([...bothFiles, 'effect_right.m4a'])).remove).toEqual([shalom.file]);
  });

  describe.each([true, 'Dana Levi, CC BY 4.0'])('with recording: %s', (recording) => {
    const manifest: Manifest = { ...upToDate, [shalom.file]: { ipa: shalom.ipa, recording } };

    it('keeps it when everything is remade', () => {
      const plan = planClips([shalom, ken], manifest, bothFiles, { remakeAll: true });
      expect(plan).toEqual({ make: [ken], remove: [], warnings: [] });
    });

    it.each([
      ['its ipa changed', [{ ...shalom, ipa: 'ˈʃalom' }, ken], bothFiles],
      ['nothing names it', [ken], bothFiles],
      ['its file is missing', [shalom, ken], new Set([ken.file])],
    ])('only warns when %s', (_, clips, files) => {
      const warnings = [expect.stringContaining(shalom.file)];
      expect(planClips(clips, manifest, files)).toEqual({ make: [], remove: [], warnings });
    });
  });
});
