import type { people as english } from './en';

export const people: typeof english = {
  title: 'Personas',
  tabs: {
    student: 'Alumnos',
    teacher: 'Profesores',
  },
  kind: {
    student: 'Alumno',
    teacher: 'Profesor',
  },
  add: {
    student: 'Añadir alumno',
    teacher: 'Añadir profesor',
  },
  newTitle: {
    student: 'Nuevo alumno',
    teacher: 'Nuevo profesor',
  },
  editTitle: {
    student: 'Editar alumno',
    teacher: 'Editar profesor',
  },
  searchPlaceholder: 'Nombre, teléfono o doc.',
  filter: 'Filtrar por estado',
  status: {
    all: 'Todos',
    active: 'Activo',
    paused: 'En pausa',
    left: 'De baja',
    archived: 'Archivado',
  },
  overdue: 'Con atraso',
  noClasses: {
    student: 'Sin matrícula',
    teacher: 'Sin grupos',
  },
  empty: {
    student: {
      title: 'Aún no hay alumnos',
      message: 'Para empezar basta el nombre. El resto puede esperar.',
    },
    teacher: {
      title: 'Aún no hay profesores',
      message: 'Añade a tus profesores y luego asígnales grupos.',
    },
  },
  fields: {
    fullName: 'Nombre completo',
    docId: 'Documento',
    birthDate: 'Fecha de nacimiento',
    phone: 'Teléfono',
    email: 'Correo',
    address: 'Dirección',
    status: 'Estado',
    notes: 'Observaciones',
    whatsappOptOut: 'No enviar WhatsApp al alumno',
  },
  moreDetails: 'Más detalles',
  notesHint: 'Solo las ve la secretaría.',
  optedOut: 'No quiere recibir',
  guardian: {
    title: 'Tutor',
    summary: 'Tutor: {{name}}',
    name: 'Nombre del tutor',
    phone: 'Teléfono del tutor',
    email: 'Correo del tutor',
    docId: 'Documento del tutor',
    whatsappOptOut: 'No enviar WhatsApp al tutor',
    hint: 'Opcional. El tutor firma los contratos y recibe los avisos.',
    linkedHint: 'Los cambios se aplican a todos los alumnos de este tutor.',
    choose: 'Elegir existente',
    unlink: 'Quitar',
    emptyTitle: 'Aún no hay tutores',
    emptyMessage: 'Escribe los datos en el formulario. Luego los hermanos podrán compartirlos.',
  },
  age: '{{age}} años',
  call: 'Llamar a {{name}}',
  openWhatsApp: 'Escribir a {{name}} por WhatsApp',
  archivedNotice: 'Archivado. Los registros se conservan.',
  restore: 'Restaurar',
  deletion: {
    action: 'Eliminar o archivar',
    title: '¿Eliminar a {{name}}?',
    message:
      'Quien tenga grupos, facturas, documentos o libros se archiva y se puede restaurar. En otro caso, no se puede deshacer.',
  },
  toasts: {
    created: 'Ficha de {{name}} creada',
    deleted: 'Ficha de {{name}} eliminada',
    archived: 'Ficha de {{name}} archivada',
    restored: 'Ficha de {{name}} restaurada',
  },
  sections: {
    enrolment: 'Matrícula',
    attendance: 'Asistencia',
    grades: 'Notas',
    transcript: 'Historial',
    finance: 'Finanzas',
    materials: 'Materiales',
    documents: 'Documentos',
    profile: 'Ficha',
  },
  importStudents: 'Importar de una hoja de cálculo',
  anonymizedNotice: 'Anonimizado. Solo quedan los registros de dinero, la asistencia y las notas.',
  departure: {
    title: '¿Archivar a {{name}}?',
    confirm: 'Archivar',
    student_one:
      'La matrícula en {{classNames}} termina hoy y la plaza queda libre. La asistencia y las notas se conservan, y las facturas sin pagar siguen pendientes.',
    student_other:
      'Las matrículas en {{classNames}} terminan hoy y las plazas quedan libres. La asistencia y las notas se conservan, y las facturas sin pagar siguen pendientes.',
    teacher_one: 'Ya no podrá iniciar sesión, así que {{classNames}} necesitará otro profesor.',
    teacher_other:
      'Ya no podrá iniciar sesión, así que estos grupos necesitarán otro profesor: {{classNames}}.',
    teacherLeft: 'Ya no podrá iniciar sesión. Asigna sus grupos actuales a otro profesor.',
  },
  shortFormHint: 'Puedes completar los demás datos después, en Personas.',
};
