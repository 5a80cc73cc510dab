import type { ActionContext } from '../ActionContext';
import type { SettingsActions } from '../AppActions';
import { commitSettings } from '../commits';

export function createSettingsActions(context: ActionContext): SettingsActions {
  return {
    setLanguage: (language) => context.enqueue(() => commitSettings(context, { language })),
    setTheme: (theme) => context.enqueue(() => commitSettings(context, { theme })),
  };
}
