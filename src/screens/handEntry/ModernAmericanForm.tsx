import type { ModernAmericanRuleSet } from '../../domain/modernAmerican/modernAmericanRules';
import { CanastaRow } from './CanastaRow';
import { GoingOutRow } from './GoingOutRow';
import { PointsRows } from './PointsRows';
import { SpecialsRow } from './SpecialsRow';
import { ThreesRow } from './ThreesRow';

export function ModernAmericanForm({ rules }: { rules: ModernAmericanRuleSet }) {
  return (
    <>
      <SpecialsRow />
      <GoingOutRow />
      <CanastaRow field="naturalCanastas" points={rules.naturalCanasta} />
      <CanastaRow field="mixedCanastas" points={rules.mixedCanasta} />
      <ThreesRow field="redThrees" />
      <ThreesRow field="blackThrees" />
      <PointsRows />
    </>
  );
}
