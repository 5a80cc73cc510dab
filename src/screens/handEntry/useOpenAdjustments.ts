import type { TeamIndex } from '../../domain/pair';
import { useAppNavigation } from '../common/useAppNavigation';
import { useHandForm } from './HandFormContext';

export function useOpenAdjustments(): (teamIndex: TeamIndex) => void {
  const navigation = useAppNavigation();
  const form = useHandForm();
  return (teamIndex) => {
    form.hideKeypad();
    navigation.navigate('Adjustments', { gameId: form.game.id, teamIndex });
  };
}
