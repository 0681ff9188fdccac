import type { spreadsheets as english } from './en';

export const spreadsheets: typeof english = {
  columns: {
    title: 'O que há em cada coluna',
    numbered: 'Coluna {{number}}',
    ignored: 'Não importar',
    empty: 'Vazia',
    hasHeader: 'A primeira linha tem os nomes das colunas',
  },
  question: {
    title: 'O que significa {{example}}?',
    hint: 'Sua resposta vale para toda a coluna “{{field}}”.',
  },
  formats: {
    dayFirst: 'Dia e depois mês',
    monthFirst: 'Mês e depois dia',
    comma: 'Decimais após a vírgula',
    point: 'Decimais após o ponto',
  },
};
