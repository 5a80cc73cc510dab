import { useState } from 'react';
import { useI18n } from '../../../i18n/I18nContext';
import { selectCurrentGroup } from '../../../store/selectors';
import { useActions, useAppState } from '../../../store/StoreContext';
import { useAsyncAction } from '../../common/useAsyncAction';
import { useDialogs } from '../../common/useDialogs';
import { createCsvOptions } from './createCsvOptions';

type ExportKind = 'backup' | 'csv';

interface FileExport {
  /** Does nothing while another export runs, because only one share sheet can be open. */
  startExport: (kind: ExportKind) => void;
  pendingKind: ExportKind | null;
}

/** Shares a backup or a CSV file, and reports anything but a complete success in a dialog. */
export function useFileExport(): FileExport {
  const i18n = useI18n();
  const { t } = i18n;
  const actions = useActions();
  const { showMessage } = useDialogs();
  const group = useAppState(selectCurrentGroup);
  const [latestKind, setLatestKind] = useState<ExportKind | null>(null);

  function showExportFailure(title: string, code: 'readFailed' | 'shareFailed') {
    return showMessage(title, t(code === 'readFailed' ? 'errors.readFailed' : 'backup.shareFailed'));
  }

  async function shareBackup() {
    const result = await actions.createBackup();
    if (result.ok) {
      const count = result.value.unreadableGameCount;
      if (count > 0)
        void showMessage(t('backup.gamesLeftOut', { count }), t('backup.gamesLeftOutMessage', { count }));
    } else if (result.error.code === 'writeFailed') {
      void showMessage(t('backup.dateNotSaved'), t('backup.dateNotSavedMessage'));
    } else {
      void showExportFailure(t('backup.failed'), result.error.code);
    }
  }

  async function shareCsv() {
    const result = await actions.exportCsv(group.id, createCsvOptions(i18n));
    if (result.ok) return;
    if (result.error.code === 'noHands') {
      void showMessage(t('csv.noHands'), t('csv.noHandsMessage', { group: group.name }));
    } else {
      void showExportFailure(t('csv.failed'), result.error.code);
    }
  }

  const { run, isPending } = useAsyncAction((kind: ExportKind) => {
    setLatestKind(kind);
    return kind === 'backup' ? shareBackup() : shareCsv();
  });
  return { startExport: run, pendingKind: isPending ? latestKind : null };
}
