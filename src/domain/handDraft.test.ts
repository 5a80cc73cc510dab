import { buildEntries, buildGame } from '../../test/builders';
import { EMPTY_CARD_COUNTS } from './cardCounts';
import { changeDraftEntry, createHandDraft, hasDraftChanges, setDraftCardCounts } from './handDraft';

const GAME = buildGame({ hands: [buildEntries(100, 50)] });

test('starts a new hand empty', () => {
  expect(createHandDraft(GAME, 'hand-2').entries).toEqual(buildEntries(0, 0));
});

test("changes one team's entry of an existing hand", () => {
  const draft = changeDraftEntry(createHandDraft(GAME, 'hand-1'), 1, { meldedPoints: 75 });

  expect(draft.entries).toMatchObject(buildEntries(100, 75));
});

test.each([
  [100, false],
  [105, true],
])('entering %i over 100 gives hasDraftChanges=%p', (meldedPoints, hasChanges) => {
  const draft = changeDraftEntry(createHandDraft(GAME, 'hand-1'), 0, { meldedPoints });

  expect(hasDraftChanges(draft, GAME)).toBe(hasChanges);
});

test('keeps card counts per team and field', () => {
  const counts = { ...EMPTY_CARD_COUNTS, jokers: 1 };
  const draft = setDraftCardCounts(createHandDraft(GAME, 'hand-2'), 1, 'meldedPoints', counts);

  expect(setDraftCardCounts(draft, 1, 'inHandPoints', EMPTY_CARD_COUNTS).cardCounts).toEqual([
    {},
    { meldedPoints: counts, inHandPoints: EMPTY_CARD_COUNTS },
  ]);
});
