import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, RADIUS, Text, Touchable, useLayout, useTheme } from '../../ui';
import { ServerScope } from '../controls';
import { useTrayNavigation, useUnreadCount } from '../notifications';

const TABS = [
  { name: 'index', label: 'Home', icon: 'home-outline', activeIcon: 'home' },
  { name: 'automations', label: 'Automations', icon: 'robot-outline', activeIcon: 'robot' },
  { name: 'assist', label: 'Assist', icon: 'microphone-outline', activeIcon: 'microphone' },
  { name: 'inbox', label: 'Inbox', icon: 'bell-outline', activeIcon: 'bell' },
  { name: 'settings', label: 'Settings', icon: 'cog-outline', activeIcon: 'cog' },
];

interface TabButtonProps {
  tab: (typeof TABS)[number];
  isActive: boolean;
  badgeCount: number;
  onPress(): void;
}

function TabButton({ tab, isActive, badgeCount, onPress }: TabButtonProps): ReactNode {
  const { colors, outline } = useTheme();
  const { hasRail } = useLayout();
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${tab.label}, ${badgeCount} unread` : tab.label}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.tab, hasRail ? styles.railTab : styles.barTab]}
    >
      <View style={[styles.indicator, isActive && { backgroundColor: colors.primaryContainer, ...outline }]}>
        <Icon
          name={isActive ? tab.activeIcon : tab.icon}
          color={isActive ? colors.onPrimaryContainer : colors.secondaryText}
        />
        {badgeCount > 0 && (
          <View style={[styles.badge, { backgroundColor: colors.tones.alert.text }]}>
            <Text variant="caption" color={colors.card} allowFontScaling={false}>
              {badgeCount > 99 ? '99+' : badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text variant="caption" isSecondary={!isActive} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {tab.label}
      </Text>
    </Touchable>
  );
}

function TabBar({ state, navigateToTab, insets }: BottomTabBarProps): ReactNode {
  const { colors, isHighContrast } = useTheme();
  const { hasRail } = useLayout();
  const unreadCount = useUnreadCount();
  useTrayNavigation();
  const borderWidth = isHighContrast ? 2 : 0;
  const shape = hasRail
    ? [styles.rail, { paddingTop: insets.top, paddingLeft: insets.left, borderEndWidth: borderWidth }]
    : [styles.bar, { borderTopWidth: borderWidth }];
  return (
    <View
      role="tablist"
      style={[shape, { paddingBottom: insets.bottom, backgroundColor: colors.card, borderColor: colors.text }]}
    >
      {state.routes.map((route, index) => {
        const tab = TABS.find(({ name }) => name === route.name);
        const badgeCount = route.name === 'inbox' ? unreadCount : 0;
        return (
          tab && (
            <TabButton
              key={route.key}
              tab={tab}
              isActive={index === state.index}
              badgeCount={badgeCount}
              onPress={() => navigateToTab(route.key)}
            />
          )
        );
      })}
    </View>
  );
}

export function TabLayout(): ReactNode {
  const { colors } = useTheme();
  const { hasRail } = useLayout();
  return (
    <ServerScope>
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{
          headerShown: false,
          sceneStyle: { backgroundColor: colors.page },
          tabBarPosition: hasRail ? 'left' : 'bottom',
        }}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </ServerScope>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: 4 },
  rail: { justifyContent: 'center' },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 4, borderRadius: RADIUS.field },
  // It shrinks, so that five tabs fit on a phone in landscape.
  railTab: { minWidth: 96, height: 72, flexShrink: 1 },
  barTab: { flexGrow: 1, paddingVertical: 10 },
  indicator: { width: 60, height: 32, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: -2,
    left: 32,
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: 9,
    alignItems: 'center',
  },
});
