import type { settings as english } from './en';

export const settings: typeof english = {
  school: {
    title: 'Escuela',
    profile: 'Perfil de la escuela',
  },
  network: {
    title: 'Red',
    profile: 'Perfil de la central',
  },
  preferences: 'Preferencias',
  account: 'Cuenta',
  appearance: {
    title: 'Apariencia',
    system: 'Igual que el teléfono',
    light: 'Claro',
    dark: 'Oscuro',
  },
  integrations: {
    title: 'Integraciones',
    hint: 'Las activa quien administra el servidor de tu escuela.',
    on: 'Activo',
    off: 'Inactivo',
    mail: {
      title: 'Correo',
      on: 'Envía invitaciones y enlaces de contraseña',
      off: 'Comparte tú los enlaces de invitación y de contraseña',
    },
    whatsApp: {
      title: 'WhatsApp',
      on: 'Envía recordatorios y respuestas',
      off: 'No se envían recordatorios',
      needsNumber: 'Añade el número de la escuela en WhatsApp, arriba',
    },
    languageModel: {
      title: 'Asistente de IA',
      on: 'Responde con tus preguntas frecuentes',
      off: 'Los mensajes recibidos pasan a ser tareas',
    },
    payments: {
      title: 'Pagos en línea',
      on: 'Los alumnos pagan en la app',
      off: 'Los alumnos ven los datos para transferir',
    },
  },
};
