import printWidths from '../../../assets/fonts/print-widths.json';
import { paragraphsOf, tokensOf } from '../hebrew/tokens';
import { settingsOf, type Setting } from '../hebrew/wordSettings';

export interface PageWord {
  /** Where it starts in its text. No two words on a screen share one. */
  place: number;
  /** As it was typed, with its punctuation. */
  text: string;
  setting: Setting;
}

/** A word, or something that is no Hebrew word, as it is drawn. */
export interface Box {
  place: number;
  text: string;
  word?: PageWord;
  /** Its size, against the page's. */
  scale: number;
  /** The text's, in ems of the page's size. */
  width: number;
  /** No space parts it from the box before, as after a maqaf. */
  touches: boolean;
}

export interface BoxParagraph {
  boxes: Box[];
  endsInBlankLine: boolean;
}

/** English and verse numbers are smaller than the Hebrew. */
const OTHER_SCALE = 0.7;
const WIDTHS: Partial<Record<number, number>> = printWidths;
/** Accents, joiners, variation selectors and skin tones. */
const ADDS_NO_WIDTH = /[\u0300-\u036F\u200B-\u200D\uFE00-\uFE0F\uFEFF]|\uD83C[\uDFFB-\uDFFF]/;
/** For what a system font draws: generous for other alphabets, and for emoji and the symbols from U+2000 on. */
const FOREIGN_WIDTH = { letter: 1, symbol: 1.4 };
/** The page sets the direction itself, and one of these inside a word would turn its parts around. */
const DIRECTION_MARKS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const BLANK_LINE = /\n\s*\n|\r\r/;
/** A letter's marks, where a hirik or a shva shares it with a patach or a kamatz, as in יְרוּשָׁלִַם. */
const TWO_VOWELS =
  /[\u05D0-\u05EA](?=[\u0591-\u05BD\u034F\u200D]*[\u05B0\u05B4])(?=[\u0591-\u05BD\u034F\u200D]*[\u05B7\u05B8])[\u0591-\u05BD\u034F\u200D]+/g;
const SECOND_VOWEL = /[\u05B0\u05B4]/g;
/** A meteg or a chanting mark below the letter, which stands between the two. */
const LOW_MARK = /[\u0591\u0596\u059A\u059B\u05A2-\u05A7\u05AA\u05AD\u05BD]/;
const NARROW_SPACE = '\u202F';

/** In ems. Kerning can only make it narrower. */
export function widthOf(text: string): number {
  let width = 0;
  for (const character of text) {
    const code = character.codePointAt(0) ?? 0;
    width += WIDTHS[code] ?? (ADDS_NO_WIDTH.test(character) ? 0 : FOREIGN_WIDTH[code < 0x2000 ? 'letter' : 'symbol']);
  }
  return width;
}

/** The font draws both vowels on one spot. Printers set the second between its letter and the next, and so does this. */
function withVowelsApart(text: string): string {
  return text.replace(TWO_VOWELS, (letter) => {
    const second = letter.match(SECOND_VOWEL)?.join('');
    return letter.replace(SECOND_VOWEL, '') + NARROW_SPACE.repeat(LOW_MARK.test(letter) ? 2 : 1) + second;
  });
}

function boxOf(place: number, typed: string, touches: boolean, word?: PageWord): Box {
  const text = withVowelsApart(typed.replace(DIRECTION_MARKS, ''));
  const scale = word ? 1 : OTHER_SCALE;
  return { place, text, word, scale, width: widthOf(text) * scale, touches };
}

/** Cuts a text that begins at the place `start`. It reads no word. */
export function boxParagraphs(text: string, start = 0): BoxParagraph[] {
  let place = start;
  const cut = paragraphsOf(text).map((paragraph) => ({ paragraph, tokens: tokensOf(paragraph) }));
  const settings = settingsOf(
    cut.map(({ tokens }) => tokens.flatMap((token) => (token.kind === 'word' ? token.text : []))),
  ).values();
  return cut
    .map(({ paragraph, tokens }) => {
      const boxes: Box[] = [];
      let touches = false;
      for (const { kind, text: token } of tokens) {
        if (kind === 'word')
          boxes.push(boxOf(place, token, touches, { place, text: token, setting: settings.next().value ?? {} }));
        if (kind === 'other') {
          for (const { 0: part, index } of token.matchAll(/\S+/g))
            boxes.push(boxOf(place + index, part, touches && index === 0));
        }
        touches = kind !== 'space';
        place += token.length;
      }
      return { boxes, endsInBlankLine: BLANK_LINE.test(paragraph) };
    })
    .filter(({ boxes }) => boxes.length > 0);
}

/** What stands from one place to another. */
export function boxesBetween(paragraphs: BoxParagraph[], first: number, last: number): BoxParagraph[] {
  return paragraphs
    .map((paragraph) => ({
      ...paragraph,
      boxes: paragraph.boxes.filter(({ place }) => place >= first && place <= last),
    }))
    .filter(({ boxes }) => boxes.length > 0);
}

/** The same words, drawn as they are spelled in `spelling`. */
export function respelled(paragraphs: BoxParagraph[], spelling: string): BoxParagraph[] {
  const others = wordsIn(boxParagraphs(spelling));
  const words = wordsIn(paragraphs);
  return paragraphs.map((paragraph) => ({
    ...paragraph,
    boxes: paragraph.boxes.map((box) => {
      const other = box.word && others[words.indexOf(box.word)];
      return other ? boxOf(box.place, other.text, box.touches, box.word) : box;
    }),
  }));
}

export function wordsIn(paragraphs: BoxParagraph[]): PageWord[] {
  return paragraphs.flatMap(({ boxes }) => boxes.flatMap(({ word }) => word ?? []));
}
