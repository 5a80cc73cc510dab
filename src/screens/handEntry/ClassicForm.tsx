import { StyleSheet, View } from 'react-native';
import type { ClassicRuleSet } from '../../domain/classic/classicRules';
import type { TeamIndex } from '../../domain/pair';
import { requireClassicTeamHand } from '../../domain/teamHand';
import { useI18n } from '../../i18n/I18nContext';
import { AppSwitch } from '../../ui/AppSwitch';
import { AppText } from '../../ui/AppText';
import { FormRow } from '../../ui/FormRow';
import { TeamColumns } from '../../ui/TeamColumns';
import { TEAM_COLOR_NAMES } from '../../ui/theme/colors';
import { MIN_TOUCH_SIZE } from '../../ui/theme/metrics';
import { CanastaRow } from './CanastaRow';
import { FieldIssues } from './FieldIssues';
import { hasPartnerField } from './fieldOrder';
import { ScrollTarget } from './FormScrollView';
import { GoingOutRow } from './GoingOutRow';
import { useControlName, useHandForm, useHandFormState } from './HandFormContext';
import { PointsField } from './PointsField';
import { PointsRows } from './PointsRows';
import { ThreesRow } from './ThreesRow';

function MeldedSwitch({ teamIndex }: { teamIndex: TeamIndex }) {
  const { t } = useI18n();
  const form = useHandForm();
  return (
    <View style={styles.switchRow}>
      <AppText aria-hidden variant="label">
        {t('handEntry.melded')}
      </AppText>
      <AppSwitch
        label={useControlName(teamIndex, t('handEntry.melded'))}
        value={useHandFormState(({ draft }) => requireClassicTeamHand(draft.entries[teamIndex]).melded)}
        onChange={(melded) => form.changeEntry(teamIndex, { melded })}
        color={TEAM_COLOR_NAMES[teamIndex]}
      />
    </View>
  );
}

function PartnerField({ teamIndex }: { teamIndex: TeamIndex }) {
  const { t } = useI18n();
  const isVisible = useHandFormState(({ draft }) => hasPartnerField(draft.entries[teamIndex]));
  if (!isVisible) return null;
  return (
    <FormRow label={t('scoreLines.partnerHandPoints')}>
      <PointsField teamIndex={teamIndex} field="partnerHandPoints" />
    </FormRow>
  );
}

export function ClassicForm({ rules }: { rules: ClassicRuleSet }) {
  return (
    <>
      <TeamColumns>{(teamIndex) => <MeldedSwitch teamIndex={teamIndex} />}</TeamColumns>
      <GoingOutRow />
      <CanastaRow field="naturalCanastas" points={rules.naturalCanasta} />
      <CanastaRow field="mixedCanastas" points={rules.mixedCanasta} />
      {rules.wildCanastaBonus > 0 && <CanastaRow field="wildCanastas" points={rules.wildCanastaBonus} />}
      <ThreesRow field="redThrees" />
      <PointsRows />
      <ScrollTarget fields={['partnerHandPoints']}>
        <TeamColumns>{(teamIndex) => <PartnerField teamIndex={teamIndex} />}</TeamColumns>
        <FieldIssues fields={['partnerHandPoints']} />
      </ScrollTarget>
    </>
  );
}

const styles = StyleSheet.create({
  switchRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    paddingHorizontal: 4,
  },
});
