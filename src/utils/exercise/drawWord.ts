import type { Rule, Word } from '../course/course';
import type { Exercise } from './exercise';
import type { Random } from '../random';
import { readAs } from '../hebrew/readingRules';
import type { Aim } from './aim';
import { borrowing } from './borrowing';
import { firstOf, shuffled } from './choosing';
import { drawBuild } from './drawBuild';
import { drawHear } from './drawHear';
import { drawAmongWords, drawRead } from './drawRead';
import { canRead, prerequisitesIn, type Known, type Text } from './known';
import { wordSubject, type Subject } from './options';

export type WordExercise = 'hear' | 'read' | 'build';

/** `word` in the form that is asked for, or failing that by sound. */
export function drawWord(known: Known, word: Word, form: WordExercise, aim: Aim, random: Random): Exercise {
  return borrowing(known, prerequisitesIn(word), (wider) => {
    const draws = {
      hear: () => drawHear(wider, wordSubject(word), aim, random),
      build: () => drawBuild(wider, word, aim, random),
      read: () => drawRead(wider, word, random),
    };
    return draws[form]() ?? draws.hear() ?? drawAmongWords(wider, wordSubject(word), random);
  });
}

function ruleSubject({ course }: Known, rule: Rule, text: Text): Subject {
  const word = course.words.find(({ hebrew }) => hebrew === text.hebrew);
  const subject = word ? wordSubject(word) : { text, skills: [] };
  return { ...subject, skills: [...subject.skills, rule.id] };
}

function letterOfRule(rule: Rule, { hebrew, transliteration }: Text): string | undefined {
  const units = readAs(hebrew, transliteration)?.flat();
  return units?.find(({ rules }) => rules.some((id) => id === rule.id))?.text;
}

/** One of `texts`, which need the rule, among near misses. They differ in the rule's syllable where they can. */
export function drawRule(known: Known, rule: Rule, texts: Text[], random: Random): Exercise {
  const unmet = (text: Text): string[] => prerequisitesIn(text).filter((id) => !known.ids.has(id));
  const [easiest] = [...texts].sort((a, b) => unmet(a).length - unmet(b).length);
  return borrowing(known, easiest ? unmet(easiest) : [], (wider) => {
    const subjects = shuffled(texts, random)
      .filter((text) => canRead(wider, text))
      .map((text) => ruleSubject(wider, rule, text));
    const ask = (group: Subject[]): Exercise | undefined =>
      firstOf(group, (subject) => drawHear(wider, subject, { near: letterOfRule(rule, subject.text) }, random)) ??
      firstOf(group, (subject) => drawAmongWords(wider, subject, random));
    // Near misses of a whole phrase are a lot to read.
    const isPhrase = ({ text }: Subject): boolean => text.transliteration.includes(' ');
    return ask(subjects.filter((subject) => !isPhrase(subject))) ?? ask(subjects.filter(isPhrase));
  });
}
