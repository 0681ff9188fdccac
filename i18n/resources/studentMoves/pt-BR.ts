import type { studentMoves as english } from './en';

export const studentMoves: typeof english = {
  title: 'Mudança de unidade',
  incoming: 'Alunos vindo para cá',
  fromUnit: 'De {{unit}}',
  toUnit: 'Nova unidade',
  status: {
    pending: 'Aguardando resposta',
    accepted: 'Aceita',
    declined: 'Recusada',
    withdrawn: 'Cancelada',
  },
  summary: {
    pending: 'Aguardando {{unit}} aceitar a mudança',
    accepted: 'Mudou para {{unit}}',
    declined: '{{unit}} recusou a mudança',
    arrived: 'Veio de {{unit}}',
  },
  details: {
    from: 'De',
    to: 'Para',
    birthDate: 'Data de nascimento',
    level: 'Último nível',
    guardians: 'Responsáveis',
  },
  effects: {
    title: 'Depois de aceita',
    carried: {
      title: 'Vai com o aluno',
      text: 'Cadastro, responsáveis e histórico. Os acessos da família abrem as duas unidades.',
    },
    ended: {
      title: 'Termina nesse dia',
      text: 'Turmas, vagas guardadas e livros reservados na unidade antiga.',
    },
    kept: {
      title: 'Fica na unidade antiga',
      text: 'Dívidas, pagamentos, contratos, mensagens, observações e irmãos.',
    },
  },
  request: {
    title: 'Mudar de unidade',
    hint: 'Nada muda até a outra unidade aceitar',
    note: 'Recado para a nova unidade (opcional)',
    submit: 'Enviar solicitação',
    done: 'Solicitação enviada para {{unit}}',
    ifAcceptedToday: 'Se for aceita hoje:',
    noUnitsTitle: 'Nenhuma outra unidade',
    noUnitsMessage: 'Um aluno só pode mudar para outra unidade da sua rede.',
  },
  existing: {
    label: 'Usar o cadastro existente',
    hint: 'Você já tem o cadastro de {{name}}. Esse cadastro mantém seus dados e seu acesso. Desligue se for outra pessoa.',
  },
  accept: {
    label: 'Aceitar aluno',
    question: 'Aceitar {{name}}?',
    effect: 'As turmas em {{unit}} terminam hoje, e o cadastro passa para {{toUnit}}.',
    answer: 'Aceitar',
    done: '{{name}} já pode fazer a matrícula',
  },
  decline: {
    label: 'Recusar',
    submit: 'Recusar a mudança',
    effect: '{{name}} continua em {{unit}}, que verá o motivo.',
    reason: 'Motivo (opcional)',
    done: 'Mudança recusada',
  },
  withdraw: {
    label: 'Cancelar solicitação',
    question: 'Cancelar a solicitação?',
    effect: '{{name}} continua em {{unit}}, e {{toUnit}} não pode mais aceitar.',
    answer: 'Cancelar solicitação',
    done: 'Solicitação cancelada',
  },
};
