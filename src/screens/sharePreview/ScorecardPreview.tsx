import ImageOff from 'lucide-react-native/icons/image-off';
import { Image, StyleSheet, View } from 'react-native';
import { useI18n } from '../../i18n/I18nContext';
import { BrandPanel } from '../../ui/BrandPanel';
import { EmptyState } from '../../ui/EmptyState';
import { IconBadge } from '../../ui/IconBadge';
import { LoadingState } from '../../ui/LoadingState';
import { SHADOWS } from '../../ui/theme/colors';
import { RADII } from '../../ui/theme/metrics';
import { describeScorecard } from './scorecard/describeScorecard';
import { SCORECARD_SIZE, type Scorecard } from './scorecard/Scorecard';
import type { ScorecardImageState } from './useScorecardImage';

export function ScorecardPreview({ scorecard, state }: { scorecard: Scorecard; state: ScorecardImageState }) {
  const { t } = useI18n();
  if (state.status === 'failed') {
    return (
      <EmptyState
        illustration={<IconBadge icon={ImageOff} size={72} />}
        title={t('sharePreview.drawFailed')}
        message={t('sharePreview.drawFailedMessage')}
      />
    );
  }

  return (
    <View style={styles.container}>
      <BrandPanel style={styles.frame}>
        {state.status === 'drawing' ? (
          <LoadingState message={t('sharePreview.drawing')} />
        ) : (
          <Image
            accessible
            role="img"
            aria-label={describeScorecard(scorecard, t)}
            source={{ uri: state.image.dataUri }}
            style={styles.image}
          />
        )}
      </BrandPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  frame: {
    width: '100%',
    aspectRatio: SCORECARD_SIZE.width / SCORECARD_SIZE.height,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.card,
  },
  image: { flex: 1, borderRadius: RADII.card },
});
