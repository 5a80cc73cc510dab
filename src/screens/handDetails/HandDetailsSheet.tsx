import { calculateScoreLines } from '../../domain/calculateHandScore';
import { getDealerId } from '../../domain/dealer';
import { findHand, type Game, type Hand } from '../../domain/game';
import { calculateTotalsBeforeHand } from '../../domain/gameTotals';
import { getOpeningMinimum } from '../../domain/getOpeningMinimum';
import { mapPair } from '../../domain/pair';
import { SCORE_LINE_KINDS } from '../../domain/scoreLine';
import { useI18n } from '../../i18n/I18nContext';
import type { ScreenProps } from '../../navigation/routes';
import { AppText } from '../../ui/AppText';
import { ListCard } from '../../ui/Card';
import { Sheet } from '../../ui/Sheet';
import { DoneFooter } from '../common/DoneFooter';
import { useGameSnapshot } from '../common/useGameSnapshot';
import { usePlayerNames } from '../common/usePlayerNames';
import { ScoreLineRow, SumRow, TeamNamesRow } from './detailRows';

function DealSummary({ game, hand }: { game: Game; hand: Hand }) {
  const { t } = useI18n();
  const dealer = usePlayerNames().getPlayerName(getDealerId(game, hand.index));
  const [firstMinimum, secondMinimum] = mapPair(calculateTotalsBeforeHand(game, hand.index), (total) =>
    getOpeningMinimum(total, game.rulesSnapshot),
  );
  const teamNames = { firstTeam: game.teams[0].name, secondTeam: game.teams[1].name };

  return (
    <AppText variant="secondary" color="textMuted">
      {firstMinimum === secondMinimum
        ? t('handDetails.sameMinimum', { dealer, minimum: firstMinimum })
        : t('handDetails.differentMinimums', { dealer, firstMinimum, secondMinimum, ...teamNames })}
    </AppText>
  );
}

export function HandDetailsSheet({ route }: ScreenProps<'HandDetails'>) {
  const { t, formatNumber, formatSignedNumber } = useI18n();
  const { gameId, handId } = route.params;
  const game = useGameSnapshot(gameId);
  const hand = findHand(game, handId);
  if (!hand) throw new Error(`Hand not found: gameId=${gameId}, handId=${handId}`);

  const teamLines = mapPair(hand.entries, (entry) => calculateScoreLines(entry, game.rulesSnapshot));
  const kinds = SCORE_LINE_KINDS.filter((kind) => teamLines.flat().some((line) => line.kind === kind));

  return (
    <Sheet
      title={t('handEntry.title', { number: hand.index + 1 })}
      subtitle={<DealSummary game={game} hand={hand} />}
      footer={<DoneFooter variant="secondary" />}
    >
      <ListCard>
        <TeamNamesRow game={game} />
        {kinds.map((kind) => (
          <ScoreLineRow
            key={kind}
            game={game}
            hand={hand}
            kind={kind}
            lines={mapPair(teamLines, (lines) => lines.find((line) => line.kind === kind))}
          />
        ))}
        <SumRow
          game={game}
          label={t('handDetails.handScore')}
          values={mapPair(hand.entries, (entry) => formatSignedNumber(entry.score))}
          isEmphasized
        />
        <SumRow
          game={game}
          label={t('handDetails.totalAfter')}
          values={mapPair(calculateTotalsBeforeHand(game, hand.index + 1), formatNumber)}
          isEmphasized={false}
        />
      </ListCard>
    </Sheet>
  );
}
