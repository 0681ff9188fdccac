import type { announcements as english } from './en';

export const announcements: typeof english = {
  title: 'Comunicados',
  one: 'Comunicado',
  read: 'Lido',
  openPdf: 'Abrir o PDF',
  sharePhoto: 'Salvar ou compartilhar a foto',
  writeToClass: 'Enviar um comunicado',
  empty: {
    title: 'Nenhum comunicado ainda',
    message: 'Escreva uma vez para muitas famílias e veja quem leu.',
  },
  audiences: {
    class: 'Uma turma',
    unit: 'Toda a escola',
    network: 'Toda a rede',
  },
  form: {
    title: 'Novo comunicado',
    audience: 'Para',
    class: 'Turma',
    subject: 'Título (opcional)',
    text: 'Mensagem',
    attach: 'Anexar foto ou PDF',
    removeAttachment: 'Remover o anexo',
    sendsCopies: 'Enviar também fora do aplicativo',
    sendsCopiesHint:
      'Por e-mail ou WhatsApp, como a escola escolheu. A partir das 21:00, espera até as 08:00.',
    send: 'Enviar',
    sent: 'Comunicado enviado',
  },
  reach: {
    app: 'Aplicativo',
    whatsApp: 'WhatsApp',
    email: 'E-mail',
    none: 'Não recebe',
  },
  preview: {
    title: 'Quem recebe',
    families_one: 'A família de {{total}} aluno',
    families_other: 'As famílias de {{total}} alunos',
    app: 'No aplicativo',
    whatsApp: 'Por WhatsApp',
    email: 'Por e-mail',
    unreached_one: 'A família de {{count}} aluno não vai receber.',
    unreached_other: 'As famílias de {{count}} alunos não vão receber.',
    show: 'Mostrar alunos',
    hide: 'Ocultar alunos',
    more: 'E mais {{total}}',
  },
  delivery: {
    sending: 'Enviando… {{percent}}',
    sendingHint: 'Você pode sair desta tela. O envio continua.',
    readBy: 'Lido por {{readCount}} de {{total}}',
    readHint: 'Responsáveis e alunos que abriram no aplicativo.',
    families: 'Famílias',
    noFamilies: 'Nenhuma família recebeu ainda.',
  },
  delete: {
    action: 'Excluir comunicado',
    title: 'Excluir este comunicado?',
    message:
      'Ele some do aplicativo das famílias. E-mails e mensagens de WhatsApp já enviados não podem ser desfeitos.',
    done: 'Comunicado excluído',
  },
};
