import { createContext, Fragment, useContext, useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, Text, View } from 'react-native';
import { useFeedback } from '../../providers/FeedbackProvider';
import { SPACE } from '../../providers/theme';
import { themedStyles, useReducedMotion } from '../../providers/ThemeProvider';
import { FONT } from '../../services/platform/fonts';
import { AppText } from '../common/AppText';
import { boxStyle } from '../common/boxStyle';
import { HebrewText } from '../common/HebrewText';
import { Tappable } from '../common/Tappable';
import { useScrollIndex } from './useScrollIndex';

const WHEEL_ROW = 52;
/** The web has no event for the end of a scroll, so a pause this long counts as one. */
const SETTLE_MS = 140;

export interface WheelEntry {
  id: string;
  hebrew: string;
  label: string;
  /** The names of all its letter's sounds. Where there are two, both show, with its own in bold. */
  family?: string[];
}

export interface WheelProps {
  title: string;
  entries: WheelEntry[];
  selectedId: string;
  /** Rows shown on each side of the selected one. */
  reach: number;
  /** Called for each row that passes the window, and again for the one that the wheel lands on. */
  onTurn: (id: string, hasLanded: boolean) => void;
}

interface Motion {
  offset: number;
  isHeld: boolean;
  /** The row in the window, until the wheel lands. */
  passingId?: string;
}

/** Carries the selection past the list, so that a turn redraws two rows and not the list. */
const SelectedContext = createContext('');

function WheelRow({
  id,
  hebrew,
  label,
  family = [],
  onSelect,
}: WheelEntry & { onSelect: (id: string) => void }): ReactElement {
  const styles = useStyles();
  const isSelected = useContext(SelectedContext) === id;
  const color = isSelected ? 'ink' : 'fadedInk';
  return (
    <Tappable
      testID={`wheel-row-${id}`}
      role="radio"
      aria-label={family.length > 1 ? `${hebrew} ${label}, of ${family.join(' / ')}` : undefined}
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
        {family.length > 1
          ? family.map((name, index) => (
              <Fragment key={name}>
                {index > 0 && ' / '}
                <Text style={name === label && styles.ownName}>{name}</Text>
              </Fragment>
            ))
          : label}
      </AppText>
    </Tappable>
  );
}

export function Wheel({ title, entries, selectedId, reach, onTurn }: WheelProps): ReactElement {
  const styles = useStyles();
  const reducedMotion = useReducedMotion();
  const { tap } = useFeedback();
  const list = useRef<FlatList<WheelEntry>>(null);
  const index = entries.findIndex(({ id }) => id === selectedId);
  const [initialIndex] = useState(index);
  const motion = useRef<Motion>({ offset: index * WHEEL_ROW, isHeld: false });
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const rowAt = (offset: number): number => Math.max(0, Math.min(entries.length - 1, Math.round(offset / WHEEL_ROW)));
  const turn = (id: string, hasLanded: boolean): void => {
    motion.current.passingId = hasLanded ? undefined : id;
    onTurn(id, hasLanded);
  };
  const select = (id: string): void => {
    turn(id, true);
    tap();
  };

  const scrolledTo = useScrollIndex({
    index,
    // Not animated: a glide would pass other rows, and select them.
    show: (row) => {
      motion.current.offset = row * WHEEL_ROW;
      list.current?.scrollToOffset({ offset: row * WHEEL_ROW, animated: false });
    },
    onTurn: (row) => {
      if (entries[row]) turn(entries[row].id, false);
      tap();
    },
  });

  const settle = (): void => {
    const { offset, passingId } = motion.current;
    const centre = rowAt(offset) * WHEEL_ROW;
    if (Math.abs(offset - centre) >= 1) list.current?.scrollToOffset({ offset: centre, animated: !reducedMotion });
    if (passingId !== undefined) turn(passingId, true);
  };

  const track = (change: Partial<Motion>): void => {
    Object.assign(motion.current, change);
    clearTimeout(timer.current);
    if (!motion.current.isHeld) timer.current = setTimeout(settle, SETTLE_MS);
  };

  return (
    <View
      role="radiogroup"
      aria-label={title}
      collapsable={false}
      style={[styles.wheel, { height: (2 * reach + 1) * WHEEL_ROW + 2 }]}
    >
      <View style={[styles.window, { top: reach * WHEEL_ROW }]} />
      <SelectedContext value={selectedId}>
        <FlatList
          ref={list}
          testID={`wheel-${title.toLowerCase()}`}
          data={entries}
          keyExtractor={({ id }) => id}
          getItemLayout={(_, row) => ({ index: row, length: WHEEL_ROW, offset: WHEEL_ROW * row })}
          initialNumToRender={2 * reach + 1}
          initialScrollIndex={initialIndex}
          contentContainerStyle={{ paddingVertical: reach * WHEEL_ROW }}
          snapToInterval={WHEEL_ROW}
          decelerationRate="fast"
          nestedScrollEnabled
          showsVerticalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
            // A browser reports the top for a list on a covered screen.
            if (layoutMeasurement.height === 0) return;
            scrolledTo(rowAt(contentOffset.y));
            track({ offset: contentOffset.y });
          }}
          onScrollBeginDrag={() => track({ isHeld: true })}
          onScrollEndDrag={() => track({ isHeld: false })}
          renderItem={({ item }) => <WheelRow {...item} onSelect={select} />}
        />
      </SelectedContext>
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
  ownName: { fontFamily: FONT.printBold },
  glyph: { width: 48, alignItems: 'center' },
}));
