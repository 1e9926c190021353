import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { announce } from '../services/feedback/screenReader';
import { saveAgain } from '../services/store/saveAgain';
import { damageReported } from '../services/store/storageStatus';
import { NoticeBar, type Notice } from './NoticeBar';
import { useAppDispatch, useAppSelector } from './storeHooks';
import { Fresh } from './TapGuard';
import { themedStyles } from './ThemeProvider';

/** While saving fails, OK only folds its notice down to one line. */
type Stage = 'open' | 'folded' | 'confirming';

function useNotice(): Notice | undefined {
  const dispatch = useAppDispatch();
  const { saving, damageToReport, timesReplaced } = useAppSelector((state) => state.storageStatus);
  const [timesTold, setTimesTold] = useState(0);
  const [stage, setStage] = useState<Stage>('open');
  if (saving === 'working' && stage !== 'open') setStage('open');
  const goTo = (label: string, next: Stage): Notice['actions'][number] => ({ label, onPress: () => setStage(next) });

  if (saving === 'working') {
    if (timesReplaced > timesTold)
      return {
        text: 'Your progress was restored or reset in another tab. Any lesson or review that was open here starts again from that.',
        actions: [{ label: 'OK', onPress: () => setTimesTold(timesReplaced) }],
      };
    if (!damageToReport) return undefined;
    return {
      text: 'Some of your saved progress was damaged and could not be opened. The rest is safe.',
      actions: [{ label: 'OK', onPress: () => dispatch(damageReported()) }],
    };
  }
  if (stage === 'folded') return { text: 'Progress is not being saved.', actions: [goTo('Why?', 'open')] };
  if (saving === 'failing')
    return {
      text: 'The app can’t save your latest progress, and will keep trying. Check that this device has free space.',
      actions: [goTo('OK', 'folded')],
    };
  if (stage === 'open')
    return {
      text: 'The app can’t save for now, because it could not read all of your progress. Close the app and open it again. If this notice comes back, choose Save again.',
      actions: [goTo('Save again', 'confirming'), goTo('OK', 'folded')],
    };
  return {
    text: 'Anything that still can’t be read will be erased. The rest is kept, with all that you have done since.',
    actions: [goTo('Cancel', 'open'), { label: 'Erase it and save', onPress: () => dispatch(saveAgain()) }],
  };
}

/** Shows one notice at a time above the app, where it covers nothing. */
export function StorageNotices({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const notice = useNotice();
  const text = notice?.text;
  useEffect(() => {
    if (text) announce(text);
  }, [text]);

  return (
    <View style={styles.app}>
      <Fresh of={text}>
        {notice && <NoticeBar {...notice} />}
        <SafeAreaInsetsContext value={notice ? { ...insets, top: 0 } : insets}>{children}</SafeAreaInsetsContext>
      </Fresh>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({ app: { flex: 1, backgroundColor: colors.ground } }));
