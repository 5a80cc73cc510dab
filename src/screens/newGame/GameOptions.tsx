import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { hasStartingTotals } from '../../domain/gameTotals';
import { useI18n } from '../../i18n/I18nContext';
import { selectIsPro, selectNewGameRules } from '../../store/selectors';
import { useAppState } from '../../store/StoreContext';
import { Avatar } from '../../ui/Avatar';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { OptionRow } from '../../ui/OptionRow';
import { useAppNavigation } from '../common/useAppNavigation';
import { usePlayerNames } from '../common/usePlayerNames';
import { findSeatedTeamIndex, getDealingOrder } from './seating';
import type { NewGameForm } from './useNewGameForm';

interface GameOptionsProps {
  form: NewGameForm;
  isFromPaper: boolean;
  onToggleFromPaper: () => void;
}

export function GameOptions({ form, isFromPaper, onToggleFromPaper }: GameOptionsProps) {
  const { t, formatNumber } = useI18n();
  const navigation = useAppNavigation();
  const { getPlayerName } = usePlayerNames();
  const rules = useAppState(selectNewGameRules);
  const isPro = useAppState(selectIsPro);
  const [isChoosingDealer, setIsChoosingDealer] = useState(false);
  const dealingOrder = getDealingOrder(form.seating);
  const dealerId = dealingOrder[form.firstDealerSeat] ?? null;
  const dealerOptionIds = isChoosingDealer ? dealingOrder.filter((playerId) => playerId !== null) : [];

  function chooseDealer(playerId: string) {
    form.setChosenDealerId(playerId);
    setIsChoosingDealer(false);
  }

  return (
    <ListCard>
      <ListRow
        title={t('newGame.target')}
        subtitle={t(`variants.${rules.variant}`)}
        value={formatNumber(rules.target)}
        trailingIcon={isPro ? ChevronRight : Lock}
        onPress={() => navigation.navigate('HouseRules')}
      />
      <ListRow
        title={t('newGame.firstDealer')}
        value={dealerId === null ? undefined : getPlayerName(dealerId)}
        isExpanded={isChoosingDealer}
        trailingIcon={isChoosingDealer ? ChevronUp : ChevronDown}
        onPress={() => setIsChoosingDealer(!isChoosingDealer)}
      />
      {dealerOptionIds.map((playerId) => (
        <OptionRow
          key={playerId}
          title={getPlayerName(playerId)}
          leading={
            <Avatar
              name={getPlayerName(playerId)}
              size={32}
              teamIndex={findSeatedTeamIndex(form.seating, playerId)}
            />
          }
          isChecked={playerId === dealerId}
          onPress={() => chooseDealer(playerId)}
        />
      ))}
      <ListRow
        title={t('newGame.fromPaper')}
        isExpanded={isFromPaper}
        trailingIcon={isFromPaper ? ChevronUp : ChevronDown}
        value={
          hasStartingTotals(form.startingTotals) && !isFromPaper
            ? form.startingTotals.map(formatNumber).join(' · ')
            : undefined
        }
        onPress={onToggleFromPaper}
      />
    </ListCard>
  );
}
