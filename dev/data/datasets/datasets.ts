import type { DatasetBuilder } from '../DatasetBuilder';
import { buildExtreme } from './buildExtreme';
import { buildModernAmerican } from './buildModernAmerican';
import { buildHistory, buildPlayers, buildSample, buildTie } from './thursdayClub';

export const DATASETS = {
  /** The first launch. */
  empty: () => Promise.resolve(),
  /** Six players and no games. */
  players: buildPlayers,
  /** Twenty finished games and no active one. */
  history: buildHistory,
  /** `history` and an active game at 3,620 to 1,610. */
  sample: buildSample,
  /** An active game tied above the target. */
  tie: buildTie,
  /** Pro. The longest names, three groups, games of 1 and 40 hands, and totals of 12,345 and −1,250. */
  extreme: buildExtreme,
  /** Pro. Finished games of both variants, one won with a dream hand, and an active Modern American game. */
  modernAmerican: buildModernAmerican,
} satisfies Record<string, (builder: DatasetBuilder) => Promise<void>>;

export type DatasetName = keyof typeof DATASETS;
