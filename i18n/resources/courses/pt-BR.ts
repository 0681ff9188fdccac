import type { courses as english } from './en';

export const courses: typeof english = {
  "title": "Cursos",
  "singular": "Curso",
  "create": "Criar um curso",
  "searchPlaceholder": "Buscar cursos",
  "noCourse": "Nenhum curso",
  "published": "Publicado",
  "fromNetwork": "Da rede",
  "unavailable": "Este curso não recebe novas turmas. As turmas existentes continuam.",
  "hours": "Horas",
  "seats_one": "{{count}} vaga",
  "seats_other": "{{count}} vagas",
  "grade": "Nota",
  "attendance": "Frequência",
  "toPass": "para aprovar",
  "schoolDefault": "a da escola",
  "passMarks": "Critérios de aprovação",
  "nextCourse": "Próximo curso",
  "assessments": "Avaliações",
  "books": "Livros",
  "topics": "Temas das aulas",
  "lesson": "Aula {{number}}",
  "lastLesson": "Última aula",
  "showAll": "Ver os {{count}}",
  "filters": {
    "offered": "Oferecidos",
    "archived": "Arquivados"
  },
  "empty": {
    "title": "Nenhum curso ainda",
    "message": "Descreva um curso uma vez, e cada turma nova só precisa de professor, horários e primeiro dia."
  },
  "classForm": {
    "newHint": "Preenche último dia, preço, temas, avaliações, critérios e livros.",
    "editHint": "Um novo curso traz critérios de aprovação, livros e temas, e as avaliações se a turma não tiver nenhuma. Datas e preço não mudam.",
    "endDateHint": "Segue os horários, para completar as horas do curso."
  },
  "form": {
    "newTitle": "Novo curso",
    "editTitle": "Editar curso",
    "create": "Criar curso",
    "editHint": "As mudanças valem só para turmas novas. As existentes ficam como estão.",
    "copyName": "{{name}} (cópia)",
    "namePlaceholder": "ex.: Inglês B1",
    "language": "Idioma",
    "capacity": "Vagas por turma",
    "nextCourseHint": "Sugerido ao renovar uma turma.",
    "topicsHint": "Uma linha por aula, em ordem. Você pode colar uma lista.",
    "assessmentTitle": "Título",
    "weight": "Peso",
    "lessonNumber": "Na aula",
    "lastLesson": "Última",
    "addAssessment": "Adicionar avaliação",
    "remove": "Remover",
    "passingGrade": "Nota (0–10)",
    "attendance": "Frequência (%)",
    "passMarksHint": "Deixe em branco para usar o da escola.",
    "chooseBooks": "Escolher livros",
    "clearBooks": "Remover todos"
  },
  "actions": {
    "copy": "Fazer uma cópia",
    "copyHint": "Um curso separado, que você pode alterar",
    "publish": "Publicar para as unidades",
    "unpublish": "Deixar de publicar",
    "archive": "Arquivar",
    "restore": "Restaurar"
  },
  "confirm": {
    "archive": "Arquivar {{name}}?",
    "unpublish": "Deixar de publicar {{name}}?",
    "message": "Ele deixa de ser oferecido para turmas novas. As existentes continuam iguais."
  },
  "done": {
    "create": "Curso criado",
    "publish": "Todas as unidades já podem usar este curso",
    "unpublish": "O curso não está mais publicado",
    "archive": "Curso arquivado",
    "restore": "Curso restaurado"
  },
  "price": {
    "none": "Sem preço",
    "monthly": "{{amount}} por mês",
    "empty": "Ainda sem preço. Cada turma deste curso define o seu.",
    "set": "Definir preço",
    "change": "Alterar preço",
    "current": "Atual",
    "from": "Desde {{date}}",
    "newTitle": "Novo preço",
    "startDate": "Para turmas que começam a partir de",
    "remove": "Remover este preço",
    "before": "Antes",
    "after": "Depois",
    "enrolmentsKept": "Alunos matriculados e ofertas de renovação abertas mantêm o preço.",
    "classes": "Aplicar a novos alunos de",
    "enrolled_one": "{{count}} aluno",
    "enrolled_other": "{{count}} alunos",
    "classChanges": "{{previous}} → {{next}}",
    "classKeeps": "Sem mudança: {{previous}}"
  }
};
