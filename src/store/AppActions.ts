import type { GameSetup } from '../domain/game';
import type { SetupIssue } from '../domain/gameSetup';
import type { HandDraft } from '../domain/handDraft';
import type { HandIssue } from '../domain/handIssue';
import type { LanguageSetting, ThemeSetting } from '../domain/profile';
import type { Result } from '../domain/result';
import type { RuleSet } from '../domain/ruleSet';
import type { NameIssue } from '../domain/validateName';
import type { BuyResult, Product } from '../services/PurchaseService';
import type { BackupActions } from './BackupActions';

export type ActionError =
  | { code: 'writeFailed' }
  /** The action depends on all games, and they could not be loaded. */
  | { code: 'readFailed' }
  | { code: 'proRequired' }
  /** The target no longer exists or can no longer be changed, as after a double tap. */
  | { code: 'conflict' }
  | { code: 'activeGameExists' }
  | { code: 'playerHasGames' }
  | { code: 'lastGroup' }
  | { code: 'invalidName'; issue: NameIssue }
  | { code: 'invalidSetup'; issues: SetupIssue[] }
  | { code: 'invalidHand'; issues: HandIssue[] }
  | { code: 'invalidRules'; paths: string[] };

export type ActionResult<Value = void> = Result<Value, ActionError>;

export interface LaunchActions {
  /** Resolves once `launchStatus` is settled; older games then load in batches. Call it again to retry. */
  launch: (defaultGroupName: string) => Promise<void>;
  /** Resolves when every readable game is in memory. Retries a failed load. */
  waitUntilGamesLoaded: () => Promise<ActionResult>;
  /** Copies an unreadable profile to a recovery key, then launches with a new profile. */
  startOver: (defaultGroupName: string) => Promise<ActionResult>;
}

export interface SettingsActions {
  setLanguage: (language: LanguageSetting) => Promise<ActionResult>;
  setTheme: (theme: ThemeSetting) => Promise<ActionResult>;
}

export interface PlayerActions {
  /** Adds a player to the current group and returns the player's ID. */
  addPlayer: (name: string) => Promise<ActionResult<string>>;
  renamePlayer: (playerId: string, name: string) => Promise<ActionResult>;
  setPlayerHidden: (playerId: string, hidden: boolean) => Promise<ActionResult>;
  deletePlayer: (playerId: string) => Promise<ActionResult>;
}

export interface GroupActions {
  /** Creates a group, makes it current and returns its ID. */
  createGroup: (name: string) => Promise<ActionResult<string>>;
  renameGroup: (groupId: string, name: string) => Promise<ActionResult>;
  switchGroup: (groupId: string) => Promise<ActionResult>;
  setGroupRules: (groupId: string, rules: RuleSet) => Promise<ActionResult>;
  deleteGroup: (groupId: string) => Promise<ActionResult>;
}

export interface StartOptions {
  /** The active game that the user agreed to abandon. Any other active game fails with `activeGameExists`. */
  replacedGameId?: string;
}

export interface GameActions {
  /** Starts a game in the current group and returns its ID. */
  startGame: (setup: GameSetup, options?: StartOptions) => Promise<ActionResult<string>>;
  startRematch: (gameId: string, options?: StartOptions) => Promise<ActionResult<string>>;
  /** Removes the game instead when it has no hands. */
  abandonGame: (gameId: string) => Promise<ActionResult>;
  deleteGame: (gameId: string) => Promise<ActionResult>;
}

export interface HandActions {
  /** Upserts the hand by `draft.handId` and discards the game's draft. */
  saveHand: (draft: Pick<HandDraft, 'gameId' | 'handId' | 'entries'>) => Promise<ActionResult>;
  /** Also discards the game's draft. */
  deleteHand: (gameId: string, handId: string) => Promise<ActionResult>;
  /** Restores `undoEntry.previousGame`. */
  undoHandChange: () => Promise<ActionResult>;
}

/** Drafts change in memory at once and are written debounced, so typing never waits. */
export interface DraftActions {
  /** Opens a draft for `handId`, or for a new hand when null. Keeps an existing draft of the same hand. */
  openDraft: (gameId: string, handId: string | null) => void;
  /** Does nothing when the game has no draft. */
  updateDraft: (gameId: string, update: (draft: HandDraft) => HandDraft) => void;
  discardDraft: (gameId: string) => void;
  /** Writes the pending draft changes without waiting for the debounce interval. */
  flushDrafts: () => Promise<ActionResult>;
}

export interface ProActions {
  /** Unlocks Pro whenever the store reports it as owned. Returns the function that unsubscribes. */
  subscribeToPurchases: () => () => void;
  /** Resolves to null when the store is unavailable. */
  loadProduct: () => Promise<Product | null>;
  /** Fails with `writeFailed` when the purchase succeeded and could not be stored. */
  buyPro: () => Promise<ActionResult<BuyResult>>;
  restorePro: () => Promise<ActionResult<boolean | 'unavailable'>>;
}

export type AppActions = LaunchActions &
  SettingsActions &
  PlayerActions &
  GroupActions &
  GameActions &
  HandActions &
  DraftActions &
  ProActions &
  BackupActions;
