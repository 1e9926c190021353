import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, SPACE } from '../../providers/theme';
import { themedStyles, useColors } from '../../providers/ThemeProvider';
import { AppText } from '../common/AppText';
import Icon, { type IconName } from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { freshOnFocus } from './FreshOnFocus';

// iOS has no trait for a tab: it takes the buttons in a tab bar for tabs.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const TAB_LIST: ViewProps = Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

const TABS: { route: string; label: string; icon: IconName; selectedIcon: IconName }[] = [
  { route: 'index', label: 'Home', icon: 'home-outline', selectedIcon: 'home' },
  { route: 'learn', label: 'Learn', icon: 'book-open-page-variant-outline', selectedIcon: 'book-open-page-variant' },
  { route: 'quiz', label: 'Quiz', icon: 'help-box-outline', selectedIcon: 'help-box' },
  { route: 'favorites', label: 'Favorites', icon: 'star-outline', selectedIcon: 'star' },
  { route: 'settings', label: 'Settings', icon: 'cog-outline', selectedIcon: 'cog' },
];

interface TabProps {
  tab: (typeof TABS)[number];
  isSelected: boolean;
  onOpen: (route: string) => void;
}

function Tab({ tab: { route, label, icon, selectedIcon }, isSelected, onOpen }: TabProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const color = isSelected ? 'accent' : 'fadedInk';
  return (
    <Tappable
      testID={`tab-${label.toLowerCase()}`}
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onOpen(route)}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Icon name={isSelected ? selectedIcon : icon} color={colors[color]} />
      <AppText color={color} variant="caption" numberOfLines={1} maxScale={1.2} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

interface BarProps {
  state: { index: number; routes: { name: string }[] };
  navigation: { navigate: (route: string) => void };
}

function TabBar({ state, navigation }: BarProps): ReactElement {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  const open = (route: string): void => navigation.navigate(route);
  return (
    <View style={[styles.bar, { paddingLeft: left, paddingRight: right, paddingBottom: bottom }]}>
      <View {...TAB_LIST} collapsable={false} style={styles.tabs}>
        {TABS.map((tab) => (
          <Tab key={tab.route} tab={tab} isSelected={state.routes[state.index]?.name === tab.route} onOpen={open} />
        ))}
      </View>
    </View>
  );
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs screenLayout={freshOnFocus} screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.page, borderTopWidth: 1, borderColor: colors.faintRule },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    paddingTop: 6,
    paddingBottom: SPACE.xs,
    borderTopWidth: 2,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.accent },
  label: { fontSize: 12 },
}));
