import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { useFeedback } from '../../providers/FeedbackProvider';
import { useAppDispatch, useAppSelector } from '../../providers/storeHooks';
import { SPACE } from '../../providers/theme';
import { useColors } from '../../providers/ThemeProvider';
import { settingsChanged } from '../../services/store/events';
import { AppText } from '../common/AppText';
import { Tappable } from '../common/Tappable';
import { useRoom } from '../common/useLayout';

const SWITCH_WIDTH = 52;

interface Props {
  setting: 'soundsOn' | 'hapticsOn' | 'handwrittenFirst';
  label: string;
  detail?: string;
}

/** The whole row is the control, since a switch alone is too small a target. */
export function SettingSwitch({ setting, label, detail }: Props): ReactElement {
  const colors = useColors();
  const dispatch = useAppDispatch();
  const { tap } = useFeedback();
  const isOn = useAppSelector((state) => state.settings[setting]);
  const width = useRoom() - SWITCH_WIDTH - SPACE.m;
  const toggle = (): void => {
    dispatch(settingsChanged({ [setting]: !isOn }));
    tap();
  };
  return (
    <View style={styles.row}>
      <View style={styles.text} aria-hidden>
        <AppText fitWidth={width}>{label}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="fadedInk" fitWidth={width}>
            {detail}
          </AppText>
        )}
      </View>
      <View {...{ inert: true }} aria-hidden>
        <Switch
          value={isOn}
          color={colors.accent}
          {...Platform.select({ web: { trackColor: { false: colors.fadedInk, true: colors.rule } } })}
        />
      </View>
      <Tappable
        role="switch"
        aria-label={detail ? `${label}. ${detail}` : label}
        aria-checked={isOn}
        onPress={toggle}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, minHeight: 48 },
  text: { flex: 1 },
});
