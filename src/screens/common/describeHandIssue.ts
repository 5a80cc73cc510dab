import type { TFunction } from 'i18next';
import type { FieldIssue } from '../../domain/handIssue';
import type { RuleSet } from '../../domain/ruleSet';
import { MAX_ADJUSTMENT_POINTS, MAX_CARD_POINTS } from '../../domain/sharedTeamHand';

export function describeHandIssue({ field, code }: FieldIssue, rules: RuleSet, t: TFunction): string {
  switch (code) {
    // Only typed fields can be out of range: every other control stops at its limit.
    case 'outOfRange':
      return field === 'adjustmentPoints'
        ? t('handErrors.adjustmentOutOfRange', { max: MAX_ADJUSTMENT_POINTS })
        : t('handErrors.pointsOutOfRange', { max: MAX_CARD_POINTS });
    case 'outWithoutCanastas':
      return t('handErrors.outWithoutCanastas', { count: rules.canastasToGoOut });
    case 'tooManyThrees':
      return field === 'redThrees' ? t('handErrors.tooManyRedThrees') : t('handErrors.tooManyBlackThrees');
    default:
      return t(`handErrors.${code}`);
  }
}
