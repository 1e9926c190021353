import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useClipsOnShow } from '../../providers/FeedbackProvider';
import { deckOf, findItem, type Deck } from '../../services/catalogue/catalogue';
import { itemCard } from '../../services/catalogue/itemCard';
import type { CourseItem } from '../../utils/course/courseItem';
import { tilesOf } from '../../utils/hebrew/splitWord';
import { Button } from '../common/Button';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { HeaderCount, Screen } from '../common/Screen';
import { DeckEnd, MissesEnd } from './DeckEnd';
import { ItemControls } from './ItemControls';
import { ItemIndex } from './ItemIndex';
import { ItemPager } from './ItemPager';
import { useViewedItem } from './useViewedItem';

const ARROWS = {
  previous: { step: -1, icon: 'chevron-left', name: 'Previous' },
  next: { step: 1, icon: 'chevron-right', name: 'Next' },
} as const;

interface ArrowProps {
  to: keyof typeof ARROWS;
  disabled: boolean;
  onStep: (step: number) => void;
}

function Arrow({ to, disabled, onStep }: ArrowProps): ReactElement {
  const { step, icon, name } = ARROWS[to];
  return (
    <Button
      testID={`item-${to}`}
      icon={icon}
      aria-label={name}
      disabled={disabled}
      onPress={() => onStep(step)}
      style={styles.arrow}
    />
  );
}

function clipsOf(item: CourseItem): string[] {
  const parts =
    item.itemType === 'word'
      ? tilesOf(item.record).map(({ clip }) => clip)
      : itemCard(item).samples.map(({ audioAsset }) => audioAsset);
  return [item.record.audioAsset, ...parts];
}

interface BrowserProps extends Deck {
  firstItem: CourseItem;
  /** The deck is a quiz's misses, and not the item's own. */
  isMisses: boolean;
}

/** The one owner of the current item. The pager, the buttons, the address and Continue all follow it. */
function ItemBrowser({ title, items, firstItem, isMisses }: BrowserProps): ReactElement {
  const [item, setItem] = useState(firstItem);
  useViewedItem(item, isMisses ? 'misses' : 'deck');
  useClipsOnShow(clipsOf(item));

  const step = (by: number): void => setItem((from) => items[items.indexOf(from) + by] ?? from);
  return (
    <Screen
      title={title}
      trailing={
        <>
          <HeaderCount testID="item-position">{`${items.indexOf(item) + 1} of ${items.length}`}</HeaderCount>
          <ItemIndex title={title} items={items} current={item} onChoose={setItem} />
        </>
      }
    >
      <ItemPager
        items={items}
        current={item}
        onTurn={setItem}
        ending={isMisses ? <MissesEnd /> : <DeckEnd item={firstItem} />}
      />
      <ItemControls
        item={item}
        before={<Arrow to="previous" disabled={item === items[0]} onStep={step} />}
        after={<Arrow to="next" disabled={item === items.at(-1)} onStep={step} />}
      />
    </Screen>
  );
}

interface Props {
  itemType: string;
  itemId: string;
  /** Item ids, with commas between them. */
  missedIds?: string;
}

function readAddress({ itemType, itemId, missedIds }: Props): BrowserProps | undefined {
  const firstItem = findItem(itemId);
  if (firstItem?.itemType !== itemType) return undefined;
  const misses = [...new Set(missedIds?.split(','))].flatMap((id) => findItem(id) ?? []);
  const isMisses = misses.includes(firstItem);
  return { ...(isMisses ? { title: 'Missed', items: misses } : deckOf(firstItem)), firstItem, isMisses };
}

export function ItemScreen(props: Props): ReactElement {
  // From here on the address follows the page, not the other way round.
  const [start] = useState(() => readAddress(props));
  return start ? <ItemBrowser {...start} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({ arrow: { width: 56 } });
