import type { selfService as english } from '../en/selfService.js';

export const selfService: typeof english = {
  referredToStaff: 'Não consigo fazer isso por aqui. Alguém da escola vai responder em breve.',
  menu: {
    greeting:
      'Olá! Aqui é da escola {{unitName}}. Escolha uma opção, ou escreva sua mensagem e alguém da escola vai responder.',
    button: 'Opções',
    topics: {
      balance: 'O que tenho a pagar',
      lessons: 'Próximas aulas',
      receipt: 'Último recibo',
      absence: 'Avisar uma falta',
    },
  },
  balance: {
    due: 'A pagar por {{names}}: {{amount}}. Próximo vencimento: {{date}}.',
    overdue: 'A pagar hoje por {{names}}: {{amount}}. Em atraso: {{overdueAmount}}, desde {{date}}.',
    nothingDue: 'Você não tem nada a pagar por {{names}}.',
    reported: 'Você já avisou esta transferência, e a escola vai confirmá-la.',
    pix: 'O Pix Copia e Cola vai em outra mensagem. Cole no app do seu banco e depois mande o comprovante por aqui.',
    payAtSchool: 'Você pode pagar na secretaria da escola.',
  },
  receipt: {
    none: 'Você ainda não tem recibos.',
    summary: 'Recibo {{number}}: {{amount}}, recebido em {{date}} ({{method}}).',
    line: '• {{studentName}} · {{description}}, {{installmentNumber}} de {{installmentCount}}: {{amount}}',
  },
  lessons: {
    title: 'Próximas aulas:',
    none: 'Não há próximas aulas marcadas.',
    cancelled: 'cancelada',
    privateLesson: 'Aula particular',
    absenceReported: 'falta avisada',
  },
  absence: {
    question: 'Em qual aula será a falta?',
    lessonButton: 'Escolher a aula',
    reported:
      'Anotado: {{studentName}} vai faltar à aula de {{className}} em {{time}}. O professor verá o aviso. Você pode informar o motivo ou desfazer.',
    reasonButton: 'Motivo ou desfazer',
    reasons: {
      sick: 'Doença',
      travel: 'Viagem',
      school: 'Escola ou trabalho',
      other: 'Outro motivo',
    },
    reasonSaved: 'Obrigado! O professor verá o motivo.',
    withdraw: 'Não vai mais faltar',
    cancellationRequested:
      'Anotado: pedimos ao professor para cancelar a aula particular de {{studentName}} em {{time}}. Com menos de {{noticeHours}} h de antecedência, as horas são descontadas. Você pode informar o motivo ou desfazer.',
    cancellationWithdrawn: 'Desfeito. Esperamos {{studentName}} na aula particular em {{time}}.',
    withdrawn: 'Desfeito. Esperamos {{studentName}} na aula de {{className}} em {{time}}.',
  },
};
