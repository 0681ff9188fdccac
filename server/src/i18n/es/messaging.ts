import type { messaging as english } from '../en/messaging.js';

export const messaging: typeof english = {
  failureTasks: {
    account_fault: 'WhatsApp está rechazando nuestros mensajes: revisa la cuenta de empresa',
    template_fault: 'WhatsApp rechazó una plantilla de recordatorio: revisa su nombre y su aprobación',
    errorCode: 'Para el soporte de Meta, el código de error es {{errorCode}}.',
    unsentReply: 'Contactar a {{name}}: nuestra respuesta no se envió',
  },
};
