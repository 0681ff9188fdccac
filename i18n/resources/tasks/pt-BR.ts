import type { tasks as english } from './en';

export const tasks: typeof english = {
  title: 'Tarefas',
  task: 'Tarefa',
  add: 'Adicionar tarefa',
  newTitle: 'Nova tarefa',
  now: 'Agora',
  overdue: 'Atrasada',
  unassigned: 'Qualquer pessoa',
  nothingToDo: 'Nada a fazer',
  filters: {
    open: 'Abertas',
    mine: 'Minhas',
    done: 'Concluídas',
  },
  groups: {
    earlier: 'Anteriores',
    today: 'Hoje',
    later: 'Próximas',
  },
  fields: {
    title: 'O que fazer',
    date: 'Data',
    time: 'Hora',
    assignee: 'Atribuída a',
    note: 'Observação',
  },
  open: {
    lead: 'Ver lead',
    person: 'Ver aluno',
  },
  empty: {
    open: {
      title: 'Tudo em dia',
      message: 'Crie um lembrete para você ou para um colega. Os retornos a leads também aparecem aqui.',
    },
    mine: {
      title: 'Nada para você',
      message: 'As tarefas abertas atribuídas a você aparecem aqui.',
    },
    done: {
      title: 'Nenhuma tarefa concluída',
      message: 'Marque uma tarefa e ela vem para cá.',
    },
  },
  deletion: {
    action: 'Excluir tarefa',
    title: 'Excluir esta tarefa?',
    message: 'Ela será removida para todos. Não é possível desfazer.',
  },
  toasts: {
    created: 'Tarefa adicionada',
    completed: 'Tarefa concluída',
    reopened: 'Tarefa reaberta',
    deleted: 'Tarefa excluída',
  },
  markDone: 'Marcar como concluída',
};
