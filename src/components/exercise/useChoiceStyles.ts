import { SPACE } from '../../providers/theme';
import { themedStyles } from '../../providers/ThemeProvider';
import { boxStyle } from '../common/boxStyle';

/** A choice's border and padding, on each side. */
export const CHOICE_INSET = 2 + SPACE.xs;

/** The look that options, sounds and tiles share. `mark` places the icon of a verdict. */
export const useChoiceStyles = themedStyles((colors) => ({
  choice: {
    ...boxStyle(colors),
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderWidth: 2,
  },
  plain: { borderColor: colors.rule },
  lit: { borderColor: colors.accent, backgroundColor: colors.accent },
  picked: { borderColor: colors.accent, backgroundColor: colors.selected },
  right: { borderColor: colors.right, backgroundColor: colors.rightGround },
  wrong: { borderColor: colors.wrong, backgroundColor: colors.wrongGround },
  mark: { position: 'absolute', top: 2, right: 2 },
}));
