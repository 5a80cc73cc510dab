import type { DialogService } from '../../src/services/DialogService';
import './dialog.css';

type ButtonKind = 'cancel' | 'default' | 'destructive';

interface DialogButton {
  label: string;
  kind: ButtonKind;
}

function createTextElement<Tag extends 'h2' | 'p' | 'button'>(tagName: Tag, text: string) {
  const element = document.createElement(tagName);
  element.textContent = text;
  return element;
}

/** Resolves to false when the dialog is closed with the cancel button or the Escape key. */
function showDialog(title: string, message: string | undefined, buttons: DialogButton[]): Promise<boolean> {
  const dialog = document.createElement('dialog');
  dialog.className = 'alert';
  dialog.role = 'alertdialog';
  dialog.ariaLabel = title;
  dialog.tabIndex = -1;
  dialog.append(createTextElement('h2', title));
  if (message !== undefined) dialog.append(createTextElement('p', message));

  const form = document.createElement('form');
  form.method = 'dialog';
  for (const { label, kind } of buttons) {
    const button = createTextElement('button', label);
    button.value = kind;
    form.append(button);
  }
  dialog.append(form);

  document.body.append(dialog);
  dialog.showModal();
  // `showModal` focuses the first button, which a native alert does not.
  dialog.focus();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue === 'default' || dialog.returnValue === 'destructive');
    };
  });
}

/** Replaces `Alert.alert`, which does nothing in a browser. */
export const browserDialogService: DialogService = {
  async showMessage({ title, message, dismissLabel }) {
    await showDialog(title, message, [{ label: dismissLabel, kind: 'default' }]);
  },

  requestConfirmation: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    showDialog(title, message, [
      { label: cancelLabel, kind: 'cancel' },
      { label: confirmLabel, kind: isDestructive ? 'destructive' : 'default' },
    ]),
};
