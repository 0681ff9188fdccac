import type { assistant as english } from '../en/assistant';

export const assistant: typeof english = {
  title: 'Assistente e FAQ',
  summary: 'O que a IA diz aos leads',
  name: 'Assistente de IA',
  introduction:
    'O assistente responde aos leads com base no perfil da escola, nas turmas com vagas e nestas perguntas. O resto vai para uma pessoa.',
  faq: 'Perguntas',
  add: 'Adicionar pergunta',
  editTitle: 'Editar pergunta',
  question: 'Pergunta',
  answer: 'Resposta',
  answerHint: 'Qualquer pessoa que escrever para a escola pode receber esta informação.',
  empty: {
    title: 'Nenhuma pergunta ainda',
    message: 'Comece pelo que mais perguntam: preços, horários e aulas teste.',
  },
  deletion: {
    action: 'Excluir pergunta',
    title: 'Excluir esta pergunta?',
    message: 'O assistente deixará de dar esta resposta.',
  },
  tester: {
    label: 'Teste uma pergunta',
    placeholder: 'Pergunte como um lead',
    submit: 'Perguntar',
    addAnswer: 'Responder',
    outcomes: {
      handover: 'Isto iria para uma pessoa.',
      failed: 'O assistente não respondeu. O lead ficaria sem resposta, e você receberia uma tarefa.',
      not_configured:
        'O assistente está desligado neste servidor, então toda mensagem de lead vira uma tarefa.',
    },
  },
};
