export const shareTexts = {} as const;
