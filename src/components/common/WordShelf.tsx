import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../providers/theme';
import { themedStyles, useColors } from '../../providers/ThemeProvider';
import { AppText } from './AppText';
import { boxStyle } from './boxStyle';
import { fittedSize, HebrewText } from './HebrewText';
import Icon from './Icon';
import { Picture } from './Picture';
import { PrintOrHand } from './PrintOrHand';
import { Sounding } from './Sounding';
import { columnsFor, useLayout, useRoom } from './useLayout';
import { Transliteration } from '../course/Transliteration';
import { useCannotListen } from '../exercise/useCannotListen';

const MIN_WIDTH = 104;
const PICTURE_SIZE = 44;
const MARK_SIZE = 56;

interface ShelfEntry {
  hebrew: string;
  name: string;
  clip: string | undefined;
  /** Shows its reading, with the stress. */
  ipa?: string;
  picture?: string;
  /** A mark of the word, shown by itself above it. */
  mark?: string;
  isHandwritten?: boolean;
}

interface Props {
  entries: ShelfEntry[];
  minWidth?: number;
  /** The entry that the screen is saying. */
  lit?: number;
}

/** Words or signs that speak when tapped. */
export function WordShelf({ entries, minWidth = MIN_WIDTH, lit }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const cannotListen = useCannotListen();
  const layout = useLayout();
  const { width } = columnsFor({ ...layout, contentWidth: useRoom() }, minWidth);
  return (
    <View style={styles.shelf}>
      {entries.map(({ hebrew, name, clip, ipa, picture, mark, isHandwritten }, index) => {
        const size = fittedSize(hebrew, width - SPACE.m, 34);
        return (
          <Sounding
            key={index}
            clip={clip}
            name={`${hebrew}, ${name}`}
            style={[styles.entry, index === lit && styles.lit, { width }]}
          >
            {picture && <Picture name={picture} size={PICTURE_SIZE} />}
            {mark !== undefined && (
              <HebrewText size={MARK_SIZE} color="accent">
                {mark}
              </HebrewText>
            )}
            <PrintOrHand hebrew={hebrew} size={size} isHandwritten={isHandwritten} />
            {ipa !== undefined && <Transliteration ipa={ipa} isSmall />}
            <AppText variant="caption" color="fadedInk" centered fitWidth={width - SPACE.m}>
              {name}
            </AppText>
            {clip !== undefined && !cannotListen && (
              <Icon name="volume-high" color={colors.accent} size={16} placement={styles.speaker} />
            )}
          </Sounding>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  shelf: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.s },
  entry: {
    ...boxStyle(colors),
    alignItems: 'center',
    justifyContent: 'center',
    // Keeps a tall letter clear of the speaker.
    paddingTop: SPACE.m,
    paddingBottom: SPACE.s,
    paddingHorizontal: SPACE.xs,
  },
  lit: { borderColor: colors.accent, backgroundColor: colors.selected },
  speaker: { position: 'absolute', top: 2, left: 2 },
}));
