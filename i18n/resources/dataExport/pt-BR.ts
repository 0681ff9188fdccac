import type { dataExport as english } from './en';

export const dataExport: typeof english = {
  title: 'Exportar dados',
  summary: 'Listas para Excel, ou tudo em um arquivo',
  everything: {
    title: 'Os dados são seus',
    message:
      'Receba um arquivo ZIP com um CSV de cada tabela e todos os documentos e fotos. Ele não contém senhas. Cada exportação fica registrada.',
    start: 'Exportar tudo',
    failed: 'A última exportação não terminou. Tente de novo.',
  },
  running: {
    title: 'Preparando seu arquivo',
    message: 'Você pode sair desta tela. O arquivo estará aqui quando ficar pronto.',
    progress: 'Progresso',
  },
  ready: {
    title: 'Seu arquivo está pronto',
    message: 'Ele contém dados pessoais de alunos e famílias. Guarde-o em um lugar seguro.',
    createdAt: 'Solicitado em',
    expiresAt: 'Disponível até',
    download: 'Baixar ({{size}} MB)',
    startAgain: 'Exportar de novo',
  },
  lists: {
    title: 'Listas para Excel',
    export: 'Exportar',
    exportToExcel: 'Exportar para Excel',
    exportClassList: 'Exportar lista da turma',
    people: 'Pessoas',
    peopleSummary: 'Alunos, responsáveis e professores',
    classLists: 'Listas de turma',
    classListsSummary: 'Todas as turmas abertas, com contatos',
    delinquency: 'Pagamentos em atraso',
    delinquencySummary: 'Quem deve quanto, e desde quando',
  },
};
