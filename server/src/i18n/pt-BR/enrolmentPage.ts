import type { enrolmentPage as english } from '../en/enrolmentPage.js';

export const enrolmentPage: typeof english = {
  form: {
    title: 'Matricule-se: {{name}}',
    message:
      'Conte quem quer aprender e entraremos em contato para falar de nível, aula experimental e valores.',
    classesTitle: 'Turmas com vagas',
    noClasses: 'No momento não há turmas com vagas. Deixe seus dados e avisaremos sobre as próximas.',
    requestTitle: 'Pedir uma vaga',
    name: 'Seu nome',
    phone: 'Telefone ou WhatsApp',
    learnersTitle: 'Quem vai estudar?',
    learnersHint: 'Se for você, informe o seu próprio nome.',
    learnerName: 'Nome do aluno',
    age: 'Idade',
    class: 'Turma',
    undecided: 'Quero ajuda para escolher',
    anotherLearner: 'Outro aluno',
    submit: 'Enviar pedido',
  },
  consent:
    'Concordo que {{name}} guarde estes dados conforme sua política de privacidade e fale comigo por telefone ou WhatsApp. Sou maior de idade e responsável pelas crianças indicadas aqui.',
  startsOn: 'Começa em {{date}}',
  seats_one: '{{count}} vaga',
  seats_other: '{{count}} vagas',
  errors: {
    invalid: 'Nada foi enviado ainda. Confira os campos marcados.',
    rateLimited: 'Muitos pedidos vieram desta conexão. Tente de novo em uma hora ou fale com a escola.',
    name: 'Informe seu nome.',
    phone: 'Informe um telefone com DDD.',
    learnerName: 'Informe o nome do aluno.',
    age: 'Informe a idade em anos, como 9.',
    consent: 'Precisamos da sua autorização para entrar em contato.',
  },
  sent: {
    title: 'Pedido enviado',
    message:
      'Obrigado. {{name}} entrará em contato pelo número informado. A vaga será sua quando a escola confirmar a matrícula.',
  },
  unavailable: {
    title: 'Esta página não está disponível',
    message: 'Para se matricular, fale diretamente com a escola.',
  },
  poster: {
    title: 'Matrículas abertas',
    scan: 'Aponte a câmera do celular para este código, veja as turmas com vagas e peça a sua.',
  },
  staff: {
    task: 'Responder ao pedido de matrícula de {{name}}',
    noClass: 'sem turma escolhida',
    consent: '{{name}} autorizou o contato na página de matrícula.',
  },
};
