import type { ComponentProps, ReactNode } from 'react';
import type { TeamIndex } from '../../domain/pair';
import type { TeamHandField } from '../../domain/teamHand';
import { FormRow } from '../../ui/FormRow';
import { TeamColumns } from '../../ui/TeamColumns';
import { FieldIssues } from './FieldIssues';
import { ScrollTarget } from './FormScrollView';

type FieldRowProps = Omit<ComponentProps<typeof FormRow>, 'children'> & {
  field: TeamHandField;
  children: (teamIndex: TeamIndex) => ReactNode;
};

/** A field's label, both teams' controls and its errors. */
export function FieldRow({ field, children, ...labelProps }: FieldRowProps) {
  return (
    <ScrollTarget fields={[field]}>
      <FormRow {...labelProps}>
        <TeamColumns>{children}</TeamColumns>
      </FormRow>
      <FieldIssues fields={[field]} />
    </ScrollTarget>
  );
}
