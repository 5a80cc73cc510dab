import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import type { Game } from '../../domain/game';
import { calculateTotals } from '../../domain/gameTotals';
import type { ActiveGameConflict } from '../../domain/restore/planRestore';
import type { I18n } from '../../i18n/createI18n';
import { useI18n } from '../../i18n/I18nContext';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

interface ActiveGameChoiceProps {
  conflict: ActiveGameConflict;
  selectedGameId: string | undefined;
  onSelect: (gameId: string) => void;
}

function describeGame(game: Game, { t, formatDate }: I18n): string {
  const [firstTotal, secondTotal] = calculateTotals(game);
  const [{ name: firstTeam }, { name: secondTeam }] = game.teams;
  return [
    t('restore.candidateScore', { firstTeam, firstTotal, secondTeam, secondTotal }),
    t('restore.candidateProgress', { count: game.hands.length, date: formatDate(game.startedAt) }),
  ].join('\n');
}

export function ActiveGameChoice({ conflict, selectedGameId, onSelect }: ActiveGameChoiceProps) {
  const i18n = useI18n();
  const { t } = i18n;
  const title = t('restore.conflictTitle', { group: conflict.group.name });

  return (
    <Section title={title} footnote={t('restore.conflictFootnote')}>
      <View role="radiogroup" aria-label={title}>
        <ListCard>
          {conflict.candidates.map(({ game, source }) => (
            <ListRow
              key={game.id}
              title={t(`restore.sources.${source}`)}
              subtitle={describeGame(game, i18n)}
              isChecked={game.id === selectedGameId}
              trailingIcon={game.id === selectedGameId ? CircleCheck : Circle}
              onPress={() => onSelect(game.id)}
            />
          ))}
        </ListCard>
      </View>
    </Section>
  );
}
