import { NavigationContainer, type InitialState } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { AdjustmentsSheet } from '../screens/adjustments/AdjustmentsSheet';
import { CardCounterSheet } from '../screens/cardCounter/CardCounterSheet';
import { GroupNameSheet } from '../screens/groupName/GroupNameSheet';
import { GroupsSheet } from '../screens/groups/GroupsSheet';
import { HandDetailsSheet } from '../screens/handDetails/HandDetailsSheet';
import { HandEntryScreen } from '../screens/handEntry/HandEntryScreen';
import { HouseRulesScreen } from '../screens/houseRules/HouseRulesScreen';
import { LanguageSheet } from '../screens/language/LanguageSheet';
import { NewGameScreen } from '../screens/newGame/NewGameScreen';
import { PlayerNameSheet } from '../screens/playerName/PlayerNameSheet';
import { ProScreen } from '../screens/pro/ProScreen';
import { RestoreScreen } from '../screens/restore/RestoreScreen';
import { ScoringGuideScreen } from '../screens/scoringGuide/ScoringGuideScreen';
import { SharePreviewScreen } from '../screens/sharePreview/SharePreviewScreen';
import { SpecialCanastasSheet } from '../screens/specialCanastas/SpecialCanastasSheet';
import { SpecialHandSheet } from '../screens/specialHand/SpecialHandSheet';
import { SpecialPenaltiesSheet } from '../screens/specialPenalties/SpecialPenaltiesSheet';
import { TableViewScreen } from '../screens/tableView/TableViewScreen';
import type { AppState } from '../store/AppState';
import { selectEditableGame } from '../store/selectors';
import { useAppStore } from '../store/StoreContext';
import { RADII } from '../ui/theme/metrics';
import { useColors } from '../ui/theme/ThemeContext';
import { createNavigationTheme } from './createNavigationTheme';
import type { RootStackParams } from './routes';
import { TabNavigator } from './TabNavigator';
import { RootLayout } from './RootLayout';

const Stack = createNativeStackNavigator<RootStackParams>();

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  sheetAllowedDetents: 'fitToContents',
  sheetGrabberVisible: true,
  sheetCornerRadius: RADII.panel,
};

/** Reopens Hand Entry when the app was terminated with a draft. */
function getInitialState(state: AppState): InitialState | undefined {
  const game = selectEditableGame(state);
  if (!game || !state.draftsByGameId[game.id]) return undefined;
  return { index: 1, routes: [{ name: 'Tabs' }, { name: 'HandEntry', params: { gameId: game.id } }] };
}

export function RootNavigator() {
  const store = useAppStore();
  const colors = useColors();
  const theme = useMemo(() => createNavigationTheme(colors), [colors]);
  const [initialState] = useState(() => getInitialState(store.getState()));

  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, descriptors, children }) => (
          <RootLayout
            focusedRouteKey={state.routes[state.index]?.key}
            isSheetOpen={state.routes.some(
              ({ key }) => descriptors[key]?.options.presentation === 'formSheet',
            )}
          >
            {children}
          </RootLayout>
        )}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="NewGame" component={NewGameScreen} />
        <Stack.Screen name="HandEntry" component={HandEntryScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="TableView" component={TableViewScreen} options={{ animation: 'fade' }} />
        <Stack.Screen name="SharePreview" component={SharePreviewScreen} />
        <Stack.Screen name="ScoringGuide" component={ScoringGuideScreen} />
        <Stack.Screen name="HouseRules" component={HouseRulesScreen} />
        <Stack.Screen
          name="Pro"
          component={ProScreen}
          options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
        />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Group
          screenOptions={{ ...SHEET_OPTIONS, contentStyle: { backgroundColor: colors.sheetBackground } }}
        >
          <Stack.Screen name="CardCounter" component={CardCounterSheet} />
          <Stack.Screen name="Adjustments" component={AdjustmentsSheet} />
          <Stack.Screen name="SpecialCanastas" component={SpecialCanastasSheet} />
          <Stack.Screen name="SpecialPenalties" component={SpecialPenaltiesSheet} />
          <Stack.Screen name="SpecialHand" component={SpecialHandSheet} />
          <Stack.Screen name="HandDetails" component={HandDetailsSheet} />
          <Stack.Screen name="Groups" component={GroupsSheet} />
          <Stack.Screen name="GroupName" component={GroupNameSheet} />
          <Stack.Screen name="PlayerName" component={PlayerNameSheet} />
          <Stack.Screen name="Language" component={LanguageSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
