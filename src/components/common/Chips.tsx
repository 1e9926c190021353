import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Chip } from 'react-native-paper';
import { useFeedback } from '../../providers/FeedbackProvider';
import { SPACE } from '../../providers/theme';
import { useTapGuard } from '../../providers/useTapGuard';
import { scaleLimit } from './scaleLimit';

// Paper gives a chip's state only as `accessibilityState`, which a browser does not get.
const SELECTED_SUFFIX = Platform.OS === 'web' ? ', selected' : '';

/** Chips often stay put above a list, which large text must not push off the screen. */
const CHIP_SCALE = 2;

interface ChoiceProps<Value> {
  testID: string;
  label: string;
  isSelected: boolean;
  value: Value;
  onChoose: (value: Value) => void;
}

function Choice<Value>({ testID, label, isSelected, value, onChoose }: ChoiceProps<Value>): ReactElement {
  const { tap } = useFeedback();
  const guard = useTapGuard(() => {
    tap();
    onChoose(value);
  });
  return (
    <Chip
      {...guard}
      testID={testID}
      mode={isSelected ? 'flat' : 'outlined'}
      selected={isSelected}
      accessibilityLabel={label + (isSelected ? SELECTED_SUFFIX : '')}
      compact
      {...scaleLimit(CHIP_SCALE)}
      style={styles.chip}
      textStyle={styles.label}
    >
      {label}
    </Chip>
  );
}

interface Props<Value extends string> {
  /** Starts each chip's testID. */
  name: string;
  labels: Record<Value, string>;
  /** How many things each choice holds. */
  counts?: Record<Value, number>;
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among a few. */
export function Chips<Value extends string>({ name, labels, counts, value, onChange }: Props<Value>): ReactElement {
  return (
    <View style={styles.chips}>
      {(Object.keys(labels) as Value[]).map((choice) => (
        <Choice
          key={choice}
          testID={`${name}-${choice}`}
          label={counts ? `${labels[choice]} ${counts[choice]}` : labels[choice]}
          isSelected={choice === value}
          value={choice}
          onChoose={onChange}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  chip: { borderWidth: 1 },
  label: { marginVertical: SPACE.m },
});
