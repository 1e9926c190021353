import { tilesOf } from './splitWord';
import { joinedClip } from '../voice/clips';

test.each([
  ['אַ|בָּא', 'ˈaba', 'a ba'],
  ['שָׁ|לוֹם', 'ʃaˈlom', 'ʃa lom'],
  ['יַלְ|דָּה', 'jalˈda', 'jal da'],
  ['סְלִי|חָה', 'sliˈχa', 'sli χa'],
  ['לְ|הִתְ|רָ|אוֹת', 'lehitʁaˈʔot', 'le hit ʁa ot'],
  ['תַּ|פּוּ|חַ', 'taˈpuaχ', 'ta pu aχ'],
  ['בֵּי|צָה', 'bejˈtsa', 'bej tsa'],
  ['מִצְ|וָה', 'mitsˈva', 'mits va'],
  ['אַ|הֲ|בָה', 'ahaˈva', 'a ha va'],
  ['עַכְ|שָׁיו', 'aχˈʃav', 'aχ ʃav'],
  ['וּ|מַ|יִם.', 'uˈmajim', 'u ma jim'],
  ['בֹּ|קֶר |טוֹב', 'ˈbokeʁ tov', 'bo keʁ tov'],
  ['עַל־|הָ|עֵץ', 'al haˈʔets', 'al ha ets'],
])('splits %s', (split, ipa, sounds) => {
  const tiles = tilesOf({ hebrew: split.replaceAll('|', ''), ipa });
  expect(tiles.map(({ hebrew }) => hebrew).join('|')).toBe(split);
  expect(tiles.map((tile) => tile.ipa).join(' ')).toBe(sounds);
});

test('a tile’s clip is named by its sound', () => {
  expect(tilesOf({ hebrew: 'לֶחֶם', ipa: 'ˈleχem' }).map(({ clip }) => clip)).toEqual(['s_le.m4a', joinedClip('χem')]);
});
