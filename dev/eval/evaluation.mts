import { cleanItems } from '../../contract/cleanItems';
import { generateItems } from '../../server/src/generation/generateItems';
import { type ModelClient, ModelError } from '../../server/src/generation/modelClient';
import { parseReply } from '../../server/src/generation/parseReply';
import { getPercentile } from '../bench/statistics';
import type { EvaluationPrompt } from './prompts';

export interface EvaluationResult {
  /** Empty if the generation failed. */
  items: string[];
  failure: string | null;
  /** Items of the raw reply that repeated an earlier or an existing item. */
  repeatCount: number;
  latencyMs: number;
}

const countRepeats = (reply: string, { existingItems }: EvaluationPrompt): number => {
  const rawItems = parseReply(reply).filter(item => item !== '');
  return rawItems.length - cleanItems(rawItems, { existingItems, maxCount: Infinity }).length;
};

/** Runs `prompt` through the server's prompt builder, reply parser and cleaning. */
export const evaluatePrompt = async (
  modelClient: ModelClient,
  prompt: EvaluationPrompt,
  timeoutMs: number,
): Promise<EvaluationResult> => {
  let reply = '';
  const recordingClient: ModelClient = {
    getCompletion: async (...args) => {
      reply = await modelClient.getCompletion(...args);
      return reply;
    },
  };

  let items: string[] = [];
  let failure = null;
  const startTime = performance.now();
  try {
    items = await generateItems(recordingClient, prompt, AbortSignal.timeout(timeoutMs));
  } catch (error) {
    if (!(error instanceof ModelError)) {
      throw error;
    }
    failure = error.upstreamStatus ? `HTTP ${error.upstreamStatus}` : error.reason;
  }
  const latencyMs = performance.now() - startTime;
  return { items, failure, latencyMs, repeatCount: countRepeats(reply, prompt) };
};

const formatDistribution = (samples: number[]): string =>
  samples.length === 0
    ? 'none'
    : Object.entries({ min: 0, median: 50, p95: 95, max: 100 })
        .map(([label, percentile]) => `${label} ${Math.round(getPercentile(samples, percentile))}`)
        .join(', ');

export const formatSummary = (results: EvaluationResult[]): string => {
  const usableResults = results.filter(result => result.failure === null);
  const usablePercent = Math.round((100 * usableResults.length) / results.length);
  const repeatCounts = results.map(result => result.repeatCount).filter(count => count > 0);
  const repeatTotal = repeatCounts.reduce((total, count) => total + count, 0);
  return [
    `Usable: ${usableResults.length} of ${results.length} (${usablePercent}%)`,
    `Items per usable reply: ${formatDistribution(usableResults.map(({ items }) => items.length))}`,
    `Repeated items: ${repeatTotal} in ${repeatCounts.length} of ${results.length} replies`,
    `Latency in ms: ${formatDistribution(results.map(result => result.latencyMs))}`,
  ].join('\n');
};
