export type DigitKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';

export type KeypadKey = DigitKey | 'backspace' | 'plus' | 'sign';

/** A number being typed as a sum of terms, such as 95 + 45. */
export interface NumberInput {
  completedTerms: readonly string[];
  /** Empty until a digit is typed. */
  currentTerm: string;
  isNegative: boolean;
  /** True until the first edit. The first digit replaces the initial value. */
  isPristine: boolean;
}

export function createNumberInput(value: number): NumberInput {
  const currentTerm = value === 0 ? '' : String(Math.abs(value));
  return { completedTerms: [], currentTerm, isNegative: value < 0, isPristine: true };
}

export function getInputValue({ completedTerms, currentTerm, isNegative }: NumberInput): number {
  const sum = completedTerms.reduce((total, term) => total + Number(term), Number(currentTerm));
  return isNegative ? 0 - sum : sum; // Unary minus would return -0 for sum = 0.
}

function deleteLastCharacter(input: NumberInput): NumberInput {
  if (input.currentTerm !== '') return { ...input, currentTerm: input.currentTerm.slice(0, -1) };
  return {
    ...input,
    completedTerms: input.completedTerms.slice(0, -1),
    currentTerm: input.completedTerms.at(-1) ?? '',
  };
}

/** A digit that would make a term longer than `maxDigitCount` is ignored. */
export function applyKey(input: NumberInput, key: KeypadKey, maxDigitCount: number): NumberInput {
  const editedInput = { ...input, isPristine: false };
  switch (key) {
    case 'sign':
      return { ...input, isNegative: !input.isNegative };
    case 'backspace':
      return deleteLastCharacter(editedInput);
    case 'plus':
      if (input.currentTerm === '') return input;
      return {
        ...editedInput,
        completedTerms: [...input.completedTerms, input.currentTerm],
        currentTerm: '',
      };
    default: {
      const currentTerm = String(Number(input.isPristine ? key : input.currentTerm + key));
      return currentTerm.length > maxDigitCount ? input : { ...editedInput, currentTerm };
    }
  }
}
