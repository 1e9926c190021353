import { useState, type ReactElement } from 'react';
import { Animated, PanResponder, Platform, View, type GestureResponderHandlers } from 'react-native';
import { useFeedback } from '../../providers/FeedbackProvider';
import { useAppStore } from '../../providers/storeHooks';
import { CORNER, MOTION_MS, SPACE } from '../../providers/theme';
import { themedStyles, useColors, useReducedMotion } from '../../providers/ThemeProvider';
import { favoriteRestored, favoriteSet } from '../../services/store/events';
import type { CourseItem } from '../../utils/course/courseItem';
import { NATIVE_DRIVER } from '../common/Appear';
import { Button } from '../common/Button';
import Icon from '../common/Icon';
import { openItem } from '../navigation/navigation';
import { ItemRow } from '../course/ItemRow';

const SWIPE_STARTS_AT = 12;
const SWIPE_REMOVES_AT = 96;

interface Swipe {
  offset: Animated.Value;
  handlers: GestureResponderHandlers;
  /** A browser ends a mouse drag with a click, which must not open the item. */
  isMoving: () => boolean;
}

function createSwipe(onStart: () => void, onRemove: () => void, duration: number): Swipe {
  const offset = new Animated.Value(0);
  let isMoving = false;
  const slideBack = (): void =>
    Animated.timing(offset, { toValue: 0, duration, useNativeDriver: NATIVE_DRIVER }).start(() =>
      setTimeout(() => (isMoving = false)),
    );
  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
      Math.abs(dx) > SWIPE_STARTS_AT && Math.abs(dx) > 2 * Math.abs(dy),
    onPanResponderGrant: () => {
      isMoving = true;
      onStart();
    },
    onPanResponderMove: (_, { dx }) => offset.setValue(dx),
    onPanResponderTerminationRequest: () => false,
    onPanResponderRelease: (_, { dx }) => (Math.abs(dx) >= SWIPE_REMOVES_AT ? onRemove() : slideBack()),
    onPanResponderTerminate: slideBack,
  });
  return { offset, handlers: panHandlers, isMoving: () => isMoving };
}

/** Removed by a swipe either way, or by its button. */
export function FavoriteRow({ item }: { item: CourseItem }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const store = useAppStore();
  const { tap, tell } = useFeedback();
  const reducedMotion = useReducedMotion();
  const remove = (): void => {
    const { favorites } = store.getState();
    const index = favorites.findIndex(({ itemId }) => itemId === item.itemId);
    const favorite = favorites[index];
    if (!favorite) return;
    store.dispatch(favoriteSet(item, false));
    tap();
    tell(`Removed ${item.label} from favorites`, {
      label: 'Undo',
      onPress: () => store.dispatch(favoriteRestored({ favorite, index })),
    });
  };
  const [wasSwiped, setSwiped] = useState(false);
  const [swipe] = useState(() => createSwipe(() => setSwiped(true), remove, reducedMotion ? 0 : MOTION_MS));
  return (
    <View style={styles.track}>
      {wasSwiped && (
        <View style={styles.behind}>
          <Icon name="trash-can-outline" color={colors.wrong} />
          <Icon name="trash-can-outline" color={colors.wrong} />
        </View>
      )}
      <Animated.View {...swipe.handlers} style={[styles.row, { transform: [{ translateX: swipe.offset }] }]}>
        <ItemRow
          testID={`favorite-${item.itemId}`}
          item={item}
          onPress={() => swipe.isMoving() || openItem(item)}
          style={styles.item}
        />
        <Button kind="plain" icon="star" aria-label={`Remove ${item.label} from favorites`} onPress={remove} />
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { overflow: 'hidden', borderRadius: CORNER },
  behind: {
    position: 'absolute',
    inset: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.l,
    backgroundColor: colors.wrongGround,
  },
  // A browser would otherwise take a sideways touch for its own panning.
  row: { flexDirection: 'row', backgroundColor: colors.ground, ...Platform.select({ web: { touchAction: 'pan-y' } }) },
  item: { flex: 1 },
}));
