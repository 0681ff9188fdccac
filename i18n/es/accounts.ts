import type { accounts as english } from '../en/accounts';

export const accounts: typeof english = {
  password: {
    title: 'Cambiar contraseña',
    current: 'Contraseña actual',
    new: 'Contraseña nueva',
    hint: 'Usa al menos 8 caracteres.',
    otherPhones: 'Aquí sigues conectado. Se cierra la sesión en los demás teléfonos.',
    changed: 'Contraseña cambiada',
  },
};
