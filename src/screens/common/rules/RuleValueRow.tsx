import { useI18n } from '../../../i18n/I18nContext';
import { ScoreText } from '../../../ui/ScoreText';
import { RuleRow, type RuleRowProps } from './RuleRow';

type RuleValueRowProps = Pick<RuleRowProps, 'label' | 'hint' | 'faces' | 'changeNote' | 'detail'> & {
  value: number;
};

/** A rule and its read-only value, which a screen reader speaks as one element. */
export function RuleValueRow({ value, ...rowProps }: RuleValueRowProps) {
  const valueText = useI18n().formatNumber(value);
  const accessibleName = [rowProps.label, valueText, rowProps.hint, rowProps.changeNote]
    .filter(Boolean)
    .join(', ');
  return (
    <RuleRow accessible aria-label={accessibleName} {...rowProps}>
      <ScoreText color={value < 0 ? 'danger' : 'text'}>{valueText}</ScoreText>
    </RuleRow>
  );
}
