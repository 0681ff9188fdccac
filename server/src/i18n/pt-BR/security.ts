export const security = {
  notices: {
    twoFactorEnabled: {
      subject: 'A verificação em duas etapas está ativada',
      introduction:
        'Um app autenticador foi configurado no seu acesso ao Cognate. Agora é preciso um código dele para entrar.',
      footer: 'Se você não pediu isso, troque sua senha e avise a escola agora.',
    },
    twoFactorDisabled: {
      subject: 'A verificação em duas etapas foi desativada',
      introduction:
        'O app autenticador e os códigos de recuperação do seu acesso ao Cognate foram removidos.',
      footer: 'Se você não pediu isso, troque sua senha e avise a escola agora.',
    },
    emailChanged: {
      subject: 'Seu e-mail do Cognate foi alterado',
      introduction: 'Agora você entra no Cognate com {{email}}, e não mais com este endereço.',
      footer: 'Se você não pediu isso, avise a escola agora.',
    },
    paymentDetailsChanged: {
      subject: 'Os dados de pagamento de {{unitName}} foram alterados',
      introduction:
        '{{name}} alterou os dados que as famílias usam para pagar {{unitName}}. Confira nas configurações do app.',
      footer: 'Se estiverem errados, corrija agora e desative essa conta.',
    },
  },
  paymentDetailsTask: 'Confira os dados de pagamento: {{name}} fez uma alteração',
  confirmationMail: {
    subject: 'Confirme seu novo e-mail do Cognate',
    introduction:
      'Confirme que você quer entrar em {{unitName}} com este endereço. Até lá, seu e-mail atual continua valendo.',
    action: 'Confirmar este e-mail',
    footer: 'Este link funciona uma vez, por 2 dias. Se você não esperava por ele, ignore este e-mail.',
  },
  confirmationPage: {
    title: 'Confirme seu novo e-mail',
    message: 'Você vai entrar no Cognate com este endereço.',
    email: 'Novo e-mail',
    submit: 'Confirmar este e-mail',
    failure: 'Não foi possível confirmar seu e-mail. Verifique a conexão e tente de novo.',
    successTitle: 'Seu e-mail foi alterado',
    successMessage: 'A partir de agora, entre com este e-mail. Sua senha continua a mesma.',
    openApp: 'Abrir o Cognate',
    expiredTitle: 'Este link não funciona mais',
    expiredMessage:
      'Ele expirou ou já foi usado. Para receber outro, altere seu e-mail de novo no app ou fale com a escola.',
  },
};
