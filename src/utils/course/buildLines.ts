import type { Glossary, Line, Rule, WordForm } from './course';
import { printedWords, withoutExtras } from '../hebrew/spelling';
import { transliterate } from '../hebrew/transliteration';

/** A word that lines, rules or texts use, and that has no card of its own. */
export type FormSource = Pick<WordForm, 'hebrew' | 'ipa' | 'meaning'>;
export type LineSource = Pick<Line, 'id' | 'hebrew' | 'meaning' | 'unpointed'>;
/** An example is a spelling from the glossary, or stands in full if it is no word, or not the word's usual reading. */
export type RuleSource = Omit<Rule, 'examples'> & { examples: (string | FormSource)[] };

export function buildForm(form: FormSource): WordForm {
  return { ...form, transliteration: transliterate(form.ipa) };
}

export function glossaryOf(words: WordForm[], forms: FormSource[]): Glossary {
  return new Map([...words, ...forms.map(buildForm)].map((entry) => [withoutExtras(entry.hebrew), entry]));
}

/** For the course's own words; a test checks that each is there. */
export function lookUp(hebrew: string, glossary: Glossary): WordForm {
  const entry = glossary.get(withoutExtras(hebrew));
  if (!entry) throw new Error(`${hebrew} is in neither words.json nor forms.json.`);
  const { transliteration, ipa, meaning, audioAsset } = entry;
  return { hebrew, transliteration, ipa, meaning, audioAsset };
}

export function buildLine(line: LineSource, glossary: Glossary): Line {
  const words = printedWords(line.hebrew).map((word) => lookUp(word, glossary));
  return { ...line, transliteration: words.map(({ transliteration }) => transliteration).join(' '), words };
}

export function buildRule(rule: RuleSource, glossary: Glossary): Rule {
  return {
    ...rule,
    examples: rule.examples.map((example) =>
      typeof example === 'string' ? lookUp(example, glossary) : buildForm(example),
    ),
  };
}
