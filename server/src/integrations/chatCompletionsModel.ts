import { z } from 'zod';
import type { LanguageModel, ModelAnswer } from './languageModel.js';
import { createPromptMessages, type PromptMessage } from './modelPrompt.js';

interface ChatCompletionsOptions {
  apiUrl: string;
  model: string;
  /** A self-hosted server may need none. */
  apiKey?: string;
  timeoutMs?: number;
}

const MAX_REPLY_LENGTH = 4096;
const MAX_LOGGED_BODY_LENGTH = 500;
// Servers name a normal end differently (`stop`, `eos`, `end_turn`), so only the abnormal ones are listed.
const FAILED_FINISH_REASONS = ['length', 'content_filter', 'tool_calls', 'function_call', 'error'];

const answerJsonSchema = {
  type: 'object',
  properties: { reply: { type: 'string' }, handover: { type: 'boolean' }, trialNumber: { type: 'integer' } },
  required: ['reply', 'handover', 'trialNumber'],
  additionalProperties: false,
};

/** From the strictest to none. The prompt asks for the same JSON in each case. */
const responseFormats = [
  { type: 'json_schema', json_schema: { name: 'lead_answer', strict: true, schema: answerJsonSchema } },
  { type: 'json_object' },
  undefined,
];

const choiceSchema = z.object({
  finish_reason: z
    .string()
    .refine((reason) => !FAILED_FINISH_REASONS.includes(reason), 'the model did not complete its answer')
    .nullish(),
  message: z.object({ content: z.string(), refusal: z.literal('').nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });
const answerSchema = z.object({
  reply: z
    .string()
    .overwrite((reply) => reply.replace(/[\0\p{Surrogate}]/gu, ''))
    .trim()
    .min(1)
    .max(MAX_REPLY_LENGTH),
  handover: z.boolean(),
  trialNumber: z.number().optional().catch(undefined),
});

interface CompletionResponse {
  status: number;
  ok: boolean;
  body: string;
}

/** Removes what a model writes around the object: a reasoning block, a code fence or an introduction. */
function extractJsonObject(content: string): string {
  const text = content.replace(/<think>.*<\/think>/s, '');
  return text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1);
}

function parseAnswer(body: string): ModelAnswer {
  const { choices } = completionSchema.parse(JSON.parse(body));
  return answerSchema.parse(JSON.parse(extractJsonObject(choices[0].message.content)));
}

function isFormatRefusal({ status, ok, body }: CompletionResponse): boolean {
  return status === 400 || status === 422 || (!ok && /response_format|json_schema|json_object/.test(body));
}

function createStatusError({ status, body }: CompletionResponse, apiKey?: string): Error {
  const redactedBody = apiKey ? body.replaceAll(apiKey, '[apiKey]') : body;
  const excerpt = redactedBody.slice(0, MAX_LOGGED_BODY_LENGTH);
  return new Error(`POST /chat/completions returned status ${status}: ${excerpt}`);
}

async function postCompletion(
  { apiUrl, apiKey, model }: ChatCompletionsOptions,
  request: { messages: PromptMessage[]; response_format?: object },
  signal: AbortSignal,
): Promise<CompletionResponse> {
  const response = await fetch(`${apiUrl.replace(/\/+$/, '')}/chat/completions`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...(apiKey && { Authorization: `Bearer ${apiKey}` }) },
    body: JSON.stringify({ model, ...request }),
    signal,
  });
  return { status: response.status, ok: response.ok, body: await response.text() };
}

/**
 * Speaks the OpenAI-compatible protocol. A request is repeated only with a weaker `response_format`, and later
 * calls start from the format that the server accepted. `timeoutMs` covers all requests of a call and their bodies.
 */
export function createChatCompletionsModel(options: ChatCompletionsOptions): LanguageModel {
  const { apiKey, timeoutMs = 10_000 } = options;
  let acceptedFormatIndex = 0;

  async function requestAnswer(
    messages: PromptMessage[],
    formatIndex: number,
    signal: AbortSignal,
  ): Promise<ModelAnswer> {
    const request = { messages, response_format: responseFormats[formatIndex] };
    const response = await postCompletion(options, request, signal);
    if (isFormatRefusal(response) && request.response_format) {
      return requestAnswer(messages, formatIndex + 1, signal);
    }
    if (!response.ok) throw createStatusError(response, apiKey);
    acceptedFormatIndex = formatIndex;
    return parseAnswer(response.body);
  }

  return {
    answer(profile, faq, message, history = []) {
      const messages = createPromptMessages(profile, faq, [...history, { author: 'lead', text: message }]);
      return requestAnswer(messages, acceptedFormatIndex, AbortSignal.timeout(timeoutMs));
    },
  };
}
