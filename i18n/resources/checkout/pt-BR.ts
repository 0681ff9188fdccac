import type { checkout as english } from './en';

export const checkout: typeof english = {
  pay: {
    action: 'Pagar',
    title: 'Pagamento',
    submit: 'Pagar {{amount}}',
    methods: {
      online: 'Pagar online',
      transfer: 'Transferir',
    },
    onlineHint: 'A escola recebe o pagamento na hora, e o recibo fica disponível.',
    checkAgain: 'Verificar de novo',
    unconfirmed:
      'Seu pagamento de {{amount}} ainda não foi confirmado. Verifique antes de pagar de outra forma.',
    confirming: {
      title: 'Confirmando o pagamento',
      message: 'Costuma levar alguns segundos.',
    },
    paid: {
      title: 'Pago',
      message: 'A escola recebeu seu pagamento de {{amount}}. Obrigado.',
    },
    alreadyPaid: {
      title: 'Pagamento já registrado',
      message: 'A escola já registrou um pagamento. O saldo e os recibos estão em Faturas.',
    },
    refused: {
      title: 'Pagamento recusado',
      message: 'Nada foi cobrado. Tente de novo ou pague de outra forma.',
    },
    unknown: {
      title: 'Ainda sem confirmação',
      message: 'Não recebemos a resposta a tempo. Verificar de novo nunca cobra duas vezes.',
    },
    unapplied: {
      title: 'A escola vai entrar em contato',
      message:
        'Foram cobrados {{amount}}, mas o valor devido tinha acabado de mudar. A escola foi avisada para devolver ou realocar o pagamento.',
    },
    cancelled: {
      title: 'Esta fatura foi cancelada',
      message: 'Não há nada a pagar nela. Se a escola emitiu outra, ela está em Faturas.',
    },
  },
  transfer: {
    report: 'Já paguei',
    reported: 'A escola vai confirmar seu pagamento',
    pending: 'Você informou um pagamento. A escola está conferindo.',
    declined: 'A escola não localizou o pagamento informado. Confira com o banco ou fale com a escola.',
    noDetails: 'Pague na secretaria ou peça os dados bancários à escola.',
    bankTransfer: 'Transferência bancária',
    qrCode: 'QR code do Pix',
    pixHint: 'Cole o código no app do banco ou escaneie. O valor já está incluído.',
    copyPix: 'Copiar código Pix',
    copyDetails: 'Copiar dados',
    copied: 'Copiado',
  },
  details: {
    title: 'Dados para transferência',
    subtitle: 'Como os alunos pagam pelo app',
    explanation:
      'Os alunos veem estes dados ao tocar em Pagar. Quando alguém informa uma transferência, você confirma no Início.',
    pixKey: 'Chave Pix',
    pixKeyHint: 'CPF, CNPJ, celular, e-mail ou chave aleatória.',
    pixCity: 'Cidade da conta',
    instructionsHint: 'Banco, agência, conta e titular.',
  },
  decline: {
    action: 'Recusar',
    title: 'O dinheiro não chegou?',
    message:
      '{{name}} verá que a escola não localizou o pagamento de {{amount}}. O valor continua em aberto.',
  },
};
