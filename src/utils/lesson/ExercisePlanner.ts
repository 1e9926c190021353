import type { Word } from '../course/course';
import { borrowing } from '../exercise/borrowing';
import { firstOf, gather, shuffled } from '../exercise/choosing';
import { mayBeBuilt } from '../exercise/drawBuild';
import { drawMatch, writtenIn } from '../exercise/drawMatch';
import { drawSignAlone, drawSignInWord } from '../exercise/drawSign';
import { drawSyllable, pairOf, partnersOf, rivalsOf } from '../exercise/drawSyllable';
import { drawRule, drawWord, type WordExercise } from '../exercise/drawWord';
import { canRead, knownSigns, prerequisitesIn, type Known } from '../exercise/known';
import { signsOfItem, type Sign } from '../exercise/signs';
import type { Exercise } from '../exercise/exercise';
import type { Random } from '../random';

export type Form = WordExercise | 'syllable' | 'match' | 'rule';

export type WordSource = 'listed' | 'others';

/** An exercise whose subject is settled. Its options are drawn when it is reached. */
export interface PlannedExercise {
  id: string;
  form: Form;
  draw: (random: Random) => Exercise;
}

const SHORTLIST_LENGTH = 5;

/** Makes one lesson's questions, and keeps count of what they ask. Each is undefined where too little is known. */
export class ExercisePlanner {
  private readonly ids: string[] = [];
  private readonly askedItemIds: string[] = [];
  private readonly askedWords = new Set<string>();

  constructor(
    private readonly words: Record<WordSource, Word[]>,
    private readonly random: Random,
  ) {}

  triesOn(itemId: string): number {
    return this.askedItemIds.filter((id) => id === itemId).length;
  }

  has(form: Form, subject: string): boolean {
    return this.ids.includes(`${form}:${subject}`);
  }

  /** `sign` in a syllable, with the first of `partnerIds` that fits, or else with any known sign. */
  syllable(known: Known, sign: Sign, partnerIds: string[] = []): PlannedExercise | undefined {
    if (sign.role === 'final')
      return this.add('syllable', sign.skill, [sign.itemId], (random) => drawSignAlone(known, sign, random));
    const partners = shuffled(partnersOf(known.course, sign, knownSigns(known)), this.random);
    const partner =
      firstOf(partnerIds, (id) => partners.find(({ itemId }) => itemId === id)) ??
      partners.find(({ itemId }) => this.triesOn(itemId) === 0) ??
      partners[0];
    if (!partner || [sign, partner].every((each) => rivalsOf(known, each).length === 0)) return undefined;
    return this.add('syllable', sign.skill, [sign.itemId, partner.itemId], (random) =>
      drawSyllable(known, pairOf(sign, partner), undefined, random),
    );
  }

  match(known: Known, itemId: string): PlannedExercise | undefined {
    const written = writtenIn(known.course).filter(({ id }) => known.ids.has(id));
    const right = written.find(({ id }) => id === itemId);
    if (!right || written.length < 2) return undefined;
    return this.add('match', itemId, [itemId], (random) =>
      borrowing(known, [], (wider) => drawMatch(wider, right, undefined, random)),
    );
  }

  /** A word in which the item's sign is one of those that vary. */
  wordWith(known: Known, itemId: string, form: 'hear' | 'build'): PlannedExercise | undefined {
    const [sign] = signsOfItem(known.course, itemId);
    if (!sign) return undefined;
    const written = sign.role === 'vowel' ? sign.text : sign.text.charAt(0);
    const words = this.shortlist(form, 'listed', ({ hebrew }) => hebrew.includes(written));
    if (words.length === 0) return this.syllable(known, sign);
    return this.add(form, itemId, [itemId], (random) => drawSignInWord(known, sign, words, form, random));
  }

  /** One of the lesson's own words, or one of the course's others. */
  word(known: Known, form: WordExercise, from: WordSource): PlannedExercise | undefined {
    // A child who reads no English can do Read only by its pictures.
    const suits = (word: Word): boolean => form !== 'read' || word.picture !== undefined;
    const words =
      this.words.listed.concat(this.words.others).filter(suits).length > 1 ? this.shortlist(form, from, suits) : [];
    const [ownWord] = this.words.listed;
    if (words.length === 0 || !ownWord) return undefined;
    return this.add(form, from, [], (random) => {
      const word = words.find((each) => canRead(known, each));
      return word ? drawWord(known, word, form, {}, random) : drawWord(known, ownWord, 'hear', {}, random);
    });
  }

  rule(known: Known, ruleId: string): PlannedExercise {
    return this.add('rule', ruleId, [], (random) => {
      const rule = known.course.rules.find(({ id }) => id === ruleId);
      if (!rule) throw new Error(`The course has no rule "${ruleId}".`);
      const words = this.words.listed.filter((word) => prerequisitesIn(word).includes(ruleId));
      return drawRule(known, rule, [...words, ...rule.examples], random);
    });
  }

  /**
   * A word that has not been asked in this form, and a few to fall back on. Reading a word through takes time, so which
   * of them can be read, and has a near miss, is found out when the step is reached.
   */
  private shortlist(form: WordExercise, from: WordSource, suits: (word: Word) => boolean): Word[] {
    const { listed, others } = this.words;
    const fits = (word: Word): boolean =>
      suits(word) && !this.askedWords.has(form + word.id) && (form !== 'build' || mayBeBuilt(word));
    const words = gather(from === 'listed' ? listed.concat(others) : others.concat(listed), SHORTLIST_LENGTH, fits);
    const [first] = words;
    if (first) {
      this.askedWords.add(form + first.id);
      // It goes to the back, so that every word has a turn before any has two.
      for (const list of [listed, others]) if (list.includes(first)) list.push(...list.splice(list.indexOf(first), 1));
    }
    return words;
  }

  private add(form: Form, subject: string, itemIds: string[], draw: PlannedExercise['draw']): PlannedExercise {
    const id = `${form}:${subject}`;
    this.ids.push(id);
    this.askedItemIds.push(...itemIds);
    const count = this.ids.filter((earlier) => earlier === id).length;
    return { id: `ask:${id}${count > 1 ? `:${count}` : ''}`, form, draw };
  }
}
