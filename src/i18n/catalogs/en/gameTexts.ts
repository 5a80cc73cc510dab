export const gameTexts = {} as const;
