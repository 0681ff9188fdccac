import type { spreadsheets as english } from './en';

export const spreadsheets: typeof english = {
  columns: {
    title: 'Qué contiene cada columna',
    numbered: 'Columna {{number}}',
    ignored: 'No importar',
    empty: 'Vacía',
    hasHeader: 'La primera fila tiene los nombres de las columnas',
  },
  question: {
    title: '¿Qué significa {{example}}?',
    hint: 'Tu respuesta vale para toda la columna «{{field}}».',
  },
  formats: {
    dayFirst: 'Día y luego mes',
    monthFirst: 'Mes y luego día',
    comma: 'Decimales tras la coma',
    point: 'Decimales tras el punto',
  },
};
