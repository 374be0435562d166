import { isAxiosError, type AxiosInstance } from 'axios';
import { z } from 'zod';
import {
  AI_CHECKLIST_PATH,
  AI_QUOTA_PATH,
  aiQuotaResponseSchema,
  aiResponseSchema,
  errorResponseSchema,
  type AiQuotaResponse,
  type AiRequest,
  type AiResponse,
  type ErrorResponse,
} from '../../contract/ai';

/** `error` is null if no response arrived, or if its body is not one of the API's. */
type AiResult =
  { response: AiResponse; error?: never } | { response?: never; error: ErrorResponse | null };

export interface AiClient {
  /** Never rejects. */
  generateChecklist(request: AiRequest, signal?: AbortSignal): Promise<AiResult>;
  fetchQuota(installId: string): Promise<AiQuotaResponse>;
}

/** The app cleans the items itself, so it accepts any number of strings of any length. */
const uncleanedResponseSchema = aiResponseSchema.extend({ items: z.array(z.string()) });

export const createAiClient = (apiClient: AxiosInstance): AiClient => ({
  generateChecklist: async (request, signal) => {
    try {
      const { data } = await apiClient.post<unknown>(AI_CHECKLIST_PATH, request, { signal });
      return { response: uncleanedResponseSchema.parse(data) };
    } catch (error) {
      const body: unknown = isAxiosError(error) ? error.response?.data : undefined;
      return { error: errorResponseSchema.safeParse(body).data ?? null };
    }
  },
  fetchQuota: async installId => {
    const { data } = await apiClient.post<unknown>(AI_QUOTA_PATH, { installId });
    return aiQuotaResponseSchema.parse(data);
  },
});
