import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../providers/storeHooks';
import { SPACE } from '../../providers/theme';
import { course } from '../../services/catalogue/course';
import { selectFinishedLessonCount } from '../../services/store/lessonSelectors';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';

export function PathProgress({ onCover }: { onCover?: boolean }): ReactElement {
  const finished = useAppSelector(selectFinishedLessonCount);
  const { length } = course.lessons;
  return (
    <View style={styles.progress}>
      <AppText variant="caption" color={onCover ? 'onCover' : 'fadedInk'}>{`${finished} / ${length} lessons`}</AppText>
      <ProgressBar fraction={finished / length} onCover={onCover} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { alignSelf: 'stretch', gap: SPACE.xs } });
