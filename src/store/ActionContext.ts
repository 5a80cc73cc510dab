import type { StoreApi } from 'zustand/vanilla';
import type { Services } from '../services/Services';
import type { AppState } from './AppState';
import type { DraftWriter } from './createDraftWriter';
import type { GameLoader } from './createGameLoader';
import type { Enqueue } from './createSerialQueue';

/** The dependencies that all actions of one store share. */
export interface ActionContext {
  services: Services;
  getState: StoreApi<AppState>['getState'];
  setState: StoreApi<AppState>['setState'];
  enqueue: Enqueue;
  gameLoader: GameLoader;
  draftWriter: DraftWriter;
}
