import type { TFunction } from 'i18next';
import type { NameIssue } from '../../domain/validateName';
import type { ActionError } from '../../store/AppActions';

export function describeNameIssue(issue: NameIssue, t: TFunction): string {
  switch (issue.code) {
    case 'empty':
      return t('errors.nameEmpty');
    case 'tooLong':
      return t('errors.nameTooLong', { maxLength: issue.maxLength });
    case 'duplicate':
      return t('errors.nameDuplicate');
  }
}

export function describeActionError(error: ActionError, t: TFunction): string {
  switch (error.code) {
    case 'invalidName':
      return describeNameIssue(error.issue, t);
    case 'invalidSetup':
    case 'invalidHand':
    case 'invalidRules':
      return t('errors.invalidInput');
    default:
      return t(`errors.${error.code}`);
  }
}
