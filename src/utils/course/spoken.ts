import type { Course, Spoken } from './course';

/** All that the course says with a clip of its own. Things that sound alike name the same clip. */
export function spokenIn({ letters, finalForms, vowels, syllables, rules, glossary, tiles }: Course): Spoken[] {
  const consonants = letters.flatMap(({ sounds }) => sounds);
  const examples = rules.flatMap((rule) => rule.examples);
  return [
    ...letters,
    ...finalForms,
    ...vowels,
    ...syllables,
    ...consonants,
    ...examples,
    ...glossary.values(),
    ...tiles,
  ];
}
