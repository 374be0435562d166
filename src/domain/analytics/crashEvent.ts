import { parse as parseStack } from 'stacktrace-parser';
import {
  ERROR_TYPES,
  EVENT_LIMITS,
  type CrashEvent,
  type StackFrame,
} from '../../../contract/events';

/**
 * Parses the lines of `stack` that follow the message, which can quote user text that resembles a
 * frame. Returns no frames if the message was replaced, because its extent is then unknown.
 */
const parseCallSites = ({ message, stack = '' }: Error) => {
  const messageIndex = stack.indexOf(message);
  const framesIndex = stack.indexOf('\n', messageIndex + message.length);
  return messageIndex === -1 || framesIndex === -1 ? [] : parseStack(stack.slice(framesIndex));
};

/** Returns the path of the running JavaScript bundle, as stack frames spell it. */
export const getBundlePath = (): string | null => parseCallSites(new Error())[0]?.file ?? null;

const getBundleFrames = (error: Error, bundlePath: string | null): StackFrame[] =>
  parseCallSites(error)
    .flatMap(({ file, lineNumber, column }) =>
      file === bundlePath && lineNumber !== null ? [{ line: lineNumber, column: column ?? 0 }] : [],
    )
    .slice(0, EVENT_LIMITS.maxStackFrames);

/** Reduces a thrown value to its built-in error type and its positions in `bundlePath`. */
export const createCrashEvent = (
  error: unknown,
  { isFatal, bundlePath }: { isFatal: boolean; bundlePath: string | null },
): CrashEvent => {
  if (!(error instanceof Error)) {
    return { type: 'crash', errorType: 'Other', isFatal, frames: [] };
  }
  return {
    type: 'crash',
    errorType: ERROR_TYPES.find(errorType => errorType === error.name) ?? 'Other',
    isFatal,
    frames: getBundleFrames(error, bundlePath),
  };
};
