import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Chip } from 'react-native-paper';
import { useFeedback } from '../../providers/FeedbackProvider';
import { SPACE } from '../../providers/theme';

interface Props<Value extends string> {
  /** Starts each chip's testID. */
  name: string;
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

// Paper gives a chip's state only as `accessibilityState`, which a browser does not get.
const SELECTED_SUFFIX = Platform.OS === 'web' ? ', selected' : '';

/** One choice among a few. */
export function Chips<Value extends string>({ name, labels, value, onChange }: Props<Value>): ReactElement {
  const { tap } = useFeedback();
  return (
    <View style={styles.chips}>
      {(Object.keys(labels) as Value[]).map((choice) => (
        <Chip
          key={choice}
          testID={`${name}-${choice}`}
          mode={choice === value ? 'flat' : 'outlined'}
          selected={choice === value}
          accessibilityLabel={labels[choice] + (choice === value ? SELECTED_SUFFIX : '')}
          compact
          style={styles.chip}
          textStyle={styles.label}
          onPress={() => {
            tap();
            onChange(choice);
          }}
        >
          {labels[choice]}
        </Chip>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  chip: { borderWidth: 1 },
  label: { marginVertical: SPACE.m },
});
