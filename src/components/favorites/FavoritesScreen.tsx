import { useIsFocused } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import { useAppSelector } from '../../providers/storeHooks';
import { Fresh } from '../../providers/TapGuard';
import { SPACE } from '../../providers/theme';
import { selectFavoriteItems } from '../../services/store/selectors';
import type { ItemType } from '../../utils/course/course';
import type { CourseItem } from '../../utils/course/courseItem';
import { Chips } from '../common/Chips';
import { EmptyState } from '../common/EmptyState';
import { List } from '../common/List';
import { column, Screen } from '../common/Screen';
import { KEYBOARD_SCROLLS } from '../common/Scroller';
import { useLayout } from '../common/useLayout';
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

/** The least that a row and the gap below it take. */
const ROW_HEIGHT = 76;

const EMPTY = (
  <EmptyState icon="star-outline" message="Tap the star on any letter, syllable or word to save it here." />
);

function useFavoritesByFilter(): Record<Filter, CourseItem[]> {
  const newestFirst = [...useAppSelector(selectFavoriteItems)].reverse();
  const under = (name: Filter): CourseItem[] => newestFirst.filter(({ itemType }) => FILTER_OF[itemType] === name);
  return { letters: under('letters'), syllables: under('syllables'), words: under('words') };
}

export function FavoritesScreen(): ReactElement {
  const favorites = useFavoritesByFilter();
  const counts = {
    letters: favorites.letters.length,
    syllables: favorites.syllables.length,
    words: favorites.words.length,
  };
  const { height } = useLayout();
  const list = useRef<FlatList<CourseItem>>(null);
  const firstFilled = (Object.keys(FILTERS) as Filter[]).find((name) => counts[name] > 0);
  const [filter, setFilter] = useState(firstFilled ?? 'letters');
  // An empty list gives way to a filled one only out of sight, never under a finger.
  if (!useIsFocused() && counts[filter] === 0 && firstFilled) setFilter(firstFilled);
  const choose = (choice: Filter): void => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    setFilter(choice);
  };

  return (
    <Screen title="Favorites" isTab>
      <View style={styles.filters}>
        <Chips name="favorites-filter" labels={FILTERS} counts={counts} value={filter} onChange={choose} />
      </View>
      <Fresh of={`${filter} ${counts[filter]}`}>
        <List
          {...KEYBOARD_SCROLLS}
          ref={list}
          data={favorites[filter]}
          keyExtractor={({ itemId }) => itemId}
          renderItem={({ item }) => <FavoriteRow item={item} />}
          initialNumToRender={Math.ceil(height / ROW_HEIGHT) - 1}
          windowSize={5}
          contentContainerStyle={styles.list}
          ListEmptyComponent={EMPTY}
        />
      </Fresh>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { ...column, paddingTop: SPACE.xs, paddingBottom: SPACE.m },
  list: { flexGrow: 1, gap: SPACE.s, paddingBottom: SPACE.l },
});
