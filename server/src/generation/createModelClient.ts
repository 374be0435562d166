import { type AIMessage, HumanMessage, SystemMessage } from '@langchain/core/messages';
import { ChatOpenAICompletions, OpenAIClient } from '@langchain/openai';
import { z } from 'zod';

import type { ModelSettings } from '../settings';
import { type ModelClient, ModelError } from './modelClient';

/** The schema has no size bounds, because some providers reject them. */
const RESPONSE_FORMATS = {
  text: undefined,
  json_object: { type: 'json_object' },
  json_schema: {
    type: 'json_schema',
    json_schema: {
      name: 'checklist',
      strict: true,
      schema: {
        type: 'object',
        properties: { items: { type: 'array', items: { type: 'string' } } },
        required: ['items'],
        additionalProperties: false,
      },
    },
  },
};

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ refusal: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], choiceSchema) });

/** Sends `modelKwargs` unchanged. The base class overwrites the token limit fields in it. */
class CompatibleChatModel extends ChatOpenAICompletions {
  override invocationParams(options?: this['ParsedCallOptions']) {
    return { ...super.invocationParams(options), ...this.modelKwargs };
  }
}

/**
 * LangChain and the OpenAI SDK read these variables from the process, and some make them upload or
 * print prompts. LangChain has no option that overrides them.
 */
const deleteSdkVariables = (): void => {
  for (const name of Object.keys(process.env)) {
    if (/^(LANGCHAIN|LANGSMITH|OPENAI)_/.test(name)) {
      delete process.env[name];
    }
  }
};

const getCompleteText = (message: AIMessage): string => {
  const [choice] = completionSchema.parse(message.additional_kwargs.__raw_response).choices;
  if (choice.message.refusal || choice.finish_reason === 'content_filter') {
    throw new ModelError('refused');
  }
  if (choice.finish_reason === 'length') {
    throw new ModelError('truncated');
  }
  return message.text;
};

const convertToModelError = (error: unknown): ModelError => {
  if (error instanceof OpenAIClient.APIError) {
    return new ModelError('request_failed', error.status);
  }
  return error instanceof ModelError ? error : new ModelError('invalid_response');
};

/** Returns a client for any OpenAI-compatible chat completions endpoint. */
export const createModelClient = (settings: ModelSettings): ModelClient => {
  deleteSdkVariables();
  const chatModel = new CompatibleChatModel({
    model: settings.MODEL_NAME,
    apiKey: settings.MODEL_API_KEY,
    configuration: { baseURL: settings.MODEL_BASE_URL },
    maxRetries: 0,
    // Streaming counts tokens, which downloads a vocabulary from a third party.
    streaming: false,
    // The converted message omits `refusal`.
    __includeRawResponse: true,
    modelKwargs: {
      response_format: RESPONSE_FORMATS[settings.MODEL_RESPONSE_FORMAT],
      ...settings.MODEL_EXTRA_BODY,
      stream: false,
    },
  });

  return {
    getCompletion: async ({ system, user }, signal) => {
      try {
        const messages = [new SystemMessage(system), new HumanMessage(user)];
        return getCompleteText(await chatModel.invoke(messages, { signal }));
      } catch (error) {
        throw signal.aborted ? new ModelError('aborted') : convertToModelError(error);
      }
    },
  };
};
