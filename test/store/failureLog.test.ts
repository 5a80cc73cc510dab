import { launchStore } from './launchStore';

test('logs the cause of a failed write', async () => {
  const { actions, storage, services } = await launchStore();
  storage.failNextWrite();

  await actions.setTheme('dark');

  expect(services.loggedFailures).toEqual([{ operationName: 'writeFailed', error: expect.any(Error) }]);
});
