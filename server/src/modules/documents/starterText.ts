import type { Translations } from '../../values/language.js';

interface Clause {
  heading: string;
  text: string;
}

export interface StarterText {
  title: string;
  /** The installment table follows these clauses. */
  openingClauses: Clause[];
  columnHeadings: string[];
  closingClauses: Clause[];
}

export const starterTexts: Translations<StarterText> = {
  en: {
    title: 'Enrolment contract',
    openingClauses: [
      {
        heading: '1. Parties',
        text: '{{unit.name}} (the school) and {{payer.fullName}}, ID {{payer.docId}} (the payer), agree to the enrolment of {{student.fullName}} (the student).',
      },
      {
        heading: '2. Course',
        text: 'The student joins {{class.name}}, level {{class.level}}, from {{enrolment.startDate}} to {{enrolment.endDate}}. Lessons are on {{class.schedule}}.',
      },
      {
        heading: '3. Tuition',
        text: 'Tuition is {{enrolment.total}}, payable as follows. Books are charged separately.',
      },
    ],
    columnHeadings: ['Installment', 'Due date', 'Amount'],
    closingClauses: [
      {
        heading: '4. Attendance and certificate',
        text: "A student who meets the school's minimum attendance and passing grade receives a certificate.",
      },
      {
        heading: '5. Cancellation',
        text: 'Either party may end this contract by written notice. Installments due before the notice remain payable.',
      },
      {
        heading: '6. Personal data',
        text: 'The school uses the data in this contract only to teach, bill and contact the student and the payer.',
      },
    ],
  },
  'pt-BR': {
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
  es: {
    title: 'Contrato de matrícula',
    openingClauses: [
      {
        heading: '1. Partes',
        text: '{{unit.name}} (la escuela) y {{payer.fullName}}, con documento {{payer.docId}} (contratante), acuerdan la matrícula de {{student.fullName}} (estudiante).',
      },
      {
        heading: '2. Curso',
        text: 'La matrícula es en el grupo {{class.name}}, nivel {{class.level}}, del {{enrolment.startDate}} al {{enrolment.endDate}}. Horario de clases: {{class.schedule}}.',
      },
      {
        heading: '3. Precio',
        text: 'El precio del curso es {{enrolment.total}} y se paga según la tabla. Los libros se cobran aparte.',
      },
    ],
    columnHeadings: ['Cuota', 'Vencimiento', 'Importe'],
    closingClauses: [
      {
        heading: '4. Asistencia y certificado',
        text: 'Recibe el certificado quien alcance la asistencia y la nota mínimas de la escuela.',
      },
      {
        heading: '5. Cancelación',
        text: 'Cualquiera de las partes puede terminar este contrato mediante aviso escrito. Las cuotas vencidas antes del aviso siguen siendo exigibles.',
      },
      {
        heading: '6. Datos personales',
        text: 'La escuela usa los datos de este contrato solo para la enseñanza, el cobro y el contacto.',
      },
    ],
  },
};
