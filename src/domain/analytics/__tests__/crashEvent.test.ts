import fc from 'fast-check';
import { analyticsEventSchema } from '../../../../contract/events';
import { createCrashEvent } from '../crashEvent';

const IOS_BUNDLE = '/var/containers/Bundle/Application/1A2B/Listwren.app/main.jsbundle';
const ANDROID_BUNDLE = 'index.android.bundle';

const formatFrame = (path, column) => `\n    at anonymous (address at ${path}:1:${column})`;

/** Returns an error whose stack has the format of a Hermes release build. */
const createError = (message, frames) =>
  Object.assign(new TypeError(message), { stack: `TypeError: ${message}${frames}` });

const createEvent = (error, bundlePath = ANDROID_BUNDLE) =>
  createCrashEvent(error, { isFatal: true, bundlePath });

test.each([IOS_BUNDLE, ANDROID_BUNDLE])('keeps only the positions in %s', bundlePath => {
  const frames = [
    formatFrame(bundlePath, 120),
    '\n    at forEach (native)',
    formatFrame('InternalBytecode.js', 7),
    formatFrame(bundlePath, 480),
  ];

  expect(createEvent(createError('Buy milk', frames.join('')), bundlePath)).toEqual({
    type: 'crash',
    errorType: 'TypeError',
    isFatal: true,
    frames: [
      { line: 1, column: 120 },
      { line: 1, column: 480 },
    ],
  });
});

test('the event does not depend on the message, even one that imitates frames', () => {
  const frames = formatFrame(ANDROID_BUNDLE, 120);
  const messagePart = fc.oneof(
    fc.string(),
    fc.constantFrom('\n', 'TypeError: ', frames, formatFrame(ANDROID_BUNDLE, 4111)),
  );
  const expectedEvent = createEvent(createError('Failure', frames));

  fc.assert(
    fc.property(fc.array(messagePart), parts => {
      expect(createEvent(createError(parts.join(''), frames))).toEqual(expectedEvent);
    }),
  );
});

test('has no frames if the message was replaced after the stack was captured', () => {
  const error = createError(`PIN${formatFrame(ANDROID_BUNDLE, 4111)}`, '');
  error.message = 'Replaced';

  expect(createEvent(error).frames).toEqual([]);
});

test.each([
  ['a string', 'Buy milk'],
  ['null', null],
  ['an error with a custom name', Object.assign(createError('', ''), { name: 'Buy milk' })],
])('reports %s as "Other"', (_description, thrownValue) => {
  expect(createEvent(thrownValue)).toEqual({
    type: 'crash',
    errorType: 'Other',
    isFatal: true,
    frames: [],
  });
});

test('a deep stack is cut to what the server accepts', () => {
  const event = createEvent(createError('', formatFrame(ANDROID_BUNDLE, 1).repeat(100)));

  expect(analyticsEventSchema.parse(event).frames).toHaveLength(30);
});
