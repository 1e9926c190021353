import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TYPE } from '../../providers/theme';
import type { Syllable } from '../../utils/course/course';
import { AppText } from '../common/AppText';
import { Frame, FRAME_INSET } from '../common/Frame';
import { fittedSize, HEBREW_LINE_HEIGHT, HebrewText } from '../common/HebrewText';
import { useLayout } from '../common/useLayout';

const READING_SCALE = 1.4;
/** In a frame lower than this, the reading goes beside the syllable. */
const STACKS_FROM = 170;

/** Fills the room that the wheels leave with a syllable and its reading. */
export function SyllableFrame({ syllable }: { syllable: Syllable }): ReactElement {
  const { frameWidth, height: windowHeight, fontScale } = useLayout();
  // A guess, until it is laid out.
  const [{ width, height }, setSize] = useState({ width: frameWidth, height: windowHeight / 3 });
  const isStacked = height >= STACKS_FROM;
  const readingHeight = isStacked ? TYPE.title.lineHeight * Math.min(fontScale, READING_SCALE) : 0;
  const room = height - 2 * FRAME_INSET - readingHeight;
  return (
    <View onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={styles.room}>
      <Frame testID="syllable-frame" aria-live="polite" style={[styles.frame, !isStacked && styles.low]}>
        <HebrewText
          testID="item-glyph"
          size={fittedSize(syllable.text, width - 2 * FRAME_INSET, room / HEBREW_LINE_HEIGHT)}
        >
          {syllable.text}
        </HebrewText>
        <AppText testID="item-reading" variant="title" color="accent" maxScale={READING_SCALE}>
          {syllable.transliteration}
        </AppText>
      </Frame>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  frame: { flex: 1, padding: 0 },
  low: { flexDirection: 'row', gap: SPACE.m },
});
