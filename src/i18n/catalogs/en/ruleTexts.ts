export const ruleTexts = {} as const;
