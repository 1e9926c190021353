import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../providers/storeHooks';
import { SPACE } from '../../providers/theme';
import { selectFavoriteItems } from '../../services/store/selectors';
import type { ItemType } from '../../utils/course';
import { Chips } from '../common/Chips';
import { EmptyState } from '../common/EmptyState';
import { column, KEYBOARD_SCROLLS, Screen } from '../common/Screen';
import { FavoriteRow } from './FavoriteRow';

const FILTERS = { letters: 'Letters', syllables: 'Syllables', words: 'Words' };
type Filter = keyof typeof FILTERS;

const FILTER_OF: Record<ItemType, Filter> = {
  letter: 'letters',
  finalForm: 'letters',
  vowel: 'letters',
  syllable: 'syllables',
  word: 'words',
};

export function FavoritesScreen(): ReactElement {
  const newestFirst = [...useAppSelector(selectFavoriteItems)].reverse();
  const [chosenFilter, setFilter] = useState<Filter>();
  // Until the learner chooses, it shows the first filter that has anything.
  const filter =
    chosenFilter ??
    (Object.keys(FILTERS) as Filter[]).find((name) =>
      newestFirst.some(({ itemType }) => FILTER_OF[itemType] === name),
    ) ??
    'letters';
  return (
    <Screen title="Favorites" isTab>
      <View style={styles.filters}>
        <Chips name="favorites-filter" labels={FILTERS} value={filter} onChange={setFilter} />
      </View>
      <FlatList
        {...KEYBOARD_SCROLLS}
        key={filter}
        data={newestFirst.filter(({ itemType }) => FILTER_OF[itemType] === filter)}
        keyExtractor={({ itemId }) => itemId}
        renderItem={({ item }) => <FavoriteRow item={item} />}
        windowSize={5}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState icon="star-outline" message="Tap the star on any letter, syllable or word to save it here." />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { ...column, paddingTop: SPACE.xs, paddingBottom: SPACE.m },
  list: { ...column, flexGrow: 1, gap: SPACE.s, paddingBottom: SPACE.l },
});
