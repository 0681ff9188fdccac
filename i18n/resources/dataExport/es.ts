import type { dataExport as english } from './en';

export const dataExport: typeof english = {
  title: 'Exportar datos',
  summary: 'Listas para Excel, o todo en un archivo',
  everything: {
    title: 'Tus datos son tuyos',
    message:
      'Obtén un archivo ZIP con un CSV de cada tabla y todos los documentos y fotos. No contiene contraseñas. Cada exportación queda registrada.',
    start: 'Exportar todo',
    failed: 'La última exportación no terminó. Inténtalo de nuevo.',
  },
  running: {
    title: 'Preparando tu archivo',
    message: 'Puedes salir de esta pantalla. El archivo estará aquí cuando esté listo.',
    progress: 'Progreso',
  },
  ready: {
    title: 'Tu archivo está listo',
    message: 'Contiene datos personales de alumnos y familias. Guárdalo en un lugar seguro.',
    createdAt: 'Solicitado',
    expiresAt: 'Disponible hasta',
    download: 'Descargar ({{size}} MB)',
    startAgain: 'Exportar de nuevo',
  },
  lists: {
    title: 'Listas para Excel',
    export: 'Exportar',
    exportToExcel: 'Exportar a Excel',
    exportClassList: 'Exportar la lista del grupo',
    people: 'Personas',
    peopleSummary: 'Alumnos, responsables y profesores',
    classLists: 'Listas de grupo',
    classListsSummary: 'Cada grupo abierto, con contactos',
    delinquency: 'Pagos vencidos',
    delinquencySummary: 'Quién debe cuánto y desde cuándo',
  },
};
