import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { Box, CONTENT_WIDTH_STYLE, FITTED_TEXT_PROPS, Text } from '@/components/primitives';
import { Touchable } from '@/components/touchable';
import { SPACING } from '@/theme/theme';

const TABS = [
  { routeName: 'index', labelKey: 'home', icon: House },
  { routeName: 'players', labelKey: 'players', icon: Users },
  { routeName: 'stats', labelKey: 'stats', icon: ChartLine },
  { routeName: 'settings', labelKey: 'settings', icon: Settings },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Box
      backgroundColor="surface"
      borderTopWidth={1}
      borderColor="border"
      style={{ paddingBottom: Math.max(insets.bottom, SPACING.s) }}
    >
      <Box role="tablist" flexDirection="row" style={CONTENT_WIDTH_STYLE}>
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? 'accent' : 'textMuted';
          const label = t(`common.tabs.${labelKey}`);
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <Box
                collapsable={false}
                width={56}
                height={30}
                alignItems="center"
                justifyContent="center"
                borderRadius="button"
                backgroundColor={isSelected ? 'accentContainer' : 'surface'}
              >
                <Icon icon={icon} color={color} />
              </Box>
              <Text variant="smallStrong" color={color} {...FITTED_TEXT_PROPS}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Box>
    </Box>
  );
}

export function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', gap: SPACING.xxs, paddingTop: SPACING.s },
});
