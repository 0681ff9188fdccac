import type { units as english } from './en';

export const units: typeof english = {
  unit: 'Sede',
  add: 'Añadir sede',
  newTitle: 'Nueva sede',
  editTitle: 'Editar perfil',
  created: 'Se añadió {{name}}. Ahora invita a su administración.',
  open: 'Trabajar en esta sede',
  credit: 'Crédito',
  searchPlaceholder: 'Nombre de la sede',
  studentCount_one: '{{count}} alumno activo',
  studentCount_other: '{{count}} alumnos activos',
  studentCount_zero: 'Sin alumnos activos',
  empty: {
    title: 'Aún no hay sedes',
    message: 'Añade cada escuela de tu red e invita a su administración.',
  },
  sections: {
    profile: 'Perfil',
    documents: 'En contratos y recibos',
  },
  fields: {
    name: 'Nombre',
    country: 'País',
    timeZone: 'Zona horaria',
    currency: 'Moneda',
    language: 'Idioma',
    legalName: 'Razón social',
    taxId: 'Identificación fiscal',
    address: 'Dirección',
    phone: 'Teléfono',
  },
  hints: {
    currency: 'No se puede cambiar después de registrar un precio o un importe.',
    currencyLocked: 'Bloqueada, porque ya hay importes registrados en ella.',
    language: 'Se usa en documentos, mensajes e invitaciones.',
  },
};
