export interface MessageOptions {
  title: string;
  message?: string;
  dismissLabel: string;
}

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

/** Modal system dialogs. */
export interface DialogService {
  /** Resolves when the dialog is dismissed. */
  showMessage: (options: MessageOptions) => Promise<void>;
  /** Resolves to false when the dialog is cancelled or dismissed. */
  requestConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
}
