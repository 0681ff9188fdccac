import type { documents as english } from '../en/documents.js';

export const documents: typeof english = {
  blockedContract: {
    title: 'Concluir o contrato de {{studentName}}',
    missingFields: 'Faltam',
    templateTooComplex:
      'O modelo padrão é complexo demais para preencher. Substitua o arquivo e gere o contrato.',
    unknownTags: 'Campos desconhecidos no modelo',
    fields: {
      student: {
        docId: 'documento do aluno',
        birthDate: 'data de nascimento',
        phone: 'telefone do aluno',
        email: 'e-mail do aluno',
        address: 'endereço do aluno',
        guardianName: 'responsável',
      },
      payer: {
        docId: 'documento do pagador',
        phone: 'telefone do pagador',
        email: 'e-mail do pagador',
      },
      unit: {
        legalName: 'razão social',
        taxId: 'CNPJ da escola',
        address: 'endereço da escola',
        phone: 'telefone da escola',
      },
      class: {
        room: 'sala',
        schedule: 'horário da turma',
      },
      enrolment: {
        total: 'valor do curso',
        installmentCount: 'nº de parcelas',
      },
      installments: 'fatura do curso',
    },
  },
  starter: {
    title: 'Contrato de matrícula',
    openingClauses: [
      {
        heading: '1. Partes',
        text: '{{unit.name}} (a escola) e {{payer.fullName}}, documento {{payer.docId}} (contratante), acordam a matrícula de {{student.fullName}} (estudante).',
      },
      {
        heading: '2. Curso',
        text: 'A matrícula é na turma {{class.name}}, nível {{class.level}}, de {{enrolment.startDate}} a {{enrolment.endDate}}. Horário das aulas: {{class.schedule}}.',
      },
      {
        heading: '3. Valor',
        text: 'O valor do curso é {{enrolment.total}}, pago conforme a tabela. O material didático é cobrado à parte.',
      },
    ],
    columnHeadings: ['Parcela', 'Vencimento', 'Valor'],
    closingClauses: [
      {
        heading: '4. Frequência e certificado',
        text: 'Recebe o certificado quem atingir a frequência e a nota mínimas da escola.',
      },
      {
        heading: '5. Cancelamento',
        text: 'Qualquer das partes pode encerrar este contrato por aviso escrito. As parcelas vencidas antes do aviso continuam devidas.',
      },
      {
        heading: '6. Dados pessoais',
        text: 'A escola usa os dados deste contrato apenas para ensino, cobrança e contato.',
      },
    ],
  },
};
