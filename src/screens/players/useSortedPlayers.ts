import { useShallow } from 'zustand/react/shallow';
import type { Player } from '../../domain/profile';
import { useI18n } from '../../i18n/I18nContext';
import { selectCurrentPlayers } from '../../store/selectors';
import { useAppState } from '../../store/StoreContext';

/** Returns the players of the current group, hidden ones included, in alphabetical order. */
export function useSortedPlayers(): Player[] {
  const { compareNames } = useI18n();
  return useAppState(
    useShallow((state) =>
      selectCurrentPlayers(state).sort((first, second) => compareNames(first.name, second.name)),
    ),
  );
}
