import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../providers/storeHooks';
import { SPACE } from '../../providers/theme';
import { selectLearnedCount } from '../../services/store/selectors';
import type { CourseItem } from '../../utils/course/courseItem';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';

/** The least that it takes, with the gap below it. */
export const PROGRESS_HEIGHT = 40;

interface Props {
  items: CourseItem[];
  onCover?: boolean;
}

/** Subscribes by itself, so that marking an item redraws a count and not the screens behind it. */
export function LearnedProgress({ items, onCover }: Props): ReactElement {
  const learned = useAppSelector((state) => selectLearnedCount(state, items));
  return (
    <View style={styles.progress}>
      <AppText
        variant="caption"
        color={onCover ? 'onCover' : 'fadedInk'}
      >{`${learned} / ${items.length} learned`}</AppText>
      <ProgressBar fraction={learned / items.length} onCover={onCover} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { alignSelf: 'stretch', gap: SPACE.xs } });
