import type { ReactElement } from 'react';
import { Pressable, ScrollView, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, TARGET, TYPE } from './theme';
import { themedStyles } from './ThemeProvider';
import { useTapGuard } from './TapGuard';

interface Action {
  label: string;
  onPress: () => void;
}

export interface Notice {
  text: string;
  actions: Action[];
}

function NoticeButton({ label, onPress }: Action): ReactElement {
  const styles = useStyles();
  const guard = useTapGuard(onPress);
  return (
    <Pressable {...guard} role="button" style={styles.button}>
      <Text style={styles.buttonText}>{label}</Text>
    </Pressable>
  );
}

/** Stands at the top of the screen. At large text sizes it scrolls, and leaves the app half of the height. */
export function NoticeBar({ text, actions }: Notice): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View role="alert" style={[styles.bar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text style={styles.text}>{text}</Text>
        <View style={styles.actions}>
          {actions.map((action) => (
            <NoticeButton key={text + action.label} {...action} />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { maxHeight: '50%', backgroundColor: colors.wrongGround, borderBottomWidth: 1, borderColor: colors.wrong },
  content: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  text: { ...TYPE.caption, flexGrow: 1, flexShrink: 1, padding: SPACE.m, color: colors.ink },
  actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, justifyContent: 'flex-end' },
  button: { minHeight: TARGET, maxWidth: '100%', justifyContent: 'center', paddingHorizontal: SPACE.l },
  buttonText: { ...TYPE.heading, color: colors.wrong },
}));
