import { z } from 'zod';

export const EVENTS_PATH = '/events';

export const EVENT_LIMITS = {
  maxBatchSize: 50,
  maxStackFrames: 30,
} as const;

export const SCREEN_NAMES = [
  'Home',
  'ListForm',
  'ListDetail',
  'AiGenerate',
  'AiPreview',
  'Categories',
  'Settings',
  'Archived',
  'RecentlyDeleted',
  'Paywall',
  'Privacy',
  'Export',
  'Import',
] as const;

/** Built-in error classes. `Other` stands for any other thrown value. */
export const ERROR_TYPES = [
  'Error',
  'AggregateError',
  'EvalError',
  'RangeError',
  'ReferenceError',
  'SyntaxError',
  'TypeError',
  'URIError',
  'Other',
] as const;

/**
 * A position in the release bundle, resolved with that release's source map. It has no function or
 * file name, because a stack parser can read a line of the error message as one.
 */
const stackFrameSchema = z.strictObject({
  line: z.int32().nonnegative(),
  column: z.int32().nonnegative(),
});

export const analyticsEventSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('screen_opened'), screen: z.enum(SCREEN_NAMES) }),
  z.strictObject({
    type: z.literal('list_created'),
    source: z.enum(['manual', 'ai', 'duplicate']),
  }),
  z.strictObject({ type: z.literal('ai_used') }),
  z.strictObject({
    type: z.literal('crash'),
    errorType: z.enum(ERROR_TYPES),
    isFatal: z.boolean(),
    frames: z.array(stackFrameSchema).max(EVENT_LIMITS.maxStackFrames),
  }),
]);

/** Closed schema: unknown keys are rejected, and no field accepts an identifier or free text. */
export const eventBatchSchema = z.strictObject({
  platform: z.enum(['ios', 'android']),
  appVersion: z.string().regex(/^\d{1,4}(\.\d{1,4}){0,2}$/, 'Invalid version number'),
  events: z.array(analyticsEventSchema).min(1).max(EVENT_LIMITS.maxBatchSize),
});

export type StackFrame = z.infer<typeof stackFrameSchema>;
export type AnalyticsEvent = z.infer<typeof analyticsEventSchema>;
export type CrashEvent = Extract<AnalyticsEvent, { type: 'crash' }>;
export type EventBatch = z.infer<typeof eventBatchSchema>;
