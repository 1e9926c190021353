import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../providers/theme';
import { MaxScaleContext } from '../common/maxScale';
import { ProgressBar } from '../common/ProgressBar';
import { column, HeaderCount, Screen } from '../common/Screen';

/** The row's height is fixed, which the stage counts on. */
const COUNT_SCALE = 1.25;

interface Props extends ComponentProps<typeof Screen> {
  name: 'quiz' | 'lesson';
  index: number;
  length: number;
}

/** A screen that goes through a run of questions or steps, and shows how far. */
export function RunScreen({ name, index, length, children, ...rest }: Props): ReactElement {
  return (
    <Screen {...rest}>
      <View style={styles.progress}>
        <View style={styles.bar}>
          <ProgressBar fraction={index / length} />
        </View>
        <MaxScaleContext value={COUNT_SCALE}>
          <HeaderCount testID={`${name}-progress`}>{`${index + 1} / ${length}`}</HeaderCount>
        </MaxScaleContext>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { ...column, flexDirection: 'row', alignItems: 'center', gap: SPACE.s, height: 20, marginTop: -SPACE.xs },
  bar: { flex: 1 },
});
