import type { Rule, Word } from './course';
import { borrowing } from './drawing/borrowing';
import { firstOf, gather, preferring, shuffled } from './drawing/choosing';
import { drawBuild, mayBeBuilt } from './drawing/drawBuild';
import { drawClosed } from './drawing/drawClosed';
import { drawHear } from './drawing/drawHear';
import { drawMatch, writtenIn } from './drawing/drawMatch';
import { areDistinct } from './drawing/drawRead';
import { drawSyllable, pairOf, partnersOf, rivalsOf } from './drawing/drawSyllable';
import { drawRule, drawWord, type WordExercise } from './drawing/drawWord';
import { canRead, knownSigns, needsIn, type Known } from './drawing/known';
import { wordSubject } from './drawing/options';
import { signsOfItem, type Sign } from './drawing/signs';
import type { Exercise } from './exercise';
import type { Random } from './random';

export type Form = WordExercise | 'syllable' | 'match' | 'rule';

export type WordSource = 'listed' | 'others';

/** An exercise whose subject is settled. Its options are drawn when it is reached. */
export interface Question {
  id: string;
  form: Form;
  draw: (random: Random) => Exercise;
}

/** How many words an exercise on a sign can fall back on, should the first have no near miss for it. */
const WORDS_IN_RESERVE = 3;

/** Makes one lesson's questions, and keeps count of what they ask. Each is undefined where too little is known. */
export class LessonQuestions {
  private readonly ids: string[] = [];
  private readonly askedItemIds: string[] = [];
  private readonly askedWords = new Set<Word>();

  constructor(
    private readonly listed: Word[],
    private readonly others: Word[],
    private readonly random: Random,
  ) {}

  triesOn(itemId: string): number {
    return this.askedItemIds.filter((id) => id === itemId).length;
  }

  has(form: Form, subject: string): boolean {
    return this.ids.includes(`${form}:${subject}`);
  }

  /** `sign` in a syllable, with the first of `partnerIds` that fits, or else with any known sign. */
  syllable(known: Known, sign: Sign, partnerIds: string[] = []): Question | undefined {
    if (sign.role === 'final') return this.closed(known, sign);
    const partners = shuffled(partnersOf(known.course, sign, knownSigns(known)), this.random);
    const fresh = preferring(partners, ({ itemId }) => this.triesOn(itemId) === 0);
    const partner = firstOf(partnerIds, (id) => fresh.find(({ itemId }) => itemId === id)) ?? fresh[0];
    if (!partner || [sign, partner].every((each) => rivalsOf(known, each).length === 0)) return undefined;
    return this.add('syllable', sign.skill, [sign.itemId, partner.itemId], (random) =>
      drawSyllable(known, pairOf(sign, partner), undefined, random),
    );
  }

  match(known: Known, itemId: string): Question | undefined {
    const written = writtenIn(known.course).filter(({ id }) => known.ids.has(id));
    const right = written.find(({ id }) => id === itemId);
    if (!right || written.length < 2) return undefined;
    return this.add('match', itemId, [itemId], (random) =>
      borrowing(known, [], (wider) => drawMatch(wider, right, undefined, random)),
    );
  }

  /** A word in which the item's sign is one of those that vary. */
  wordWith(known: Known, itemId: string, form: 'hear' | 'build'): Question | undefined {
    const signs = signsOfItem(known.course, itemId);
    const [sign] = signs;
    if (!sign) return undefined;
    const words = gather(
      preferring([...this.listed, ...this.others], (word) => !this.askedWords.has(word)),
      WORDS_IN_RESERVE,
      (word) =>
        word.hebrew.includes(sign.text.charAt(0)) &&
        (form === 'hear' || mayBeBuilt(word)) &&
        !this.has(form, word.id) &&
        canRead(known, word) &&
        needsIn(word).includes(itemId),
    );
    const [word] = words;
    if (!word) return this.syllable(known, sign);
    this.askedWords.add(word);
    // The first lesson has no second vowel sound to offer, so there a word counts for the vowel that it has.
    if (sign.role === 'vowel' && rivalsOf(known, sign).length === 0) {
      return this.add(form, word.id, [itemId], (random) => {
        const exercise = drawWord(known, word, form, {}, random);
        return { ...exercise, skills: [...exercise.skills, sign.skill] };
      });
    }
    const aim = { signs: signs.map(({ skill }) => skill) };
    return this.add(form, word.id, [itemId], (random) => {
      const built = form === 'build' ? firstOf(words, (each) => drawBuild(known, each, aim, random)) : undefined;
      return (
        built ?? firstOf(words, (each) => drawHear(known, wordSubject(each), aim, random)) ?? alone(known, sign, random)
      );
    });
  }

  /** One of the lesson's own words, or one of the course's others, that has not been asked in this form. */
  word(known: Known, form: WordExercise, from: WordSource): Question | undefined {
    const pool = from === 'listed' ? [...this.listed, ...this.others] : [...this.others, ...this.listed];
    const hasPicture = (word: Word): boolean => word.picture !== undefined && canRead(known, word);
    const suits = {
      hear: (word: Word) => canRead(known, word),
      build: (word: Word) => mayBeBuilt(word) && canRead(known, word),
      read: (word: Word) => hasPicture(word) && pool.some((other) => hasPicture(other) && areDistinct(word, other)),
    }[form];
    const ordered = from === 'listed' ? pool : preferring(pool, (word) => !this.askedWords.has(word));
    const word = ordered.find((each) => !this.has(form, each.id) && suits(each));
    if (!word) return undefined;
    this.askedWords.add(word);
    return this.add(form, word.id, [], (random) => drawWord(known, word, form, {}, random));
  }

  rule(known: Known, rule: Rule): Question | undefined {
    const words = this.listed.filter((word) => canRead(known, word) && needsIn(word).includes(rule.id));
    if (words.length === 0 && !rule.examples.some((example) => canRead(known, example))) return undefined;
    return this.add('rule', rule.id, [], (random) => drawRule(known, rule, [...words, ...rule.examples], random));
  }

  private closed(known: Known, final: Sign): Question {
    return this.add('syllable', final.skill, [final.itemId], (random) => alone(known, final, random));
  }

  private add(form: Form, subject: string, itemIds: string[], draw: Question['draw']): Question {
    const id = `${form}:${subject}`;
    this.ids.push(id);
    this.askedItemIds.push(...itemIds);
    const count = this.ids.filter((earlier) => earlier === id).length;
    return { id: `ask:${id}${count > 1 ? `:${count}` : ''}`, form, draw };
  }
}

/** A sign outside any word. A final is matched until the learner can close a syllable with it. */
function alone(known: Known, sign: Sign, random: Random): Exercise {
  return borrowing(known, [], (wider) => {
    if (sign.role === 'final') {
      const final = wider.course.finalForms.find(({ id }) => id === sign.itemId);
      return drawClosed(wider, sign, undefined, random) ?? (final && drawMatch(wider, final, undefined, random));
    }
    const [partner] = shuffled(partnersOf(wider.course, sign, knownSigns(wider)), random);
    return partner && drawSyllable(wider, pairOf(sign, partner), undefined, random);
  });
}
