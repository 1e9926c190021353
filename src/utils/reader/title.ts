const STARTS_IN_HEBREW = /^[^A-Za-z\u00C0-\u058F]*[\u05D0-\u05EA]/;

/** A text's name as it is drawn among English. A Hebrew one runs right to left as a whole, with its "?" and digits. */
export function titleOf({ title }: { title: string }): string {
  return STARTS_IN_HEBREW.test(title) ? `\u2067${title}\u2069` : title;
}
