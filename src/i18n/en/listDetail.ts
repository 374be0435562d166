export const listDetail = {} as const;
