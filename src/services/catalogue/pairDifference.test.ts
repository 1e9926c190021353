import { handwritingSkill } from '../../utils/course/skills';
import { signsOf } from '../../utils/exercise/signs';
import { canTellApart } from '../../utils/review/askSkill';
import { course } from './course';
import { describeSkill } from './describeSkill';
import { pairDifference } from './pairDifference';

test.each([
  [['c_resh', 'c_dalet'], /sharp corner.*“r”.*“d”/],
  [['c_bet', 'c_vet'], /dot.*“b”.*“v”/],
  [['c_bet', 'c_mem'], /^Bet, בּ, says “b”. Mem, מ, says “m”.$/],
  [['v_kamatz', 'v_tsere'], /^Kamatz is a tiny T.*“a”. Tsere is two dots.*“e”.$/],
  [['h_l_zayin', 'h_l_gimel'], /mirror images/],
  [['h_l_aleph', 'h_l_shin'], /with your finger.* ש and א/],
])('%s are told apart by %s', (skills, difference) => expect(pairDifference(skills)).toMatch(difference));

test('every pair that can come up is explained by its own two signs, and by no other letter', () => {
  const skills = [
    ...signsOf(course).map(({ skill }) => skill),
    ...[...course.letters, ...course.finalForms].map(({ id }) => handwritingSkill(id)),
  ];
  const lettersIn = (text: string) => [...new Set(text.match(/[א-ת]/g))].sort();
  const pairs = skills.flatMap((a) => skills.filter((b) => canTellApart(course, a, b)).map((b) => [a, b]));
  expect(pairs.length).toBeGreaterThan(1000);
  for (const pair of pairs) {
    const text = pairDifference(pair);
    const signs = pair.map(describeSkill);
    expect(text).not.toMatch(/undefined|◌/);
    if (pair[0].startsWith('v_')) signs.forEach(({ name }) => expect(text).toContain(`${name} is `));
    else expect([pair, lettersIn(text)]).toEqual([pair, lettersIn(signs.map(({ hebrew }) => hebrew).join(''))]);
  }
});
