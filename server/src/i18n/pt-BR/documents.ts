import type { documents as english } from '../en/documents.js';

export const documents: typeof english = {
  blockedContract: {
    title: 'Concluir o contrato de {{studentName}}',
    missingFields: 'Faltam',
    templateTooComplex:
      'O modelo padrão é complexo demais para preencher. Substitua o arquivo e gere o contrato.',
    unknownTags: 'O modelo tem campos que não podem ser preenchidos. Abra-o em Documentos para corrigir.',
    otherField: 'outros dados',
    fields: {
      student: {
        docId: 'documento do aluno',
        birthDate: 'data de nascimento',
        phone: 'telefone do aluno',
        email: 'e-mail do aluno',
        address: 'endereço do aluno',
        guardianName: 'responsável',
      },
      payer: {
        docId: 'documento do pagador',
        phone: 'telefone do pagador',
        email: 'e-mail do pagador',
      },
      unit: {
        legalName: 'razão social',
        taxId: 'CNPJ da escola',
        address: 'endereço da escola',
        phone: 'telefone da escola',
      },
      class: {
        room: 'sala',
        schedule: 'horário da turma',
      },
      enrolment: {
        total: 'valor do curso',
        installmentCount: 'nº de parcelas',
      },
      installments: 'fatura do curso',
    },
  },
  linkMessage:
    'Olá! Aqui está o contrato de {{studentName}} com {{unitName}}. Você pode ler e aceitar pelo celular. O link é só seu e vale por {{dayCount}} dias: {{url}}',
  terms: {
    course: 'Curso',
    dates: 'Período',
    lessons: 'Aulas',
    tuition: 'Valor',
    payer: 'Pagador',
  },
  page: {
    fullName: 'Seu nome completo',
    agreement: 'Tenho 18 anos ou mais, li este contrato e o aceito.',
    accept: 'Aceitar',
    recordNotice: 'Registramos seu nome, o horário e seu endereço IP.',
    invalidForm: 'Digite seu nome completo e marque a caixa.',
    acceptedTitle: 'Contrato aceito',
    downloadRecord: 'Baixar o comprovante de aceite',
    downloadContract: 'Baixar o contrato',
    expiredTitle: 'Este link não funciona mais',
    expiredMessage: 'Ele expirou ou o contrato mudou. Peça um novo link à escola.',
  },
  record: {
    title: 'Comprovante de aceite',
    student: 'Estudante',
    acceptance: 'Aceite',
    acceptedBy: 'Aceito por',
    acceptedAt: 'Data e hora',
    method: 'Forma',
    methods: {
      portal: 'No aplicativo, com login',
      link: 'Por link privado',
      desk: 'Pessoalmente, no celular da escola',
      paper: 'Via assinada em papel',
    },
    account: 'Conta',
    staffMember: 'Atendido por',
    ipAddress: 'Endereço IP',
    file: 'O arquivo aceito',
    hashNote: 'O código SHA-256 identifica o arquivo exato. Qualquer alteração no arquivo gera outro código.',
    statusNotes: {
      void: 'Este contrato foi anulado depois.',
      superseded: 'Este contrato foi substituído depois.',
    },
  },
  starter: {
    title: 'Contrato de matrícula',
    openingClauses: [
      {
        heading: '1. Partes',
        text: '{{unit.name}} (a escola) e {{payer.fullName}}, documento {{payer.docId}} (contratante), acordam a matrícula de {{student.fullName}} (estudante).',
      },
      {
        heading: '2. Curso',
        text: 'A matrícula é na turma {{class.name}}, nível {{class.level}}, de {{enrolment.startDate}} a {{enrolment.endDate}}. Horário das aulas: {{class.schedule}}.',
      },
      {
        heading: '3. Valor',
        text: 'O valor do curso é {{enrolment.total}}, pago conforme a tabela. O material didático é cobrado à parte.',
      },
    ],
    columnHeadings: ['Parcela', 'Vencimento', 'Valor'],
    closingClauses: [
      {
        heading: '4. Frequência e certificado',
        text: 'Recebe o certificado quem atingir a frequência e a nota mínimas da escola.',
      },
      {
        heading: '5. Cancelamento',
        text: 'Qualquer das partes pode encerrar este contrato por aviso escrito, inclusive por mensagem à escola. O curso é devido até o último dia da matrícula, com a multa de cancelamento que a escola tenha informado antes do aceite. O que foi pago a mais é devolvido ou fica como crédito. Quem aceitou fora da escola mantém o direito legal de arrependimento.',
      },
      {
        heading: '6. Dados pessoais',
        text: 'A escola usa os dados deste contrato apenas para ensino, cobrança e contato.',
      },
      {
        heading: '7. Dados de crianças e adolescentes',
        text: 'Se o estudante for menor de 18 anos, o responsável legal consente que a escola guarde seus dados, frequência, notas e trabalhos, apenas para o ensino e no seu melhor interesse. O responsável pode pedir acesso, correção ou exclusão a qualquer momento.',
      },
      {
        heading: '8. Mensagens por WhatsApp',
        text: 'O contratante concorda em receber por WhatsApp mensagens sobre aulas e pagamentos, e pode cancelá-las a qualquer momento respondendo STOP ou avisando a escola.',
      },
      {
        heading: '9. Aceite eletrônico',
        text: 'As partes concordam que o aceite deste contrato no aplicativo da escola, por link privado ou no celular da escola tem o mesmo efeito da assinatura. A escola registra o nome, o horário, o endereço IP e o código SHA-256 do arquivo, e as duas partes podem baixar esse comprovante.',
      },
    ],
  },
};
