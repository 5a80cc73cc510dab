import type { ConfirmationOptions, DialogService, MessageOptions } from '../../src/services/DialogService';

export interface FakeDialogs extends DialogService {
  messages: MessageOptions[];
  confirmations: ConfirmationOptions[];
  /** Queues the answer of one confirmation. Without a queued answer the fake confirms. */
  answerNextConfirmation: (isConfirmed: boolean) => void;
}

export function createFakeDialogs(): FakeDialogs {
  const messages: MessageOptions[] = [];
  const confirmations: ConfirmationOptions[] = [];
  const answers: boolean[] = [];

  return {
    messages,
    confirmations,

    async showMessage(options) {
      messages.push(options);
    },

    async requestConfirmation(options) {
      confirmations.push(options);
      return answers.shift() ?? true;
    },

    answerNextConfirmation(isConfirmed) {
      answers.push(isConfirmed);
    },
  };
}
