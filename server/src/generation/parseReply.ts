import { AI_LIMITS } from '../../../contract/ai';
import { parseListLine } from '../../../contract/listLine';
import { findJsonValues } from './findJsonValues';

/** Some servers omit the opening tag. An opening tag that never closes leaves no answer. */
const REASONING = /^.*<\/think(?:ing)?>|<think(?:ing)?>.*$/gs;
const MARKDOWN_BOLD = /\*\*(.+?)\*\*/g;
/** Keys under which models put a list or an item's text, in order of precedence. */
const CONTENT_KEYS = ['items', 'checklist', 'text', 'item', 'task', 'name', 'title'];

const collectTexts = (value: unknown): string[] => {
  if (typeof value === 'string') {
    return [value];
  }
  if (Array.isArray(value)) {
    return value.flatMap(collectTexts);
  }
  if (typeof value === 'object' && value !== null) {
    const contentKey = CONTENT_KEYS.find(key => key in value);
    return contentKey ? collectTexts((value as Record<string, unknown>)[contentKey]) : [];
  }
  return [];
};

/**
 * Returns the items of the last JSON list in a model's reply, without list markers. A reply with no
 * JSON has no items, because the bullet points of a refusal would pass for a checklist.
 */
export const parseReply = (reply: string): string[] => {
  const lists = findJsonValues(reply.replace(REASONING, '')).map(collectTexts);
  const items = lists.findLast(list => new Set(list).size >= AI_LIMITS.minItems) ?? [];
  return items.map(item => parseListLine(item.replace(MARKDOWN_BOLD, '$1')).text);
};
