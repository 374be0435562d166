/** App Store product ids. Both belong to one subscription group. */
export const PRODUCT_IDS = {
  monthly: 'app.listwren.pro.monthly',
  annual: 'app.listwren.pro.annual',
} as const;

export type Plan = keyof typeof PRODUCT_IDS;
