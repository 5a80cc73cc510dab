import { useI18n } from '../../i18n/I18nContext';
import type { ScreenProps } from '../../navigation/routes';
import { useActions } from '../../store/StoreContext';
import { NameSheet } from '../common/NameSheet';
import { usePlayerNames } from '../common/usePlayerNames';

export function PlayerNameSheet({ route }: ScreenProps<'PlayerName'>) {
  const { t } = useI18n();
  const { addPlayer, renamePlayer } = useActions();
  const { getPlayerName } = usePlayerNames();
  const playerId = route.params?.playerId;

  if (playerId === undefined) {
    return (
      <NameSheet
        title={t('players.addPlayer')}
        fieldLabel={t('players.nameLabel')}
        submitLabel={t('players.add')}
        saveName={addPlayer}
      />
    );
  }
  return (
    <NameSheet
      title={t('players.renameTitle')}
      fieldLabel={t('players.nameLabel')}
      submitLabel={t('common.save')}
      initialName={getPlayerName(playerId)}
      saveName={(name) => renamePlayer(playerId, name)}
    />
  );
}
