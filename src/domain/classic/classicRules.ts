import { DEFAULT_CARD_VALUES, type SharedRules } from '../sharedRules';

export interface ClassicRuleSet extends SharedRules {
  variant: 'classic';
  redThree: number;
  allFourRedThrees: number;
  goOutConcealed: number;
  minimums: { belowZero: number; below1500: number; below3000: number; atOrAbove: number };
  redThreesRequireCanasta: boolean;
  /** 0 means that wild canastas are not played. */
  wildCanastaBonus: number;
  blackThreeInHandPoints: number;
}

export const CLASSIC_RULES: ClassicRuleSet = {
  variant: 'classic',
  target: 5000,
  naturalCanasta: 500,
  mixedCanasta: 300,
  redThree: 100,
  allFourRedThrees: 800,
  goOut: 100,
  goOutConcealed: 200,
  ...DEFAULT_CARD_VALUES,
  minimums: { belowZero: 50, below1500: 50, below3000: 90, atOrAbove: 120 },
  canastasToGoOut: 1,
  redThreesRequireCanasta: false,
  wildCanastaBonus: 0,
  blackThreeInHandPoints: 5,
};
