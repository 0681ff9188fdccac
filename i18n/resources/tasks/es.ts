import type { tasks as english } from './en';

export const tasks: typeof english = {
  title: 'Tareas',
  task: 'Tarea',
  add: 'Añadir tarea',
  newTitle: 'Nueva tarea',
  now: 'Ahora',
  overdue: 'Vencida',
  unassigned: 'Cualquiera',
  nothingToDo: 'Nada pendiente',
  filters: {
    open: 'Abiertas',
    mine: 'Mías',
    done: 'Hechas',
  },
  groups: {
    earlier: 'Anteriores',
    today: 'Hoy',
    later: 'Próximas',
  },
  fields: {
    title: 'Qué hay que hacer',
    date: 'Fecha',
    time: 'Hora',
    assignee: 'Asignada a',
    note: 'Nota',
  },
  open: {
    lead: 'Ver lead',
    person: 'Ver alumno',
  },
  empty: {
    open: {
      title: 'Todo al día',
      message:
        'Crea un recordatorio para ti o para un colega. Los seguimientos de leads también aparecen aquí.',
    },
    mine: {
      title: 'Nada para ti',
      message: 'Aquí aparecen las tareas abiertas asignadas a ti.',
    },
    done: {
      title: 'Ninguna tarea hecha',
      message: 'Marca una tarea y pasará aquí.',
    },
  },
  deletion: {
    action: 'Eliminar tarea',
    title: '¿Eliminar esta tarea?',
    message: 'Se eliminará para todos. No se puede deshacer.',
  },
  toasts: {
    created: 'Tarea añadida',
    completed: 'Tarea hecha',
    reopened: 'Tarea reabierta',
    deleted: 'Tarea eliminada',
  },
  markDone: 'Marcar como hecha',
};
