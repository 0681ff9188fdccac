import type { messaging as english } from './en';

export const messaging: typeof english = {
  title: 'Mensagens enviadas',
  status: 'Situação',
  phone: 'Telefone',
  attempts: 'Tentativas',
  errorCode: 'Código para o suporte da Meta',
  failed: {
    filter: 'Requer atenção',
    resend: 'Reenviar',
    resendAll: 'Reenviar todas',
    confirmTitle: 'Reenviar estas mensagens?',
    confirmMessage:
      'Cada uma vai para o telefone atual, e os lembretes mostram o valor de hoje. Quem pediu para não receber fica de fora.',
    queued_one: 'Reenviando a mensagem',
    queued_other: 'Reenviando {{count}} mensagens',
    noneQueued: 'Nenhuma delas pode ser reenviada',
    dismiss: 'Marcar como resolvida',
    dismissed: 'Marcada como resolvida',
    emptyTitle: 'Nada requer atenção',
    emptyMessage: 'Uma mensagem que não pôde ser enviada fica aqui até você resolver.',
  },
  openConversation: 'Abrir conversa',
  willRetry: 'O WhatsApp não respondeu. Vamos tentar de novo em breve.',
  copy: 'Copiar',
  copied: 'Copiado',
  empty: {
    title: 'Nenhuma mensagem ainda',
    message: 'Lembretes de pagamento e respostas a leads aparecem aqui, com a situação da entrega.',
    action: 'Configurar lembretes',
  },
  kinds: {
    due_reminder: 'Lembrete de vencimento',
    overdue_reminder: 'Lembrete de atraso',
    manual_reminder: 'Lembrete manual',
    ai_reply: 'Resposta da IA',
    auto_reply: 'Resposta automática',
    notification: 'Notificação',
    staff_reply: 'Resposta da equipe',
  },
  statuses: {
    queued: 'Enviando',
    opened_on_phone: 'Pelo celular',
    sent: 'Enviada',
    delivered: 'Entregue',
    read: 'Lida',
    not_sent: 'Não enviada',
  },
  reasons: {
    missing_phone: {
      title: 'Sem telefone',
      help: 'O pagador não tem telefone. Adicione um no cadastro do aluno.',
    },
    invalid_phone: {
      title: 'Telefone inválido',
      help: 'O telefone do pagador não é válido. Corrija no cadastro do aluno.',
    },
    opted_out: {
      title: 'Pediu para não receber',
      help: 'A pessoa pediu para não receber mensagens no WhatsApp. Ligue ou envie um e-mail.',
    },
    payment_reported: {
      title: 'Transferência informada',
      help: 'O pagador informou uma transferência antes do envio do lembrete.',
    },
    nothing_due: {
      title: 'Não é mais necessário',
      help: 'Foi pago, adiado ou cancelado antes do envio do lembrete.',
    },
    not_configured: {
      title: 'WhatsApp desconectado',
      help: 'O WhatsApp da escola não estava conectado. Verifique nas Configurações.',
    },
    window_closed: {
      title: 'Prazo de resposta encerrado',
      help: 'Já haviam passado mais de 24 horas desde a última mensagem. Ligue ou escreva do seu celular.',
    },
    undeliverable: {
      title: 'Não pôde ser entregue',
      help: 'O WhatsApp não conseguiu entregar. Confira se este número usa WhatsApp.',
    },
    rejected: {
      title: 'Recusada',
      help: 'O WhatsApp recusou esta mensagem. Entre em contato de outra forma.',
    },
    template_fault: {
      title: 'Problema no modelo',
      help: 'Confira se a Meta aprovou o modelo, com o nome e o texto que estão nas Configurações.',
    },
    account_fault: {
      title: 'Problema na conta',
      help: 'A conta comercial do WhatsApp precisa de atenção. Avise quem administra o servidor.',
    },
    superseded: {
      title: 'Não é mais necessária',
      help: 'Antes de ela sair, alguém da escola respondeu ou o que ela dizia mudou.',
    },
    service_unavailable: {
      title: 'WhatsApp indisponível',
      help: 'O WhatsApp não aceitou a mensagem após quatro tentativas. Envie de novo mais tarde.',
    },
  },
  templates: {
    title: 'Modelos de mensagem',
    allApproved: 'A Meta aprovou todos os modelos.',
    unapproved_one: '{{count}} modelo não está aprovado, então suas mensagens não são enviadas.',
    unapproved_other: '{{count}} modelos não estão aprovados, então suas mensagens não são enviadas.',
    name: 'Nome',
    nameHint: 'Categoria: Utilidade. Idioma: {{languageCode}}.',
    text: 'Texto para cadastrar',
    textHint: 'O Cognate preenche os campos numerados.',
    marketing: 'Classificado como marketing',
    marketingHelp:
      'A Meta o classificou como marketing, que custa mais. Peça uma revisão no Gerenciador do WhatsApp.',
    purposes: {
      due_reminder: 'Lembrete de vencimento',
      overdue_reminder: 'Lembrete de atraso',
      staff_reply: 'Resposta após 24 horas',
      notification: 'Notificação',
    },
    statuses: {
      approved: {
        title: 'Aprovado',
        help: 'As mensagens deste modelo podem ser enviadas.',
      },
      pending: {
        title: 'Em análise',
        help: 'A Meta costuma decidir em até um dia.',
      },
      rejected: {
        title: 'Recusado',
        help: 'Veja o motivo no Gerenciador do WhatsApp e edite o modelo ou peça uma revisão.',
      },
      paused: {
        title: 'Pausado',
        help: 'A Meta o pausou após reclamações. Confira no Gerenciador do WhatsApp.',
      },
      disabled: {
        title: 'Desativado',
        help: 'A Meta não o envia mais. Confira no Gerenciador do WhatsApp.',
      },
      missing: {
        title: 'Sem cadastro',
        help: 'Crie-o no Gerenciador do WhatsApp, com este nome e este texto.',
      },
      unknown: {
        title: 'Não verificado',
        help: 'O Gerenciador do WhatsApp precisa de um modelo com este nome e este texto.',
      },
    },
    failures: {
      not_configured: 'As aprovações aparecem aqui quando o envio estiver ativado.',
      missing_account_id: 'As aprovações aparecem aqui quando o ID da conta comercial for informado.',
      account_fault:
        'A Meta se recusou a listar os modelos. Confira o ID da conta comercial ou avise quem cuida do servidor.',
      service_unavailable: 'A Meta não respondeu. Tente de novo em alguns minutos.',
    },
  },
  selfService: {
    title: 'Autoatendimento',
    hint: 'Divulgue para as famílias. Qualquer outra mensagem vai para a sua caixa de entrada.',
    invitation:
      'Mande MENU para o nosso WhatsApp para ver o que tem a pagar, as próximas aulas e o último recibo, ou para avisar uma falta.',
  },
  connection: {
    title: 'WhatsApp',
    on: 'Ativo',
    off: 'Inativo',
    setUp: 'Configurar',
    onNotice: 'Lembretes e respostas saem do número da escola.',
    offNotice: 'O WhatsApp não está conectado, então os lembretes diários estão desligados.',
    offExplanation:
      'Não conectado. Os lembretes diários estão desligados, e “Enviar lembrete” abre o WhatsApp no seu celular.',
    numberTitle: 'Número da escola',
    phoneNumberId: 'ID do número de telefone',
    phoneNumberIdHint:
      'O ID que a Meta mostra para o número, não o número em si. Deixe em branco para desconectar.',
    businessAccountId: 'ID da conta comercial',
    businessAccountIdHint:
      'A Meta o mostra ao lado do ID do número. O Cognate o usa para verificar seus modelos.',
    notSet: 'Não definido',
    setByFranchisor: 'Quem define isto é a franqueadora.',
    serverTitle: 'Servidor',
    sending: 'Envio',
    receiving: 'Recebimento',
    askOperator: 'Peça a quem administra o servidor do Cognate para ativar.',
    webhookTitle: 'Endereço do webhook',
    webhookHint: 'A Meta envia as mensagens e as confirmações de entrega para este endereço.',
    summary: 'O número da escola',
  },
};
