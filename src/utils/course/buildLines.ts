import type { Line, Rule, WordForm } from './course';
import { printedWords, withoutExtras } from '../hebrew/spelling';
import { clipName, transliterate } from '../hebrew/transliteration';

/** A word that lines or rules use, and that has no card of its own. */
export type FormSource = Pick<WordForm, 'hebrew' | 'ipa' | 'meaning'>;
export type LineSource = Pick<Line, 'id' | 'hebrew' | 'meaning'>;
export type RuleSource = Omit<Rule, 'examples'> & { examples: string[] };

/** Every word and form, by its spelling. */
type Glossary = Map<string, FormSource & Partial<WordForm>>;

export function glossaryOf(words: WordForm[], forms: FormSource[]): Glossary {
  return new Map([...words, ...forms].map((entry) => [withoutExtras(entry.hebrew), entry]));
}

function lookUp(hebrew: string, glossary: Glossary): WordForm {
  const entry = glossary.get(withoutExtras(hebrew));
  if (!entry) throw new Error(`${hebrew} is in neither words.json nor forms.json.`);
  const { ipa, meaning, audioAsset = clipName(ipa) } = entry;
  return { hebrew, transliteration: transliterate(ipa), ipa, meaning, audioAsset };
}

export function buildLine(line: LineSource, glossary: Glossary): Line {
  const words = printedWords(line.hebrew).map((word) => lookUp(word, glossary));
  return { ...line, transliteration: words.map(({ transliteration }) => transliteration).join(' '), words };
}

export function buildRule(rule: RuleSource, glossary: Glossary): Rule {
  return { ...rule, examples: rule.examples.map((example) => lookUp(example, glossary)) };
}
