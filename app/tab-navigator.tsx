import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/icon';
import { FONTS, TYPOGRAPHY } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useIncidents } from '@/hooks/use-incidents';
import type { TabParamList } from '@/types/navigation';

import { IncidentsScreen } from './screens/incidents-screen';
import { OverviewScreen } from './screens/overview-screen';
import { SettingsScreen } from './screens/settings-screen';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 56;

function createTabOptions(
  title: string,
  icon: IconName,
  selectedIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? selectedIcon : icon}
        size={24}
        color={focused ? 'text' : 'textTertiary'}
      />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const { openCount } = useIncidents();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textTertiary,
        tabBarLabelStyle: TYPOGRAPHY.tabLabel,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, elevation: 0 },
        tabBarBadgeStyle: {
          end: -8,
          fontFamily: FONTS.bold,
          fontSize: TYPOGRAPHY.tabLabel.fontSize,
          color: colors.onFill,
        },
      }}
    >
      <Tab.Screen
        name="Overview"
        component={OverviewScreen}
        options={createTabOptions(t('overview.tab'), 'layers-outline', 'layers')}
      />
      <Tab.Screen
        name="Incidents"
        component={IncidentsScreen}
        options={{
          ...createTabOptions(t('incidents.title'), 'alert-circle-outline', 'alert-circle'),
          ...(openCount > 0 && {
            tabBarBadge: openCount,
            tabBarAccessibilityLabel: t('incidents.tabWithCount', { count: openCount }),
          }),
        }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('settings.title'), 'settings-outline', 'settings')}
      />
    </Tab.Navigator>
  );
}
