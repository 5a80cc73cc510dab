import type { TeamIndex } from '../../domain/pair';
import { MAX_CANASTA_COUNT } from '../../domain/sharedTeamHand';
import { useI18n } from '../../i18n/I18nContext';
import { CANASTA_FACES } from '../../ui/cards/MiniCard';
import { Stepper } from '../../ui/Stepper';
import { FieldRow } from './FieldRow';
import { useControlName, useHandForm, useHasIssue, useNumericField } from './HandFormContext';

const CARD_FACES = {
  naturalCanastas: CANASTA_FACES.natural,
  mixedCanastas: CANASTA_FACES.mixed,
  wildCanastas: CANASTA_FACES.wild,
};

type CanastaField = keyof typeof CARD_FACES;

function CanastaStepper({ teamIndex, field }: { teamIndex: TeamIndex; field: CanastaField }) {
  const { t } = useI18n();
  const form = useHandForm();
  return (
    <Stepper
      label={useControlName(teamIndex, t(`scoreLines.${field}`))}
      value={useNumericField(teamIndex, field)}
      maxValue={MAX_CANASTA_COUNT}
      onChange={(count) => form.changeEntry(teamIndex, { [field]: count })}
      teamIndex={teamIndex}
      hasError={useHasIssue(teamIndex, [field])}
    />
  );
}

export function CanastaRow({ field, points }: { field: CanastaField; points: number }) {
  const { t } = useI18n();
  return (
    <FieldRow
      field={field}
      label={t('handEntry.valuedLabel', { label: t(`scoreLines.${field}`), points })}
      cardFace={CARD_FACES[field]}
    >
      {(teamIndex) => <CanastaStepper teamIndex={teamIndex} field={field} />}
    </FieldRow>
  );
}
