import { AI_LIMITS } from '../../../contract/ai';
import { cleanItems } from '../../../contract/cleanItems';
import { buildPrompt, type PromptInput } from './buildPrompt';
import { type ModelClient, ModelError } from './modelClient';
import { parseReply } from './parseReply';

/** Calls the model once and returns clean items. Rejects with a `ModelError` otherwise. */
export const generateItems = async (
  modelClient: ModelClient,
  input: PromptInput,
  signal: AbortSignal,
): Promise<string[]> => {
  const reply = await modelClient.getCompletion(buildPrompt(input), signal);
  const items = cleanItems(parseReply(reply), { existingItems: input.existingItems });
  if (items.length < AI_LIMITS.minItems) {
    throw new ModelError('too_few_items');
  }
  return items;
};
