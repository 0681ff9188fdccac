import type { enrolmentPage as english } from './en';

export const enrolmentPage: typeof english = {
  title: 'Página de matrícula',
  summary: 'Um link e um QR code que trazem interessados',
  switch: 'Página pública',
  switchHint: 'Não mostra nomes de alunos nem de professores.',
  qrCode: 'QR code da página de matrícula',
  classCount_one: 'A página mostra {{count}} turma com vagas. Cada pedido chega como interessado.',
  classCount_other: 'A página mostra {{count}} turmas com vagas. Cada pedido chega como interessado.',
  noClasses: 'Nenhuma turma tem vaga. As famílias ainda podem deixar seus dados.',
  share: 'Compartilhar o link',
  print: 'Imprimir cartaz',
  open: 'Abrir a página',
  off: {
    title: 'Deixe as famílias pedirem vaga',
    message:
      'Ative a página para ter um link e um QR code. Ela mostra as turmas com vagas, e cada pedido vira um interessado.',
    askAdmin: 'A página está desativada. Um administrador pode ativá-la aqui.',
  },
};
