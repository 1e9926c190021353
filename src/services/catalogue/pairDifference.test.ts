import { pairDifference } from './pairDifference';

test.each([
  [['c_resh', 'c_dalet'], /sharp corner/],
  [['c_bet', 'c_vet'], /“b”.*“v”/],
  [['v_kamatz', 'v_tsere'], /^(?!.* too).*“a”.*“e”/],
  [['h_l_zayin', 'h_l_gimel'], /mirror images/],
  [['h_l_aleph', 'h_l_shin'], /with your finger/],
])('%s are told apart by %s', (skills, difference) => expect(pairDifference(skills)).toMatch(difference));
