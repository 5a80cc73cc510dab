import { buildGroup, buildPlayers, buildProfile, GROUP_ID } from '../../test/builders';
import { removeGroup, updatePlayer } from './profileTransitions';

const PROFILE = buildProfile({
  groups: [buildGroup(), buildGroup({ id: 'group-2' })],
  players: [...buildPlayers(['Ann']), ...buildPlayers(['Eve'], 'group-2')],
});

test('removes a group with its players and records it as deleted', () => {
  expect(removeGroup(PROFILE, 'group-2')).toMatchObject({
    groups: [{ id: GROUP_ID }],
    players: [{ id: 'ann' }],
    deletedGroupIds: ['group-2'],
  });
});

test('switches to a remaining group when the current one is removed', () => {
  expect(removeGroup(PROFILE, GROUP_ID).settings.currentGroupId).toBe('group-2');
});

test('does not remove the last group', () => {
  expect(removeGroup(buildProfile(), GROUP_ID)).toBeNull();
});

test('updates only the player with the given ID', () => {
  const updatedAt = '2026-04-01T12:00:00.000Z';

  expect(updatePlayer(PROFILE, 'eve', { hidden: true }, new Date(updatedAt)).players).toMatchObject([
    PROFILE.players[0],
    { hidden: true, updatedAt },
  ]);
});
