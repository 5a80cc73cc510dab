import { useState } from 'react';
import { getOtherTeamIndex, type Pair, type TeamIndex } from '../../domain/pair';
import { applyKey, createNumberInput, getInputValue, type KeypadKey, type NumberInput } from './numberInput';

export interface TeamNumberInput {
  /** Null while the keypad is hidden. */
  focusedTeamIndex: TeamIndex | null;
  getInput: (teamIndex: TeamIndex) => NumberInput | null;
  focusTeam: (teamIndex: TeamIndex) => void;
  keypadProps: { onPressKey: (key: KeypadKey) => void; onNext: () => void; onHide: () => void };
}

/** Connects a `Keypad` to one `NumberField` per team. */
export function useTeamNumberInput(
  values: Pair<number>,
  onChange: (teamIndex: TeamIndex, value: number) => void,
  maxDigitCount: number,
): TeamNumberInput {
  const [focus, setFocus] = useState<{ teamIndex: TeamIndex; input: NumberInput } | null>(null);

  function focusTeam(teamIndex: TeamIndex) {
    setFocus({ teamIndex, input: createNumberInput(values[teamIndex]) });
  }

  function pressKey(key: KeypadKey) {
    if (!focus) return;
    const input = applyKey(focus.input, key, maxDigitCount);
    setFocus({ ...focus, input });
    onChange(focus.teamIndex, getInputValue(input));
  }

  return {
    focusedTeamIndex: focus?.teamIndex ?? null,
    getInput: (teamIndex) => (focus?.teamIndex === teamIndex ? focus.input : null),
    focusTeam,
    keypadProps: {
      onPressKey: pressKey,
      onNext: () => focusTeam(getOtherTeamIndex(focus?.teamIndex ?? 1)),
      onHide: () => setFocus(null),
    },
  };
}
