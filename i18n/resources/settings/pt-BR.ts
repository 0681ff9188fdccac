import type { settings as english } from './en';

export const settings: typeof english = {
  school: {
    title: 'Escola',
    profile: 'Perfil da escola',
  },
  network: {
    title: 'Rede',
    profile: 'Perfil da matriz',
  },
  preferences: 'Preferências',
  account: 'Conta',
  appearance: {
    title: 'Aparência',
    system: 'Igual ao celular',
    light: 'Claro',
    dark: 'Escuro',
  },
  integrations: {
    title: 'Integrações',
    hint: 'Quem administra o servidor da escola ativa estas integrações.',
    on: 'Ativo',
    off: 'Inativo',
    mail: {
      title: 'E-mail',
      on: 'Envia convites e links de senha',
      off: 'Compartilhe você os links de convite e de senha',
    },
    whatsApp: {
      title: 'WhatsApp',
      on: 'Envia lembretes e respostas',
      off: 'Nenhum lembrete é enviado',
      needsNumber: 'Informe o número da escola em WhatsApp, acima',
    },
    languageModel: {
      title: 'Assistente de IA',
      on: 'Responde com base nas perguntas frequentes',
      off: 'As mensagens recebidas viram tarefas',
    },
    payments: {
      title: 'Pagamento on-line',
      on: 'Os alunos pagam pelo app',
      off: 'Os alunos veem os dados para transferência',
    },
  },
};
