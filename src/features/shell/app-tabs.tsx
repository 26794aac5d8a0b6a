import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFirstHistoryEntry } from '@/device/first-history-entry';
import { FootBars } from '@/parts/foot-bars';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { COLUMN_WIDTH, radius, space, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useStableCallback } from '@/ui/use-stable-callback';

const TABS = [
  { name: '(home)', label: msg`Home`, icon: House },
  { name: '(quran)', label: msg`Quran`, icon: BookOpen },
  { name: '(prayer)', label: msg`Prayer`, icon: Clock },
  { name: '(more)', label: msg`More`, icon: LayoutGrid },
];

type TabProps = (typeof TABS)[number] & Readonly<{ isOpen: boolean; onOpen: (name: string) => void }>;

const Tab = memo(function Tab({ name, label, icon, isOpen, onOpen }: TabProps): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const tone = isOpen ? 'accent' : 'muted';
  return (
    <Touchable role="tab" aria-selected={isOpen} onPress={() => onOpen(name)} style={styles.tab}>
      <View style={[styles.pill, isOpen && { backgroundColor: colors.accentSoft }]}>
        <Icon icon={icon} tone={tone} />
      </View>
      <Text variant="caption" tone={tone} align="center" maxFontSizeMultiplier={1.4}>
        {t(label)}
      </Text>
    </Touchable>
  );
});

function TabBar({ state, navigation, insets, children }: BottomTabBarProps & { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const openName = state.routes[state.index]?.name;
  const open = useStableCallback((name: string) => {
    // Pressing the open tab again takes its stack back to the first screen.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name !== openName) navigation.navigate(name);
  });
  const ground = {
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    paddingBottom: insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    <View role="navigation" style={[styles.bar, ground]}>
      <FootBars>
        {children}
        <View role="tablist" style={styles.tabs}>
          {TABS.map((tab) => (
            <Tab key={tab.name} {...tab} isOpen={tab.name === openName} onOpen={open} />
          ))}
        </View>
      </FootBars>
    </View>
  );
}

export function AppTabs({ aboveBar }: Readonly<{ aboveBar: ReactNode }>): ReactNode {
  useFirstHistoryEntry();
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props}>{aboveBar}</TabBar>}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  tab: { flex: 1, alignItems: 'center', paddingTop: space.sm, paddingBottom: space.xs },
  pill: { paddingHorizontal: space.lg, paddingVertical: 3, borderRadius: radius.round },
});
