import type { Config } from '../config.js';
import type { Adapters } from './adapters.js';
import { createChatCompletionsModel } from './chatCompletionsModel.js';
import { systemClock } from './clock.js';
import { createCloudApiSender } from './cloudApi/cloudApiSender.js';
import { createSmtpMailSender } from './mailSender.js';

/** The production adapters. */
export function createAdapters(config: Config): Adapters {
  return {
    clock: systemClock,
    // Payers transfer the money and staff confirm it. docs/integrations/payments.md tells how to add a gateway.
    paymentGateway: null,
    mailSender: createSmtpMailSender(config),
    whatsAppSender: config.WHATSAPP_ACCESS_TOKEN
      ? createCloudApiSender({ apiUrl: config.WHATSAPP_API_URL, accessToken: config.WHATSAPP_ACCESS_TOKEN })
      : null,
    languageModel:
      config.LLM_API_URL && config.LLM_MODEL
        ? createChatCompletionsModel({
            apiUrl: config.LLM_API_URL,
            model: config.LLM_MODEL,
            apiKey: config.LLM_API_KEY,
          })
        : null,
  };
}
