import type { ReactElement } from 'react';
import { useFeedback } from '../../providers/FeedbackProvider';
import { useAppDispatch } from '../../providers/storeHooks';
import { CORNER, SPACE } from '../../providers/theme';
import { themedStyles, useColors } from '../../providers/ThemeProvider';
import { cannotListenSet } from '../../services/store/cannotListen';
import { AppText } from '../common/AppText';
import Icon from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { useLayout } from '../common/useLayout';
import { useCannotListen } from './useCannotListen';

/** Below this width, larger words would push the title out of the header. */
const WIDTH_PER_SCALE = 320;

/** For a header: shows readings in place of sounds, for an hour or until it is switched off. */
export function CannotListenSwitch(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const { hush, tell } = useFeedback();
  const { width } = useLayout();
  const isOn = useCannotListen();
  const ink = isOn ? 'onAccent' : 'fadedInk';
  const toggle = (): void => {
    hush();
    dispatch(cannotListenSet(!isOn));
    tell(isOn ? 'Sound is back on' : 'Sound is off for an hour');
  };
  return (
    <Tappable
      testID="cannot-listen"
      role="switch"
      aria-checked={isOn}
      aria-label="I can’t listen now"
      onPress={toggle}
      style={[styles.control, isOn && styles.on]}
    >
      <Icon name={isOn ? 'checkbox-marked' : 'ear-hearing-off'} color={colors[ink]} size={20} />
      <AppText variant="caption" color={ink} maxScale={Math.max(1, width / WIDTH_PER_SCALE)} style={styles.words}>
        {'I can’t \nlisten now'}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    marginRight: SPACE.m,
    paddingHorizontal: SPACE.s,
    borderRadius: CORNER,
  },
  on: { backgroundColor: colors.accent },
  words: { lineHeight: 16 },
}));
