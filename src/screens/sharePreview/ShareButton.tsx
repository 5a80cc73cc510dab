import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useAsyncAction } from '../common/useAsyncAction';

const FILE_NAME = 'canasta-scorecard.png';

/** `pngBytes` is null while the image is being drawn. */
export function ShareButton({ pngBytes }: { pngBytes: Uint8Array | null }) {
  const { t } = useI18n();
  const { files, logFailure } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  const shareImage = useAsyncAction(async () => {
    if (pngBytes === null) return;
    setHasFailed(false);
    await files.shareFile({ name: FILE_NAME, type: 'png', chunks: [pngBytes] }).catch((error: unknown) => {
      logFailure('shareFile', error);
      setHasFailed(true);
    });
  });

  return (
    <>
      {hasFailed && <Notice tone="error" message={t('sharePreview.shareFailed')} />}
      <Button
        label={t('common.share')}
        icon={Share}
        isDisabled={pngBytes === null}
        isBusy={shareImage.isPending}
        onPress={shareImage.run}
      />
    </>
  );
}
