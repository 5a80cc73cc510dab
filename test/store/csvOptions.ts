import { SCORE_LINE_KINDS, type ScoreLineKind } from '../../src/domain/scoreLine';
import type { CsvOptions } from '../../src/storage/csv/createCsvFile';

/** Each column's label is its identifier. */
export const CSV_OPTIONS: CsvOptions = {
  delimiter: ',',
  columnLabels: {
    date: 'date',
    game: 'game',
    variant: 'variant',
    hand: 'hand',
    team: 'team',
    firstPlayer: 'firstPlayer',
    secondPlayer: 'secondPlayer',
    wentOut: 'wentOut',
    score: 'score',
    total: 'total',
    result: 'result',
  },
  scoreLineLabels: Object.fromEntries(SCORE_LINE_KINDS.map((kind) => [kind, kind])) as Record<
    ScoreLineKind,
    string
  >,
  variantLabels: { classic: 'Classic', modernAmerican: 'Modern American' },
  wentOutLabels: { no: 'No', out: 'Yes', concealed: 'Concealed' },
  resultLabels: { won: 'Won', lost: 'Lost', active: 'In progress' },
};
