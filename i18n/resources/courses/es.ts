import type { courses as english } from './en';

export const courses: typeof english = {
  "title": "Cursos",
  "singular": "Curso",
  "create": "Crear un curso",
  "searchPlaceholder": "Buscar cursos",
  "noCourse": "Ningún curso",
  "published": "Publicado",
  "fromNetwork": "De la red",
  "unavailable": "Este curso no admite grupos nuevos. Los existentes continúan.",
  "hours": "Horas",
  "seats_one": "{{count}} plaza",
  "seats_other": "{{count}} plazas",
  "grade": "Nota",
  "attendance": "Asistencia",
  "toPass": "para aprobar",
  "schoolDefault": "la de la escuela",
  "passMarks": "Criterios para aprobar",
  "nextCourse": "Siguiente curso",
  "assessments": "Evaluaciones",
  "books": "Libros",
  "topics": "Temas de las clases",
  "lesson": "Clase {{number}}",
  "lastLesson": "Última clase",
  "showAll": "Ver los {{count}}",
  "filters": {
    "offered": "En oferta",
    "archived": "Archivados"
  },
  "empty": {
    "title": "Aún no hay cursos",
    "message": "Describe un curso una vez, y cada grupo nuevo solo necesita profesor, horarios y primer día."
  },
  "classForm": {
    "newHint": "Completa último día, precio, temas, evaluaciones, criterios y libros.",
    "editHint": "Un curso nuevo aporta sus criterios, libros y temas, y sus evaluaciones si el grupo no tiene. Fechas y precio no cambian.",
    "endDateHint": "Sigue los horarios, para completar las horas del curso."
  },
  "form": {
    "newTitle": "Nuevo curso",
    "editTitle": "Editar curso",
    "create": "Crear curso",
    "editHint": "Los cambios solo llegan a grupos nuevos. Los existentes quedan como están.",
    "copyName": "{{name}} (copia)",
    "namePlaceholder": "p. ej., Inglés B1",
    "language": "Idioma",
    "capacity": "Plazas por grupo",
    "nextCourseHint": "Se propone al renovar un grupo.",
    "topicsHint": "Una línea por clase, en orden. Puedes pegar una lista.",
    "assessmentTitle": "Título",
    "weight": "Peso",
    "lessonNumber": "En la clase",
    "lastLesson": "Última",
    "addAssessment": "Añadir evaluación",
    "remove": "Quitar",
    "passingGrade": "Nota (0–10)",
    "attendance": "Asistencia (%)",
    "passMarksHint": "Déjalo en blanco para usar el de la escuela.",
    "chooseBooks": "Elegir libros",
    "clearBooks": "Quitar todos"
  },
  "actions": {
    "copy": "Hacer una copia",
    "copyHint": "Un curso aparte que puedes cambiar",
    "publish": "Publicar en las unidades",
    "unpublish": "Dejar de publicar",
    "archive": "Archivar",
    "restore": "Restaurar"
  },
  "confirm": {
    "archive": "¿Archivar {{name}}?",
    "unpublish": "¿Dejar de publicar {{name}}?",
    "message": "Dejará de ofrecerse para grupos nuevos. Los existentes siguen igual."
  },
  "done": {
    "create": "Curso creado",
    "publish": "Todas las unidades ya pueden usar este curso",
    "unpublish": "El curso ya no está publicado",
    "archive": "Curso archivado",
    "restore": "Curso restaurado"
  },
  "price": {
    "none": "Sin precio",
    "monthly": "{{amount}} al mes",
    "empty": "Aún sin precio. Cada grupo de este curso fija el suyo.",
    "set": "Fijar precio",
    "change": "Cambiar precio",
    "current": "Actual",
    "from": "Desde el {{date}}",
    "newTitle": "Nuevo precio",
    "startDate": "Para grupos que empiezan desde el",
    "remove": "Quitar este precio",
    "before": "Antes",
    "after": "Después",
    "enrolmentsKept": "Los alumnos matriculados y las ofertas de renovación abiertas conservan su precio.",
    "classes": "Aplicar a nuevos alumnos de",
    "enrolled_one": "{{count}} alumno",
    "enrolled_other": "{{count}} alumnos",
    "classChanges": "{{previous}} → {{next}}",
    "classKeeps": "Sin cambio: {{previous}}"
  }
};
