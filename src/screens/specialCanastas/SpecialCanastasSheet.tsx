import { mapPair } from '../../domain/pair';
import { useI18n } from '../../i18n/I18nContext';
import type { ScreenProps } from '../../navigation/routes';
import { AppText } from '../../ui/AppText';
import { CANASTA_FACES } from '../../ui/cards/MiniCard';
import { Sheet } from '../../ui/Sheet';
import { DoneFooter } from '../common/DoneFooter';
import { TeamHeadings } from '../common/TeamHeadings';
import { TeamToggleRow } from '../common/TeamToggleRow';
import { useModernAmericanDraft } from '../common/useModernAmericanDraft';
import { SCORING_WILD_CANASTA_TYPES } from '../../domain/modernAmerican/modernAmericanTeamHand';

export function SpecialCanastasSheet({ route }: ScreenProps<'SpecialCanastas'>) {
  const { t } = useI18n();
  const { game, rules, entries, changeEntry } = useModernAmericanDraft(route.params.gameId);
  const rankCanastas = [
    { field: 'sevensCanastas', points: rules.sevensCanasta, rank: '7' },
    { field: 'acesCanastas', points: rules.acesCanasta, rank: t('cards.ace') },
  ] as const;

  return (
    <Sheet title={t('specials.canastas')} footer={<DoneFooter />}>
      <TeamHeadings game={game} />
      {rankCanastas.map(({ field, points, rank }) => (
        <TeamToggleRow
          key={field}
          game={game}
          label={t(`scoreLines.${field}`)}
          cardFace={{ suit: 'heart', rank }}
          points={points}
          values={mapPair(entries, (entry) => entry[field] > 0)}
          onChange={(teamIndex, isComplete) => changeEntry(teamIndex, { [field]: isComplete ? 1 : 0 })}
        />
      ))}
      <AppText role="heading" variant="label" align="center">
        {t('specials.wildCanasta')}
      </AppText>
      {SCORING_WILD_CANASTA_TYPES.map((type) => (
        <TeamToggleRow
          key={type}
          game={game}
          label={t('handEntry.option', {
            label: t('specials.wildCanasta'),
            option: t(`wildCanastaTypes.${type}`),
          })}
          shortLabel={t(`wildCanastaTypes.${type}`)}
          cardFace={CANASTA_FACES.wild}
          points={rules.wildCanastas[type]}
          values={mapPair(entries, (entry) => entry.wildCanastaType === type)}
          onChange={(teamIndex, isComplete) => {
            if (isComplete) changeEntry(teamIndex, { wildCanastaType: type });
            else if (entries[teamIndex].wildCanastaType === type)
              changeEntry(teamIndex, { wildCanastaType: 'none' });
          }}
        />
      ))}
    </Sheet>
  );
}
