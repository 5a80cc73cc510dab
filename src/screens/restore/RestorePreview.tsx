import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RestorePlan } from '../../domain/restore/planRestore';
import { useI18n } from '../../i18n/I18nContext';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { ActiveGameChoice } from './ActiveGameChoice';
import { BackupSummary } from './BackupSummary';
import { RestoreConsequences } from './RestoreConsequences';
import type { RestoreRequest } from './useRestoreFlow';
import { ScreenFooter } from '../../ui/ScreenFooter';

interface RestorePreviewProps {
  header: ReactNode;
  plan: RestorePlan;
  onConfirm: (request: RestoreRequest) => void;
}

export function RestorePreview({ header, plan, onConfirm }: RestorePreviewProps) {
  const { t } = useI18n();
  const [gameIdsByGroupId, setGameIdsByGroupId] = useState<Record<string, string>>({});
  const continuingGameIds = Object.values(gameIdsByGroupId);
  const needsChoice = continuingGameIds.length < plan.activeGameConflicts.length;

  return (
    <Screen
      header={header}
      footer={
        <ScreenFooter>
          <Button
            label={t(needsChoice ? 'restore.chooseGame' : 'restore.confirm')}
            isDisabled={needsChoice}
            onPress={() => onConfirm({ plan, continuingGameIds })}
          />
        </ScreenFooter>
      }
    >
      <View style={styles.sections}>
        <BackupSummary plan={plan} />
        {plan.activeGameConflicts.map((conflict) => (
          <ActiveGameChoice
            key={conflict.group.id}
            conflict={conflict}
            selectedGameId={gameIdsByGroupId[conflict.group.id]}
            onSelect={(gameId) => setGameIdsByGroupId({ ...gameIdsByGroupId, [conflict.group.id]: gameId })}
          />
        ))}
        <RestoreConsequences plan={plan} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: 16 },
});
