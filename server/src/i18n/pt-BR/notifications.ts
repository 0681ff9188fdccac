export const notifications = {
  topics: {
    schedule: 'Aulas canceladas e remarcadas',
    substitute: 'Professores substitutos',
    absence: 'Faltas',
    private_lessons: 'Aulas particulares: reservas e pedidos',
    seats: 'Vagas e rematrículas',
    trial: 'Aulas experimentais',
    contract: 'Lembretes de contrato',
    announcement: 'Comunicados',
  },
  kinds: {
    absence: {
      title: 'Falta: {{students}}',
      body: 'Sentimos a falta de {{students}} na aula {{lessonQualifier}} de {{date}}, às {{start}}.',
    },
    announcement: {
      title: '{{title}}',
      body: '{{text}}',
      copyBody: 'Temos um novo comunicado, “{{title}}”, que diz:\n\n{{text}}',
    },
    certificate: {
      title: 'Certificado de {{students}}',
      body: '{{documentName}}',
    },
    class_teacher_changed: {
      title: 'Troca de professor em {{className}}',
      body: '{{teacherName}} agora dá as aulas de {{className}}.',
    },
    class_transferred: {
      title: 'Nova turma de {{students}}',
      body: 'A mudança de {{previousClassName}} para {{className}} vale a partir de {{date}}.',
    },
    contract_reminder: {
      title: 'Seu contrato está aguardando',
      body: 'O contrato de {{studentName}} ainda não foi aceito.',
      copyBody:
        'O contrato de {{studentName}} ainda não foi aceito. Você pode ler e aceitar em {{url}} durante a próxima semana.',
    },
    contract_to_accept: {
      title: 'Contrato para aceitar',
      body: '{{documentName}} · {{studentName}}',
    },
    grade: {
      title: 'Nova nota de {{students}}',
      body: '{{title}} · {{className}}',
    },
    holiday: {
      title: 'Sem aulas: {{holidayName}}',
      body: 'Não haverá aulas em {{period}}. Motivo: {{holidayName}}.',
    },
    holiday_removed: {
      title: 'As aulas estão mantidas',
      body: 'As aulas de {{period}} vão acontecer normalmente.',
    },
    homework: {
      title: 'Lição de casa de {{students}}',
      body: '{{className}} · {{text}}',
    },
    homework_comment: {
      title: 'Um comentário para {{students}}',
      body: 'A lição de casa de {{className}} recebeu um comentário.',
    },
    lesson_added: {
      title: 'Aula extra de {{className}}',
      body: 'Haverá uma aula extra {{lessonQualifier}} em {{date}}, às {{start}}.',
    },
    lesson_assigned: {
      title: 'Você vai substituir em {{className}}',
      body: 'Você dará a aula {{lessonQualifier}} de {{date}}, às {{start}}.',
    },
    lesson_cancelled: {
      title: 'Aula cancelada',
      body: 'A aula {{lessonQualifier}} de {{date}}, às {{start}}, foi cancelada.',
    },
    lesson_moved: {
      title: 'Aula remarcada',
      body: 'A aula {{lessonQualifier}} de {{previousDate}} tem novo horário: {{date}}, das {{start}} às {{end}}.',
    },
    lesson_replaced: {
      title: 'Aula cancelada',
      body: 'A aula {{lessonQualifier}} de {{date}}, às {{start}}, foi cancelada. A reposição será em {{replacementDate}}, às {{replacementStart}}.',
    },
    room_changed: {
      title: 'Troca de sala',
      body: 'A aula {{lessonQualifier}} de {{date}}, às {{start}}, será em outra sala: {{room}}.',
    },
    lesson_restored: {
      title: 'A aula está mantida',
      body: 'A aula {{lessonQualifier}} de {{date}}, às {{start}}, vai acontecer normalmente.',
    },
    pay_approved: {
      title: 'Seu demonstrativo está pronto',
      body: 'Foi aprovado o valor de {{amount}} referente a {{month}}.',
    },
    pay_query_answered: {
      title: 'Sua dúvida foi respondida',
      body: 'A escola respondeu à sua dúvida sobre o pagamento de {{month}}.',
    },
    book_requested: {
      title: '{{className}} pediu uma aula',
      body: '{{className}} gostaria de uma aula particular em {{date}}, às {{start}}. Confirme ou recuse no app.',
    },
    cancel_requested: {
      title: '{{className}} pediu para cancelar',
      body: '{{className}} pediu para cancelar a aula particular de {{date}}, às {{start}}. Confirme no app.',
    },
    move_requested: {
      title: '{{className}} pediu para remarcar',
      body: '{{className}} gostaria de passar a aula particular de {{previousDate}} para {{date}}, às {{start}}. Confirme ou recuse no app.',
    },
    private_lesson_booked: {
      title: 'Aula particular marcada',
      body: 'A aula particular de {{className}} com {{teacherName}} está marcada para {{date}}, às {{start}}.',
    },
    private_lessons_booked: {
      title: 'Aulas semanais marcadas',
      body: 'As aulas particulares de {{className}} com {{teacherName}} estão marcadas toda semana às {{start}}, de {{date}} até {{lastDate}}.',
    },
    private_lessons_cancelled: {
      title: 'Aulas particulares canceladas',
      body: 'As aulas particulares marcadas para {{className}} foram canceladas a partir de {{date}}.',
    },
    request_declined: {
      title: 'Pedido recusado',
      body: 'Não pudemos aceitar seu pedido sobre a aula particular de {{className}} em {{date}}, às {{start}}. Escolha outro horário no app ou fale com a escola.',
    },
    make_up_booked: {
      title: 'Reposição marcada',
      body: 'A reposição de {{students}} será em {{className}}, em {{date}}, às {{start}}.',
    },
    make_up_cancelled: {
      title: 'Reposição cancelada',
      body: 'A aula de {{date}} às {{start}}, marcada como reposição de {{students}}, foi cancelada. Escolha outra no app ou fale com a escola.',
    },
    make_up_moved: {
      title: 'Reposição atualizada',
      body: 'A aula de reposição de {{students}} agora será em {{date}} às {{start}}.',
    },
    progress_report: {
      title: 'Relatório de progresso de {{students}}',
      body: 'Veja como foi o período em {{className}}.',
    },
    payment_declined: {
      title: 'Não encontramos seu pagamento',
      body: 'A transferência de {{amount}} que você informou não chegou. Confira com seu banco ou escreva para nós.',
    },
    receipt: {
      title: 'Pagamento recebido',
      body: 'Recebemos {{amount}}. Seu recibo é o nº {{number}}.',
    },
    renewal_offered: {
      title: 'Rematrícula de {{students}}',
      body: 'Reservamos uma vaga para {{students}} em {{className}} até {{date}}. Veja o valor e responda no app, ou avise a escola.',
    },
    schedule_changed: {
      title: 'Novo horário de {{className}}',
      body: 'Os dias ou horários de {{className}} mudaram. A próxima aula será em {{date}}, às {{start}}.',
    },
    seat_held: {
      title: 'Abriu uma vaga em {{className}}',
      body: 'Reservamos uma vaga para {{students}} em {{className}} até {{date}} às {{time}}. Responda no app ou avise a escola.',
    },
    seat_withdrawn: {
      title: 'Reserva de vaga cancelada',
      body: 'A vaga que estava reservada em {{className}} não está mais disponível. Pedimos desculpas pela mudança.',
    },
    student_moved: {
      title: 'Transferência de {{students}} para {{toUnitName}}',
      body: '{{toUnitName}} aceitou a transferência e já tem o cadastro e o histórico. As faturas e os recibos anteriores ficam nesta escola.',
    },
    trial_cancelled: {
      title: 'Aula experimental cancelada',
      body: 'A aula experimental de {{name}} em {{date}}, às {{start}}, foi cancelada. Vamos entrar em contato para combinar outro dia.',
    },
    trial_moved: {
      title: 'Aula experimental atualizada',
      body: 'A aula experimental de {{name}} agora é em {{date}}, às {{start}}.',
    },
    trial_reminder: {
      title: 'Sua aula experimental',
      body: 'Esperamos {{name}} na aula experimental de {{date}}, às {{start}}.',
    },
    substitute: {
      title: 'Troca de professor',
      body: '{{teacherName}} dará a aula {{lessonQualifier}} de {{date}}, às {{start}}.',
    },
  },
  lessonQualifier: { class: 'de {{className}}', private: 'particular' },
  scoreTitle: '{{students}} tirou {{score}}',
  copy: {
    greeting: 'Olá, {{recipientName}},',
    whatsAppIntroduction: 'Olá, {{recipientName}}, este é um aviso da sua escola, {{unitName}}.',
    whatsAppFooter: 'Se tiver alguma dúvida, é só responder aqui.',
    attachment: 'O anexo está no aplicativo.',
    mailFooter:
      'Para não receber mais estes e-mails, abra Notificações nas configurações do aplicativo ou avise a escola.',
  },
};
