import { deduplicateNames } from './deduplicateNames';

function settleNames(records, localRecords) {
  return deduplicateNames(records, localRecords, 'player').records.map((record) => record.name);
}

test('keeps the name of the local record even when the restored one is first', () => {
  const localRecords = [
    { id: '1', name: 'Ann' },
    { id: '2', name: 'Ben' },
  ];

  expect(settleNames([{ id: '1', name: 'Ben' }, localRecords[1]], localRecords)).toEqual(['Ben (2)', 'Ben']);
});

test('skips a number that a later record has', () => {
  const records = ['Ann', 'ann', 'Ann (2)'].map((name, index) => ({ id: String(index), name }));

  expect(settleNames(records, [])).toEqual(['Ann', 'ann (3)', 'Ann (2)']);
});

test('shortens a name by code points so that the number fits', () => {
  const records = ['1', '2'].map((id) => ({ id, name: '🃏'.repeat(30) }));

  expect(settleNames(records, [])[1]).toBe(`${'🃏'.repeat(26)} (2)`);
});
