import type { security as english } from './en';

export const security: typeof english = {
  title: 'Segurança',
  password: 'Sua senha',
  continue: 'Continuar',
  copied: 'Copiado',
  code: {
    label: 'Código de 6 dígitos',
    recoveryLabel: 'Código de recuperação',
    recoveryHint: 'Perdeu os códigos também? Peça à escola para redefinir sua verificação.',
    useRecoveryCode: 'Usar código de recuperação',
    useAuthenticator: 'Usar o app autenticador',
  },
  signIn: {
    title: 'Digite seu código',
    message: 'Procure Cognate no seu app autenticador ou use um código de recuperação.',
  },
  twoFactor: {
    title: 'Verificação em 2 etapas',
    on: {
      title: 'A verificação está ativada',
      message: 'Para entrar, você usa sua senha e um código do app autenticador.',
    },
    off: {
      title: 'Proteja sua conta',
      message: 'Adicione um código de um app autenticador, para que uma senha roubada não baste para entrar.',
    },
    required: 'Sua escola exige essa verificação.',
    setUp: 'Configurar',
    replaceAuthenticator: 'Trocar o app autenticador',
    turnOff: 'Desativar',
    turnedOff: 'Verificação desativada',
  },
  setup: {
    title: 'App autenticador',
    explanation:
      'Você precisa de um app autenticador, como o Google Authenticator, o Microsoft Authenticator ou o Senhas do iPhone. Antes, confirme que é você.',
    replaceExplanation:
      'Confirme que é você. O app e os códigos de recuperação atuais valem até você configurar o novo app.',
    addStep: '1. Adicione o Cognate ao app',
    openAuthenticator: 'Abrir autenticador',
    noAuthenticator: 'Nenhum app autenticador abriu. Instale um ou copie a chave.',
    alternatives: 'Ou escaneie com outro celular, ou copie a chave.',
    qrCode: 'QR code para o app autenticador',
    copyKey: 'Copiar chave',
    confirmStep: '2. Digite o código exibido',
    otherDevices: 'Seus outros aparelhos serão desconectados.',
    submit: 'Ativar',
  },
  recovery: {
    title: 'Códigos de recuperação',
    explanation: 'Se você perder o celular, cada um destes códigos permite entrar uma vez.',
    shownOnce: 'Você não verá estes códigos de novo. Guarde-os fora deste celular.',
    exportHeading: 'Códigos de recuperação do Cognate',
    copy: 'Copiar',
    save: 'Salvar',
    done: 'Concluir',
    leaveTitle: 'Você guardou os códigos?',
    leaveConfirm: 'Já guardei',
    replace: 'Gerar novos códigos de recuperação',
    replaceExplanation: 'Confirme que é você. Seus códigos de recuperação atuais deixarão de funcionar.',
    remaining_one: '{{count}} código restante',
    remaining_other: '{{count}} códigos restantes',
  },
  policy: {
    unitTitle: 'Equipe desta escola',
    networkTitle: 'Equipe de todas as unidades',
    required: 'Obrigatória',
    inherited: 'Exigida pela franqueadora',
    optional: 'Opcional',
    unenrolled_one: '{{count}} pessoa da equipe ainda não configurou.',
    unenrolled_other: '{{count}} pessoas da equipe ainda não configuraram.',
    allEnrolled: 'Toda a equipe já configurou.',
    enableFirst: 'Configure na sua conta antes de alterar esta opção.',
    require: {
      action: 'Exigir da equipe',
      title: 'Exigir a verificação em 2 etapas?',
      message:
        'Administradores, secretaria e professores precisarão configurá-la para continuar trabalhando, mesmo no meio de uma aula. Alunos e responsáveis não são afetados.',
      confirm: 'Exigir',
    },
    makeOptional: {
      action: 'Tornar opcional',
      title: 'Tornar a verificação opcional?',
      message: 'Quem já usa continua com ela e poderá desativá-la.',
      confirm: 'Tornar opcional',
    },
  },
  required: {
    title: 'Configure a verificação em 2 etapas',
    message:
      '{{unitName}} exige que a equipe entre com um código de um app autenticador. A configuração leva cerca de dois minutos.',
  },
  noRecoveryCodes: {
    title: 'Sem códigos de recuperação',
    message:
      'Você usou seu último código de recuperação. Configure o app autenticador de novo para receber outros e conseguir entrar da próxima vez.',
  },
  removal: {
    action: 'Não configurei isso',
    title: 'Remover este autenticador?',
    message:
      'Faça isso só se outra pessoa o configurou. Você entra na escola que enviou o convite, e suas outras contas ficam desativadas até que as escolas as reativem.',
    confirm: 'Remover',
  },
  reset: {
    title: 'Redefinir a verificação',
    explanation:
      'Para quem perdeu o celular e os códigos de recuperação. Confirme que é mesmo a pessoa: ela será desconectada de tudo e passará a entrar só com a senha.',
    submit: 'Redefinir',
  },
  devices: {
    title: 'Aparelhos conectados',
    hint: 'Se não reconhecer um aparelho, desconecte-o e troque sua senha.',
    onlyThis: 'Sua conta está conectada só neste aparelho.',
    unnamed: 'Aparelho sem nome',
    current: 'Este aparelho',
    lastActive: 'Último uso: {{time}}',
    signedIn: 'Entrou: {{time}}',
    signOut: 'Desconectar {{name}}',
    signOutOthers: 'Desconectar os outros',
    confirmTitle: 'Desconectar {{name}}?',
    confirmOthersTitle: 'Desconectar todos os outros aparelhos?',
    confirmMessage: 'Será preciso digitar sua senha de novo para usar o Cognate lá.',
    confirm: 'Desconectar',
    signedOut: 'Desconectado',
  },
  email: {
    linkSent: 'Enviamos um link de confirmação para {{email}}',
    pending: 'O e-mail muda para {{email}} quando o link enviado para lá for confirmado.',
    cancel: 'Cancelar alteração',
  },
  paymentDetailsHint: 'Os outros administradores da escola são avisados desta alteração.',
};
