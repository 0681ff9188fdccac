import type { privacy as english } from '../en/privacy.js';

export const privacy: typeof english = {
  pseudonym: 'Anónimo {{code}}',
  requests: {
    export: {
      title: 'Enviar a {{name}} una copia de sus datos',
      note: 'Lo pidió en la aplicación. Abre su ficha, o la de cada hijo, y elige «Exportar datos personales».',
    },
    deletion: {
      title: '{{name}} pide eliminar su cuenta y sus datos',
      note: 'Lo pidió en la aplicación. Liquida lo pendiente, archiva la ficha y luego anonimízala.',
    },
  },
};
