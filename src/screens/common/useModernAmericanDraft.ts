import { mapPair } from '../../domain/pair';
import { requireModernAmericanTeamHand } from '../../domain/teamHand';
import { useDraft } from './useDraft';
import { useGameSnapshot } from './useGameSnapshot';

/** `useDraft` for the sheets that only Modern American has. */
export function useModernAmericanDraft(gameId: string) {
  const game = useGameSnapshot(gameId);
  const { draft, changeEntry } = useDraft(gameId);
  const rules = game.rulesSnapshot;
  if (rules.variant !== 'modernAmerican') {
    throw new Error(`Unexpected variant: gameId=${gameId}, variant=${rules.variant}`);
  }
  return { game, rules, entries: mapPair(draft.entries, requireModernAmericanTeamHand), changeEntry };
}
