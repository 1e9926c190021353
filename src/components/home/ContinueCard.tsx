import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../providers/storeHooks';
import { themedStyles, useColors } from '../../providers/ThemeProvider';
import { getItem, deckOf } from '../../services/catalogue';
import { selectContinueItem } from '../../services/store/selectors';
import { AppText } from '../common/AppText';
import { Frame, FRAME_INSET } from '../common/Frame';
import { fittedSize, HebrewText } from '../common/HebrewText';
import { openItem } from '../common/navigation';
import { CHEVRON_WIDTH, RowContent } from '../common/RowContent';
import { Tappable } from '../common/Tappable';
import { useLayout } from '../common/useLayout';
import { LearnedProgress } from '../course/LearnedProgress';

const MIN_TEXT_WIDTH = 125;

export function ContinueCard(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { isTablet, contentWidth } = useLayout();
  const resumed = useAppSelector(selectContinueItem);
  const wasPractising = useAppSelector((state) => state.continue?.screen === 'syllablePractice');
  const item = resumed ?? getItem('l_aleph');
  const deck = deckOf(item);
  const opensWheels = wasPractising && item.itemType === 'syllable';
  const initialWidth = isTablet ? 220 : contentWidth * 0.3;

  return (
    <Tappable
      testID="continue-card"
      onPress={() => (opensWheels ? router.navigate(`/practice?itemId=${item.itemId}`) : openItem(item))}
    >
      <Frame style={styles.card}>
        <RowContent
          leading={
            <View style={[styles.initial, { width: initialWidth }]}>
              <HebrewText size={fittedSize(item.hebrew, initialWidth, isTablet ? 130 : 84)} color="gilt">
                {item.hebrew}
              </HebrewText>
            </View>
          }
          minTextWidth={MIN_TEXT_WIDTH}
          chevronColor={colors.gilt}
        >
          <AppText variant="title" color="onCover" maxScale={1.4}>
            {resumed ? 'Continue' : 'Start with Aleph'}
          </AppText>
          <AppText color="gilt" fitWidth={contentWidth - 2 * FRAME_INSET - CHEVRON_WIDTH}>
            {resumed ? `${opensWheels ? 'Syllable practice' : deck.title} · ${item.label}` : 'The first letter'}
          </AppText>
          <LearnedProgress items={deck.items} onCover />
        </RowContent>
      </Frame>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { minHeight: 160, backgroundColor: colors.cover },
  initial: { alignItems: 'center' },
}));
