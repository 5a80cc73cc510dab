import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Crown from 'lucide-react-native/icons/crown';
import { StyleSheet, View } from 'react-native';
import { useI18n } from '../../i18n/I18nContext';
import { selectIsPro } from '../../store/selectors';
import { useActions, useAppState } from '../../store/StoreContext';
import { AppText } from '../../ui/AppText';
import { BrandPanel } from '../../ui/BrandPanel';
import { Button } from '../../ui/Button';
import { BRAND_COLORS } from '../../ui/theme/colors';
import { RADII } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import { useAppNavigation } from '../common/useAppNavigation';
import { useAsyncAction } from '../common/useAsyncAction';
import { useDialogs } from '../common/useDialogs';
import { describePurchaseOutcome, getRestoreOutcome } from '../pro/purchaseOutcome';

/** The Pro status, with Buy and Restore while Pro is locked. */
export function ProCard() {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const { restorePro } = useActions();
  const { showMessage } = useDialogs();
  const isPro = useAppState(selectIsPro);
  const status = isPro ? t('pro.unlocked') : t('pro.summary');
  const openProScreen = () => navigation.navigate('Pro');

  const restorePurchase = useAsyncAction(async () => {
    const outcome = getRestoreOutcome(await restorePro());
    void showMessage(t('pro.restore'), describePurchaseOutcome(outcome, t));
  });

  return (
    <BrandPanel style={styles.card}>
      <Touchable label={`${t('pro.title')}, ${status}`} onPress={openProScreen} style={styles.status}>
        <Crown size={24} color={BRAND_COLORS.teamB} fill={isPro ? BRAND_COLORS.teamB : 'none'} />
        <View style={styles.texts}>
          <AppText variant="score">{t('pro.title')}</AppText>
          <AppText variant="secondary" color="textMuted">
            {status}
          </AppText>
        </View>
        <ChevronRight size={22} color={BRAND_COLORS.text} />
      </Touchable>
      {!isPro && (
        <View style={styles.actions}>
          <Button variant="plain" label={t('pro.buy')} onPress={openProScreen} style={styles.action} />
          <Button
            variant="plain"
            label={t('pro.restore')}
            isBusy={restorePurchase.isPending}
            onPress={() => restorePurchase.run()}
            style={styles.action}
          />
        </View>
      )}
    </BrandPanel>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, overflow: 'hidden' },
  status: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 16 },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: 12, paddingBottom: 12 },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    borderRadius: RADII.control,
    backgroundColor: BRAND_COLORS.surfaceMuted,
  },
});
