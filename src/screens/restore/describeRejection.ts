import type { TFunction } from 'i18next';
import type { PickBackupError } from '../../store/BackupActions';

function getRejectionMessage(error: PickBackupError, t: TFunction): string {
  if (error.code === 'invalidContent')
    return t('restore.rejections.invalidContent.message', { path: error.path });
  return t(`restore.rejections.${error.code}.message`);
}

export function describeRejection(error: PickBackupError, t: TFunction): { title: string; message: string } {
  return { title: t(`restore.rejections.${error.code}.title`), message: getRejectionMessage(error, t) };
}
