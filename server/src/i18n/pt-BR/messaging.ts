import type { messaging as english } from '../en/messaging.js';

export const messaging: typeof english = {
  optOutInstruction: 'Para não receber mais estas mensagens, responda PARAR.',
  optOutConfirmation:
    'Você não vai mais receber mensagens da escola {{unitName}} pelo WhatsApp. Para voltar a receber, responda VOLTAR.',
  optInConfirmation: 'Você vai voltar a receber mensagens da escola {{unitName}} pelo WhatsApp.',
  editedMessage: '{{text}} (editada)',
  deletedMessage: 'Esta mensagem foi apagada.',
  numberChangeTask: {
    title: '{{name}} tem um novo número de WhatsApp',
    note: 'O telefone foi alterado de {{previousPhone}} para {{phone}}. Corrija se estiver errado.',
  },
  replyOpener:
    'Olá, {{contactName}}! Aqui é da escola {{unitName}}, dando continuidade à sua conversa com a secretaria: “{{text}}” Você pode responder por aqui.',
  failureTasks: {
    account_fault: 'O WhatsApp está recusando nossas mensagens: verifique a conta comercial',
    template_fault: 'O WhatsApp recusou um modelo de mensagem: verifique o nome e a aprovação',
    errorCode: 'Para o suporte da Meta, o código do erro é {{errorCode}}.',
    unsentReply: 'Falar com {{name}}: nossa resposta não foi enviada',
  },
};
