import { useMemo } from 'react';
import type { Game } from '../../domain/game';
import { useI18n } from '../../i18n/I18nContext';
import { selectCurrentGroup, selectIsPro } from '../../store/selectors';
import { useAppState } from '../../store/StoreContext';
import { usePlayerNames } from '../common/usePlayerNames';
import { createScorecard } from './scorecard/createScorecard';
import type { Scorecard } from './scorecard/Scorecard';

/** The reference changes only with the content, because each new reference redraws the image. */
export function useScorecard(game: Game): Scorecard {
  const i18n = useI18n();
  const groupName = useAppState((state) => selectCurrentGroup(state).name);
  const isPro = useAppState(selectIsPro);
  const { getPartnerNames } = usePlayerNames();
  const firstNames = getPartnerNames(game.teams[0]);
  const secondNames = getPartnerNames(game.teams[1]);

  return useMemo(
    () => createScorecard({ game, groupName, partnerNames: [firstNames, secondNames], isPro }, i18n),
    [game, groupName, firstNames, secondNames, isPro, i18n],
  );
}
