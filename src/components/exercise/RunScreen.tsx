import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../providers/theme';
import { ProgressBar } from '../common/ProgressBar';
import { column, HeaderCount, Screen } from '../common/Screen';

interface Props extends ComponentProps<typeof Screen> {
  name: 'quiz' | 'lesson';
  index: number;
  length: number;
}

/** A screen that goes through a run of questions or steps, and shows how far. */
export function RunScreen({ name, index, length, children, ...rest }: Props): ReactElement {
  return (
    <Screen
      {...rest}
      trailing={
        <View style={styles.count}>
          <HeaderCount testID={`${name}-progress`}>{`${index + 1} / ${length}`}</HeaderCount>
        </View>
      }
    >
      <View style={styles.progress}>
        <ProgressBar fraction={index / length} />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { marginRight: SPACE.m },
  progress: { ...column, paddingBottom: SPACE.s },
});
