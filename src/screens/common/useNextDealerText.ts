import { getDealerId } from '../../domain/dealer';
import type { Game } from '../../domain/game';
import { useI18n } from '../../i18n/I18nContext';
import { usePlayerNames } from './usePlayerNames';

export function useNextDealerText(game: Game): string {
  const { t } = useI18n();
  const player = usePlayerNames().getPlayerName(getDealerId(game, game.hands.length));
  return t('scoreboard.dealer', { player, number: game.hands.length + 1 });
}
