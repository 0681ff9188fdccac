import type { classMaterials as english } from './en';

export const classMaterials: typeof english = {
  title: 'Materiais da turma',
  emptyTitle: 'Nada compartilhado ainda',
  emptyMessage: 'Compartilhe atividades, áudios e links. Só esta turma pode abri-los.',
  share: 'Compartilhar material',
  shareLink: 'Compartilhar um link',
  shareFile: 'Compartilhar um arquivo',
  shared: 'Compartilhado com a turma',
  typesHint: 'PDF, áudio ou foto, até 10 MB',
  fields: {
    title: 'Título',
  },
  kinds: {
    pdf: 'PDF',
    audio: 'Áudio',
    image: 'Foto',
    link: 'Link',
  },
  remove: {
    label: 'Remover {{title}}',
    title: 'Remover “{{title}}”?',
    message: 'A turma não poderá mais abri-lo.',
  },
  book: {
    pdf: 'PDF do livro',
    pdfHint: 'Quem tem um exemplar lê no app',
    upload: 'Enviar um PDF',
    uploadHint: 'Os alunos leem no app. Até 10 MB.',
    open: 'Abrir ou compartilhar',
    replace: 'Substituir',
    removeTitle: 'Remover o PDF?',
    removeMessage: 'Os alunos ficam com os exemplares, mas não abrem mais este arquivo.',
  },
  issue: {
    action: 'Entregar a uma turma',
    hint: 'Um exemplar por aluno, sem cobrança',
    title: 'Entregar a {{className}}',
    recipients_one: '{{count}} aluno recebe um exemplar. Nada é cobrado.',
    recipients_other: '{{count}} alunos recebem um exemplar. Nada é cobrado.',
    noRecipients: 'Ninguém nesta turma precisa de um exemplar.',
    holders_one: '{{count}} aluno já tem este livro.',
    holders_other: '{{count}} alunos já têm este livro.',
    missing_one:
      'Falta {{count}} exemplar no estoque. Ele será adicionado; confira se a sua licença o cobre.',
    missing_other:
      'Faltam {{count}} exemplares no estoque. Eles serão adicionados; confira se a sua licença os cobre.',
    submit: 'Entregar',
    addAndSubmit: 'Adicionar e entregar',
    done_one: 'Entregue a {{count}} aluno',
    done_other: 'Entregue a {{count}} alunos',
  },
};
