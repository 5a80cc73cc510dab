import { selectCanStartGame } from '../../store/selectors';
import { useAppState } from '../../store/StoreContext';
import { useAppNavigation } from './useAppNavigation';

/** Returns a function that opens New Game, by way of the Pro screen in a group that needs Pro. */
export function useOpenNewGame(): () => void {
  const navigation = useAppNavigation();
  const canStartGame = useAppState(selectCanStartGame);
  return () =>
    canStartGame ? navigation.navigate('NewGame') : navigation.navigate('Pro', { destination: 'NewGame' });
}
