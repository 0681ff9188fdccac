import type { reminders as english } from './en';

export const reminders: typeof english = {
  send: {
    action: 'Enviar lembrete',
    openWhatsApp: 'Abrir o WhatsApp',
    opensOnPhone:
      'O WhatsApp da escola não está conectado, então a mensagem abre no seu celular, pronta para enviar.',
    recipient: 'Para',
    lastReminded: 'Último lembrete',
    never: 'Nenhum',
    queued: 'Lembrete a caminho de {{name}}',
    notSent: 'Não enviado: {{reason}}',
  },
  settings: {
    title: 'Lembretes',
    summary: 'Prazos e modelos de mensagem',
    first: 'Primeiro lembrete',
    second: 'Segundo lembrete',
    onDueDate: 'No dia do vencimento',
    daysBefore_one: '{{count}} dia antes do vencimento',
    daysBefore_other: '{{count}} dias antes do vencimento',
    firstOverdueDay: 'No primeiro dia de atraso',
    explanation:
      'Enviados pelo WhatsApp a partir das 09:00, ao responsável se houver, com o valor ainda devido.',
  },
  template: {
    titles: {
      due: 'Antes do vencimento',
      overdue: 'Em atraso',
    },
    edit: {
      due: 'Editar a mensagem antes do vencimento',
      overdue: 'Editar a mensagem de atraso',
    },
    wording: 'Mensagem',
    wordingHint: 'Mantenha um aviso neutro. Toque em um campo abaixo para inseri-lo.',
    tags: {
      payer: 'Pagador',
      student: 'Aluno',
      school: 'Escola',
      amount: 'Valor',
      dueDate: 'Vencimento',
    },
    preview: 'Prévia',
    previewOffline: 'A prévia aparece quando você se reconectar.',
    restore: 'Restaurar padrão',
    registrationTitle: 'Texto para cadastrar',
    registrationHint:
      'O WhatsApp só entrega textos aprovados pela Meta. Cadastre este texto de novo sempre que alterá-lo.',
    name: 'Nome do modelo aprovado',
    nameHint: 'Como cadastrado na Meta, com o código de idioma “{{languageCode}}”.',
  },
};
