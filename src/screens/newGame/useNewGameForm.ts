import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { GameSetup } from '../../domain/game';
import { hasStartingTotals } from '../../domain/gameTotals';
import { mapPair, replacePairItem, type Pair, type TeamIndex } from '../../domain/pair';
import { shufflePartners } from '../../domain/shufflePartners';
import { useI18n } from '../../i18n/I18nContext';
import { useServices } from '../../services/ServicesContext';
import { selectCurrentPlayers } from '../../store/selectors';
import { useAppState } from '../../store/StoreContext';
import {
  createInitialSeating,
  findOpenTeamIndex,
  findSeatedTeamIndex,
  getDealingOrder,
  isSeatingComplete,
  seatPlayer,
  unseatPlayer,
} from './seating';

export function useNewGameForm() {
  const { t } = useI18n();
  const { getRandomNumber } = useServices();
  const players = useAppState(
    useShallow((state) => selectCurrentPlayers(state).filter((player) => !player.hidden)),
  );
  const defaultNames: Pair<string> = [t('newGame.defaultTeamNameA'), t('newGame.defaultTeamNameB')];

  const [seating, setSeating] = useState(() => createInitialSeating(players.map((player) => player.id)));
  const [preferredTeamIndex, setPreferredTeamIndex] = useState<TeamIndex>(0);
  const [typedNames, setTypedNames] = useState(defaultNames);
  const [chosenDealerId, setChosenDealerId] = useState<string | null>(null);
  const [startingTotals, setStartingTotals] = useState<Pair<number>>([0, 0]);

  const teamNames = mapPair(typedNames, (name, teamIndex) => name.trim() || defaultNames[teamIndex]);
  const openTeamIndex = findOpenTeamIndex(seating, preferredTeamIndex);
  const firstDealerSeat =
    chosenDealerId === null ? 0 : Math.max(0, getDealingOrder(seating).indexOf(chosenDealerId));
  const setup: GameSetup | null = isSeatingComplete(seating)
    ? {
        teams: mapPair(seating, (playerIds, teamIndex) => ({ name: teamNames[teamIndex], playerIds })),
        firstDealerSeat,
        startingTotals,
      }
    : null;

  function togglePlayer(playerId: string) {
    if (findSeatedTeamIndex(seating, playerId) !== undefined) setSeating(unseatPlayer(seating, playerId));
    else if (openTeamIndex !== undefined) setSeating(seatPlayer(seating, playerId, openTeamIndex));
  }

  // A player who is added while the form is open takes the next empty seat.
  const [playerCount, setPlayerCount] = useState(players.length);
  const newestPlayer = players.at(-1);
  if (players.length !== playerCount) {
    setPlayerCount(players.length);
    if (newestPlayer && players.length > playerCount) togglePlayer(newestPlayer.id);
  }

  return {
    players,
    seating,
    openTeamIndex,
    defaultNames,
    typedNames,
    teamNames,
    firstDealerSeat,
    startingTotals,
    /** Null until four players are seated. */
    setup,
    hasTypedInput:
      hasStartingTotals(startingTotals) || teamNames.some((name, index) => name !== defaultNames[index]),
    togglePlayer,
    setPreferredTeamIndex,
    setChosenDealerId,
    shuffleTeams: () => setSeating(shufflePartners(seating, getRandomNumber())),
    setTeamName: (teamIndex: TeamIndex, name: string) =>
      setTypedNames((names) => replacePairItem(names, teamIndex, name)),
    setStartingTotal: (teamIndex: TeamIndex, total: number) =>
      setStartingTotals((totals) => replacePairItem(totals, teamIndex, total)),
  };
}

export type NewGameForm = ReturnType<typeof useNewGameForm>;
