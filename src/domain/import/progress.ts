const BATCH_SIZE = 200;

/** Receives the completed fraction, 0 to 1. Long work awaits it, so that the caller can yield. */
export type ReportProgress = (fraction: number) => Promise<void>;

/** Returns the reporter for one of `stepCount` equal steps of the work. */
export const createStepReporter =
  (reportProgress: ReportProgress, stepIndex: number, stepCount: number): ReportProgress =>
  fraction =>
    reportProgress((stepIndex + fraction) / stepCount);

/** Like `flatMap`, but reports progress after each batch. */
export const flatMapInBatches = async <Input, Output>(
  inputs: readonly Input[],
  transform: (input: Input, index: number) => Output[],
  reportProgress: ReportProgress,
): Promise<Output[]> => {
  const batches: Output[][] = [];
  for (let start = 0; start < inputs.length; start += BATCH_SIZE) {
    const batch = inputs.slice(start, start + BATCH_SIZE);
    batches.push(batch.flatMap((input, offset) => transform(input, start + offset)));
    await reportProgress((start + batch.length) / inputs.length);
  }
  return batches.flat();
};
