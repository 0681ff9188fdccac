import type { checkout as english } from './en';

export const checkout: typeof english = {
  pay: {
    action: 'Pagar',
    title: 'Pago',
    submit: 'Pagar {{amount}}',
    methods: {
      online: 'Pagar en línea',
      transfer: 'Transferir',
    },
    onlineHint: 'La escuela recibe el pago al instante, y obtienes el recibo.',
    checkAgain: 'Comprobar de nuevo',
    unconfirmed: 'Tu pago de {{amount}} aún no está confirmado. Compruébalo antes de pagar de otra forma.',
    confirming: {
      title: 'Confirmando el pago',
      message: 'Suele tardar unos segundos.',
    },
    paid: {
      title: 'Pagado',
      message: 'La escuela recibió tu pago de {{amount}}. Gracias.',
    },
    alreadyPaid: {
      title: 'Pago ya registrado',
      message: 'La escuela ya registró un pago. Tu saldo y tus recibos están en Facturas.',
    },
    refused: {
      title: 'Pago rechazado',
      message: 'No se te cobró. Reintenta o paga de otra forma.',
    },
    unknown: {
      title: 'Aún sin confirmar',
      message: 'No recibimos respuesta a tiempo. Comprobar de nuevo nunca cobra dos veces.',
    },
    unapplied: {
      title: 'La escuela te contactará',
      message:
        'Se te cobraron {{amount}}, pero lo que debes acababa de cambiar. Avisamos a la escuela para que lo devuelva o lo reasigne.',
    },
    cancelled: {
      title: 'Esta factura fue anulada',
      message: 'No hay nada que pagar en ella. Si la escuela emitió otra, está en Facturas.',
    },
  },
  transfer: {
    report: 'Ya pagué',
    reported: 'La escuela confirmará tu pago',
    pending: 'Informaste un pago. La escuela lo está confirmando.',
    declined: 'La escuela no encontró el pago que informaste. Consulta a tu banco o escribe a la escuela.',
    noDetails: 'Paga en recepción o pide a la escuela sus datos bancarios.',
    bankTransfer: 'Transferencia bancaria',
    qrCode: 'Código QR de Pix',
    pixHint: 'Pega el código en la app de tu banco o escanéalo. Ya incluye el importe.',
    copyPix: 'Copiar código Pix',
    copyDetails: 'Copiar datos',
    copied: 'Copiado',
  },
  details: {
    title: 'Datos de transferencia',
    subtitle: 'Cómo pagan los alumnos desde la app',
    explanation:
      'Los alumnos los ven al tocar Pagar. Cuando alguien informa una transferencia, la confirmas en Inicio.',
    pixKey: 'Clave Pix',
    pixKeyHint: 'CPF, CNPJ, móvil, correo o clave aleatoria.',
    pixCity: 'Ciudad de la cuenta',
    instructionsHint: 'Banco, número de cuenta y titular.',
  },
  decline: {
    action: 'Rechazar',
    title: '¿No llegó el dinero?',
    message: '{{name}} verá que la escuela no encontró el pago de {{amount}}. El importe sigue pendiente.',
  },
};
