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
    paidTwice:
      'A escola recebeu seu pagamento. Desse valor, {{amount}} já não eram devidos e vão para as próximas parcelas. Fale com a escola se preferir a devolução.',
    inProgress: {
      title: 'Há um pagamento em confirmação',
      message: 'Seu responsável já iniciou o pagamento desta parcela. Não é preciso pagar de novo.',
    },
    cancelled: {
      title: 'Esta fatura foi cancelada',
      message: 'Não há nada a pagar nela. Se a escola emitiu outra, ela está em Faturas.',
    },
  },
  transfer: {
    report: 'Já paguei',
    reported: 'Transferência informada',
    reportedHint:
      'O recibo sai assim que a escola localizar o valor no banco. Uma foto do comprovante ajuda.',
    showDetails: 'Ver dados de pagamento',
    open: 'Em {{date}}, você informou {{amount}}. A escola está conferindo.',
    reportedByPayer: 'Uma transferência foi informada. A escola está conferindo.',
    declined:
      'A escola não localizou o pagamento de {{amount}} informado. Confira com o banco ou fale com a escola.',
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
    keyType: 'Tipo da chave Pix',
    keyTypes: {
      cnpj: 'CNPJ',
      cpf: 'CPF',
      phone: 'Celular',
      email: 'E-mail',
      random: 'Chave aleatória',
    },
    savedKey: 'As famílias pagam para esta chave. {{type}}: {{key}}',
    keySaved: 'Chave Pix salva como {{key}}',
    unconfirmedKey:
      '{{key}} pode ser um CPF ou um celular. Escolha o tipo e salve. Até lá, as famílias ficam sem código Pix.',
    pixCity: 'Cidade da conta',
    instructionsHint: 'Banco, agência, conta e titular.',
  },
  lines: {
    count_one: '{{count}} parcela',
    count_other: '{{count}} parcelas',
    dueOn: 'Venc. {{date}}',
    lateFee: 'com {{amount}} de multa',
    choose: 'Escolher parcelas',
  },
  proof: {
    add: 'Anexar foto',
    replace: 'Trocar foto',
    sent: 'Comprovante enviado à escola',
    enlarge: 'Ampliar o comprovante',
    reduce: 'Reduzir o comprovante',
  },
  pending: {
    transfer: 'Uma transferência de {{amount}}, informada em {{date}}, aguarda resposta.',
    charge:
      'Um pagamento online de {{amount}}, de {{date}}, não foi confirmado. Consulte o provedor antes de receber de novo.',
    transferLabel: 'Transferência informada',
    chargeLabel: 'Cobrança sem confirmação',
    review: 'Conferir',
    loadFailed: 'Não foi possível verificar as transferências informadas.',
  },
  review: {
    needsAdmin: 'Este valor ou esta data reduziria a multa, o que só um administrador pode fazer.',
    title: 'Transferência informada',
    amount: 'Valor no banco',
    receivedOn: 'Data no banco',
    creditAmount: 'Vira crédito',
    waivedLateFee: 'Multa dispensada',
    remainingAmount: 'Continua em aberto',
    confirm: 'Confirmar transferência',
    confirmed: 'Transferência confirmada. Recibo {{number}}',
  },
  close: {
    action: 'Já registrada',
    title: 'Esta transferência já foi registrada?',
    message: 'O aviso de {{amount}} de {{name}} será encerrado, sem lançar nenhum valor.',
  },
  decline: {
    action: 'Recusar',
    title: 'O dinheiro não chegou?',
    message:
      '{{name}} verá que a escola não localizou o pagamento de {{amount}}. O valor continua em aberto.',
  },
};
