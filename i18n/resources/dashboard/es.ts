import type { dashboard as english } from './en';

export const dashboard: typeof english = {
  allUnits: 'Todas las sedes',
  studentCount_one: '{{count}} alumno',
  studentCount_other: '{{count}} alumnos',
  lessons: {
    title: 'Clases de hoy',
    none: 'Hoy no hay clases',
  },
  revenue: {
    title: 'Ingresos del mes',
    above: '{{percent}}% más que 1–{{day}} {{month}}',
    below: '{{percent}}% menos que 1–{{day}} {{month}}',
    unchanged: 'Igual que 1–{{day}} {{month}}',
  },
  overdue: {
    title: 'Vencido',
    none: 'Todo al día',
  },
  students: {
    title: 'Alumnos',
    new: '+{{number}} en {{month}}',
    active: 'Activos ahora',
  },
  attendance: {
    title: 'Asistencia',
    period: 'En 30 días',
  },
  ranking: {
    metrics: {
      revenue: 'Ingresos',
      overduePct: 'Mora',
      activeStudentCount: 'Alumnos',
      attendancePct: 'Asistencia',
    },
    titles: {
      revenue: 'Sedes por ingresos del mes',
      overduePct: 'Sedes por alumnos en mora',
      activeStudentCount: 'Sedes por alumnos activos',
      attendancePct: 'Sedes por asistencia',
    },
    overdueAmount: '{{amount}} vencido',
  },
  firstSteps: {
    schoolTitle: 'Prepara tu escuela',
    networkTitle: 'Prepara tu red',
    message: 'Los ingresos y la asistencia aparecen aquí tras la primera matrícula o factura.',
    done: 'Hecho',
    steps: {
      teacher: {
        title: 'Añade tu primer profesor',
        hint: 'Basta el nombre para empezar',
      },
      class: {
        title: 'Crea tu primer grupo',
        hint: 'Las clases se programan solas',
      },
      student: {
        title: 'Añade tu primer alumno',
        hint: 'Con su tutor, si lo tiene',
      },
      enrolment: {
        title: 'Haz la primera matrícula',
        hint: 'Dale una plaza en el grupo',
      },
      import: {
        title: 'O importa una hoja de cálculo',
        hint: 'Trae a todos de una vez',
      },
      unit: {
        title: 'Añade tu primera sede',
        hint: 'Con su moneda y zona horaria',
      },
      admin: {
        title: 'Invita a su administrador',
        hint: 'Registrará alumnos y grupos',
      },
      catalogue: {
        title: 'Completa el catálogo de libros',
        hint: 'Las sedes piden desde ahí',
      },
      billing: {
        title: 'Elige cómo facturar',
        hint: 'Al matricular o a mano',
      },
      transferDetails: {
        title: 'Añade los datos de transferencia',
        hint: 'Para que sepan cómo pagar',
      },
    },
    blocked: 'Después de los pasos anteriores',
  },
  requests: {
    title: 'Solicitudes pendientes',
    kinds: {
      order: 'Pedidos',
      withdrawal: 'Libros por entregar',
      payment: 'Pagos informados',
    },
    order_one: 'Pedido {{number}} · {{count}} libro',
    order_other: 'Pedido {{number}} · {{count}} libros',
    shortfallReported: 'Faltantes notificados el {{date}}',
    orderStatus: {
      submitted: 'Enviado el {{date}}',
      grouped: 'Agrupado el {{date}}',
      priced: 'Cotizado el {{date}}',
      confirmed: 'Confirmado el {{date}}',
    },
    reserved: 'Reservó {{title}}',
    handOver: 'Entregar',
    raisesInvoice: 'Facturará {{amount}}',
    handedOverWithInvoice: '{{name}} ya tiene {{title}} y una factura de {{amount}}',
    handedOver: '{{name}} ya tiene {{title}}',
    emptyTitle: 'Nada pendiente',
    emptyMessage: 'Lo que espera tu respuesta, como libros reservados y pagos informados, aparece aquí.',
    reported: '{{amount}} por confirmar',
  },
  activity: {
    title: 'Actividad',
    recent: 'Actividad reciente',
    emptyTitle: 'Aún no hay actividad',
    emptyMessage: 'Las matrículas, los pagos y otros cambios aparecen aquí al momento.',
  },
  search: {
    placeholder: 'Nombre, teléfono o factura',
    promptTitle: 'Encuentra lo que buscas',
    promptMessage: 'Busca personas, grupos, facturas y leads.',
    sections: {
      person: 'Personas',
      payer: 'Pagadores',
      class: 'Grupos',
      invoice: 'Facturas',
      lead: 'Leads',
    },
  },
  tasks: {
    title: 'Tareas de hoy',
    seeAll: 'Ver todas las tareas',
  },
  atRisk: {
    title: 'Alumnos en riesgo',
    hint: 'Faltas, notas bajas o deudas',
  },
  selectedUnit: 'Estás trabajando en {{name}}',
};
