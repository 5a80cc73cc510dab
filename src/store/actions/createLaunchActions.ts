import type { Profile } from '../../domain/profile';
import { createGroup, createProfile } from '../../domain/profileTransitions';
import { catchAsFailure } from '../../storage/catchAsFailure';
import { readLaunchData, type LaunchData, type StoredLaunchData } from '../../storage/readLaunchData';
import type { ActionContext } from '../ActionContext';
import type { LaunchActions } from '../AppActions';
import { commitPendingGroupRemovals, commitRecoveredProfile } from '../commits';
import { CONFLICT } from '../commonResults';
import { upsertGames } from '../gamesByGroupId';

export function createLaunchActions(context: ActionContext): LaunchActions {
  const { services, getState, setState, enqueue, gameLoader, draftWriter } = context;

  function createFirstProfile(groupName: string): Profile {
    return createProfile(createGroup(services.createId(), groupName, services.getCurrentTime()));
  }

  function openStoredData({ profile, storedGames, storedDrafts, remainingGameKeys }: StoredLaunchData): void {
    gameLoader.setRemainingKeys(remainingGameKeys);
    draftWriter.setStoredDrafts(storedDrafts);
    setState({
      launchStatus: 'ready',
      profile,
      gamesByGroupId: upsertGames({}, storedGames.games),
      gameLoadStatus: remainingGameKeys.length === 0 ? 'complete' : 'loading',
      unreadableGameKeys: storedGames.unreadableKeys,
    });
    // Failures are recorded in `gameLoadStatus`, `deletedGroupIds` and `hasDraftWriteFailed`.
    void gameLoader.loadRemainingGames();
    void enqueue(() => commitPendingGroupRemovals(context));
    void draftWriter.flushDrafts();
  }

  function openLaunchData(launchData: LaunchData, defaultGroupName: string): void {
    switch (launchData.status) {
      case 'stored':
        openStoredData(launchData);
        break;
      case 'empty':
        // The first change writes this profile, so a full disk cannot block the first launch.
        setState({
          launchStatus: 'ready',
          profile: createFirstProfile(defaultGroupName),
          gameLoadStatus: 'complete',
        });
        break;
      case 'profileUnreadable':
        gameLoader.setRemainingKeys(launchData.remainingGameKeys);
        setState({ launchStatus: 'profileUnreadable' });
        break;
      case 'newerFormat':
        setState({ launchStatus: 'newerFormat' });
        break;
    }
  }

  async function launchApp(defaultGroupName: string): Promise<void> {
    if (getState().launchStatus === 'ready') return;
    gameLoader.setRemainingKeys(null);
    setState({
      launchStatus: 'loading',
      gameLoadStatus: 'loading',
      gamesByGroupId: {},
      unreadableGameKeys: [],
    });

    const result = await catchAsFailure(services, 'readFailed', () => readLaunchData(services.storage));
    if (result.ok) openLaunchData(result.value, defaultGroupName);
    else setState({ launchStatus: 'readFailed' });
  }

  return {
    launch: (defaultGroupName) => enqueue(() => launchApp(defaultGroupName)),

    waitUntilGamesLoaded: gameLoader.loadRemainingGames,

    startOver: (defaultGroupName) =>
      enqueue(async () => {
        if (getState().launchStatus !== 'profileUnreadable') return CONFLICT;
        const result = await commitRecoveredProfile(context, createFirstProfile(defaultGroupName));
        if (!result.ok) return result;
        setState({ launchStatus: 'ready' });
        void gameLoader.loadRemainingGames();
        return result;
      }),
  };
}
