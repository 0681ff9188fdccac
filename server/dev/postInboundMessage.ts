import { parseArgs } from 'node:util';
import { runCommand } from '../src/commands/runCommand.js';
import { StartupError } from '../src/config.js';
import { computeWebhookSignature } from '../src/modules/messaging/webhookService.js';
import {
  createTextMessage,
  createWebhookBody,
  DEV_PHONE_NUMBER_ID,
  DEV_WHATSAPP_APP_SECRET,
} from './whatsAppWebhook.js';

await runCommand(async () => {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      from: { type: 'string', default: '5511976543210' },
      name: { type: 'string', default: 'Joana Prado' },
      'reply-id': { type: 'string' },
      'phone-number-id': { type: 'string', default: DEV_PHONE_NUMBER_ID },
    },
  });
  const text = positionals.join(' ');
  if (!text)
    throw new StartupError(
      'Usage: npm run dev:message -- [--from digits] [--name name] [--reply-id id] "text"',
    );

  const from = options.from.replace(/\D/g, '');
  const replyId = options['reply-id'];
  const selectionFields = replyId && {
    type: 'interactive',
    interactive: { list_reply: { id: replyId, title: text } },
  };
  const body = JSON.stringify(
    createWebhookBody(options['phone-number-id'], {
      contacts: [{ wa_id: from, profile: { name: options.name } }],
      messages: [{ ...createTextMessage({ from, text, sentAt: new Date() }), ...selectionFields }],
    }),
  );
  const url = `http://127.0.0.1:${process.env.PORT || 3000}/webhooks/whatsapp`;
  const signature = computeWebhookSignature(body, DEV_WHATSAPP_APP_SECRET);
  const headers = { 'Content-Type': 'application/json', 'X-Hub-Signature-256': signature };
  const response = await fetch(url, { method: 'POST', headers, body }).catch(() => {
    throw new StartupError(`Cannot reach ${url}. Start the dev server first.`);
  });
  if (!response.ok) throw new StartupError(`POST ${url} returned status ${response.status}`);
  console.log("Delivered. Any reply is printed in the dev server's output.");
});
