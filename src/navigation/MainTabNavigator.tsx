import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Role } from '../../domain/fields';
import { hasActiveRoleAtAnySite, ROOM_ROLES, TEAM_ROLES } from '../../domain/permissions';
import { Icon } from '../components/ui/Icon';
import { useAppState } from '../hooks/useAppStore';
import { useNow } from '../hooks/useClock';
import {
  CalendarDaysIcon,
  CircleUserIcon,
  DoorOpenIcon,
  UsersIcon,
  type IconComponent,
} from '../theme/icons';
import { useColors } from '../theme/styles';
import { fontFamily } from '../theme/tokens';
import { AssignmentsNavigator } from './AssignmentsNavigator';
import { ProfileNavigator } from './ProfileNavigator';
import { RoomsNavigator } from './RoomsNavigator';
import { TeamNavigator } from './TeamNavigator';
import type { MainTabParams } from './types';

const TAB_BAR_HEIGHT = 58;
const Tab = createBottomTabNavigator<MainTabParams>();

function buildTabOptions(title: string, icon: IconComponent): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon source={icon} color={focused ? 'primary' : 'neutral'} size={24} />
    ),
  };
}

function useHasRole(roles: readonly Role[]): boolean {
  const now = useNow();
  return useAppState(({ grant }) => grant !== null && hasActiveRoleAtAnySite(grant, roles, now));
}

export function MainTabNavigator() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const hasTeam = useHasRole(TEAM_ROLES);
  const hasRooms = useHasRole(ROOM_ROLES);
  return (
    <Tab.Navigator
      tabBar={(props) => (
        <View role="navigation">
          <BottomTabBar {...props} />
        </View>
      )}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.neutral,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="AssignmentsTab"
        component={AssignmentsNavigator}
        options={buildTabOptions(t('assignments.title'), CalendarDaysIcon)}
      />
      {hasTeam && (
        <Tab.Screen
          name="TeamTab"
          component={TeamNavigator}
          options={buildTabOptions(t('team.title'), UsersIcon)}
        />
      )}
      {hasRooms && (
        <Tab.Screen
          name="RoomsTab"
          component={RoomsNavigator}
          options={buildTabOptions(t('rooms.title'), DoorOpenIcon)}
        />
      )}
      <Tab.Screen
        name="ProfileTab"
        component={ProfileNavigator}
        options={buildTabOptions(t('profile.title'), CircleUserIcon)}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fontFamily.semibold, fontSize: 11, lineHeight: 16, letterSpacing: -0.2 },
});
