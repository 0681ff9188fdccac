import type { messaging as english } from '../en/messaging.js';

export const messaging: typeof english = {
  failureTasks: {
    account_fault: 'O WhatsApp está recusando nossas mensagens: verifique a conta comercial',
    template_fault: 'O WhatsApp recusou um modelo de lembrete: verifique o nome e a aprovação',
    errorCode: 'Para o suporte da Meta, o código do erro é {{errorCode}}.',
    unsentReply: 'Falar com {{name}}: nossa resposta não foi enviada',
  },
};
