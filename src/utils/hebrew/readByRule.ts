import { MARK } from './hebrewText';
import { kamatzVerdict } from './kamatz';
import { originOf } from './loanwords';
import { ON_THE_STRESS } from './markedStress';
import { unitSounds, type ReadUnit } from './readingRules';
import { shvaVerdict } from './shva';
import { CHANT_MARK, SILENT_SHVA, SPOKEN_SHVA, type Unit } from './spelling';
import { isSilentYod } from './tsereYod';
import { joinShape, unitShape, withVowel } from './wordShape';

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

/** A kamatz with a meteg or with the stress is "a". */
const isMarked = (text: string): boolean => text.includes(MARK.meteg) || ON_THE_STRESS.test(text);

/** Chooses among the ways that a word can be read. It is undefined if a letter has no reading. */
export function readByRule(units: Unit[], isJoined: boolean): RuleReading | undefined {
  const written = units.map(unitShape);
  const isLoanword = originOf(joinShape(written)) === 'foreign' && !units.some(({ text }) => CHANT_MARK.test(text));
  const kamatzes = units.map(({ vowel, text }, index): Choice | undefined => {
    if (vowel !== MARK.kamatz) return undefined;
    const shape = joinShape(withVowel(written, index, isMarked(text) ? '!' : '_')) + (isJoined ? '-' : '');
    const { isO, isSure } = kamatzVerdict(shape, isLoanword);
    return { takesSecond: isO, isSure };
  });
  const shapes = written.map((shape, index) => (kamatzes[index]?.takesSecond ? { ...shape, vowel: 'å' } : shape));
  const shvaChoice = (index: number): Choice => {
    if (units[index]?.text.includes(SPOKEN_SHVA)) return { takesSecond: true, isSure: true };
    if (units[index]?.text.includes(SILENT_SHVA)) return { takesSecond: false, isSure: true };
    const before = units[index - 1]?.text.includes(MARK.meteg) ? shapes[index - 1] : undefined;
    const marked = before ? withVowel(shapes, index - 1, `${before.vowel}!`) : shapes;
    const { isSaid, isSure } = shvaVerdict(joinShape(withVowel(marked, index, '_')), isLoanword);
    return { takesSecond: isSaid, isSure };
  };

  const yodChoice = (index: number): Choice => ({
    takesSecond: isSilentYod(joinShape(withVowel(shapes, index, '_'))),
    isSure: true,
  });

  const reading: RuleReading = { units: [], shape: joinShape(shapes), doubts: [] };
  for (const [index, unit] of units.entries()) {
    const [first, second] = unitSounds(unit, index, units);
    if (!first) return undefined;
    const { takesSecond, isSure } =
      unit.vowel === MARK.shva ? shvaChoice(index) : (kamatzes[index] ?? yodChoice(index));
    const [taken, other] = takesSecond && second ? [second, first] : [first, second];
    reading.units.push({ ...unit, ...taken });
    if (other && !isSure) reading.doubts.push({ index, other: { ...unit, ...other } });
  }
  return reading;
}
