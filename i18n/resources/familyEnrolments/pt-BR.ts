import type { familyEnrolments as english } from './en';

export const familyEnrolments: typeof english = {
  title: 'Matricular família',
  step: 'Etapa {{number}} de {{stepCount}}',
  steps: {
    members: 'Pessoas',
    classes: 'Turmas',
    review: 'Revisão',
  },
  existing: 'Já tem cadastro',
  adults: {
    title: 'Adultos',
    payerName: 'Adulto que paga',
    name: 'Nome do adulto',
    pays: 'Paga',
    add: 'Adicionar adulto',
    choose: 'Escolher responsável',
    none: 'Sem um adulto aqui, o aluno é o contato e mantém o próprio pagador.',
    required: 'Adicione o adulto que paga por estes alunos.',
  },
  learners: {
    title: 'Alunos',
    name: 'Nome do aluno',
    add: 'Adicionar aluno',
    choose: 'Escolher aluno',
    statedAge: 'Idade informada no contato: {{age}}.',
  },
  classes: {
    seats_one: '{{count}} vaga',
    seats_other: '{{count}} vagas',
    all: 'Todas as turmas',
    change: 'Trocar',
    terms: 'Início e preço',
    none: 'Nenhuma turma tem vaga.',
    noneAtLevel: 'Nenhuma turma {{level}} tem vaga. Estas são de outros níveis.',
    full: 'Esta turma não tem vaga. Escolha outra ou use a lista de espera da turma.',
  },
  review: {
    edit: 'Editar {{name}}',
    noPrice: 'A turma não tem preço',
    contact: 'Contato',
    invite: 'Convidar para o aplicativo',
    whatsApp: 'Aceita mensagens por WhatsApp',
    no_email: 'Sem e-mail, não recebe convite para o aplicativo',
    has_account: 'Já tem conta',
    later: 'Depois, {{amount}} em mensalidades: {{period}}',
    autoCollectOff:
      'A cobrança automática está desligada, então o curso não é faturado agora. Crie as faturas no Financeiro.',
  },
  result: {
    title_one: '{{count}} aluno matriculado',
    title_other: '{{count}} alunos matriculados',
    contract: {
      generated: 'O contrato aguarda aceite',
      blocked: 'O contrato precisa de mais dados: veja Tarefas',
    },
    receipt: 'Recibo {{number}}',
    invitationSent: 'Convite enviado por e-mail',
    shareInvitation: 'Compartilhar o convite',
  },
};
