import type { privacy as english } from '../en/privacy';

export const privacy: typeof english = {
  export: {
    action: 'Exportar datos personales',
    hint: 'Todos los registros y documentos, en un archivo ZIP',
  },
  anonymize: {
    action: 'Anonimizar',
    hint: 'Borrar la identidad y conservar los registros financieros',
    title: '¿Anonimizar a {{name}}?',
    message:
      'El nombre, los contactos, el acceso, los contratos, los mensajes y las tareas se borran para siempre, igual que un tutor sin otro alumno. Las facturas, los pagos y las deudas quedan, sin nombre. Exporta antes si debes conservar los contratos.',
    done: 'Datos personales borrados',
  },
};
