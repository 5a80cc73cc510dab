import type { TeamIndex } from '../../domain/pair';
import { WENT_OUT_OPTIONS, setWentOut } from '../../domain/teamHand';
import { useI18n } from '../../i18n/I18nContext';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useColumnWidth } from '../../ui/useContentWidth';
import { FieldRow } from './FieldRow';
import { useControlName, useHandForm, useHandFormState, useHasIssue } from './HandFormContext';

/** Below this column width, three labels fit only in the smaller font. */
const MIN_REGULAR_WIDTH = 165;

function GoingOutControl({ teamIndex }: { teamIndex: TeamIndex }) {
  const { t } = useI18n();
  const form = useHandForm();
  const label = useControlName(teamIndex, t('scoreLines.goingOut'));
  const segments = WENT_OUT_OPTIONS[form.game.rulesSnapshot.variant].map((value) => {
    const option = t(`handEntry.wentOut.${value}`);
    return { value, label: option, accessibleName: t('handEntry.option', { label, option }) };
  });

  return (
    <SegmentedControl
      label={label}
      segments={segments}
      value={useHandFormState(({ draft }) => draft.entries[teamIndex].wentOut)}
      onChange={(wentOut) => form.changeEntry(teamIndex, setWentOut(form.getEntry(teamIndex), wentOut))}
      teamIndex={teamIndex}
      isCompact={useColumnWidth() < MIN_REGULAR_WIDTH}
      hasError={useHasIssue(teamIndex, ['wentOut'])}
    />
  );
}

export function GoingOutRow() {
  const { t } = useI18n();
  return (
    <FieldRow field="wentOut" label={t('scoreLines.goingOut')}>
      {(teamIndex) => <GoingOutControl teamIndex={teamIndex} />}
    </FieldRow>
  );
}
