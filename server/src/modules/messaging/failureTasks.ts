import type { UnitContext } from '../../context.js';
import type { MessageFailureReason } from '../../database/schema.generated.js';
import type { Translations } from '../../values/language.js';
import { raiseTask } from '../tasks/service.js';
import type { MessageRow } from './queries.js';

interface FailureTexts {
  account_fault: string;
  template_fault: string;
  describeCode(errorCode: number): string;
  describeUnsentReply(name: string): string;
}

const failureTexts: Translations<FailureTexts> = {
  en: {
    account_fault: 'WhatsApp is refusing our messages: check the business account',
    template_fault: 'WhatsApp refused a reminder template: check its name and approval',
    describeCode: (errorCode) => `For Meta's support, the error code is ${errorCode}.`,
    describeUnsentReply: (name) => `Contact ${name}: our reply was not sent`,
  },
  'pt-BR': {
    account_fault: 'O WhatsApp está recusando nossas mensagens: verifique a conta comercial',
    template_fault: 'O WhatsApp recusou um modelo de lembrete: verifique o nome e a aprovação',
    describeCode: (errorCode) => `Para o suporte da Meta, o código do erro é ${errorCode}.`,
    describeUnsentReply: (name) => `Falar com ${name}: nossa resposta não foi enviada`,
  },
  es: {
    account_fault: 'WhatsApp está rechazando nuestros mensajes: revisa la cuenta de empresa',
    template_fault: 'WhatsApp rechazó una plantilla de recordatorio: revisa su nombre y su aprobación',
    describeCode: (errorCode) => `Para el soporte de Meta, el código de error es ${errorCode}.`,
    describeUnsentReply: (name) => `Contactar a ${name}: nuestra respuesta no se envió`,
  },
};

export interface MessageFailure {
  reason: MessageFailureReason;
  errorCode: number | null;
}

/** The deduplicationKey of the one open task that asks staff to answer a lead. */
export function getHandoverTaskKey(leadId: string): string {
  return `handover:${leadId}`;
}

/** Tells staff of a final failure that needs a person: a fault in the setup, or a lead left without a reply. */
export async function raiseFailureTasks(
  context: UnitContext,
  { leadId, recipientName }: MessageRow,
  { reason, errorCode }: MessageFailure,
): Promise<void> {
  const texts = failureTexts[context.unit.language];
  if (reason === 'account_fault' || reason === 'template_fault') {
    const note = errorCode === null ? null : texts.describeCode(errorCode);
    await raiseTask(context, { title: texts[reason], note, deduplicationKey: `whatsapp:${reason}` });
  }
  if (leadId && reason !== 'opted_out') {
    const title = texts.describeUnsentReply(recipientName);
    await raiseTask(context, { title, leadId, deduplicationKey: getHandoverTaskKey(leadId) });
  }
}
