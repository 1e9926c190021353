import published from 'naughty-words/en.json';

/** What a parent would mind, and the published list lacks. */
const MORE = `nazi hitler satan devil demon damn hell crap piss pee poo poop fart turd bum arse tush penal pimp pube homo
  lesbo gay dyke jap gook dago wop yid nig negus retard moron idiot dumb loser kill dead death murder bomb gun dope
  naked puke vomit barf prick dong ho hoe bugger shag tampon pedo fatso tuchus`;

const words = [...published, ...MORE.split(/\s+/)]
  .map((word) => word.replace(/[ -]/g, ''))
  .filter((word) => /^[a-z]+$/.test(word) && /[aeiouy]/.test(word));

/** How English spellings sound in the course's letters. The longest that fits is taken. */
// prettier-ignore
const SOUNDS: Record<string, string> = {
  tch: '(?:t?sh|ch)', ch: '(?:t?sh|ch|k)', sh: 'sh', ph: 'f', th: '[tsd]', wh: '[hv]', qu: 'k[uv]', ck: 'k', ce: 'se', ci: 'si',
  ee: 'i', ea: '[ie]', oo: 'u', oe: 'o', ou: '(?:u|au)', er: '[ea]r?', ay: '(?:ey?|ay)',
  a: '(?:a|ey?)', e: '[ei]', i: '(?:i|ay)', o: '[oa]', u: '[uao]', y: '[iy]', c: 'k', x: 'ks', w: '[vu]', z: '(?:z|ts)', s: '[sz]',
};
const SPELLING = new RegExp(`${Object.keys(SOUNDS).join('|')}|.`, 'g');

function soundPattern(word: string): string {
  const said = word.replace(/([^aeiou])\1/g, '$1').replace(/(?<=[aeiouy][^aeiou]+)e$/, '');
  return said.replace(SPELLING, (spelling) => SOUNDS[spelling] ?? spelling);
}

const anyOf = (patterns: string[]): string => `(?:${patterns.join('|')})`;
const soundCount = (word: string): number => word.replace(/(.)\1|[cs]h|ck|e$/g, '_').length;

/** Three sounds turn up by chance inside most words, so they count only as a whole syllable or word. */
const SHORT = 3;
const WHOLE = new RegExp(`^${anyOf([...words, ...words.map(soundPattern)])}$`);
const INSIDE = new RegExp(
  anyOf([
    ...words.filter((word) => word.length >= SHORT),
    ...words.filter((word) => soundCount(word) > SHORT).map(soundPattern),
  ]),
  'g',
);

/** An English speaker reads and hears "kh" as k or h. */
const asTaken = (reading: string): string[] => [reading, reading.replaceAll('kh', 'k'), reading.replaceAll('kh', 'h')];

export const isRudeInEnglish = (reading: string): boolean => asTaken(reading).some((taken) => WHOLE.test(taken));

export function rudeEnglishInside(reading: string): string[] {
  return asTaken(reading).flatMap((taken) => taken.match(INSIDE) ?? []);
}
