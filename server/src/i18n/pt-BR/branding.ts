import type { branding as english } from '../en/branding.js';

export const branding: typeof english = {
  page: {
    openApp: 'Abrir o Cognate',
    appStore: 'Baixar na App Store',
    playStore: 'Baixar no Google Play',
    address: 'Se o aplicativo pedir o endereço da escola, digite',
    privacyPolicy: 'Política de privacidade',
  },
  join: {
    title: 'Baixe o aplicativo da escola',
    message:
      '{{name}} usa o Cognate para aulas, notas e pagamentos. Instale o aplicativo, abra-o por aqui e entre com a conta que a escola criou para você.',
  },
  poster: {
    title: 'Nossa escola no seu celular',
    scan: 'Aponte a câmera do celular para este código e veja aulas, notas e pagamentos no aplicativo Cognate.',
    address: 'Ou instale o Cognate e digite este endereço:',
  },
  privacy: {
    title: 'Aviso de privacidade',
    sections: [
      {
        heading: 'Quem guarda seus dados',
        body: '{{name}} opera este servidor e é responsável pelos dados nele. O aplicativo se comunica apenas com este servidor e não tem publicidade nem rastreamento.',
      },
      {
        heading: 'O que é guardado',
        body: 'Nomes, contatos, documentos e fotos de alunos, responsáveis e professores; matrículas, frequência, notas e observações de cuidado; faturas e pagamentos; contratos, mensagens e registros de acesso.',
      },
      {
        heading: 'Para quê',
        body: 'Para ensinar, cobrar, manter os registros exigidos por lei e falar com você sobre aulas e pagamentos.',
      },
      {
        heading: 'Quem pode ver',
        body: 'A equipe da escola e sua franqueadora, se houver. Os professores veem apenas o necessário para ensinar. Quando a escola os utiliza, seus provedores de e-mail, WhatsApp e pagamentos tratam mensagens e pagamentos, e um provedor de IA trata as mensagens de interessados.',
      },
      {
        heading: 'Suas escolhas',
        body: 'No aplicativo, abra as configurações e toque em “Seus dados” para pedir uma cópia ou a exclusão dos seus dados. Você também pode pedir na secretaria. Registros financeiros e acadêmicos podem ser mantidos sem o seu nome.',
      },
    ],
  },
};
