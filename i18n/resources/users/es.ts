import type { users as english } from './en';

export const users: typeof english = {
  password: {
    title: 'Cambiar contraseña',
    current: 'Contraseña actual',
    new: 'Contraseña nueva',
    hint: 'Usa al menos 8 caracteres.',
    otherPhones: 'Aquí sigues conectado. Se cierra la sesión en los demás teléfonos.',
    changed: 'Contraseña cambiada',
  },
  account: 'Cuenta',
  appAccess: 'Acceso a la app',
  invite: 'Invitar',
  inviteSomeone: 'Invitar a alguien',
  inviteNamed: 'Invitar a {{name}}',
  send: 'Enviar invitación',
  enable: 'Activar cuenta',
  rename: 'Cambiar nombre',
  openPerson: 'Abrir su ficha',
  noAccount: 'Aún sin cuenta',
  noAdmin: 'Nadie administra esta sede todavía. Envía una invitación.',
  searchPlaceholder: 'Nombre o correo',
  emailHint: 'Se usa para iniciar sesión. Si ya usa Cognate, escribe ese mismo correo.',
  shareText: '{{unitName}} te invitó a Cognate. Abre este enlace para unirte con {{email}}: {{url}}',
  fields: {
    name: 'Nombre',
    email: 'Correo',
    role: 'Rol',
    school: 'Escuela',
  },
  status: {
    active: 'Con acceso',
    invited: 'Pendiente',
    disabled: 'Sin acceso',
    undelivered: 'Correo fallido',
    expired: 'Caducada',
    declined: 'Rechazada',
  },
  statusHint: {
    declined: 'Rechazó la invitación. Revisa la dirección antes de enviarla de nuevo.',
    invited: 'Aún no ha aceptado. La invitación dura 7 días.',
    undelivered:
      'No se pudo enviar el correo de invitación. Comparte el enlace, o revisa la dirección y reenvíala.',
    disabled: 'No puede iniciar sesión. Sus registros se conservan.',
    expired: 'La invitación caducó antes de que la aceptara. Envíala de nuevo.',
  },
  filters: {
    franchisor: 'Franquiciadores',
    admin: 'Administración',
    secretary: 'Secretaría',
    teacher: 'Profesores',
    student: 'Alumnos',
    guardian: 'Tutores',
  },
  access: {
    franchisor: 'Gestiona todas las sedes, con sus pedidos y crédito.',
    admin: 'Administra toda la escuela, incluidas las finanzas.',
    secretary: 'Atiende la recepción y cobra pagos. No ve ingresos, gastos ni ajustes.',
    teacher: 'Pasa lista y pone notas en sus propios grupos.',
    student: 'Ve sus propias notas, facturas y libros.',
    guardian: 'Ve las notas, facturas y libros de sus hijos.',
  },
  inviteTitle: {
    franchisor: 'Invitar franquiciador',
    admin: 'Invitar administrador',
    secretary: 'Invitar a secretaría',
    teacher: 'Invitar profesor',
    student: 'Invitar alumno',
    guardian: 'Invitar tutor',
  },
  pick: {
    role: '¿A quién vas a invitar?',
    networkHint: 'Para invitar a profesores o alumnos, entra en su sede.',
    unit: '¿De qué sede?',
    teacher: '¿Qué profesor?',
    student: '¿Qué alumno?',
    guardian: '¿Qué tutor?',
  },
  empty: {
    title: 'Aún no hay cuentas aquí',
    message: 'Invita a las personas para que entren desde su teléfono.',
  },
  result: {
    share: 'Compartir el enlace',
    validity:
      'El enlace funciona una vez, durante 7 días. Da acceso a la cuenta, así que envíalo solo a {{name}}.',
    undelivered: {
      title: 'No se pudo enviar el correo',
      message: 'No pudimos escribir a {{email}}. Envía tú el enlace a {{name}}.',
    },
    emailed: {
      title: 'Invitación en camino',
      message: 'La estamos enviando a {{email}}. También puedes compartir el enlace.',
    },
    linkOnly: {
      title: 'Ahora comparte el enlace',
      message: 'El servidor de tu escuela no envía correos, así que envía tú el enlace a {{name}}.',
    },
  },
  resend: {
    title: 'Reenviar invitación',
    notice: 'Se crea un enlace nuevo. El anterior deja de funcionar.',
  },
  disabling: {
    action: 'Desactivar cuenta',
    title: '¿Desactivar la cuenta de {{name}}?',
    message:
      'Su sesión se cierra al instante y no podrá entrar hasta que la actives de nuevo. Sus registros se conservan.',
    ownMessage:
      'Es tu propia cuenta. Tu sesión se cierra al instante y solo un colega podrá activarla de nuevo.',
    confirm: 'Desactivar',
  },
  toasts: {
    enabled: '{{name}} ya puede entrar de nuevo',
    disabled: 'La cuenta de {{name}} está desactivada',
  },
  reset: {
    title: 'Restablece tu contraseña',
    subtitle: 'Te enviaremos un enlace para elegir otra.',
    submit: 'Enviar el enlace',
    back: 'Volver a iniciar sesión',
    sent: {
      title: 'Revisa tu correo',
      message:
        'Si {{email}} tiene una cuenta, el enlace está en camino. Vale por 1 hora. Mira también en spam.',
    },
    noMail: {
      title: 'Consulta a tu escuela',
      message:
        'Tu escuela no envía correos desde Cognate. Pide en secretaría un enlace para elegir una contraseña nueva.',
    },
  },
  email: {
    title: 'Cambiar correo',
    new: 'Correo nuevo',
    effect: 'Se cierra su sesión, y entrará con este correo y la misma contraseña.',
    changed: 'Correo cambiado',
  },
  resetLink: {
    title: 'Restablecer contraseña',
    explanation:
      'Crea un enlace para que elija una contraseña nueva. La actual sigue valiendo hasta que se use el enlace.',
    create: 'Crear enlace',
    ready: 'El enlace está listo. Funciona una vez, durante 1 hora, así que envíalo ahora y solo a {{name}}.',
    shareText:
      '{{unitName}} te envía un enlace para elegir una nueva contraseña de Cognate para {{email}}. Vale por 1 hora: {{url}}',
  },
};
