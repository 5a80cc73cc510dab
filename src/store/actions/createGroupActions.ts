import type { Group } from '../../domain/profile';
import { createGroup, removeGroup, updateGroup, updateSettings } from '../../domain/profileTransitions';
import { createFailure, createSuccess } from '../../domain/result';
import { validateRules } from '../../domain/validateRules';
import { filterGroupGameKeys } from '../../storage/keys';
import type { ActionContext } from '../ActionContext';
import type { ActionResult, GroupActions } from '../AppActions';
import { commitPendingGroupRemovals, commitProfile } from '../commits';
import { CONFLICT, PRO_REQUIRED } from '../commonResults';
import { enqueueWithAllGames } from '../enqueueWithAllGames';
import { omitKey } from '../omitKey';
import { selectGroup, selectGroupGames, selectIsPro, selectProfile } from '../selectors';
import { validateRecordName } from './validateRecordName';

export function createGroupActions(context: ActionContext): GroupActions {
  const { services, getState, enqueue, draftWriter } = context;

  async function commitGroup(groupId: string, changes: Partial<Group>): Promise<ActionResult> {
    if (!selectGroup(getState(), groupId)) return CONFLICT;
    const profile = selectProfile(getState());
    return commitProfile(context, updateGroup(profile, groupId, changes, services.getCurrentTime()));
  }

  async function deleteGroup(groupId: string): Promise<ActionResult> {
    const state = getState();
    if (selectProfile(state).deletedGroupIds.includes(groupId)) return commitPendingGroupRemovals(context);
    if (!selectGroup(state, groupId)) return CONFLICT;
    const profile = removeGroup(selectProfile(state), groupId);
    if (!profile) return createFailure({ code: 'lastGroup' });

    const deletedKeys = filterGroupGameKeys(state.unreadableGameKeys, groupId);
    const result = await commitProfile(context, profile, {
      gamesByGroupId: omitKey(state.gamesByGroupId, groupId),
      unreadableGameKeys: state.unreadableGameKeys.filter((key) => !deletedKeys.includes(key)),
      undoEntry: state.undoEntry?.previousGame.groupId === groupId ? null : state.undoEntry,
    });
    if (!result.ok) return result;

    for (const game of selectGroupGames(state, groupId)) draftWriter.discardDraft(game.id);
    return commitPendingGroupRemovals(context);
  }

  return {
    createGroup: (name) =>
      enqueue(async () => {
        if (!selectIsPro(getState())) return PRO_REQUIRED;
        const profile = selectProfile(getState());
        const validName = validateRecordName(name, 'group', profile.groups);
        if (!validName.ok) return validName;

        const group = createGroup(services.createId(), validName.value, services.getCurrentTime());
        const extendedProfile = { ...profile, groups: [...profile.groups, group] };
        const result = await commitProfile(
          context,
          updateSettings(extendedProfile, { currentGroupId: group.id }),
          {
            undoEntry: null,
          },
        );
        return result.ok ? createSuccess(group.id) : result;
      }),

    renameGroup: (groupId, name) =>
      enqueue(async () => {
        const validName = validateRecordName(name, 'group', selectProfile(getState()).groups, groupId);
        return validName.ok ? commitGroup(groupId, { name: validName.value }) : validName;
      }),

    // The launch reads the games of the current group only, so another group's active game may be missing.
    switchGroup: (groupId) =>
      enqueueWithAllGames(context, async (): Promise<ActionResult> => {
        if (!selectGroup(getState(), groupId)) return CONFLICT;
        const profile = updateSettings(selectProfile(getState()), { currentGroupId: groupId });
        return commitProfile(context, profile, { undoEntry: null });
      }),

    setGroupRules: (groupId, rules) =>
      enqueue(async () => {
        if (!selectIsPro(getState())) return PRO_REQUIRED;
        const paths = validateRules(rules);
        return paths.length === 0
          ? commitGroup(groupId, { rules })
          : createFailure({ code: 'invalidRules', paths });
      }),

    deleteGroup: (groupId) => enqueueWithAllGames(context, () => deleteGroup(groupId)),
  };
}
