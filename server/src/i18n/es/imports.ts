import type { imports as english } from '../en/imports.js';

export const imports: typeof english = {
  exampleFile: {
    fileName: 'alumnos-ejemplo.xlsx',
    headers: [
      'Nombre',
      'Documento',
      'Fecha de nacimiento',
      'Teléfono',
      'Correo',
      'Tutor',
      'Teléfono del tutor',
      'Grupo',
      'Saldo pendiente',
      'Vencimiento',
    ],
  },
};
