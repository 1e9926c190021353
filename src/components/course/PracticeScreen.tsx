import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFeedback } from '../../providers/FeedbackProvider';
import { SPACE } from '../../providers/theme';
import { afterPaint } from '../../services/afterPaint';
import { findItem, getItem, itemsByType } from '../../services/catalogue';
import { course } from '../../services/course';
import type { Syllable } from '../../utils/course';
import type { CourseItem } from '../../utils/courseItem';
import { nearestSyllable } from '../../utils/wheels';
import { AppText } from '../common/AppText';
import { Frame } from '../common/Frame';
import { HebrewText } from '../common/HebrewText';
import { NotFoundScreen } from '../common/NotFoundScreen';
import { column, Screen } from '../common/Screen';
import { useLayout } from '../common/useLayout';
import { createCurrentItem, CurrentItemContext } from './currentItem';
import { ItemControls } from './ItemControls';
import { useViewedItem } from './useViewedItem';
import { Wheel, type WheelEntry } from './Wheel';

const FIRST_SYLLABLE = 's_bet_kamatz';

const CONSONANTS: WheelEntry[] = course.letters.flatMap(({ sounds }) =>
  sounds.map(({ id, glyph, name }) => ({ id, hebrew: glyph, label: name })),
);

const syllablesOf = (consonantId: string): Syllable[] =>
  course.syllables.filter((syllable) => syllable.consonantId === consonantId);

function Practice({ first }: { first: CourseItem }): ReactElement {
  const [current] = useState(() => createCurrentItem(first));
  const item = useSyncExternalStore(current.subscribe, current.get);
  // The wheels land on nothing else.
  const syllable = item.record as Syllable;
  const { speak, tap } = useFeedback();
  const { height, fontScale, isLandscape, isTablet } = useLayout();
  useViewedItem(item, 'syllablePractice');

  const land = (next: Syllable | undefined): void => {
    if (!next) return;
    current.set(getItem(next.id));
    tap();
    afterPaint(() => speak(next.audioAsset));
  };

  // The vowel wheel holds only the vowels that this consonant takes, so it has no gap to land on.
  const siblings = syllablesOf(syllable.consonantId);
  const vowels = itemsByType.vowel
    .filter(({ itemId }) => siblings.some(({ vowelId }) => vowelId === itemId))
    .map(({ itemId, hebrew, label }) => ({ id: itemId, hebrew, label }));
  const reach = height / fontScale > (isLandscape ? 480 : 760) ? 2 : 1;
  const glyphSize = Math.round((height * (isLandscape || isTablet ? 0.27 : 0.19)) / Math.max(1, fontScale));

  return (
    <Screen title="Syllable practice">
      <View style={[styles.body, isLandscape && styles.sideways]}>
        <Frame aria-live="polite" style={styles.syllable}>
          <HebrewText testID="item-glyph" size={glyphSize}>
            {syllable.text}
          </HebrewText>
          <AppText variant="title" color="accent" maxScale={1.4}>
            {syllable.transliteration}
          </AppText>
        </Frame>
        <View style={[styles.wheels, isLandscape && styles.wheelsBeside]}>
          <Wheel
            title="Letter"
            entries={CONSONANTS}
            selectedId={syllable.consonantId}
            reach={reach}
            onSelect={(id) => land(nearestSyllable(syllablesOf(id), getItem(syllable.vowelId).record))}
          />
          <Wheel
            title="Vowel"
            entries={vowels}
            selectedId={syllable.vowelId}
            reach={reach}
            onSelect={(id) => land(siblings.find(({ vowelId }) => vowelId === id))}
          />
        </View>
      </View>
      <CurrentItemContext value={current}>
        <ItemControls />
      </CurrentItemContext>
    </Screen>
  );
}

export function PracticeScreen({ itemId = FIRST_SYLLABLE }: { itemId?: string }): ReactElement {
  const item = findItem(itemId);
  return item?.itemType === 'syllable' ? <Practice first={item} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
  body: { ...column, flex: 1, gap: SPACE.m, paddingBottom: SPACE.m },
  sideways: { flexDirection: 'row' },
  syllable: { flex: 1, padding: 0 },
  wheels: { flexDirection: 'row', gap: SPACE.s },
  wheelsBeside: { flex: 1.2, alignItems: 'center' },
});
