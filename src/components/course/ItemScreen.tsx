import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { findItem, deckOf } from '../../services/catalogue';
import type { CourseItem } from '../../utils/courseItem';
import { Button } from '../common/Button';
import { NotFoundScreen } from '../common/NotFoundScreen';
import { HeaderCount, Screen } from '../common/Screen';
import { useLayout } from '../common/useLayout';
import { useCurrentItem } from './currentItem';
import { ItemControls } from './ItemControls';
import { ItemIndex } from './ItemIndex';
import { ItemPager } from './ItemPager';
import { PagingProvider, usePaging } from './PagingProvider';

const ARROWS = {
  previous: { step: -1, icon: 'chevron-left', name: 'Previous' },
  next: { step: 1, icon: 'chevron-right', name: 'Next' },
} as const;

function Arrow({ to }: { to: keyof typeof ARROWS }): ReactElement {
  const { deck, show } = usePaging();
  const { step, icon, name } = ARROWS[to];
  const target = deck.items[deck.items.indexOf(useCurrentItem()) + step];
  return (
    <Button
      testID={`item-${to}`}
      icon={icon}
      aria-label={name}
      disabled={!target}
      onPress={() => target && show(target)}
      style={styles.arrow}
    />
  );
}

function Position(): ReactElement {
  const { items } = usePaging().deck;
  return (
    <HeaderCount testID="item-position">{`${items.indexOf(useCurrentItem()) + 1} of ${items.length}`}</HeaderCount>
  );
}

function Pages(): ReactElement {
  const { deck, pager, jumps, settleOn } = usePaging();
  const { width } = useLayout();
  const index = deck.items.indexOf(useCurrentItem());
  // The list starts afresh on the current page after a jump, and when a change of width loses its place.
  return (
    <ItemPager
      key={`${width} ${jumps}`}
      ref={pager}
      items={deck.items}
      firstIndex={index}
      width={width}
      onSettle={settleOn}
    />
  );
}

const ItemBrowser = memo(function ItemBrowser({ firstItem }: { firstItem: CourseItem }): ReactElement {
  return (
    <PagingProvider firstItem={firstItem}>
      <Screen
        title={deckOf(firstItem).title}
        trailing={
          <>
            <Position />
            <ItemIndex />
          </>
        }
      >
        <Pages />
        <ItemControls before={<Arrow to="previous" />} after={<Arrow to="next" />} />
      </Screen>
    </PagingProvider>
  );
});

export function ItemScreen({ itemType, itemId }: { itemType: string; itemId: string }): ReactElement {
  // From here on the address follows the page, not the other way round.
  const [item] = useState(() => findItem(itemId));
  return item?.itemType === itemType ? <ItemBrowser firstItem={item} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({ arrow: { width: 56 } });
