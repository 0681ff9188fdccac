import type { PaymentMethod } from '../../database/schema.generated.js';
import type { Translations } from '../../values/language.js';

export interface ReceiptTexts {
  receipt: string;
  student: string;
  receivedOn: string;
  method: string;
  methods: Record<PaymentMethod, string>;
  invoice: string;
  description: string;
  installment: string;
  dueDate: string;
  lateFee: string;
  amount: string;
  total: string;
  reversed: string;
  reversalNotice: string;
  signature: string;
}

export const receiptTexts: Translations<ReceiptTexts> = {
  en: {
    receipt: 'Receipt',
    student: 'Student',
    receivedOn: 'Received on',
    method: 'Method',
    methods: { cash: 'Cash', transfer: 'Transfer', card: 'Card', online: 'Online' },
    invoice: 'Invoice',
    description: 'Description',
    installment: 'Installment',
    dueDate: 'Due date',
    lateFee: 'Late fee',
    amount: 'Amount paid',
    total: 'Total received',
    reversed: 'Reversed',
    reversalNotice: 'A reversed payment is not proof of payment and is left out of the total.',
    signature: 'For the school',
  },
  'pt-BR': {
    receipt: 'Recibo',
    student: 'Aluno',
    receivedOn: 'Recebido em',
    method: 'Forma de pagamento',
    methods: { cash: 'Dinheiro', transfer: 'Transferência', card: 'Cartão', online: 'Online' },
    invoice: 'Fatura',
    description: 'Descrição',
    installment: 'Parcela',
    dueDate: 'Vencimento',
    lateFee: 'Multa',
    amount: 'Valor pago',
    total: 'Total recebido',
    reversed: 'Estornado',
    reversalNotice: 'Um pagamento estornado não vale como comprovante e fica fora do total.',
    signature: 'Pela escola',
  },
  es: {
    receipt: 'Recibo',
    student: 'Alumno',
    receivedOn: 'Recibido el',
    method: 'Forma de pago',
    methods: { cash: 'Efectivo', transfer: 'Transferencia', card: 'Tarjeta', online: 'En línea' },
    invoice: 'Factura',
    description: 'Descripción',
    installment: 'Cuota',
    dueDate: 'Vencimiento',
    lateFee: 'Recargo',
    amount: 'Importe pagado',
    total: 'Total recibido',
    reversed: 'Revertido',
    reversalNotice: 'Un pago revertido no sirve como comprobante y queda fuera del total.',
    signature: 'Por la escuela',
  },
};
