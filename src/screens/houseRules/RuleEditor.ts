import type { RowTracker } from './useRowScrolling';
import type { RulesForm } from './useRulesForm';

/** What every row of the form needs besides its own rule. */
export interface RuleEditor {
  form: RulesForm;
  rowTracker: RowTracker;
  isLocked: boolean;
}
