import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFeedback } from '../../providers/FeedbackProvider';
import { SPACE } from '../../providers/theme';
import { themedStyles, useColors } from '../../providers/ThemeProvider';
import { View } from '../../services/elements';
import { AppText } from './AppText';
import { boxStyle } from './boxStyle';
import Icon from './Icon';
import { barScale } from './maxScale';
import { Tappable } from './Tappable';
import { useLayout } from './useLayout';

interface ChipProps<Value> {
  testID: string;
  label: string;
  isChosen: boolean;
  value: Value;
  onChoose: (value: Value) => void;
}

/** Paper's Chip takes twice as long to answer a tap, and tells a browser nothing of its state. */
function Chip<Value>({ testID, label, isChosen, value, onChoose }: ChipProps<Value>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { tap } = useFeedback();
  const { height } = useLayout();
  return (
    <Tappable
      testID={testID}
      role="radio"
      aria-checked={isChosen}
      onPress={() => {
        tap();
        onChoose(value);
      }}
      style={[styles.chip, isChosen && styles.chosen]}
    >
      {isChosen && <Icon name="check" size={18} color={colors.accent} />}
      <AppText maxScale={barScale(height)}>{label}</AppText>
    </Tappable>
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
    <View role="radiogroup" style={groupStyles.chips}>
      {(Object.keys(labels) as Value[]).map((choice) => (
        <Chip
          key={choice}
          testID={`${name}-${choice}`}
          label={counts ? `${labels[choice]} ${counts[choice]}` : labels[choice]}
          isChosen={choice === value}
          value={choice}
          onChoose={onChange}
        />
      ))}
    </View>
  );
}

const groupStyles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s } });

const useStyles = themedStyles((colors) => ({
  chip: {
    ...boxStyle(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.s,
    borderColor: colors.rule,
  },
  chosen: { backgroundColor: colors.selected, borderColor: colors.accent },
}));
