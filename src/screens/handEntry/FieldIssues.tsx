import { StyleSheet, View } from 'react-native';
import { moveInHandPointsToPartner } from '../../domain/classic/classicTeamHand';
import type { HandIssue } from '../../domain/handIssue';
import { requireClassicTeamHand, type TeamHandField } from '../../domain/teamHand';
import { useI18n } from '../../i18n/I18nContext';
import { Notice } from '../../ui/Notice';
import { describeHandIssue } from '../common/describeHandIssue';
import { useHandForm, useHandFormState } from './HandFormContext';

/** The errors of `fields`. A message that applies to both teams appears once. */
export function FieldIssues({ fields }: { fields: readonly TeamHandField[] }) {
  const { t } = useI18n();
  const form = useHandForm();
  const issues = useHandFormState((state) => state.issues) ?? [];
  const rejectionCount = useHandFormState((state) => state.rejectionCount);
  const issuesByMessage = new Map(
    issues
      .filter((issue) => fields.includes(issue.field))
      .map((issue) => [describeHandIssue(issue, form.game.rulesSnapshot, t), issue]),
  );

  function getRepairAction({ teamIndex, code }: HandIssue) {
    if (code !== 'outWithCardsInHand') return undefined;
    const entry = requireClassicTeamHand(form.getEntry(teamIndex));
    return {
      label: t('handEntry.moveToPartner', { points: entry.inHandPoints }),
      onPress: () => form.changeEntry(teamIndex, moveInHandPointsToPartner(entry)),
    };
  }

  return [...issuesByMessage].map(([message, issue]) => (
    <View key={`${rejectionCount}/${message}`} style={styles.issue}>
      <Notice tone="error" message={message} action={getRepairAction(issue)} />
    </View>
  ));
}

const styles = StyleSheet.create({
  issue: { marginTop: 8 },
});
