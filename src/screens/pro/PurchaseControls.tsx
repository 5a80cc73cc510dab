import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useI18n } from '../../i18n/I18nContext';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { describePurchaseOutcome, type PurchaseOutcome } from './purchaseOutcome';
import { usePurchase, type Purchase } from './usePurchase';

const ERROR_STATUSES: readonly PurchaseOutcome['status'][] = ['refused', 'unavailable', 'notStored'];

function OutcomeNotice({ outcome, onRetry }: { outcome: PurchaseOutcome; onRetry?: () => void }) {
  const { t } = useI18n();
  const message = describePurchaseOutcome(outcome, t);
  const isError = ERROR_STATUSES.includes(outcome.status);
  // `Notice` announces errors only.
  useAnnouncement(isError ? null : message);
  return (
    <Notice
      tone={isError ? 'error' : 'info'}
      message={message}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

function MainButton({ purchase }: { purchase: Purchase }) {
  const { t } = useI18n();
  const { product, activeRequest, outcome, sendRequest, reloadProduct } = purchase;
  const buyPro = () => sendRequest('buy');

  // Pro is already owned, so the retry restores it and never opens the payment sheet.
  if (outcome?.status === 'notStored') {
    return <Button label={t('common.retry')} icon={RefreshCw} onPress={() => sendRequest('restore')} />;
  }
  if (outcome?.status === 'pending')
    return <Button label={t('pro.awaitingApproval')} isDisabled onPress={buyPro} />;
  if (product === 'loading')
    return <Button label={t('pro.loadingPrice')} isDisabled isBusy onPress={buyPro} />;
  if (product === 'unavailable')
    return <Button label={t('common.retry')} icon={RefreshCw} onPress={reloadProduct} />;
  if (activeRequest === 'buy') return <Button label={t('pro.buying')} isBusy onPress={buyPro} />;
  return (
    <Button
      label={t('pro.buyForPrice', { price: product.localizedPrice })}
      isDisabled={activeRequest !== null}
      onPress={buyPro}
    />
  );
}

/** Buy and Restore, under the outcome of the last request. */
export function PurchaseControls() {
  const { t } = useI18n();
  const purchase = usePurchase();
  const { product, activeRequest, outcome } = purchase;
  // Without a product, the main button is the retry.
  const canRepeatRequest = outcome?.status === 'unavailable' && product !== 'unavailable';

  return (
    <>
      {outcome && (
        <OutcomeNotice outcome={outcome} onRetry={canRepeatRequest ? purchase.repeatRequest : undefined} />
      )}
      <MainButton purchase={purchase} />
      <Button
        variant="plain"
        label={t('pro.restore')}
        isBusy={activeRequest === 'restore'}
        isDisabled={activeRequest === 'buy'}
        onPress={() => purchase.sendRequest('restore')}
      />
    </>
  );
}
