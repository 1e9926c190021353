import type { Course, FinalForm, Letter } from '../course/course';
import type { ChoiceExercise, Option } from './exercise';
import { looksAlike } from '../hebrew/lookAlikes';
import type { Random } from '../random';
import { handwritingSkill, type SkillId } from '../course/skills';
import { gather, preferring, shuffled } from './choosing';
import { soundAlike } from './fairness';
import type { Known } from './known';
import { MOST_WRONG_OPTIONS, oneAmong, spelling } from './options';
import { signsOfItem } from './signs';

export type Written = Letter | FinalForm;

export const writtenIn = ({ letters, finalForms }: Course): Written[] => [...letters, ...finalForms];

/** Pairs that differ in print and are close in handwriting. */
const CLOSE_IN_HANDWRITING = ['גז', 'דצ', 'דז', 'טש', 'שע', 'כנ', 'כר', 'מא', 'לף', 'לץ', 'הק', 'ין', 'םפ'];

const isClose = ({ glyph: first }: Written, { glyph: second }: Written): boolean =>
  looksAlike(first, second) || CLOSE_IN_HANDWRITING.some((pair) => pair.includes(first) && pair.includes(second));

/** A handwritten letter or final among printed ones. Undefined if no other is known. */
export function drawMatch(
  { course, ids }: Known,
  right: Written,
  random: Random,
  rival?: SkillId,
): ChoiceExercise | undefined {
  const isRival = ({ id }: Written): boolean => handwritingSkill(id) === rival;
  const ownSigns = signsOfItem(course, right.id);
  const soundsRight = ({ id }: Written): boolean =>
    signsOfItem(course, id).some((sign) => ownSigns.some((own) => soundAlike(own, sign)));
  const others = writtenIn(course).filter(({ id }) => ids.has(id) && id !== right.id);
  const hardest = preferring(shuffled(others, random), (other) => isClose(other, right));
  const wrong = gather(
    preferring(hardest, isRival),
    MOST_WRONG_OPTIONS,
    (other) => isRival(other) || !soundsRight(other),
  );
  if (wrong.length === 0) return undefined;

  const option = ({ id, glyph, name, audioAsset }: Written): Option =>
    spelling(
      { hebrew: glyph, reading: name, clip: audioAsset },
      id === right.id ? [] : [{ skill: handwritingSkill(right.id), takenFor: handwritingSkill(id) }],
    );
  const itemType = 'baseLetterId' in right ? 'finalForm' : 'letter';
  return { kind: 'match', item: { itemType, itemId: right.id }, ...oneAmong(option(right), wrong.map(option), random) };
}
