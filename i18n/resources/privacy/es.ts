import type { privacy as english } from './en';

export const privacy: typeof english = {
  removedName: '(nombre borrado)',
  requests: {
    title: 'Tus datos',
    sent: 'Tu escuela recibió tu solicitud y te contactará.',
    export: {
      title: 'Recibir una copia',
      message: 'Tu escuela te enviará los datos que tiene sobre ti y los menores a tu cargo.',
      action: 'Pedir una copia',
    },
    deletion: {
      title: 'Eliminar mi cuenta y mis datos',
      message:
        'Tu escuela te contactará antes de eliminar nada. Los pagos y las notas se conservan sin tu nombre.',
      action: 'Pedir la eliminación',
    },
  },
  export: {
    action: 'Exportar datos personales',
    hint: 'Todos los registros y documentos, en un archivo ZIP',
  },
  anonymize: {
    action: 'Anonimizar',
    hint: 'Borrar la identidad y conservar los registros financieros',
    title: '¿Anonimizar a {{name}}?',
    message: 'No se puede deshacer.',
    messageWithKept_one: 'No se puede deshacer. El nombre queda en {{count}} texto que no seleccionaste.',
    messageWithKept_other: 'No se puede deshacer. El nombre queda en {{count}} textos que no seleccionaste.',
    balanceTitle: 'Liquida antes la cuenta',
    openAccount: 'Abrir su cuenta',
    submit: 'Borrar datos personales',
    done: 'Datos personales borrados',
  },
  summary: {
    erasedTitle: 'Se borra para siempre',
    erased:
      'El nombre, los contactos, el acceso, los contratos, los mensajes y las tareas. Exporta antes si debes conservar los contratos.',
    guardianErased:
      'El nombre, los contactos, el acceso, los mensajes y los comprobantes. Sus alumnos se conservan, con sus contratos.',
    guardianKept: 'Sus facturas y recibos.',
    guardiansTitle: 'Tutores que también se borran',
    keptTitle: 'Se conserva como {{pseudonym}}',
    kept: 'Facturas, pagos, deudas, asistencia y notas.',
  },
  mentions: {
    title: 'El nombre en otros registros',
    hint: 'Selecciona los que tratan de esta persona o de su tutor. Los demás quedan como están.',
    none: 'Ningún otro registro menciona este nombre.',
    records: '{{recordCount}} registros',
  },
  sources: {
    activity: 'Actividad',
    assessment: 'Evaluación',
    class: 'Grupo',
    credit: 'Crédito de la sede',
    enrolment: 'Matrícula',
    expense: 'Gasto',
    faq: 'Respuesta del asistente',
    holiday: 'Festivo',
    import: 'Importación',
    invoice: 'Factura',
    lead: 'Lead',
    lesson: 'Clase',
    material: 'Historial del libro',
    message: 'Mensaje',
    order: 'Pedido',
    payment: 'Pago',
    person: 'Perfil',
    task: 'Tarea',
  },
};
