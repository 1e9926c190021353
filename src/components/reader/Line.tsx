import type { ReactElement } from 'react';
import { Text, View, type TextStyle } from 'react-native';
import { CORNER, TARGET } from '../../providers/theme';
import { themedStyles } from '../../providers/ThemeProvider';
import { FONT } from '../../services/platform/fonts';
import { type Box, type PageWord } from '../../utils/reader/boxes';
import { hasOtherLetters, runsOf, SIDE_ROOM, type SetLine } from '../../utils/reader/typeset';
import { IN_HEBREW } from '../common/AppText';
import { onItsLine } from '../common/onItsLine';
import { NEVER_SCALED } from '../common/scaleLimit';
import { Tappable } from '../common/Tappable';
import type { Guide } from './Guide';
import { useGuideState } from './useGuide';

/** Room for chanting marks above and below, and for a finger. */
export const lineHeightFor = (size: number): number => Math.max(TARGET, Math.round(size * 1.7));

export const gapAbove = ({ gap }: SetLine, size: number): number => Math.round(gap * lineHeightFor(size));

/** WCAG's least, for a word of one letter. */
const LEAST_WIDTH = 24;
/** Android takes a text's direction from its first letter, and digits and brackets have none. */
const RIGHT_TO_LEFT_MARK = '\u200F';

interface Setting {
  /** Of the type. The system's text size is already in it. */
  size: number;
  guide: Guide;
  wordTestID?: string;
  isCentered?: boolean;
}

const typeOf = ({ scale }: Box, size: number): TextStyle => ({
  fontSize: size * scale,
  lineHeight: lineHeightFor(size),
});

/** Boxes that touch lie over each other's side room. */
const overlapOf = ({ touches }: Box, size: number): number => (touches ? -2 * SIDE_ROOM * size : 0);

function Word({
  box,
  word,
  size,
  guide,
  wordTestID = 'text-word',
}: Setting & { box: Box; word: PageWord }): ReactElement {
  const styles = useStyles();
  const isLit = useGuideState(guide, (state) => state.word?.place === word.place);
  // Android clips text at its content box, so padding would not save a mark that overhangs.
  const minWidth = (box.width + 2 * SIDE_ROOM) * size;

  return (
    <Tappable
      {...IN_HEBREW}
      testID={wordTestID}
      onPress={() => guide.help(word)}
      style={[styles.word, { marginRight: overlapOf(box, size) }]}
    >
      {isLit && <View testID="lit-word" style={styles.light} />}
      <Text {...NEVER_SCALED} style={[styles.hebrew, isLit && styles.lit, typeOf(box, size), { minWidth }]}>
        {onItsLine(box.text)}
      </Text>
    </Tappable>
  );
}

function OtherText({ box, size, isLeftToRight }: { box: Box; size: number; isLeftToRight: boolean }): ReactElement {
  const styles = useStyles();
  const isAmongHebrew = !isLeftToRight && !hasOtherLetters(box);
  return (
    <Text
      {...NEVER_SCALED}
      numberOfLines={1}
      style={[
        styles.other,
        isAmongHebrew && styles.rightToLeft,
        typeOf(box, size),
        { paddingHorizontal: SIDE_ROOM * size, marginRight: overlapOf(box, size) },
      ]}
    >
      {isAmongHebrew ? RIGHT_TO_LEFT_MARK + box.text : box.text}
    </Text>
  );
}

/** A line of print, where each word is a control that asks the guide for help. */
export function Line({ line, size, guide, wordTestID, isCentered }: Setting & { line: SetLine }): ReactElement {
  const styles = useStyles();
  const { boxes, isLeftToRight } = line;
  const draw = (box: Box): ReactElement =>
    box.word ? (
      <Word key={box.place} size={size} guide={guide} wordTestID={wordTestID} box={box} word={box.word} />
    ) : (
      <OtherText key={box.place} box={box} size={size} isLeftToRight={isLeftToRight} />
    );
  return (
    <View
      style={[
        styles.line,
        !isLeftToRight && styles.run,
        isCentered && styles.centered,
        { height: lineHeightFor(size), marginTop: gapAbove(line, size) },
      ]}
    >
      {isLeftToRight
        ? runsOf(boxes).map((run, index) => (
            <View key={index} style={styles.run}>
              {run.map(draw)}
            </View>
          ))
        : boxes.map(draw)}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { flexDirection: 'row' },
  run: { flexDirection: 'row-reverse', flexShrink: 1 },
  centered: { justifyContent: 'center' },
  word: { minWidth: LEAST_WIDTH },
  // A wash, so that it hides no part of one that touches.
  light: {
    position: 'absolute',
    inset: 2,
    borderRadius: CORNER,
    backgroundColor: colors.rule,
    opacity: 0.22,
  },
  hebrew: {
    fontFamily: FONT.print,
    color: colors.ink,
    writingDirection: 'rtl',
    textAlign: 'center',
    overflow: 'hidden',
  },
  lit: { color: colors.accent },
  other: { fontFamily: FONT.print, color: colors.fadedInk, flexShrink: 1 },
  rightToLeft: { writingDirection: 'rtl' },
}));
