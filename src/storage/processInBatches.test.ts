import { processInBatches } from './processInBatches';

test('lets a timer run between two batches', async () => {
  const events = [];
  setTimeout(() => events.push('timer'), 0);

  await processInBatches(['a', 'b', 'c'], 2, (batch) => void events.push(batch));

  expect(events).toEqual([['a', 'b'], 'timer', ['c']]);
});
