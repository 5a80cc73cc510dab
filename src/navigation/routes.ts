import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { CardPointsField } from '../domain/cardCounts';
import type { TeamIndex } from '../domain/pair';

interface GameParams {
  gameId: string;
}

/** The screen that replaces the Pro screen after a purchase. Without one, the Pro screen goes back. */
type ProDestination = 'GroupName' | 'HouseRules' | 'NewGame';

export type HistoryStackParams = {
  HistoryList: undefined;
  HistoryGame: GameParams;
};

export type PlayersStackParams = {
  /** `shouldFocusNameField` starts adding players at once. */
  PlayerList: { shouldFocusNameField?: boolean } | undefined;
  PlayerDetails: { playerId: string };
};

export type TabParams = {
  PlayTab: undefined;
  HistoryTab: NavigatorScreenParams<HistoryStackParams> | undefined;
  PlayersTab: NavigatorScreenParams<PlayersStackParams> | undefined;
  SettingsTab: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  NewGame: undefined;
  /** Edits the game's draft, which `openDraft` must have created. */
  HandEntry: GameParams;
  TableView: GameParams;
  SharePreview: GameParams;
  /** Without `gameId`, describes the active game, or else the rules of the next game. */
  ScoringGuide: Partial<GameParams> | undefined;
  HouseRules: undefined;
  Pro: { destination?: ProDestination } | undefined;
  Restore: undefined;

  // Form sheets. Leave one with `goBack` or `replace`: a screen pushed above a sheet is presented as a modal.
  CardCounter: GameParams & { teamIndex: TeamIndex; field: CardPointsField };
  Adjustments: GameParams & { teamIndex: TeamIndex };
  SpecialCanastas: GameParams;
  SpecialPenalties: GameParams;
  SpecialHand: GameParams & { teamIndex: TeamIndex };
  HandDetails: GameParams & { handId: string };
  Groups: undefined;
  /** Without `groupId`, creates a group. */
  GroupName: { groupId?: string } | undefined;
  /** Without `playerId`, adds a player. */
  PlayerName: { playerId?: string } | undefined;
  Language: undefined;
};

/** Every route that a screen can name. A nested stack's routes are reachable from that stack only. */
type RouteParams = RootStackParams & HistoryStackParams & PlayersStackParams;

export type AppNavigation = NativeStackNavigationProp<RouteParams>;

export interface ScreenProps<Name extends keyof RouteParams> {
  route: RouteProp<RouteParams, Name>;
}
