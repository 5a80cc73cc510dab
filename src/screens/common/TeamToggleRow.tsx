import type { ComponentProps } from 'react';
import type { Game } from '../../domain/game';
import type { Pair, TeamIndex } from '../../domain/pair';
import { useI18n } from '../../i18n/I18nContext';
import { FormRow } from '../../ui/FormRow';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { TeamColumns } from '../../ui/TeamColumns';

interface TeamToggleRowProps extends Pick<ComponentProps<typeof FormRow>, 'label' | 'cardFace'> {
  game: Game;
  /** Replaces `label` on screen, where a heading gives the context. */
  shortLabel?: string;
  points: number;
  values: Pair<boolean>;
  onChange: (teamIndex: TeamIndex, value: boolean) => void;
}

/** A No or Yes choice per team for something worth `points`. */
export function TeamToggleRow({
  game,
  label,
  shortLabel = label,
  cardFace,
  points,
  values,
  onChange,
}: TeamToggleRowProps) {
  const { t } = useI18n();
  return (
    <FormRow label={t('handEntry.valuedLabel', { label: shortLabel, points })} cardFace={cardFace}>
      <TeamColumns>
        {(teamIndex) => {
          const controlName = t('controls.teamField', { team: game.teams[teamIndex].name, field: label });
          const segments = [false, true].map((value) => {
            const option = value ? t('specials.yes') : t('specials.no');
            return {
              value,
              label: option,
              accessibleName: t('handEntry.option', { label: controlName, option }),
            };
          });
          return (
            <SegmentedControl
              label={controlName}
              segments={segments}
              value={values[teamIndex]}
              onChange={(value) => onChange(teamIndex, value)}
              teamIndex={teamIndex}
            />
          );
        }}
      </TeamColumns>
    </FormRow>
  );
}
