export const affirmations = {} as const;
