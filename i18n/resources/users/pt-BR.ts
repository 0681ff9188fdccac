import type { users as english } from './en';

export const users: typeof english = {
  password: {
    title: 'Alterar senha',
    current: 'Senha atual',
    new: 'Nova senha',
    hint: 'Use pelo menos 8 caracteres.',
    otherPhones: 'Você continua conectado aqui. Os outros celulares são desconectados.',
    changed: 'Senha alterada',
  },
  account: 'Conta',
  appAccess: 'Acesso ao app',
  invite: 'Convidar',
  inviteSomeone: 'Convidar alguém',
  inviteNamed: 'Convidar {{name}}',
  send: 'Enviar convite',
  enable: 'Reativar conta',
  rename: 'Alterar nome',
  openPerson: 'Abrir o cadastro',
  noAccount: 'Ainda sem conta',
  noAdmin: 'Ninguém administra esta unidade ainda. Envie um convite.',
  searchPlaceholder: 'Nome ou e-mail',
  emailHint: 'É usado para entrar. Se a pessoa já usa o Cognate, informe o mesmo e-mail.',
  shareText:
    '{{unitName}} convidou você para o Cognate. Abra este link para participar com {{email}}: {{url}}',
  fields: {
    name: 'Nome',
    email: 'E-mail',
    role: 'Perfil',
    school: 'Escola',
  },
  status: {
    active: 'Com acesso',
    invited: 'Pendente',
    disabled: 'Sem acesso',
    undelivered: 'Falha no e-mail',
    expired: 'Expirado',
    declined: 'Recusado',
  },
  statusHint: {
    declined: 'O convite foi recusado. Confira o endereço antes de enviar de novo.',
    invited: 'O convite ainda não foi aceito. Ele vale por 7 dias.',
    undelivered:
      'Não foi possível enviar o e-mail do convite. Compartilhe o link, ou confira o endereço e reenvie.',
    disabled: 'Não é possível entrar com esta conta. Os registros são mantidos.',
    expired: 'O convite expirou antes de ser aceito. Envie de novo.',
  },
  filters: {
    franchisor: 'Franqueadores',
    admin: 'Administração',
    secretary: 'Secretaria',
    teacher: 'Professores',
    student: 'Alunos',
    guardian: 'Responsáveis',
  },
  access: {
    franchisor: 'Gerencia todas as unidades, com pedidos e crédito.',
    admin: 'Administra toda a escola, inclusive as finanças.',
    secretary: 'Cuida do atendimento e recebe pagamentos. Não vê receita, despesas nem configurações.',
    teacher: 'Faz chamada e lança notas nas próprias turmas.',
    student: 'Vê as próprias notas, faturas e livros.',
    guardian: 'Vê as notas, faturas e livros dos filhos.',
  },
  inviteTitle: {
    franchisor: 'Convidar franqueador',
    admin: 'Convidar administrador',
    secretary: 'Convidar para a secretaria',
    teacher: 'Convidar professor',
    student: 'Convidar aluno',
    guardian: 'Convidar responsável',
  },
  pick: {
    role: 'Quem você vai convidar?',
    networkHint: 'Para convidar professores ou alunos, entre na unidade deles.',
    unit: 'De qual unidade?',
    teacher: 'Qual professor?',
    student: 'Qual aluno?',
    guardian: 'Qual responsável?',
  },
  empty: {
    title: 'Nenhuma conta aqui ainda',
    message: 'Convide as pessoas para que entrem pelo próprio celular.',
  },
  result: {
    share: 'Compartilhar o link',
    validity: 'O link funciona uma vez, por 7 dias. Ele dá acesso à conta, então envie só para {{name}}.',
    undelivered: {
      title: 'O e-mail não foi enviado',
      message: 'Não conseguimos escrever para {{email}}. Envie você o link para {{name}}.',
    },
    emailed: {
      title: 'Convite a caminho',
      message: 'Estamos enviando para {{email}}. Você também pode compartilhar o link.',
    },
    linkOnly: {
      title: 'Agora compartilhe o link',
      message: 'O servidor da escola não envia e-mails, então envie você o link para {{name}}.',
    },
  },
  resend: {
    title: 'Reenviar convite',
    notice: 'Isso cria um novo link. O anterior deixa de funcionar.',
  },
  disabling: {
    action: 'Desativar conta',
    title: 'Desativar a conta de {{name}}?',
    message:
      'A pessoa é desconectada na hora e só volta a entrar quando você reativar a conta. Os registros são mantidos.',
    ownMessage: 'Esta é a sua conta. Você sai na hora, e só um colega poderá reativá-la.',
    confirm: 'Desativar',
  },
  toasts: {
    enabled: '{{name}} já pode entrar de novo',
    disabled: 'A conta de {{name}} foi desativada',
  },
  reset: {
    title: 'Redefina sua senha',
    subtitle: 'Enviaremos um link para você escolher outra.',
    submit: 'Enviar o link',
    back: 'Voltar para entrar',
    sent: {
      title: 'Confira seu e-mail',
      message:
        'Se {{email}} tiver uma conta, o link está a caminho. Ele vale por 1 hora. Veja também o spam.',
    },
    noMail: {
      title: 'Fale com sua escola',
      message:
        'Sua escola não envia e-mails pelo Cognate. Peça à secretaria um link para escolher uma nova senha.',
    },
  },
  email: {
    title: 'Alterar e-mail',
    new: 'Novo e-mail',
    effect: 'A pessoa é desconectada e passa a entrar com este e-mail e a mesma senha.',
    changed: 'E-mail alterado',
  },
  resetLink: {
    title: 'Redefinir senha',
    explanation:
      'Crie um link para a pessoa escolher uma nova senha. A atual continua valendo até o link ser usado.',
    create: 'Criar link',
    ready: 'O link está pronto. Ele funciona uma vez, por 1 hora, então envie agora e só para {{name}}.',
    shareText:
      '{{unitName}} enviou um link para você escolher uma nova senha do Cognate para {{email}}. Ele vale por 1 hora: {{url}}',
  },
};
