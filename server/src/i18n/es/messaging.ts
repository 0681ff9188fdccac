import type { messaging as english } from '../en/messaging.js';

export const messaging: typeof english = {
  optOutInstruction: 'Para no recibir más estos mensajes, responde BAJA.',
  optOutConfirmation:
    'Ya no recibirás mensajes de {{unitName}} por WhatsApp. Para volver a recibirlos, responde ALTA.',
  optInConfirmation: 'Volverás a recibir mensajes de {{unitName}} por WhatsApp.',
  editedMessage: '{{text}} (editado)',
  deletedMessage: 'Este mensaje fue eliminado.',
  numberChangeTask: {
    title: '{{name}} tiene un nuevo número de WhatsApp',
    note: 'El teléfono cambió de {{previousPhone}} a {{phone}}. Corrígelo si no es así.',
  },
  replyOpener:
    'Hola, {{contactName}}. Te escribimos de {{unitName}} para continuar tu conversación con la escuela: “{{text}}” Puedes responder aquí mismo.',
  failureTasks: {
    account_fault: 'WhatsApp está rechazando nuestros mensajes: revisa la cuenta de empresa',
    template_fault: 'WhatsApp rechazó una plantilla de mensaje: revisa su nombre y su aprobación',
    errorCode: 'Para el soporte de Meta, el código de error es {{errorCode}}.',
    unsentReply: 'Contactar a {{name}}: nuestra respuesta no se envió',
  },
};
