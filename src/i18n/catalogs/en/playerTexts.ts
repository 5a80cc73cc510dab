export const playerTexts = {} as const;
