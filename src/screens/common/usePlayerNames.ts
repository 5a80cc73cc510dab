import type { Team } from '../../domain/game';
import { useI18n } from '../../i18n/I18nContext';
import { selectProfile } from '../../store/selectors';
import { useAppState } from '../../store/StoreContext';

interface PlayerNames {
  getPlayerName: (playerId: string) => string;
  /** Returns both names, such as "Ruth & Sam". */
  getPartnerNames: (team: Team) => string;
}

export function usePlayerNames(): PlayerNames {
  const { t } = useI18n();
  const players = useAppState((state) => selectProfile(state).players);

  function getPlayerName(playerId: string): string {
    return players.find((player) => player.id === playerId)?.name ?? t('common.unknownPlayer');
  }

  return {
    getPlayerName,
    getPartnerNames: ({ playerIds }) =>
      t('common.partners', { first: getPlayerName(playerIds[0]), second: getPlayerName(playerIds[1]) }),
  };
}
