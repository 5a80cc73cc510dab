import { screen, within } from '@testing-library/react-native';

export function getAccessibleName(element): string | undefined {
  return element.props['aria-label'] ?? element.props.accessibilityLabel;
}

/** Returns the accessible names that match `pattern`, in reading order. */
export function getAccessibleNames(pattern: RegExp): string[] {
  return screen.queryAllByLabelText(pattern).map(getAccessibleName);
}

/** Returns the value that a screen reader speaks for a number field or a stepper. */
export function getValueText(name: string): string {
  const { props } = screen.getByLabelText(name);
  return props['aria-valuetext'] ?? props.accessibilityValue.text;
}

/** Returns the names of the totals on a scoreboard or the table view, such as "Team A: 1,250". */
export function getTotals(): string[] {
  return getAccessibleNames(/^(?!Hand \d)[^:,]+: −?[\d,]+$/);
}

export function getHandRows(): string[] {
  return getAccessibleNames(/^Hand \d+:/);
}

export function getErrorMessages(): string[] {
  return screen.queryAllByRole('alert').map((alert) => alert.children.join(''));
}

const TEAM_CONTROL_NAME = /^Team [AB], ([^:]+)/;

/** Returns the field names of the controls in the closest ancestor of `element` that has any. */
function getClosestFields(element): string[] {
  const controls = within(element).queryAllByLabelText(TEAM_CONTROL_NAME);
  if (controls.length === 0) return getClosestFields(element.parent);
  return [...new Set(controls.map((control) => TEAM_CONTROL_NAME.exec(getAccessibleName(control))[1]))];
}

/** Returns each error of Hand Entry as `[fields, message]`, where `fields` names the row that contains it. */
export function getFieldErrors(): string[][] {
  return screen
    .queryAllByRole('alert')
    .map((alert) => [getClosestFields(alert).join(', '), alert.children.join('')]);
}
