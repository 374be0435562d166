import {
  AI_LIMITS,
  type AiRequest,
  type AiResponse,
  type ErrorResponse,
} from '../../../contract/ai';
import { cleanItems } from '../../../contract/cleanItems';
import {
  classifyErrorResponse,
  type GenerationInput,
  type GenerationResult,
} from '../../domain/ai/generation';
import { getOrderedItems } from '../../domain/items';
import { getRemainingCapacity } from '../../domain/limits';
import type { Services } from '../../services';
import type { Analytics } from '../analytics/createAnalytics';
import type { SubscriptionStore } from '../subscription/createSubscriptionStore';
import type { DataStores } from '../types';
import type { QuotaStore } from './createQuotaStore';

interface ItemGenerator {
  /** Checks the free limits, then spends one generation if it succeeds. Never rejects. */
  generateItems(input: GenerationInput, signal?: AbortSignal): Promise<GenerationResult>;
}

interface GeneratorContext
  extends
    Pick<Services, 'ai' | 'connectivity' | 'idGenerator' | 'secureStorage'>,
    Pick<DataStores, 'entitlement' | 'items' | 'library' | 'lists'> {
  aiQuota: QuotaStore;
  analytics: Analytics;
  subscription: SubscriptionStore;
}

const REQUEST_FAILURE: GenerationResult = { status: 'failed', error: 'requestFailed' };

export const createGenerator = (context: GeneratorContext): ItemGenerator => {
  const { ai, connectivity, idGenerator, secureStorage } = context;
  const { aiQuota, analytics, entitlement, items, library, lists, subscription } = context;
  // The id of a request that the server may have charged although the user received no items.
  // The next request reuses it, so that the earlier charge covers it.
  let retryRequestId: string | null = null;

  const isPro = () => entitlement.getState().isPro;

  const getItemCapacity = ({ listId }: GenerationInput) =>
    listId ? items.getRemainingCapacity(listId) : getRemainingCapacity('items', 0, isPro());

  const findBlockingLimit = (input: GenerationInput) => {
    if (!input.listId && lists.checkNewList()) {
      return 'lists';
    }
    if (getItemCapacity(input) === 0) {
      return 'items';
    }
    return isPro() || retryRequestId || aiQuota.getRemainingCount() > 0 ? null : 'ai';
  };

  const getExistingItems = ({ listId }: GenerationInput) => {
    const itemsById = listId ? library.getState().itemsByListId.get(listId) : undefined;
    return itemsById && getOrderedItems(itemsById).map(item => item.text);
  };

  /** Rejects if the list's items or the keychain cannot be read. */
  const buildRequest = async (input: GenerationInput): Promise<AiRequest> => {
    if (input.listId) {
      await library.loadItems(input.listId);
    }
    const installId = await secureStorage.getInstallId();
    const { receipt, renewalInfo } = subscription.getState();
    return {
      installId,
      isPro: isPro(),
      receipt,
      renewalInfo,
      title: input.title.trim(),
      description: input.description.trim(),
      locale: new Intl.DateTimeFormat().resolvedOptions().locale,
      requestId: retryRequestId ?? idGenerator.createId(),
      existingItems: getExistingItems(input)?.slice(0, AI_LIMITS.maxExistingItems),
    };
  };

  const recordSuccess = ({ remaining, resetsAt }: AiResponse) => {
    retryRequestId = null;
    if (remaining !== undefined || !isPro()) {
      aiQuota.setRemainingCount(remaining ?? aiQuota.getRemainingCount() - 1, resetsAt);
    }
    analytics.trackEvent({ type: 'ai_used' });
  };

  const recordError = ({ code, resetsAt }: ErrorResponse) => {
    if (code === 'quota') {
      retryRequestId = null;
      aiQuota.setRemainingCount(0, resetsAt);
    }
  };

  const sendRequest = async (
    request: AiRequest,
    input: GenerationInput,
    signal?: AbortSignal,
  ): Promise<GenerationResult> => {
    const { response, error } = await ai.generateChecklist(request, signal);
    const isReceiptRefused = (response ?? error)?.receiptRefused;
    if (isReceiptRefused) {
      // The subscription may have renewed or lapsed since it was last verified.
      void subscription.refreshEntitlement();
    }
    if (error) {
      recordError(error);
      return classifyErrorResponse(error);
    }
    const cleanedItems = cleanItems(response?.items ?? [], {
      existingItems: getExistingItems(input),
      maxCount: Math.min(AI_LIMITS.maxItems, getItemCapacity(input)),
    });
    if (!response || cleanedItems.length === 0) {
      retryRequestId = request.requestId ?? null;
      return REQUEST_FAILURE;
    }
    recordSuccess(response);
    const warning = isReceiptRefused ? 'receiptRefused' : null;
    return { status: 'generated', generation: { items: cleanedItems, warning } };
  };

  return {
    generateItems: async (input, signal) => {
      const limit = findBlockingLimit(input);
      if (limit) {
        return { status: 'blocked', limit };
      }
      if (!connectivity.isOnline()) {
        return { status: 'failed', error: 'offline' };
      }
      const request = await buildRequest(input).catch(() => null);
      return request ? sendRequest(request, input, signal) : REQUEST_FAILURE;
    },
  };
};
