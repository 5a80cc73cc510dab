import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Upload from 'lucide-react-native/icons/upload';
import { ActivityIndicator } from 'react-native';
import { useI18n } from '../../../i18n/I18nContext';
import { selectCurrentGroup, selectSettings } from '../../../store/selectors';
import { useAppState } from '../../../store/StoreContext';
import { ListCard } from '../../../ui/Card';
import { ListRow, type ListRowProps } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { useColors } from '../../../ui/theme/ThemeContext';
import { useAppNavigation } from '../../common/useAppNavigation';
import { useFileExport } from './useFileExport';

function ExportRow({ isBusy, ...rowProps }: ListRowProps & { isBusy: boolean }) {
  const { t } = useI18n();
  const colors = useColors();
  if (!isBusy) return <ListRow {...rowProps} />;
  return (
    <ListRow
      {...rowProps}
      subtitle={t('backup.creating')}
      trailing={<ActivityIndicator aria-hidden color={colors.primary} />}
      trailingIcon={null}
    />
  );
}

export function DataSection() {
  const { t, formatDate } = useI18n();
  const navigation = useAppNavigation();
  const lastBackupAt = useAppState((state) => selectSettings(state).lastBackupAt);
  const groupName = useAppState((state) => selectCurrentGroup(state).name);
  const { startExport, pendingKind } = useFileExport();

  return (
    <Section title={t('backup.sectionTitle')} footnote={t('backup.footnote')}>
      <ListCard>
        <ExportRow
          icon={Download}
          title={t('backup.create')}
          subtitle={
            lastBackupAt === null
              ? t('backup.neverCreated')
              : t('backup.lastCreated', { date: formatDate(lastBackupAt) })
          }
          isBusy={pendingKind === 'backup'}
          onPress={() => startExport('backup')}
        />
        <ListRow icon={Upload} title={t('restore.title')} onPress={() => navigation.navigate('Restore')} />
        <ExportRow
          icon={FileSpreadsheet}
          title={t('csv.export')}
          subtitle={t('csv.subtitle', { group: groupName })}
          isBusy={pendingKind === 'csv'}
          onPress={() => startExport('csv')}
        />
      </ListCard>
    </Section>
  );
}
