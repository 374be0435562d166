import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import fc, { type Arbitrary } from 'fast-check';

export const DEVICE_COUNT = 3;
export const MAX_CLOCK_JUMP_MS = millisecondsInDay;
const MAX_CLOCK_ERROR_MS = 365 * millisecondsInDay;

export type Generated<Source> = Source extends Arbitrary<infer Value> ? Value : never;

const deviceIndex = fc.nat(DEVICE_COUNT - 1);

const editStep = fc.record({
  type: fc.constant('edit'),
  deviceIndex,
  action: fc.constantFrom(
    'createList',
    'renameList',
    'deleteList',
    'restoreList',
    'addItem',
    'renameItem',
    'toggleItem',
    'reorderItem',
    'deleteItem',
    'undoItemDeletion',
    'createCategory',
    'renameCategory',
    'deleteCategory',
  ),
  /** These select a record, modulo the number of records that the device shows. */
  listIndex: fc.nat(2),
  itemIndex: fc.nat(3),
});

const requestErrorCode = fc.constantFrom(
  'networkFailure',
  'requestRateLimited',
  'zoneBusy',
  'limitExceeded',
  'internalError',
);

/** Something that happens at one request in the middle of a sync run. */
const interruption = fc.record({
  requestIndex: fc.nat(7),
  event: fc.oneof(
    editStep,
    fc.record({ type: fc.constant('syncOtherDevice'), deviceIndex }),
    fc.record({ type: fc.constantFrom('failRequest', 'loseReply'), code: requestErrorCode }),
    fc.record({
      type: fc.constant('failRecord'),
      code: fc.constantFrom('internalError', 'batchRequestFailed', 'quotaExceeded'),
    }),
    fc.record({ type: fc.constant('kill') }),
  ),
});

const syncStep = fc.record({
  type: fc.constant('sync'),
  deviceIndex,
  interruptions: fc.oneof(...[0, 3].map(maxLength => fc.array(interruption, { maxLength }))),
  /** The app is killed just before this write of the run, if the run has that many. */
  killAtWriteIndex: fc.oneof({ arbitrary: fc.constant(null), weight: 4 }, fc.nat(6)),
});

const deviceStep = fc.record({
  type: fc.constantFrom('flushWrites', 'kill', 'toggleSync', 'toggleDiskFull'),
  deviceIndex,
});

const clockJumpStep = fc.record({
  type: fc.constant('jumpClock'),
  deviceIndex,
  /** Added to the device's fixed clock error, in place of the previous jump. */
  offsetMs: fc.nat(MAX_CLOCK_JUMP_MS),
});

const waitStep = fc.record({
  type: fc.constant('wait'),
  durationMs: fc.constantFrom(
    1,
    millisecondsInHour,
    ...[16, 31, 45].map(dayCount => dayCount * millisecondsInDay),
  ),
});

const cloudStep = fc.record({
  type: fc.constant('cloudFault'),
  fault: fc.constantFrom(
    'expireTokens',
    'toggleFull',
    'notFound',
    'encryptionReset',
    'deletedByUser',
  ),
});

const step = fc.oneof(
  { arbitrary: editStep, weight: 10 },
  { arbitrary: syncStep, weight: 10 },
  { arbitrary: waitStep, weight: 3 },
  { arbitrary: deviceStep, weight: 2 },
  clockJumpStep,
  cloudStep,
);

export type Step = Generated<typeof step>;
export type EditStep = Generated<typeof editStep>;
export type SyncStep = Generated<typeof syncStep>;

/** The steps up to a purge, which independently drawn steps would seldom produce. */
const purgeSequence = fc
  .tuple(editStep, syncStep)
  .map(([edit, sync]): Step[] => [
    { ...edit, deviceIndex: sync.deviceIndex, action: 'deleteList' },
    { ...sync, interruptions: [], killAtWriteIndex: null },
    { type: 'wait', durationMs: 31 * millisecondsInDay },
    sync,
  ]);

const clockErrorMs = fc.oneof(
  fc.constant(0),
  fc.integer({ min: -MAX_CLOCK_ERROR_MS, max: MAX_CLOCK_ERROR_MS }),
);

export const syncHistoryArbitrary = fc.record({
  clockErrorsMs: fc.array(clockErrorMs, { minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT }),
  limits: fc.record({
    maxPageSize: fc.constantFrom(200, 3, 1),
    maxBatchSize: fc.constantFrom(400, 2),
  }),
  stepGroups: fc.array(
    fc.oneof({ arbitrary: step.map(single => [single]), weight: 15 }, purgeSequence),
    { maxLength: 60, size: 'max' },
  ),
});

export type SyncHistory = Generated<typeof syncHistoryArbitrary>;
