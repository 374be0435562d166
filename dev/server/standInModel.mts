import { cleanItems } from '../../contract/cleanItems';
import type { PromptInput } from '../../server/src/generation/buildPrompt';
import type { ModelClient } from '../../server/src/generation/modelClient';
import { GENERAL_ITEMS, SAMPLE_CHECKLISTS } from './sampleChecklists';

const DEFAULT_ITEM_COUNT = 8;

/** Returns a deterministic reply to the server's user message, with none of its existing items. */
export const createStandInReply = (userMessage: string): string => {
  const { title, description, existingItems = [] } = JSON.parse(userMessage) as PromptInput;
  const sample = SAMPLE_CHECKLISTS.find(({ pattern }) => pattern.test(`${title} ${description}`));
  const maxCount = sample?.items.length ?? DEFAULT_ITEM_COUNT;
  const numberedItems = Array.from(
    { length: existingItems.length + maxCount },
    (_, index) => `Follow-up task ${index + 1}`,
  );
  const candidates = [...(sample?.items ?? []), ...GENERAL_ITEMS, ...numberedItems];
  return JSON.stringify({ items: cleanItems(candidates, { existingItems, maxCount }) });
};

export const standInModel: ModelClient = {
  getCompletion: async ({ user }) => createStandInReply(user),
};
