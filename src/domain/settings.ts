import { z, type ZodType } from 'zod';
import { DEFAULT_COLOR } from '../constants/palette';
import { LIST_STYLES } from '../types/records';
import { APPEARANCES, type Settings } from '../types/settings';

export const settingsSchema = z.object({
  themeColor: z.string(),
  appearance: z.enum(APPEARANCES),
  defaultStyle: z.enum(LIST_STYLES),
  syncEnabled: z.boolean(),
  lastSyncAt: z.iso.datetime().nullable(),
  analyticsOn: z.boolean(),
}) satisfies ZodType<Settings>;

export const DEFAULT_SETTINGS: Settings = {
  themeColor: DEFAULT_COLOR.light,
  appearance: 'system',
  defaultStyle: 'plain',
  syncEnabled: false,
  lastSyncAt: null,
  analyticsOn: true,
};
