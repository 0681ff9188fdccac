import type { people as english } from './en';

export const people: typeof english = {
  title: 'Pessoas',
  tabs: {
    student: 'Alunos',
    teacher: 'Professores',
  },
  kind: {
    student: 'Aluno',
    teacher: 'Professor',
  },
  add: {
    student: 'Cadastrar aluno',
    teacher: 'Cadastrar professor',
  },
  newTitle: {
    student: 'Novo aluno',
    teacher: 'Novo professor',
  },
  editTitle: {
    student: 'Editar aluno',
    teacher: 'Editar professor',
  },
  searchPlaceholder: 'Nome, telefone ou documento',
  filter: 'Filtrar por situação',
  status: {
    all: 'Todos',
    active: 'Ativo',
    paused: 'Em pausa',
    left: 'Saiu',
    archived: 'Arquivado',
  },
  overdue: 'Em atraso',
  noClasses: {
    student: 'Sem matrícula',
    teacher: 'Sem turmas',
  },
  empty: {
    student: {
      title: 'Nenhum aluno ainda',
      message: 'Para começar, basta o nome. O resto pode vir depois.',
    },
    teacher: {
      title: 'Nenhum professor ainda',
      message: 'Cadastre os professores e depois atribua as turmas.',
    },
  },
  fields: {
    fullName: 'Nome completo',
    docId: 'Documento',
    birthDate: 'Data de nascimento',
    phone: 'Telefone',
    email: 'E-mail',
    address: 'Endereço',
    status: 'Situação',
    notes: 'Observações',
    whatsappOptOut: 'Não enviar WhatsApp ao aluno',
  },
  moreDetails: 'Mais detalhes',
  notesHint: 'Só a secretaria vê.',
  optedOut: 'Não quer receber',
  guardian: {
    title: 'Responsável',
    summary: 'Responsável: {{name}}',
    name: 'Nome do responsável',
    phone: 'Telefone do responsável',
    email: 'E-mail do responsável',
    docId: 'Documento do responsável',
    whatsappOptOut: 'Não enviar WhatsApp ao responsável',
    hint: 'Opcional. O responsável assina contratos e recebe os lembretes.',
    linkedHint: 'As alterações valem para todos os alunos deste responsável.',
    choose: 'Escolher existente',
    unlink: 'Remover',
    emptyTitle: 'Nenhum responsável ainda',
    emptyMessage: 'Digite os dados no formulário. Depois, irmãos podem compartilhá-los.',
  },
  age: '{{age}} anos',
  call: 'Ligar para {{name}}',
  openWhatsApp: 'Falar com {{name}} no WhatsApp',
  archivedNotice: 'Arquivado. Os registros foram mantidos.',
  restore: 'Restaurar',
  deletion: {
    action: 'Excluir ou arquivar',
    title: 'Excluir {{name}}?',
    message:
      'Quem tem turmas, faturas, documentos ou livros é arquivado e pode ser restaurado. Nos outros casos, não dá para desfazer.',
  },
  toasts: {
    created: 'Cadastro de {{name}} criado',
    deleted: 'Cadastro de {{name}} excluído',
    archived: 'Cadastro de {{name}} arquivado',
    restored: 'Cadastro de {{name}} restaurado',
  },
  sections: {
    enrolment: 'Matrícula',
    attendance: 'Frequência',
    grades: 'Notas',
    transcript: 'Histórico',
    finance: 'Financeiro',
    materials: 'Materiais',
    documents: 'Documentos',
    profile: 'Cadastro',
  },
  importStudents: 'Importar de uma planilha',
  anonymizedNotice: 'Anonimizado. Restam apenas os registros financeiros, a frequência e as notas.',
  departure: {
    title: 'Arquivar {{name}}?',
    confirm: 'Arquivar',
    student_one:
      'A matrícula em {{classNames}} termina hoje e a vaga é liberada. A frequência e as notas são mantidas, e as faturas em aberto continuam devidas.',
    student_other:
      'As matrículas em {{classNames}} terminam hoje e as vagas são liberadas. A frequência e as notas são mantidas, e as faturas em aberto continuam devidas.',
    teacher_one: 'O acesso ao app será desativado, então {{classNames}} precisará de outro professor.',
    teacher_other:
      'O acesso ao app será desativado, então estas turmas precisarão de outro professor: {{classNames}}.',
    teacherLeft: 'O acesso ao app será desativado. Passe as turmas atuais para outro professor.',
  },
  shortFormHint: 'Os outros dados podem ser preenchidos depois, em Pessoas.',
};
