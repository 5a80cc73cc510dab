import type { ComponentProps } from 'react';
import { getGameDate } from '../../../domain/game';
import { useI18n } from '../../../i18n/I18nContext';
import { BackButton } from '../../../ui/BackButton';
import { Section } from '../../../ui/Section';
import { GameScreen } from './GameScreen';
import { HandList } from './HandList';
import { PairTally } from './PairTally';
import { WinnerBanner } from './WinnerBanner';

type FinishedGameScreenProps = Pick<
  ComponentProps<typeof GameScreen>,
  'game' | 'menuItems' | 'footer' | 'overlay'
> & {
  isEditable: boolean;
  onBack?: () => void;
};

export function FinishedGameScreen({ isEditable, onBack, ...screenProps }: FinishedGameScreenProps) {
  const { t, formatDate } = useI18n();
  const { game } = screenProps;
  if (game.winnerTeamIndex === null)
    throw new Error(`Game has no winner: gameId=${game.id}, status=${game.status}`);

  return (
    <GameScreen
      {...screenProps}
      headerLeft={<BackButton onPress={onBack} />}
      hero={<WinnerBanner game={game} winnerTeamIndex={game.winnerTeamIndex} />}
    >
      <PairTally game={game} />
      <Section title={[t('scoreboard.hands'), formatDate(getGameDate(game))].join(' · ')}>
        <HandList game={game} isEditable={isEditable} />
      </Section>
    </GameScreen>
  );
}
