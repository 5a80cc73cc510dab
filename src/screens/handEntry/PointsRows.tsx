import { useI18n } from '../../i18n/I18nContext';
import { MeldedPointsWarning, ScoreReasonNote } from './fieldNotes';
import { FieldRow } from './FieldRow';
import { PointsField } from './PointsField';

/** The melded and held card points, which both variants have. */
export function PointsRows() {
  const { t } = useI18n();
  return (
    <>
      <FieldRow field="meldedPoints" label={t('scoreLines.meldedPoints')}>
        {(teamIndex) => (
          <>
            <PointsField teamIndex={teamIndex} field="meldedPoints" />
            <ScoreReasonNote teamIndex={teamIndex} field="meldedPoints" />
            <MeldedPointsWarning teamIndex={teamIndex} />
          </>
        )}
      </FieldRow>
      <FieldRow field="inHandPoints" label={t('scoreLines.inHandPoints')}>
        {(teamIndex) => <PointsField teamIndex={teamIndex} field="inHandPoints" />}
      </FieldRow>
    </>
  );
}
