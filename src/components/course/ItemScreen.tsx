import { memo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { findItem, lessonOf } from '../../services/catalogue';
import type { CourseItem } from '../../utils/courseItem';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { NotFoundScreen } from '../common/NotFoundScreen';
import { Screen } from '../common/Screen';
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
  const turnBy = (step: number): void => pager.current?.turnTo(index + step);

  return (
    <Screen
      title={lesson.title}
      trailing={
        <>
          <AppText
            testID="item-position"
            variant="caption"
            color="fadedInk"
          >{`${index + 1} of ${lesson.items.length}`}</AppText>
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
        {/* A paging list loses its place when its width changes, so it starts afresh on the current page. */}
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
            onPress={() => turnBy(-1)}
            testID="item-previous"
            icon="chevron-left"
            aria-label="Previous"
            style={styles.arrow}
          />
        }
        after={
          <Button
            disabled={index === lesson.items.length - 1}
            onPress={() => turnBy(1)}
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
            setItem(picked);
            setJumps(jumps + 1);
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
