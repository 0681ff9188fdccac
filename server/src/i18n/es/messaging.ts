import type { messaging as english } from '../en/messaging.js';

export const messaging: typeof english = {
  optOutInstruction: 'Para no recibir más estos mensajes, responde BAJA.',
  replyOpener:
    'Hola, {{contactName}}. Te escribimos de {{unitName}} para continuar tu conversación con la escuela: “{{text}}” Puedes responder aquí mismo.',
  failureTasks: {
    account_fault: 'WhatsApp está rechazando nuestros mensajes: revisa la cuenta de empresa',
    template_fault: 'WhatsApp rechazó una plantilla de mensaje: revisa su nombre y su aprobación',
    errorCode: 'Para el soporte de Meta, el código de error es {{errorCode}}.',
    unsentReply: 'Contactar a {{name}}: nuestra respuesta no se envió',
  },
};
