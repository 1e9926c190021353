import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { SPACE, TARGET, TYPE } from '../../providers/theme';
import { themedStyles, useColors } from '../../providers/ThemeProvider';
import { AppText } from '../common/AppText';
import { boxStyle } from '../common/boxStyle';
import Icon from '../common/Icon';

/** A field can't wrap its one line, so large text must leave a few words in it. */
const MAX_SCALE = 2;

interface Props extends TextInputProps {
  label: string;
  problem?: string;
}

/** Its problem stands above it, where a keyboard can't hide it. */
export function Field({ label, problem, style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.field, rest.multiline && styles.growing]}>
      <AppText aria-hidden variant="heading" color="accent">
        {label}
      </AppText>
      {problem !== undefined && (
        <View testID="field-problem" style={styles.problem}>
          <Icon name="close-circle" color={colors.wrong} />
          <AppText color="wrong">{problem}</AppText>
        </View>
      )}
      <TextInput
        {...rest}
        aria-label={label}
        maxFontSizeMultiplier={MAX_SCALE}
        placeholderTextColor={colors.fadedInk}
        selectionColor={colors.rule}
        // Or a sideways Android phone would cover the form with an editor of its own.
        disableFullscreenUI
        style={[styles.input, rest.multiline && styles.growing, problem !== undefined && styles.wrong, style]}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: SPACE.xs },
  growing: { flexGrow: 1 },
  problem: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  input: {
    ...boxStyle(colors),
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.heading.fontSize,
    minHeight: TARGET,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderColor: colors.rule,
    color: colors.ink,
  },
  wrong: { borderColor: colors.wrong },
}));
