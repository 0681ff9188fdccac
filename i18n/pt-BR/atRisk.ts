import type { atRisk as english } from '../en/atRisk';

export const atRisk: typeof english = {
  title: 'Alunos em risco',
  explanation:
    'Estes alunos podem estar prestes a sair. Fale com a família no WhatsApp ou toque em + para criar uma tarefa.',
  reasons: {
    absence_streak: '{{value}} faltas seguidas',
    low_attendance: 'Frequência baixa: {{value}}',
    low_grade: 'Nota baixa: {{value}}',
    overdue: 'Fatura: {{value}} dias de atraso',
  },
  openWhatsApp: 'Falar com {{name}} no WhatsApp',
  createTask: 'Criar tarefa para {{name}}',
  openTask: 'Ver a tarefa aberta de {{name}}',
  taskTitle: 'Entrar em contato com {{name}}',
  taskCreated: 'Tarefa criada',
  emptyTitle: 'Ninguém em risco',
  emptyMessage:
    'Alunos aparecem aqui após três faltas seguidas, frequência ou nota baixa, ou mais de 30 dias de atraso.',
};
