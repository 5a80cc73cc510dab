import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../services/Services';
import type { ActionContext } from './ActionContext';
import { createDraftActions } from './actions/createDraftActions';
import { createExportActions } from './actions/createExportActions';
import { createGameActions } from './actions/createGameActions';
import { createGroupActions } from './actions/createGroupActions';
import { createHandActions } from './actions/createHandActions';
import { createLaunchActions } from './actions/createLaunchActions';
import { createPlayerActions } from './actions/createPlayerActions';
import { createProActions } from './actions/createProActions';
import { createRestoreActions } from './actions/createRestoreActions';
import { createSettingsActions } from './actions/createSettingsActions';
import type { AppActions } from './AppActions';
import type { AppState } from './AppState';
import { createDraftWriter } from './createDraftWriter';
import { createGameLoader } from './createGameLoader';
import { createSerialQueue } from './createSerialQueue';

export type AppStore = StoreApi<AppState> & { actions: AppActions };

const INITIAL_STATE: AppState = {
  launchStatus: 'loading',
  profile: null,
  gamesByGroupId: {},
  gameLoadStatus: 'loading',
  unreadableGameKeys: [],
  draftsByGameId: {},
  hasDraftWriteFailed: false,
  undoEntry: null,
};

export function createAppStore(services: Services): AppStore {
  const store = createStore<AppState>(() => INITIAL_STATE);
  const enqueue = createSerialQueue();
  const context: ActionContext = {
    services,
    getState: store.getState,
    setState: store.setState,
    enqueue,
    gameLoader: createGameLoader(store, services),
    draftWriter: createDraftWriter(store, services, enqueue),
  };

  const actions: AppActions = {
    ...createLaunchActions(context),
    ...createSettingsActions(context),
    ...createPlayerActions(context),
    ...createGroupActions(context),
    ...createGameActions(context),
    ...createHandActions(context),
    ...createDraftActions(context),
    ...createProActions(context),
    ...createExportActions(context),
    ...createRestoreActions(context),
  };
  return { ...store, actions };
}
