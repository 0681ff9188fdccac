import type { units as english } from './en';

export const units: typeof english = {
  unit: 'Unidade',
  add: 'Adicionar unidade',
  newTitle: 'Nova unidade',
  editTitle: 'Editar perfil',
  created: '{{name}} foi adicionada. Agora convide a administração.',
  open: 'Trabalhar nesta unidade',
  credit: 'Crédito',
  searchPlaceholder: 'Nome da unidade',
  studentCount_one: '{{count}} aluno ativo',
  studentCount_other: '{{count}} alunos ativos',
  studentCount_zero: 'Nenhum aluno ativo',
  empty: {
    title: 'Nenhuma unidade ainda',
    message: 'Adicione cada escola da rede e convide a administração dela.',
  },
  sections: {
    profile: 'Perfil',
    documents: 'Em contratos e recibos',
  },
  fields: {
    name: 'Nome',
    country: 'País',
    timeZone: 'Fuso horário',
    currency: 'Moeda',
    language: 'Idioma',
    legalName: 'Razão social',
    taxId: 'CNPJ ou ID fiscal',
    address: 'Endereço',
    phone: 'Telefone',
  },
  hints: {
    currency: 'Não pode mudar depois que um preço ou valor for registrado.',
    currencyLocked: 'Bloqueada, pois já há valores registrados nela.',
    language: 'Usado em documentos, mensagens e convites.',
  },
};
