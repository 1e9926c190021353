import { memo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { findItem, lessonOf } from '../../services/catalogue';
import type { CourseItem } from '../../utils/courseItem';

import { Button } from '../common/Button';
import { NotFoundScreen } from '../common/NotFoundScreen';
import { HeaderCount, Screen } from '../common/Screen';
import { useLayout } from '../common/useLayout';
import { CurrentItemContext } from './CurrentItemContext';
import { ItemControls } from './ItemControls';
import { ItemIndex } from './ItemIndex';
import { ItemPager, type PagerHandle } from './ItemPager';
import { useViewedItem } from './useViewedItem';

const ItemBrowser = memo(function ItemBrowser({ firstItem }: { firstItem: CourseItem }): ReactElement {
  const [lesson] = useState(() => lessonOf(firstItem));
  const [item, setItem] = useState(firstItem);
  const [isIndexOpen, setIndexOpen] = useState(false);
  const [jumps, setJumps] = useState(0);
  const pager = useRef<PagerHandle>(null);
  const { width } = useLayout();
  useViewedItem(item);

  const index = lesson.items.indexOf(item);
  const show = (next: CourseItem | undefined): void => {
    if (!next) return;
    if (!pager.current?.showIfDrawn(next)) setJumps(jumps + 1);
    setItem(next);
  };

  return (
    <Screen
      title={lesson.title}
      trailing={
        <>
          <HeaderCount testID="item-position">{`${index + 1} of ${lesson.items.length}`}</HeaderCount>
          <Button
            testID="item-index"
            kind="plain"
            icon="view-grid-outline"
            aria-label="Index"
            onPress={() => setIndexOpen(true)}
          />
        </>
      }
    >
      <CurrentItemContext value={item}>
        {/* The list starts afresh on the current page after a jump, and when a change of width loses its place. */}
        <ItemPager
          key={`${width} ${jumps}`}
          ref={pager}
          items={lesson.items}
          firstIndex={index}
          width={width}
          onSettle={setItem}
        />
      </CurrentItemContext>
      <ItemControls
        item={item}
        before={
          <Button
            disabled={index === 0}
            onPress={() => show(lesson.items[index - 1])}
            testID="item-previous"
            icon="chevron-left"
            aria-label="Previous"
            style={styles.arrow}
          />
        }
        after={
          <Button
            disabled={index === lesson.items.length - 1}
            onPress={() => show(lesson.items[index + 1])}
            testID="item-next"
            icon="chevron-right"
            aria-label="Next"
            style={styles.arrow}
          />
        }
      />
      {isIndexOpen && (
        <ItemIndex
          lesson={lesson}
          current={item}
          onClose={() => setIndexOpen(false)}
          onPick={(picked) => {
            show(picked);
            setIndexOpen(false);
          }}
        />
      )}
    </Screen>
  );
});

export function ItemScreen({ itemType, itemId }: { itemType: string; itemId: string }): ReactElement {
  // From here on the address follows the page, not the other way round.
  const [item] = useState(() => findItem(itemId));
  return item?.itemType === itemType ? <ItemBrowser firstItem={item} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({ arrow: { width: 56 } });
