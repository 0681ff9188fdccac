import type { Translations } from '../../values/language.js';

interface TaskText {
  getTitle(studentName: string, amount: string): string;
  note: string;
}

export const chargeTaskTexts: Translations<Record<'unknown' | 'unapplied', TaskText>> = {
  en: {
    unknown: {
      getTitle: (studentName, amount) => `Check an online payment of ${amount} for ${studentName}`,
      note: 'The payment provider did not answer. Look the charge up there before taking this installment again.',
    },
    unapplied: {
      getTitle: (studentName, amount) => `Refund or reassign ${amount} paid online for ${studentName}`,
      note: 'The charge was approved after the installment had been paid or cancelled.',
    },
  },
  'pt-BR': {
    unknown: {
      getTitle: (studentName, amount) => `Conferir pagamento online de ${amount} de ${studentName}`,
      note: 'O provedor de pagamentos não respondeu. Consulte a cobrança antes de receber esta parcela de novo.',
    },
    unapplied: {
      getTitle: (studentName, amount) => `Devolver ou realocar ${amount} pagos online por ${studentName}`,
      note: 'A cobrança foi aprovada depois que a parcela já estava paga ou cancelada.',
    },
  },
  es: {
    unknown: {
      getTitle: (studentName, amount) => `Comprobar un pago en línea de ${amount} de ${studentName}`,
      note: 'El proveedor de pagos no respondió. Consulta el cargo antes de volver a cobrar esta cuota.',
    },
    unapplied: {
      getTitle: (studentName, amount) => `Devolver o reasignar ${amount} pagados en línea por ${studentName}`,
      note: 'El cargo se aprobó cuando la cuota ya estaba pagada o cancelada.',
    },
  },
};
