import { createSerialQueue } from './createSerialQueue';

test('starts a task only after the previous one has ended', async () => {
  const enqueue = createSerialQueue();
  const events = [];

  void enqueue(async () => {
    await new Promise((resolve) => setImmediate(resolve));
    events.push('first');
  });
  await enqueue(() => events.push('second'));

  expect(events).toEqual(['first', 'second']);
});

test('rejects only the task that throws', async () => {
  const enqueue = createSerialQueue();

  const outcomes = await Promise.allSettled([
    enqueue(() => Promise.reject(new Error('Failed'))),
    enqueue(() => 1),
  ]);

  expect(outcomes.map((outcome) => outcome.status)).toEqual(['rejected', 'fulfilled']);
});
