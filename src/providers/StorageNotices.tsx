import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, Text, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { damageReported } from '../services/store/storageStatus';
import { useAppDispatch, useAppSelector } from './storeHooks';
import { SPACE, TARGET, TYPE } from './theme';
import { themedStyles } from './ThemeProvider';

const NOTICES = {
  damaged: 'Some of your saved progress was damaged and could not be opened. The rest is safe.',
  paused: 'The app can’t save for now. Your earlier progress is safe. Close the app and open it again.',
  failing: 'The app can’t save your latest progress, and will keep trying. Check that this device has free space.',
};

/** Shows one notice at a time above the app, where it covers nothing, until the learner dismisses it. */
export function StorageNotices({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { saving, damageToReport } = useAppSelector((state) => state.storageStatus);
  const [dismissed, setDismissed] = useState<typeof saving>('working');
  if (saving === 'working' && dismissed !== 'working') setDismissed('working');

  const savingNotice = saving === 'working' || saving === dismissed ? undefined : NOTICES[saving];
  const notice = savingNotice ?? (damageToReport ? NOTICES.damaged : undefined);
  useEffect(() => {
    if (notice) AccessibilityInfo.announceForAccessibility(notice);
  }, [notice]);

  const insets = useSafeAreaInsets();
  const insetsBelow = useMemo(() => (notice ? { ...insets, top: 0 } : insets), [insets, notice]);

  return (
    <View style={styles.app}>
      {notice && (
        <View
          role="alert"
          style={[styles.notice, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
        >
          <Text style={styles.text}>{notice}</Text>
          <Pressable
            role="button"
            onPress={() => (savingNotice ? setDismissed(saving) : dispatch(damageReported()))}
            style={({ pressed }) => [styles.button, pressed && styles.pressed]}
          >
            <Text style={styles.buttonText}>OK</Text>
          </Pressable>
        </View>
      )}
      <SafeAreaInsetsContext value={insetsBelow}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  app: { flex: 1, backgroundColor: colors.ground },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.wrongGround,
    borderBottomWidth: 1,
    borderColor: colors.wrong,
  },
  text: { ...TYPE.caption, flex: 1, margin: SPACE.m, color: colors.ink },
  button: { minHeight: TARGET, justifyContent: 'center', paddingHorizontal: SPACE.l },
  pressed: { opacity: 0.6 },
  buttonText: { ...TYPE.heading, color: colors.wrong },
}));
