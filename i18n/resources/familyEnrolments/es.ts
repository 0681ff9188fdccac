import type { familyEnrolments as english } from './en';

export const familyEnrolments: typeof english = {
  title: 'Matricular familia',
  step: 'Paso {{number}} de {{stepCount}}',
  steps: {
    members: 'Personas',
    classes: 'Grupos',
    review: 'Revisión',
  },
  existing: 'Ya tiene ficha',
  adults: {
    title: 'Adultos',
    payerName: 'Adulto que paga',
    name: 'Nombre del adulto',
    pays: 'Paga',
    add: 'Añadir un adulto',
    choose: 'Elegir un tutor',
    none: 'Sin un adulto aquí, el alumno es el contacto y mantiene su propio pagador.',
    required: 'Añade al adulto que paga por estos alumnos.',
  },
  learners: {
    title: 'Alumnos',
    name: 'Nombre del alumno',
    add: 'Añadir un alumno',
    choose: 'Elegir un alumno',
    statedAge: 'Edad indicada en el contacto: {{age}}.',
  },
  classes: {
    seats_one: '{{count}} plaza',
    seats_other: '{{count}} plazas',
    all: 'Todos los grupos',
    change: 'Cambiar',
    terms: 'Inicio y precio',
    none: 'Ningún grupo tiene plazas libres.',
    noneAtLevel: 'Ningún grupo {{level}} tiene plazas. Estos son de otros niveles.',
    full: 'Este grupo no tiene plazas. Elige otro o usa la lista de espera del grupo.',
  },
  review: {
    edit: 'Editar a {{name}}',
    noPrice: 'El grupo no tiene precio',
    contact: 'Contacto',
    invite: 'Invitar a la aplicación',
    whatsApp: 'Acepta mensajes de WhatsApp',
    no_email: 'Sin correo, no recibe invitación a la aplicación',
    has_account: 'Ya tiene cuenta',
    later: 'Después, {{amount}} en cuotas: {{period}}',
    autoCollectOff:
      'El cobro automático está desactivado, así que el curso no se factura ahora. Crea las facturas en Finanzas.',
  },
  result: {
    title_one: '{{count}} alumno matriculado',
    title_other: '{{count}} alumnos matriculados',
    contract: {
      generated: 'El contrato espera aceptación',
      blocked: 'El contrato necesita más datos: mira Tareas',
    },
    receipt: 'Recibo {{number}}',
    invitationSent: 'Invitación enviada por correo',
    shareInvitation: 'Compartir la invitación',
  },
};
