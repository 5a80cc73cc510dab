import { createSuccess, type Result } from '../domain/result';
import type { ActionContext } from './ActionContext';
import type { AppState } from './AppState';

/** Queues `task` and runs it once every readable game is in memory. */
export function enqueueWithAllGames<Value, Failure>(
  context: ActionContext,
  task: () => Promise<Result<Value, Failure>>,
): Promise<Result<Value, Failure | { code: 'readFailed' }>> {
  return context.enqueue(async () => {
    const load = await context.gameLoader.loadRemainingGames();
    return load.ok ? task() : load;
  });
}

/** Resolves to the state after every change queued so far, with every readable game. */
export function getStateWithAllGames(
  context: ActionContext,
): Promise<Result<AppState, { code: 'readFailed' }>> {
  return enqueueWithAllGames<AppState, never>(context, () =>
    Promise.resolve(createSuccess(context.getState())),
  );
}
