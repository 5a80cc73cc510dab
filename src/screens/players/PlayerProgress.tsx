import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';
import { SEAT_COUNT } from '../../domain/dealer';
import type { Player } from '../../domain/profile';
import { useI18n } from '../../i18n/I18nContext';
import { AppText } from '../../ui/AppText';
import { BrandPanel } from '../../ui/BrandPanel';
import { CardRank } from '../../ui/cards/CardRank';
import { Suit } from '../../ui/cards/Suit';
import type { SuitName } from '../../ui/cards/suits';
import { CARD_COLORS, SHADOWS } from '../../ui/theme/colors';
import { RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/ThemeContext';

const SEAT_SUITS: readonly SuitName[] = ['spade', 'heart', 'club', 'diamond'];

/** A playing card with the initial of `player`, or the outline of one for an empty seat. */
function SeatCard({ player, suit }: { player?: Player; suit: SuitName }) {
  const colors = useColors();
  if (!player) {
    return (
      <View style={[styles.card, styles.emptyCard, { borderColor: colors.textMuted }]}>
        <UserRound size={22} color={colors.textMuted} />
      </View>
    );
  }
  const [initial = ''] = player.name;
  return (
    <View style={[styles.card, styles.filledCard]}>
      <CardRank rank={initial.toUpperCase()} suit={suit} size={26} />
      <Suit suit={suit} size={14} />
    </View>
  );
}

/** Shows how many players are missing for a game. `players` has fewer than `SEAT_COUNT` items. */
export function PlayerProgress({ players }: { players: readonly Player[] }) {
  const { t } = useI18n();
  const isEmpty = players.length === 0;
  // Creation order keeps each card in its position while names are added.
  const seatedPlayers = [...players].sort((first, second) => first.createdAt.localeCompare(second.createdAt));

  return (
    <BrandPanel style={styles.panel}>
      <View aria-hidden style={styles.seats}>
        {SEAT_SUITS.map((suit, index) => (
          <SeatCard key={suit} suit={suit} player={seatedPlayers[index]} />
        ))}
      </View>
      <AppText role="heading" variant="score" align="center">
        {isEmpty
          ? t('players.emptyTitle')
          : t('players.missingCount', { count: SEAT_COUNT - players.length })}
      </AppText>
      <AppText variant="secondary" color="textMuted" align="center">
        {t(isEmpty ? 'players.emptyMessage' : 'players.missingMessage')}
      </AppText>
    </BrandPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 4, padding: 20, borderRadius: RADII.card },
  seats: { flexDirection: 'row', justifyContent: 'center', gap: 12, marginBottom: 8 },
  card: { width: 52, height: 72, alignItems: 'center', justifyContent: 'center', borderRadius: 8 },
  emptyCard: { borderWidth: 1.5, borderStyle: 'dashed', opacity: 0.7 },
  filledCard: { backgroundColor: CARD_COLORS.face, boxShadow: SHADOWS.card },
});
