import { mergeRecords } from './mergeRecords';

const LOCAL_RECORD = { id: 'a', name: 'local', updatedAt: '2026-03-02' };

test('keeps a local record and adds one with another ID', () => {
  const backupRecord = { id: 'b', updatedAt: '2026-03-01' };

  expect(mergeRecords([LOCAL_RECORD], [backupRecord])).toEqual({
    all: [LOCAL_RECORD, backupRecord],
    added: [backupRecord],
    updated: [],
  });
});

test.each([
  ['2026-03-01', 'local'],
  ['2026-03-02', 'local'],
  ['2026-03-03', 'backup'],
])('against a backup record of %s, keeps the %s version', (updatedAt, name) => {
  expect(mergeRecords([LOCAL_RECORD], [{ id: 'a', name: 'backup', updatedAt }]).all).toMatchObject([
    { name },
  ]);
});
