import { buildModernAmericanTeamHand, buildTeamHand } from '../../../test/builders';
import { findNextField } from './fieldOrder';

function listFieldsAfterFirst(entries) {
  const fieldNames = [];
  let fieldId = findNextField({ teamIndex: 0, field: 'meldedPoints' }, entries);
  while (fieldId) {
    fieldNames.push(`${fieldId.field} ${fieldId.teamIndex}`);
    fieldId = findNextField(fieldId, entries);
  }
  return fieldNames;
}

test.each([
  ['no', 'no', ['meldedPoints 1', 'inHandPoints 0', 'inHandPoints 1']],
  ['out', 'no', ['meldedPoints 1', 'inHandPoints 1', 'partnerHandPoints 0']],
  ['no', 'concealed', ['meldedPoints 1', 'inHandPoints 0', 'partnerHandPoints 1']],
])('with wentOut=%s and wentOut=%s, Next runs through %j', (firstWentOut, secondWentOut, expectedFields) => {
  const entries = [buildTeamHand({ wentOut: firstWentOut }), buildTeamHand({ wentOut: secondWentOut })];

  expect(listFieldsAfterFirst(entries)).toEqual(expectedFields);
});

test('keeps the held cards of a Modern American team that went out', () => {
  const entries = [buildModernAmericanTeamHand({ wentOut: 'out' }), buildModernAmericanTeamHand()];

  expect(listFieldsAfterFirst(entries)).toEqual(['meldedPoints 1', 'inHandPoints 0', 'inHandPoints 1']);
});
