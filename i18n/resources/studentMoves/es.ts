import type { studentMoves as english } from './en';

export const studentMoves: typeof english = {
  title: 'Traslado de sede',
  incoming: 'Alumnos que se trasladan aquí',
  fromUnit: 'Desde {{unit}}',
  toUnit: 'Nueva sede',
  status: {
    pending: 'Esperando respuesta',
    accepted: 'Aceptado',
    declined: 'Rechazado',
    withdrawn: 'Retirado',
  },
  summary: {
    pending: 'Esperando que {{unit}} acepte el traslado',
    accepted: 'Se trasladó a {{unit}}',
    declined: '{{unit}} rechazó el traslado',
    arrived: 'Llegó de {{unit}}',
  },
  details: {
    from: 'Desde',
    to: 'A',
    birthDate: 'Fecha de nacimiento',
    level: 'Último nivel',
    guardians: 'Tutores',
  },
  effects: {
    title: 'Una vez aceptado',
    carried: {
      title: 'Va con el alumno',
      text: 'Ficha, tutores e historial. Los accesos de la familia abren las dos sedes.',
    },
    ended: {
      title: 'Termina ese día',
      text: 'Clases, plazas guardadas y libros reservados en la sede anterior.',
    },
    kept: {
      title: 'Queda en la sede anterior',
      text: 'Deudas, pagos, contratos, mensajes, notas internas y hermanos.',
    },
  },
  request: {
    title: 'Trasladar a otra sede',
    hint: 'Nada cambia hasta que esa sede acepte',
    note: 'Nota para la nueva sede (opcional)',
    submit: 'Enviar solicitud',
    done: 'Solicitud enviada a {{unit}}',
    ifAcceptedToday: 'Si se acepta hoy:',
    noUnitsTitle: 'No hay otra sede',
    noUnitsMessage: 'Un alumno solo puede trasladarse a otra sede de tu red.',
  },
  existing: {
    label: 'Usar la ficha existente',
    hint: 'Ya tienes la ficha de {{name}}. Esa ficha conserva sus datos y su acceso. Desactívalo si es otra persona.',
  },
  accept: {
    label: 'Aceptar alumno',
    question: '¿Aceptar a {{name}}?',
    effect: 'Sus clases en {{unit}} terminan hoy y pasa a estudiar en {{toUnit}}.',
    answer: 'Aceptar',
    done: '{{name}} ya puede matricularse',
  },
  decline: {
    label: 'Rechazar',
    submit: 'Rechazar el traslado',
    effect: '{{name}} sigue en {{unit}}, que verá el motivo.',
    reason: 'Motivo (opcional)',
    done: 'Traslado rechazado',
  },
  withdraw: {
    label: 'Retirar solicitud',
    question: '¿Retirar la solicitud?',
    effect: '{{name}} sigue en {{unit}} y {{toUnit}} ya no puede aceptar.',
    answer: 'Retirar',
    done: 'Solicitud retirada',
  },
};
