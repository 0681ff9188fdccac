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
    paidTwice:
      'La escuela recibió tu pago. De ese importe, {{amount}} ya no se debían y se aplican a tus próximas cuotas. Escribe a la escuela si prefieres la devolución.',
    inProgress: {
      title: 'Hay un pago por confirmar',
      message: 'Quien paga por ti ya inició el pago de esta cuota. No hace falta pagarla otra vez.',
    },
    cancelled: {
      title: 'Esta factura fue anulada',
      message: 'No hay nada que pagar en ella. Si la escuela emitió otra, está en Facturas.',
    },
  },
  transfer: {
    report: 'Ya pagué',
    reported: 'Transferencia informada',
    reportedHint:
      'Tendrás el recibo cuando la escuela la encuentre en el banco. Una foto del comprobante ayuda.',
    showDetails: 'Ver datos de pago',
    open: 'El {{date}} informaste {{amount}}. La escuela lo está confirmando.',
    reportedByPayer: 'Se informó una transferencia. La escuela la está confirmando.',
    declined:
      'La escuela no encontró el pago de {{amount}} que informaste. Consulta a tu banco o escribe a la escuela.',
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
    keyType: 'Tipo de clave Pix',
    keyTypes: {
      cnpj: 'CNPJ',
      cpf: 'CPF',
      phone: 'Móvil',
      email: 'Correo',
      random: 'Clave aleatoria',
    },
    savedKey: 'Las familias pagan a esta clave. {{type}}: {{key}}',
    keySaved: 'Clave Pix guardada como {{key}}',
    unconfirmedKey:
      '{{key}} puede ser un CPF o un móvil. Elige su tipo y guarda. Hasta entonces, las familias no reciben código Pix.',
    pixCity: 'Ciudad de la cuenta',
    instructionsHint: 'Banco, número de cuenta y titular.',
  },
  lines: {
    count_one: '{{count}} cuota',
    count_other: '{{count}} cuotas',
    dueOn: 'Vence {{date}}',
    lateFee: 'con {{amount}} de recargo',
    choose: 'Elegir cuotas',
  },
  proof: {
    add: 'Añadir foto',
    replace: 'Cambiar foto',
    sent: 'Comprobante enviado a la escuela',
    enlarge: 'Ampliar el comprobante',
    reduce: 'Reducir el comprobante',
  },
  pending: {
    transfer: 'Una transferencia de {{amount}}, informada el {{date}}, espera respuesta.',
    charge:
      'Un pago en línea de {{amount}}, del {{date}}, no está confirmado. Consulta al proveedor antes de volver a cobrar.',
    transferLabel: 'Transferencia informada',
    chargeLabel: 'Cargo sin confirmar',
    review: 'Revisar',
    loadFailed: 'No se pudieron comprobar las transferencias informadas.',
  },
  review: {
    needsAdmin: 'Este importe o esta fecha reduciría el recargo, y eso solo puede hacerlo un administrador.',
    title: 'Transferencia informada',
    amount: 'Importe en el banco',
    receivedOn: 'Fecha en el banco',
    creditAmount: 'Queda a favor',
    waivedLateFee: 'Recargo perdonado',
    remainingAmount: 'Sigue pendiente',
    confirm: 'Confirmar transferencia',
    confirmed: 'Transferencia confirmada. Recibo {{number}}',
  },
  close: {
    action: 'Ya registrada',
    title: '¿Ya se registró esta transferencia?',
    message: 'El aviso de {{amount}} de {{name}} se cierra sin registrar ningún importe.',
  },
  decline: {
    action: 'Rechazar',
    title: '¿No llegó el dinero?',
    message: '{{name}} verá que la escuela no encontró el pago de {{amount}}. El importe sigue pendiente.',
  },
};
