import type { branding as english } from './en';

export const branding: typeof english = {
  title: 'Logotipo e política de privacidade',
  about: 'Aplicativo e privacidade',
  logo: {
    hint: 'Seu logotipo aparece no aplicativo, nos e-mails e em todos os PDFs. Uma imagem quadrada fica melhor.',
    inherited: 'Este é o logotipo da rede. Escolha outro para usar nesta unidade.',
    fromPhotos: 'Das fotos',
    fromFiles: 'Dos arquivos',
    remove: 'Remover logotipo',
    saved: 'Logotipo salvo',
  },
  policy: {
    title: 'Política de privacidade',
    standard: 'O aviso padrão',
    link: 'Link da sua política',
    hint: 'Deixe em branco para usar o aviso padrão.',
  },
  appCode: {
    title: 'QR code do aplicativo',
    message: 'As famílias apontam a câmera do celular aqui para baixar o aplicativo e encontrar sua escola.',
    print: 'Imprimir um cartaz',
    share: 'Compartilhar o link',
  },
  connect: {
    title: 'Encontre sua escola',
    subtitle: 'Digite o endereço ou cole o link do seu convite.',
    address: 'Endereço da escola',
    hint: 'Você também pode apontar a câmera do celular para o QR code da escola.',
    submit: 'Buscar escola',
    confirmTitle: 'Esta é a sua escola?',
    confirmMessage:
      'Sua senha será enviada para {{address}}. Continue apenas se a sua escola informou este endereço.',
    confirm: 'Sim, continuar',
    otherAddress: 'Usar outro endereço',
    otherSchoolTitle: 'Este link é de outra escola',
    otherSchoolMessage:
      'Este app funciona só com a sua escola. Pergunte à escola que enviou o link qual app usar.',
    signsOut:
      'Você sairá de {{name}}. As chamadas não enviadas ficam neste celular até você entrar lá de novo.',
    change: 'Trocar de escola',
  },
  update: {
    title: 'Atualize o Cognate',
    message: 'Esta versão do aplicativo é antiga demais para a sua escola. Atualize para continuar.',
    attendanceKept: 'As chamadas não enviadas ficam neste celular e serão enviadas após a atualização.',
    openStore: 'Atualizar na loja',
    noStoreLink: 'Atualize pelo mesmo lugar em que você instalou. Não desinstale antes.',
  },
};
