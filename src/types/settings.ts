import type { ListStyle, Timestamp } from './records';

export const APPEARANCES = ['light', 'dark', 'system'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface Settings {
  /** Light-appearance hex value of a palette colour. */
  themeColor: string;
  appearance: Appearance;
  defaultStyle: ListStyle;
  syncEnabled: boolean;
  lastSyncAt: Timestamp | null;
  analyticsOn: boolean;
}
