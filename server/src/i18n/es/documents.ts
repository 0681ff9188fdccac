import type { documents as english } from '../en/documents.js';

export const documents: typeof english = {
  blockedContract: {
    title: 'Completar el contrato de {{studentName}}',
    missingFields: 'Faltan',
    templateTooComplex:
      'La plantilla predeterminada es demasiado compleja. Reemplaza su archivo y genera el contrato.',
    unknownTags:
      'La plantilla tiene campos que no se pueden completar. Ábrela en Documentos para corregirlos.',
    otherField: 'otros datos',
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
  linkMessage:
    '¡Hola! Aquí tienes el contrato de {{studentName}} con {{unitName}}. Puedes leerlo y aceptarlo en tu teléfono. El enlace es solo para ti y vale por {{dayCount}} días: {{url}}',
  terms: {
    course: 'Curso',
    dates: 'Fechas',
    lessons: 'Clases',
    tuition: 'Precio',
    payer: 'Pagador',
  },
  page: {
    fullName: 'Tu nombre completo',
    agreement: 'Tengo 18 años o más, he leído este contrato y lo acepto.',
    accept: 'Aceptar',
    recordNotice: 'Registramos tu nombre, la hora y tu dirección IP.',
    invalidForm: 'Escribe tu nombre completo y marca la casilla.',
    acceptedTitle: 'Contrato aceptado',
    downloadRecord: 'Descargar la constancia',
    downloadContract: 'Descargar el contrato',
    expiredTitle: 'Este enlace ya no funciona',
    expiredMessage: 'Caducó o el contrato cambió. Pide un enlace nuevo a la escuela.',
  },
  record: {
    title: 'Constancia de aceptación',
    student: 'Estudiante',
    acceptance: 'Aceptación',
    acceptedBy: 'Aceptado por',
    acceptedAt: 'Fecha y hora',
    method: 'Forma',
    methods: {
      portal: 'En la aplicación, con su cuenta',
      link: 'Por enlace privado',
      desk: 'En persona, en el teléfono de la escuela',
      paper: 'Copia firmada en papel',
    },
    account: 'Cuenta',
    staffMember: 'Atendido por',
    ipAddress: 'Dirección IP',
    file: 'El archivo aceptado',
    hashNote:
      'El código SHA-256 identifica el archivo exacto. Cualquier cambio en el archivo da otro código.',
    statusNotes: {
      void: 'Este contrato fue anulado después.',
      superseded: 'Este contrato fue reemplazado después.',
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
        text: 'Cualquiera de las partes puede terminar este contrato mediante aviso escrito, incluido un mensaje a la escuela. El curso se debe hasta el último día de la matrícula, con el cargo de cancelación que la escuela haya informado antes de la aceptación. Lo pagado de más se devuelve o queda como saldo a favor. Quien aceptó fuera de la escuela conserva su derecho legal de desistimiento.',
      },
      {
        heading: '6. Datos personales',
        text: 'La escuela usa los datos de este contrato solo para la enseñanza, el cobro y el contacto.',
      },
      {
        heading: '7. Datos de menores',
        text: 'Si el estudiante es menor de 18 años, su padre, madre o tutor legal consiente que la escuela conserve sus datos, asistencia, notas y trabajos, solo para su educación y en su interés superior. Puede pedir verlos, corregirlos o borrarlos en cualquier momento.',
      },
      {
        heading: '8. Mensajes por WhatsApp',
        text: 'El contratante acepta recibir por WhatsApp mensajes sobre clases y pagos, y puede detenerlos en cualquier momento respondiendo STOP o avisando a la escuela.',
      },
      {
        heading: '9. Aceptación electrónica',
        text: 'Las partes acuerdan que aceptar este contrato en la aplicación de la escuela, por enlace privado o en el teléfono de la escuela equivale a firmarlo. La escuela registra el nombre, la hora, la dirección IP y el código SHA-256 del archivo, y ambas partes pueden descargar esa constancia.',
      },
    ],
  },
};
