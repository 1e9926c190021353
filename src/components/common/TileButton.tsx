import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE, TYPE } from '../../providers/theme';
import { useColors } from '../../providers/ThemeProvider';
import { AppText } from './AppText';
import { Tappable, type TappableProps } from './Tappable';
import { fittedSize, HebrewText } from './HebrewText';
import Icon from './Icon';
import { CHOICE_INSET, useChoiceStyles } from '../exercise/useChoiceStyles';
import { VERDICT_ICONS, type Verdict } from '../exercise/verdict';

export const TILE_READING_HEIGHT = TYPE.body.lineHeight;

export type TileLook = 'plain' | 'lit' | Verdict;

interface Props extends Omit<TappableProps, 'children'> {
  hebrew: string;
  size: number;
  /** Goes under the Hebrew. An empty one keeps the room for it. */
  reading?: string;
  look?: TileLook;
}

/** The largest size, up to `limit`, at which each of `texts` fits a tile, and the tiles one row. */
export function tileSize(texts: string[], width: number, limit: number): number {
  const each = (width + SPACE.s) / texts.length - SPACE.s - 2 * CHOICE_INSET;
  return Math.min(...texts.map((text) => fittedSize(text, each, limit)));
}

/** A syllable or a word to tap. */
export function TileButton({ hebrew, size, reading, look = 'plain', style, ...rest }: Props): ReactElement {
  const styles = useChoiceStyles();
  const colors = useColors();
  return (
    <Tappable {...rest} style={[styles.choice, styles[look], style]}>
      <HebrewText size={size} color={look === 'lit' ? 'onAccent' : 'ink'}>
        {hebrew}
      </HebrewText>
      {reading !== undefined && (
        <AppText color={look === 'lit' ? 'onAccent' : 'accent'} maxScale={1} style={tileStyles.reading}>
          {reading}
        </AppText>
      )}
      {(look === 'right' || look === 'wrong') && (
        <Icon name={VERDICT_ICONS[look]} color={colors[look]} size={16} placement={styles.mark} />
      )}
    </Tappable>
  );
}

/** For a label: a phone's screen reader goes from left to right, so it meets the last of a Hebrew row first. */
export const placeInRow = (index: number, length: number): string => `${index + 1} of ${length}`;

/** Starts on the right, as Hebrew does. */
export function TileRow({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[tileStyles.row, style]} />;
}

const tileStyles = StyleSheet.create({
  row: { flexDirection: 'row-reverse', flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.s },
  reading: { height: TILE_READING_HEIGHT },
});
