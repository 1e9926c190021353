import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Chip } from 'react-native-paper';
import { useFeedback } from '../../providers/FeedbackProvider';
import { useTapGuard } from '../../providers/TapGuard';
import { SPACE, TARGET, TYPE } from '../../providers/theme';
import { themedStyles } from '../../providers/ThemeProvider';
import { boxStyle } from './boxStyle';
import { barScale } from './maxScale';
import { useLayout } from './useLayout';

interface ChoiceProps<Value> {
  testID: string;
  label: string;
  choice: Value;
  isChosen: boolean;
  onChoose: (choice: Value) => void;
}

function ChoiceChip<Value>({ testID, label, choice, isChosen, onChoose }: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const { tap } = useFeedback();
  const { height } = useLayout();
  const guard = useTapGuard(() => {
    tap();
    onChoose(choice);
  });
  return (
    <Chip
      {...guard}
      testID={testID}
      mode="outlined"
      compact
      selected={isChosen}
      icon={isChosen ? 'check' : undefined}
      // react-native-web drops the state that Paper gives it.
      accessibilityLabel={Platform.OS === 'web' && isChosen ? `${label}, selected` : label}
      maxFontSizeMultiplier={barScale(height)}
      style={[styles.chip, isChosen && styles.chosen]}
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
    <View style={groupStyles.chips}>
      {(Object.keys(labels) as Value[]).map((choice) => (
        <ChoiceChip
          key={choice}
          testID={`${name}-${choice}`}
          label={counts ? `${labels[choice]} ${counts[choice]}` : labels[choice]}
          isChosen={choice === value}
          choice={choice}
          onChoose={onChange}
        />
      ))}
    </View>
  );
}

const groupStyles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s } });

const useStyles = themedStyles((colors) => ({
  chip: { ...boxStyle(colors), borderColor: colors.rule, maxWidth: '100%' },
  chosen: { backgroundColor: colors.selected, borderColor: colors.accent },
  label: {
    color: colors.ink,
    marginVertical: (TARGET - TYPE.body.lineHeight) / 2,
    marginLeft: SPACE.s,
    marginRight: SPACE.s,
  },
}));
