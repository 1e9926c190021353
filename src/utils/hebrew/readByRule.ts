import { MARK } from './hebrewText';
import { kamatzVerdict } from './kamatz';
import { isForeign } from './loanwords';
import { unitSounds, type ReadUnit } from './readingRules';
import { shvaVerdict } from './shva';
import { CHANT_MARK, type Unit } from './spelling';
import { fits, joinShape, unitShape, type UnitShape } from './wordShape';

export interface RuleReading {
  units: ReadUnit[];
  /** With å for each kamatz that is read "o". */
  shape: string;
  /** For each shva or kamatz that could go either way: its place, and that unit read the other way. */
  doubts: { index: number; other: ReadUnit }[];
}

/** Which of a unit's sounds is taken, as `unitSounds` lists them: the second is the said shva, "o", or the silent yod. */
interface Choice {
  takesSecond: boolean;
  isSure: boolean;
}

/** A meteg, or a chanting mark other than those that keep to the edge of a word. */
const OPENING_MARK = /[\u0591\u0593-\u0597\u059B\u059C\u059E\u059F\u05A1-\u05A8\u05AA\u05AC\u05BD]/;

const withVowel = (shapes: UnitShape[], at: number, vowel: string): UnitShape[] =>
  shapes.map((shape, index) => (index === at ? { ...shape, vowel } : shape));

/** After tsere a yod makes "ey", unless a vowel follows at once: רֵיחַ is "re'akh". */
const yodChoice = (fromHere: UnitShape[]): Choice => ({
  takesSecond: fits(joinShape(fromHere), '^y(?:[ḥʿ]a$|ʾV)'),
  isSure: true,
});

/** Chooses among the ways that a word can be read. It is undefined if a letter has no reading. */
export function readByRule(units: Unit[], isJoined: boolean): RuleReading | undefined {
  const written = units.map(unitShape);
  const isLoanword = isForeign(joinShape(written)) && !units.some(({ text }) => CHANT_MARK.test(text));
  const kamatzes = units.map(({ vowel, text }, index): Choice | undefined => {
    if (vowel !== MARK.kamatz) return undefined;
    const shape = joinShape(withVowel(written, index, OPENING_MARK.test(text) ? '!' : '_')) + (isJoined ? '-' : '');
    const { isO, isSure } = kamatzVerdict(shape, isLoanword);
    return { takesSecond: isO, isSure };
  });
  const shapes = written.map((shape, index) => (kamatzes[index]?.takesSecond ? { ...shape, vowel: 'å' } : shape));
  const shvaChoice = (index: number): Choice => {
    const before = units[index - 1]?.text.includes(MARK.meteg) ? shapes[index - 1] : undefined;
    const marked = before ? withVowel(shapes, index - 1, `${before.vowel}!`) : shapes;
    const { isSaid, isSure } = shvaVerdict(joinShape(withVowel(marked, index, '_')), isLoanword);
    return { takesSecond: isSaid, isSure };
  };

  const reading: RuleReading = { units: [], shape: joinShape(shapes), doubts: [] };
  for (const [index, unit] of units.entries()) {
    const [first, second] = unitSounds(unit, index, units);
    if (!first) return undefined;
    const { takesSecond, isSure } =
      unit.vowel === MARK.shva ? shvaChoice(index) : (kamatzes[index] ?? yodChoice(shapes.slice(index)));
    const [taken, other] = takesSecond && second ? [second, first] : [first, second];
    reading.units.push({ ...unit, ...taken });
    if (other && !isSure) reading.doubts.push({ index, other: { ...unit, ...other } });
  }
  return reading;
}
