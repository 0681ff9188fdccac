import type { notifications as english } from './en';

export const notifications: typeof english = {
  title: 'Notificações',
  unread: 'Não lida',
  unreadCount_one: '{{count}} não lida',
  unreadCount_other: '{{count}} não lidas',
  markAllRead: 'Marcar todas como lidas',
  quietHours: 'Nada é enviado das 21:00 às 08:00, a menos que a aula seja antes disso.',
  empty: {
    title: 'Nada de novo',
    familyMessage: 'Mudanças nas aulas, notas, recibos e comunicados da escola aparecem aqui.',
    teacherMessage: 'Mudanças nas suas aulas e as substituições que você fará aparecem aqui.',
  },
  channels: {
    whatsapp: 'WhatsApp ou, se não der, e-mail',
    email: 'E-mail',
    app: 'Só no aplicativo',
  },
  channelHints: {
    whatsapp:
      'O WhatsApp cobra por mensagem e exige consentimento prévio, como no contrato. Desative-o no cadastro de quem não aceitou.',
    email: 'Grátis. Chega a todos que têm e-mail.',
    app: 'Quem não usa o aplicativo não é avisado.',
  },
  preferences: {
    open: 'Ajustes de notificações',
    summary: 'O que também chega por WhatsApp ou e-mail',
    introduction: 'Tudo aparece no aplicativo. Escolha o que a escola também envia para você.',
    byWhatsApp: 'Também por WhatsApp',
    byEmail: 'Também por e-mail',
    emptyMessage: 'A escola não envia notificações para você por WhatsApp ou e-mail.',
  },
  settings: {
    summary: 'O que famílias e professores recebem por WhatsApp ou e-mail',
    introduction:
      'Famílias e professores veem todas as notificações no aplicativo. Escolha como as urgentes também são enviadas. Cada pessoa pode desativar as suas.',
    noWhatsApp: 'O WhatsApp não está conectado, então o envio é por e-mail.',
    noEmail: 'Este servidor não tem e-mail configurado, então nenhum e-mail é enviado.',
    templates: 'Cada mensagem de WhatsApp precisa de um modelo aprovado. Até lá, ela vai por e-mail.',
    openWhatsApp: 'Configurar',
    saved: 'Salvo',
  },
};
