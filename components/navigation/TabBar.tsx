import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { selectionAsync } from 'expo-haptics';
import { memo, useContext, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing, withOpacity } from '@/constants/theme';
import type { TabParamList } from '@/lib/navigation/routes';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Log: 'albums',
  Progress: 'stats-chart',
  Programs: 'musical-notes',
  Studio: 'film',
  More: 'person-circle',
};

/** The iOS inset includes empty space above the home indicator. Android's navigation bar covers all of its inset. */
const BOTTOM_INSET_OVERLAP = Platform.OS === 'android' ? 0 : spacing.sm;
const TAB_HEIGHT = 56;

export function getTabBarHeight(bottomInset: number): number {
  return TAB_HEIGHT + Math.max(bottomInset - BOTTOM_INSET_OVERLAP, spacing.xs);
}

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  route: BottomTabBarProps['state']['routes'][number];
  isSelected: boolean;
}

const TabButton = memo(function TabButton({ navigation, route, isSelected }: TabButtonProps): ReactElement {
  const color = isSelected ? colors.text : colors.textMuted;

  function selectTab(): void {
    void selectionAsync();
    // Lists scroll to the top on this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <Touchable
      role="tab"
      accessibilityLabel={route.name}
      aria-selected={isSelected}
      onPress={selectTab}
      style={styles.tab}
    >
      <View style={[styles.icon, isSelected && styles.selectedIcon]}>
        <Icon name={TAB_ICONS[route.name as keyof TabParamList]} size={22} color={color} />
      </View>
      <AppText variant="secondaryStrong" color={color} maxFontSizeMultiplier={1.1} style={styles.label}>
        {route.name}
      </AppText>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { height: getTabBarHeight(insets.bottom) }]}
    >
      {Platform.OS === 'ios' && <BlurView tint="dark" intensity={80} style={StyleSheet.absoluteFill} />}
      {state.routes.map((route, routeIndex) => (
        <TabButton key={route.key} navigation={navigation} route={route} isSelected={routeIndex === state.index} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: Platform.OS === 'ios' ? withOpacity(colors.background, 0.6) : colors.background,
  },
  tab: { flex: 1, height: TAB_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 2, paddingTop: spacing.xs },
  icon: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  selectedIcon: { backgroundColor: colors.surfaceStrong },
  label: { fontSize: 11 },
});
