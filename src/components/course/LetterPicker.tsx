import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { SPACE, TARGET } from '../../providers/theme';
import { themedStyles } from '../../providers/ThemeProvider';
import { itemsByType } from '../../services/catalogue/catalogue';
import { boxStyle } from '../common/boxStyle';
import { HebrewText } from '../common/HebrewText';
import { useScrollingColumn } from '../common/Screen';
import { Tappable } from '../common/Tappable';
import { columnsFor, useLayout } from '../common/useLayout';

/** The whole alphabet at a glance. */
export function LetterPicker({ onPick }: { onPick: (letterId: string) => void }): ReactElement {
  const styles = useStyles();
  const scrollingColumn = useScrollingColumn();
  // Hebrew does not grow with the system's text.
  const { width } = columnsFor({ ...useLayout(), fontScale: 1 }, TARGET);
  return (
    <ScrollView style={styles.picker} contentContainerStyle={[scrollingColumn, styles.letters]}>
      {itemsByType.letter.map(({ itemId, hebrew, label }) => (
        <Tappable
          key={itemId}
          testID={`letter-${itemId}`}
          aria-label={`${hebrew}, ${label}`}
          onPress={() => onPick(itemId)}
          style={[styles.letter, { width }]}
        >
          <HebrewText size={28} color="accent">
            {hebrew}
          </HebrewText>
        </Tappable>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  picker: { flexGrow: 0, backgroundColor: colors.selected, marginBottom: SPACE.s },
  letters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.s,
    paddingVertical: SPACE.s,
  },
  letter: { ...boxStyle(colors), alignItems: 'center', justifyContent: 'center' },
}));
