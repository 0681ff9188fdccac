import type { dashboard as english } from './en';

export const dashboard: typeof english = {
  allUnits: 'Todas as unidades',
  studentCount_one: '{{count}} aluno',
  studentCount_other: '{{count}} alunos',
  lessons: {
    title: 'Aulas de hoje',
    none: 'Nenhuma aula hoje',
  },
  revenue: {
    title: 'Receita do mês',
    above: '{{percent}}% acima de 1–{{day}} {{month}}',
    below: '{{percent}}% abaixo de 1–{{day}} {{month}}',
    unchanged: 'Igual a 1–{{day}} {{month}}',
  },
  overdue: {
    title: 'Em atraso',
    none: 'Tudo em dia',
  },
  students: {
    title: 'Alunos',
    new: '+{{number}} em {{month}}',
    active: 'Ativos agora',
  },
  attendance: {
    title: 'Frequência',
    period: 'Em 30 dias',
  },
  ranking: {
    metrics: {
      revenue: 'Receita',
      overduePct: 'Atraso',
      activeStudentCount: 'Alunos',
      attendancePct: 'Frequência',
    },
    titles: {
      revenue: 'Unidades por receita do mês',
      overduePct: 'Unidades por alunos em atraso',
      activeStudentCount: 'Unidades por alunos ativos',
      attendancePct: 'Unidades por frequência',
    },
    overdueAmount: '{{amount}} em atraso',
  },
  firstSteps: {
    schoolTitle: 'Prepare sua escola',
    networkTitle: 'Prepare sua rede',
    message: 'Receita e frequência aparecem aqui após a primeira matrícula ou fatura.',
    done: 'Concluído',
    steps: {
      teacher: {
        title: 'Cadastre o primeiro professor',
        hint: 'Basta o nome para começar',
      },
      class: {
        title: 'Crie a primeira turma',
        hint: 'As aulas são agendadas para você',
      },
      student: {
        title: 'Cadastre o primeiro aluno',
        hint: 'Com o responsável, se houver',
      },
      enrolment: {
        title: 'Faça a primeira matrícula',
        hint: 'Dê ao aluno uma vaga na turma',
      },
      import: {
        title: 'Ou importe uma planilha',
        hint: 'Traga todos os alunos de uma vez',
      },
      unit: {
        title: 'Cadastre a primeira unidade',
        hint: 'Com a moeda e o fuso horário',
      },
      admin: {
        title: 'Convide o administrador',
        hint: 'Ele cadastra alunos e turmas',
      },
      catalogue: {
        title: 'Monte o catálogo de livros',
        hint: 'As unidades fazem pedidos por ele',
      },
      billing: {
        title: 'Escolha como cobrar',
        hint: 'Fatura na matrícula ou manual',
      },
      transferDetails: {
        title: 'Informe os dados para transferência',
        hint: 'Para os alunos saberem como pagar',
      },
    },
    blocked: 'Depois dos passos acima',
  },
  requests: {
    title: 'Solicitações pendentes',
    kinds: {
      order: 'Pedidos',
      withdrawal: 'Livros a entregar',
      payment: 'Pagamentos informados',
    },
    order_one: 'Pedido {{number}} · {{count}} livro',
    order_other: 'Pedido {{number}} · {{count}} livros',
    shortfallReported: 'Falta informada em {{date}}',
    orderStatus: {
      submitted: 'Enviado em {{date}}',
      grouped: 'Agrupado em {{date}}',
      priced: 'Cotado em {{date}}',
      confirmed: 'Confirmado em {{date}}',
    },
    reserved: 'Reservou {{title}}',
    handOver: 'Entregar',
    raisesInvoice: 'Gera fatura de {{amount}}',
    handedOverWithInvoice: '{{name}} está com {{title}}. Fatura de {{amount}} gerada',
    handedOver: '{{name}} está com {{title}}',
    emptyTitle: 'Nada pendente',
    emptyMessage: 'O que depende de você, como livros reservados e pagamentos informados, aparece aqui.',
    reported: '{{amount}} a confirmar',
  },
  activity: {
    title: 'Atividade',
    recent: 'Atividade recente',
    emptyTitle: 'Nenhuma atividade ainda',
    emptyMessage: 'Matrículas, pagamentos e outras mudanças aparecem aqui na hora.',
  },
  search: {
    placeholder: 'Nome, telefone ou fatura',
    promptTitle: 'Encontre o que precisa',
    promptMessage: 'Busque pessoas, turmas, faturas e leads.',
    sections: {
      person: 'Pessoas',
      payer: 'Pagadores',
      class: 'Turmas',
      invoice: 'Faturas',
      lead: 'Leads',
    },
  },
  tasks: {
    title: 'Tarefas de hoje',
    seeAll: 'Ver todas as tarefas',
  },
  atRisk: {
    title: 'Alunos em risco',
    hint: 'Faltas, notas baixas ou dívidas',
  },
  selectedUnit: 'Você está trabalhando em {{name}}',
};
