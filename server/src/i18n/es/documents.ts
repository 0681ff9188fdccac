import type { documents as english } from '../en/documents.js';

export const documents: typeof english = {
  blockedContract: {
    title: 'Completar el contrato de {{studentName}}',
    missingFields: 'Faltan',
    templateTooComplex:
      'La plantilla predeterminada es demasiado compleja. Reemplaza su archivo y genera el contrato.',
    unknownTags: 'Campos desconocidos en la plantilla',
    fields: {
      student: {
        docId: 'documento del alumno',
        birthDate: 'fecha de nacimiento',
        phone: 'teléfono del alumno',
        email: 'correo del alumno',
        address: 'dirección del alumno',
        guardianName: 'tutor',
      },
      payer: {
        docId: 'documento del pagador',
        phone: 'teléfono del pagador',
        email: 'correo del pagador',
      },
      unit: {
        legalName: 'razón social',
        taxId: 'identificación fiscal',
        address: 'dirección de la escuela',
        phone: 'teléfono de la escuela',
      },
      class: {
        room: 'aula',
        schedule: 'horario del grupo',
      },
      enrolment: {
        total: 'precio del curso',
        installmentCount: 'n.º de cuotas',
      },
      installments: 'factura del curso',
    },
  },
  starter: {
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
