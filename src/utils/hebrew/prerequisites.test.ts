import { prerequisitesOf } from './prerequisites';

test.each([
  ['אַבָּא', 'aba', 'l_aleph v_patach l_bet v_kamatz r_silent_aleph'],
  ['יוֹם', 'yom', 'l_yod v_holam_male f_mem r_closed_syllable'],
  ['וּמִי', 'umi', 'v_shuruk r_first_shuruk l_mem v_hirik l_yod r_hirik_yod'],
  ['מִי־לִֽי׃', 'mi li', 'l_mem v_hirik l_yod r_hirik_yod r_maqaf l_lamed r_chant_marks r_sof_pasuk'],
])('%s needs its signs and rules', (hebrew, transliteration, ids) => {
  expect(prerequisitesOf({ hebrew, transliteration }).join(' ')).toBe(ids);
});

test('a wrong transliteration is an error that names the word', () => {
  expect(() => prerequisitesOf({ hebrew: 'אָב', transliteration: 'ab' })).toThrow('אָב');
});
