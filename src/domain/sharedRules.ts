export interface CardValues {
  joker: number;
  twoAce: number;
  /** Kings to 8s. */
  highCard: number;
  /** 7s to 4s, and melded black threes. */
  lowCard: number;
}

/** The rule values that both variants have. */
export interface SharedRules extends CardValues {
  target: number;
  naturalCanasta: number;
  mixedCanasta: number;
  goOut: number;
  canastasToGoOut: number;
}

export const DEFAULT_CARD_VALUES: CardValues = { joker: 50, twoAce: 20, highCard: 10, lowCard: 5 };
