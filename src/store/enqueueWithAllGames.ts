import type { Result } from '../domain/result';
import type { ActionContext } from './ActionContext';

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
