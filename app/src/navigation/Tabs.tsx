import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { guardScreen } from '../features/crash/guardScreen';
import { DashboardScreen } from '../features/dashboard/DashboardScreen';
import { InboxTab } from '../features/inbox/InboxTab';
import { useInboxBadge } from '../features/inbox/queries';
import { SalesTab } from '../features/invoices/InvoiceListScreen';
import { Bell } from '../features/notifications/Bell';
import { useSystemNotifications } from '../features/notifications/useSystemNotifications';
import { MoreScreen } from '../features/settings/MoreScreen';
import { TeamScreen } from '../features/team/TeamScreen';
import { Icon, type Glyph } from '../ui/Icon';
import { useColors } from '../ui/theme';
import { typography } from '../ui/tokens';
import { CreateButton } from './CreateButton';
import { Stack, type ScreenProps, type TabRoutes } from './routes';
import { strings, tabTitles } from './strings';

const Tab = createBottomTabNavigator<TabRoutes>();

const glyphs: Record<keyof TabRoutes, Glyph> = {
  Home: House,
  Sales: ReceiptText,
  Inbox,
  Team: UsersRound,
  More: LayoutGrid,
};

// Taller than the default, which clips Arabic labels.
const BAR_HEIGHT = 60;

function Tabs({ navigation }: ScreenProps<'Tabs'>): ReactNode {
  const colors = useColors();
  const height = BAR_HEIGHT + useSafeAreaInsets().bottom;
  const inboxBadge = useInboxBadge();
  useSystemNotifications();

  return (
    <>
      <Tab.Navigator
        screenLayout={guardScreen}
        screenListeners={({ route }) => ({
          focus: () => navigation.setOptions({ title: tabTitles[route.name] }),
        })}
        screenOptions={({ route }) => ({
          headerShown: false,
          title: tabTitles[route.name],
          tabBarAccessibilityLabel: tabTitles[route.name],
          tabBarIcon: ({ focused }) => (
            <Icon glyph={glyphs[route.name]} color={focused ? 'accent' : 'muted'} size={24} />
          ),
          // Five labels have no room to grow. iOS enlarges one that is pressed and held.
          tabBarAllowFontScaling: false,
          tabBarInactiveTintColor: colors.muted,
          tabBarLabelStyle: { ...typography.tag, fontWeight: 'normal' },
          tabBarBadgeStyle: {
            end: -10,
            fontFamily: typography.tag.fontFamily,
            color: colors.surface,
          },
          tabBarStyle: { height, backgroundColor: colors.surface },
        })}
      >
        <Tab.Screen name="Home" component={DashboardScreen} />
        <Tab.Screen name="Sales" component={SalesTab} />
        <Tab.Screen
          name="Inbox"
          component={InboxTab}
          options={{
            tabBarBadge: inboxBadge,
            tabBarAccessibilityLabel: inboxBadge ? strings.inboxWith(inboxBadge) : tabTitles.Inbox,
          }}
        />
        <Tab.Screen name="Team" component={TeamScreen} />
        <Tab.Screen name="More" component={MoreScreen} />
      </Tab.Navigator>
      <CreateButton above={height} />
    </>
  );
}

export const tabsScreen = (
  <Stack.Screen
    name="Tabs"
    component={Tabs}
    options={{ title: tabTitles.Home, headerRight: () => <Bell /> }}
  />
);
