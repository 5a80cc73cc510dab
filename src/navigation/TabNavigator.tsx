import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { LucideIcon } from 'lucide-react-native';
import History from 'lucide-react-native/icons/history';
import Settings from 'lucide-react-native/icons/settings';
import Spade from 'lucide-react-native/icons/spade';
import Users from 'lucide-react-native/icons/users';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useI18n } from '../i18n/I18nContext';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { HistoryGameScreen } from '../screens/historyGame/HistoryGameScreen';
import { PlayScreen } from '../screens/play/PlayScreen';
import { PlayerDetailsScreen } from '../screens/playerDetails/PlayerDetailsScreen';
import { PlayersScreen } from '../screens/players/PlayersScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useColors } from '../ui/theme/ThemeContext';
import { TYPOGRAPHY } from '../ui/theme/typography';
import type { HistoryStackParams, PlayersStackParams, TabParams } from './routes';

const TAB_BAR_HEIGHT = 54;

const Tab = createBottomTabNavigator<TabParams>();
const HistoryStack = createNativeStackNavigator<HistoryStackParams>();
const PlayersStack = createNativeStackNavigator<PlayersStackParams>();

function HistoryNavigator() {
  return (
    <HistoryStack.Navigator screenOptions={{ headerShown: false }}>
      <HistoryStack.Screen name="HistoryList" component={HistoryScreen} />
      <HistoryStack.Screen name="HistoryGame" component={HistoryGameScreen} />
    </HistoryStack.Navigator>
  );
}

function PlayersNavigator() {
  return (
    <PlayersStack.Navigator screenOptions={{ headerShown: false }}>
      <PlayersStack.Screen name="PlayerList" component={PlayersScreen} />
      <PlayersStack.Screen name="PlayerDetails" component={PlayerDetailsScreen} />
    </PlayersStack.Navigator>
  );
}

function createTabOptions(title: string, Icon: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <Icon size={24} color={color} />,
  };
}

export function TabNavigator() {
  const { t } = useI18n();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        // A nested screen shows a record of the current group, which another tab can switch.
        popToTopOnBlur: true,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          ...TYPOGRAPHY.caption,
          fontSize: 12,
          lineHeight: 15,
          maxWidth: '120%',
          marginHorizontal: -5,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen name="PlayTab" component={PlayScreen} options={createTabOptions(t('tabs.play'), Spade)} />
      <Tab.Screen
        name="HistoryTab"
        component={HistoryNavigator}
        options={createTabOptions(t('tabs.history'), History)}
      />
      <Tab.Screen
        name="PlayersTab"
        component={PlayersNavigator}
        options={createTabOptions(t('tabs.players'), Users)}
      />
      <Tab.Screen
        name="SettingsTab"
        component={SettingsScreen}
        options={createTabOptions(t('tabs.settings'), Settings)}
      />
    </Tab.Navigator>
  );
}
