import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { SPACE } from '../../providers/theme';
import { themedStyles, useReducedMotion } from '../../providers/ThemeProvider';
import { AppText } from '../common/AppText';
import { boxStyle } from '../common/boxStyle';
import { HebrewText } from '../common/HebrewText';
import { Tappable } from '../common/Tappable';

const WHEEL_ROW = 52;
/** The web has no event for the end of a scroll, so a pause this long counts as one. */
const SETTLE_MS = 140;

export interface WheelEntry {
  id: string;
  hebrew: string;
  label: string;
}

interface Props {
  title: string;
  entries: WheelEntry[];
  selectedId: string;
  /** Rows shown on each side of the selected one. */
  reach: number;
  onSelect: (id: string) => void;
}

const WheelRow = memo(function WheelRow({
  id,
  hebrew,
  label,
  isSelected,
  onSelect,
}: WheelEntry & Pick<Props, 'onSelect'> & { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'ink' : 'fadedInk';
  return (
    <Tappable
      testID={`wheel-row-${id}`}
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(id)}
      style={styles.row}
    >
      <View style={styles.glyph}>
        <HebrewText size={32} color={color}>
          {hebrew}
        </HebrewText>
      </View>
      <AppText variant="caption" color={color} maxScale={1.25}>
        {label}
      </AppText>
    </Tappable>
  );
});

export function Wheel({ title, entries, selectedId, reach, onSelect }: Props): ReactElement {
  const styles = useStyles();
  const reducedMotion = useReducedMotion();
  const list = useRef<FlatList<WheelEntry>>(null);
  const index = entries.findIndex(({ id }) => id === selectedId);
  const [initialIndex] = useState(index);
  const scroll = useRef({ offset: index * WHEEL_ROW, isHeld: false });
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const select = useLatestCallback(onSelect);

  const centre = (): void => {
    const distance = Math.abs(scroll.current.offset - index * WHEEL_ROW);
    // Only the last nudge glides: a long glide would pass other rows, and could settle on one.
    if (distance >= 1)
      list.current?.scrollToOffset({ offset: index * WHEEL_ROW, animated: !reducedMotion && distance < WHEEL_ROW / 2 });
  };

  const settle = useLatestCallback(() => {
    const entry = entries[Math.round(scroll.current.offset / WHEEL_ROW)];
    if (entry && entry.id !== selectedId) onSelect(entry.id);
    else centre();
  });
  useEffect(centre, [index, reducedMotion]);
  useEffect(() => () => clearTimeout(timer.current), []);

  const track = (change: Partial<typeof scroll.current>): void => {
    Object.assign(scroll.current, change);
    clearTimeout(timer.current);
    if (!scroll.current.isHeld) timer.current = setTimeout(settle, SETTLE_MS);
  };

  return (
    <View role="radiogroup" aria-label={title} style={[styles.wheel, { height: (2 * reach + 1) * WHEEL_ROW + 2 }]}>
      <View style={[styles.window, { top: reach * WHEEL_ROW }]} />
      <FlatList
        ref={list}
        testID={`wheel-${title.toLowerCase()}`}
        data={entries}
        extraData={selectedId}
        keyExtractor={({ id }) => id}
        getItemLayout={(_, row) => ({ index: row, length: WHEEL_ROW, offset: WHEEL_ROW * row })}
        initialScrollIndex={initialIndex}
        contentContainerStyle={{ paddingVertical: reach * WHEEL_ROW }}
        snapToInterval={WHEEL_ROW}
        decelerationRate="fast"
        nestedScrollEnabled
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => track({ offset: nativeEvent.contentOffset.y })}
        onScrollBeginDrag={() => track({ isHeld: true })}
        onScrollEndDrag={() => track({ isHeld: false })}
        renderItem={({ item }) => <WheelRow {...item} isSelected={item.id === selectedId} onSelect={select} />}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  wheel: { ...boxStyle(colors), flex: 1, overflow: 'hidden' },
  window: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: WHEEL_ROW,
    backgroundColor: colors.selected,
    borderColor: colors.rule,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  row: { height: WHEEL_ROW, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.s },
  glyph: { width: 48, alignItems: 'center' },
}));
