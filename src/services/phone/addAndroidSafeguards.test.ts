import { addAndroidSafeguards } from './addAndroidSafeguards';

test('writes a value of 2,000,000 bytes', async () => {
  const setItem = jest.fn();

  await addAndroidSafeguards({ setItem }).setItem('key', 'é'.repeat(1_000_000));

  expect(setItem).toHaveBeenCalledTimes(1);
});

test('rejects a value above 2,000,000 bytes', async () => {
  const write = addAndroidSafeguards({ setItem: jest.fn() }).setItem('key', 'é'.repeat(1_000_001));

  await expect(write).rejects.toThrow('Value is too large: key=key, byteCount=2000002');
});
