import type { RequestContext } from '../../context.js';
import { getUnit } from '../units/index.js';
import type { Integrations } from './schemas.js';

export async function getIntegrations(context: RequestContext): Promise<Integrations> {
  const { adapters } = context;
  const unit = await getUnit(context, context.unit.id);
  return {
    mail: adapters.mailSender !== null,
    whatsApp: adapters.whatsAppSender !== null,
    whatsAppNumber: unit.whatsappPhoneNumberId !== null,
    languageModel: adapters.languageModel !== null,
    payments: adapters.paymentGateway !== null,
  };
}
