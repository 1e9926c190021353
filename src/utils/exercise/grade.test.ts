import { grade } from './grade';

const option = (id, shows, ...slips) => ({ id, said: { reading: shows.hebrew ?? id }, shows, slips });
const vowelSlip = { skill: 'v_kamatz', takenFor: 'v_hirik' };
const consonantSlip = { skill: 'c_bet', takenFor: 'c_mem' };

describe('Say, whose options show nothing,', () => {
  const say = {
    kind: 'say',
    skills: ['c_bet', 'v_kamatz'],
    options: [option('bi', {}, vowelSlip), option('ba', {}), option('ma', {}, consonantSlip)],
    rightId: 'ba',
  };

  test('passes its skills and tells its pairs apart when it is right', () => {
    const toldApart = [vowelSlip, consonantSlip];
    expect(grade(say, ['ba'])).toEqual({ correct: true, isEasy: true, passed: say.skills, slips: [], toldApart });
  });

  test('marks what was missed and passes nothing when it is wrong', () => {
    expect(grade(say, ['bi'])).toEqual({ correct: false, passed: [], slips: [vowelSlip], toldApart: [] });
  });
});

describe('Build', () => {
  const tiles = ['בָּ', 'נָ', 'נָ'].map((hebrew, index) => option(`tile-${index}`, { hebrew }));
  const build = {
    kind: 'build',
    item: { itemType: 'word', itemId: 'w_banana' },
    skills: ['v_kamatz'],
    options: [...tiles, option('spare', { hebrew: 'בִּ' }, vowelSlip)],
    rightIds: ['tile-0', 'tile-1', 'tile-2'],
  };

  test('takes twin tiles in either order', () => {
    expect(grade(build, ['tile-0', 'tile-2', 'tile-1']).correct).toBe(true);
  });

  test('blames a spare’s sign, and a wrong order on nothing', () => {
    expect(grade(build, ['spare', 'tile-1', 'tile-2'])).toMatchObject({ correct: false, slips: [vowelSlip] });
    expect(grade(build, ['tile-1', 'tile-0', 'tile-2'])).toMatchObject({ correct: false, passed: [], slips: [] });
  });
});
