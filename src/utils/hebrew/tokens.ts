export interface Token {
  /** A word keeps its brackets, punctuation and maqaf. "Other" is a whole run of anything else, with its inner spaces. */
  kind: 'word' | 'space' | 'other';
  text: string;
}

const LINE = /[^\r\n\u2028\u2029]+[\r\n\u2028\u2029]*|[\r\n\u2028\u2029]+/g;

const LETTERS = '\\u05D0-\\u05F2\\uFB1D\\uFB1F-\\uFB28\\uFB2A-\\uFB4F';
const MARKS = '\\u0591-\\u05BD\\u05BF\\u05C1\\u05C2\\u05C4\\u05C5\\u05C7\\uFB1E\\u0307\\u0323';
/** Joiners, direction marks, the soft hyphen and the byte order mark. */
const UNSEEN = '\\u00AD\\u034F\\u061C\\u200B-\\u200F\\u202A-\\u202E\\u2060\\u2066-\\u2069\\uFEFF';
const QUOTES = '\'"‘’“”„\\u05F3\\u05F4';
const WORD = new RegExp(
  `[([{«${QUOTES}]{0,3}[${LETTERS}][${LETTERS}${MARKS}${UNSEEN}${QUOTES}]*` +
    `[.,:;!?…)\\]}»\\u05C3${QUOTES}${UNSEEN}]*[-\\u2010\\u2011\\u05BE]?`,
  'g',
);
/** The letters that end a paragraph of the Bible. */
const PARAGRAPH_MARK = new RegExp(`^[([{]?(?:פ+|ס+)[)\\]}.:\\u05C3${UNSEEN}]*$`);
const SEEN = new RegExp(`[^\\s${UNSEEN}](?:[\\s\\S]*[^\\s${UNSEEN}])?`);

/** The names of God that some books part with a hyphen. Each dash here may be one, and each letter may have marks. */
const NAMES_OF_GOD =
  'א-ל-(?:ו-)?(?:ה|ק)-(?:ים|י|ינו|יך|יכם|יהם|יהן|יו)|א-לו-ה|א\u05B5-לי|א-ל|א-ד-(?:ו-)?נ-י|ש-ד-י|צ-באו?ת|י-ה(?:-ו-ה)?|י-י';
const HYPHEN = '[-\\u2010-\\u2013\\u05BE]';
const ANY_MARKS = `[${MARKS}${UNSEEN}]{0,6}`;
const PREFIXES = `(?:[ובכלמהשד]${ANY_MARKS}){0,3}`;
/** After אֶל, כִּי, לִי or מִי, a hyphen joins two words. */
const TWO_WORDS = `${PREFIXES}(?:א${ANY_MARKS}\\u05B6${ANY_MARKS}ל|\\u05B4${ANY_MARKS}י)${ANY_MARKS}${HYPHEN}`;
const NAMES = NAMES_OF_GOD.replace(/[א-ת]\??|-/g, (sign) => (sign === '-' ? `${HYPHEN}?` : sign + ANY_MARKS));
const NAME_OF_GOD = new RegExp(
  `(^|[^${LETTERS}${MARKS}])(?!${TWO_WORDS})(${PREFIXES}(?:${NAMES}))(?![${LETTERS}${MARKS}'’\\u05F3])`,
  'g',
);
const HYPHENS = new RegExp(HYPHEN, 'g');

/** Of the same length, with a joiner for each hyphen that stands inside a name of God. */
function withNamesJoined(paragraph: string): string {
  if (paragraph.search(HYPHENS) < 0) return paragraph;
  return paragraph.replace(NAME_OF_GOD, (_, before: string, name: string) => before + name.replace(HYPHENS, '\u200D'));
}

/** Each keeps the line ends that follow it, so that joined they give the text back. */
export function paragraphsOf(text: string): string[] {
  return text.match(LINE) ?? [];
}

function tokensBetweenWords(gap: string): Token[] {
  const seen = SEEN.exec(gap);
  const [start, other] = seen ? [seen.index, seen[0]] : [gap.length, ''];
  return [
    { kind: 'space', text: gap.slice(0, start) },
    { kind: 'other', text: other },
    { kind: 'space', text: gap.slice(start + other.length) },
  ];
}

/** Reads no word, so it is cheap. Joined, the tokens give the paragraph back. */
export function tokensOf(paragraph: string): Token[] {
  const tokens: Token[] = [];
  let end = 0;
  for (const { 0: word, index } of withNamesJoined(paragraph).matchAll(WORD)) {
    if (PARAGRAPH_MARK.test(word)) continue;
    const text = paragraph.slice(index, index + word.length);
    tokens.push(...tokensBetweenWords(paragraph.slice(end, index)), { kind: 'word', text });
    end = index + text.length;
  }
  return [...tokens, ...tokensBetweenWords(paragraph.slice(end))].filter(({ text }) => text !== '');
}

const ANY_UNSEEN = new RegExp(`[${UNSEEN}]`, 'g');

export function withoutUnseen(text: string): string {
  return text.replace(ANY_UNSEEN, '');
}
