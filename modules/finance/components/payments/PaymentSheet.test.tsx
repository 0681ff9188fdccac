import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, waitForElementToBeRemoved } from '@testing-library/react-native';
import { Button } from 'react-native';
import { createErrorResponse, failNetwork, installFakeApi } from '@/test/fakeApi';
import { renderComponent } from '@/test/renderScreen';
import { PaymentSheet } from './PaymentSheet';

const PAYMENT_ROUTE = 'POST /receipts';
const receipt = {
  id: 'receipt-1',
  number: 7,
  payerName: 'Bruno',
  currency: 'BRL',
  method: 'cash',
  amount: '340.00',
  creditAmount: '0.00',
};
const installment = {
  id: 'first',
  number: 1,
  installmentCount: 1,
  studentId: 'bruno',
  studentName: 'Bruno',
  description: 'English A2',
  dueDate: '2027-03-05',
  isSelected: true,
};

/** The server's preview of 333.33 at a 2% late fee, for the requests that these tests make. */
function createPreviewResponse({ body }) {
  const isOnTime = body.receivedOn !== undefined;
  const amounts = {
    unpaidAmount: '333.33',
    lateFee: isOnTime ? '0.00' : '6.67',
    amountDue: isOnTime ? '333.33' : '340.00',
  };
  return {
    ...amounts,
    payerName: 'Bruno',
    currency: 'BRL',
    today: '2027-03-10',
    installments: [{ ...installment, ...amounts, daysOverdue: isOnTime ? 0 : 5 }],
    waivedLateFee: body.amount === '333.33' ? '6.67' : '0.00',
    remainingAmount: '0.00',
    excessAmount: '0.00',
    creditAmount: body.amount === '342' ? '2.00' : '0.00',
  };
}

async function openSheet({
  createPaymentResponse = () => receipt,
  pickedDate = '2027-03-05',
  createPreview = createPreviewResponse,
} = {}) {
  const requests = installFakeApi({
    'GET /pending-payments': { notices: [], unconfirmedCharges: [] },
    'POST /receipts/preview': createPreview,
    [PAYMENT_ROUTE]: createPaymentResponse,
    'GET /receipts/receipt-1/pdf': new Response('%PDF', {
      headers: { 'Content-Type': 'application/pdf' },
    }),
  });
  const DatePicker = ({ onSelect }) => (
    <Button title="Pick" onPress={() => onSelect(new Date(`${pickedDate}T12:00`))} />
  );
  const { device } = renderComponent(
    <PaymentSheet payerId="bruno" installmentIds={['first']} onClose={jest.fn()} />,
    {
      DatePicker,
    },
  );
  await screen.findByRole('button', { name: /^Record R\$\s340/ });
  return { device, getPaymentRequests: () => requests.filter(({ route }) => route === PAYMENT_ROUTE) };
}

const getSubmitButton = () => screen.getByRole('button', { name: /^Record/ });
const typeAmount = (text: string) => fireEvent.changeText(screen.getByLabelText('Amount received'), text);

async function submitPayment() {
  await waitFor(() => expect(getSubmitButton()).toBeEnabled());
  fireEvent.press(getSubmitButton());
}

function pickDate() {
  fireEvent.press(screen.getByRole('button', { name: /^Received on/ }));
  fireEvent.press(screen.getByText(/^Pick$/i));
}

test('records the prefilled amount due to the cent', async () => {
  const { getPaymentRequests } = await openSheet();
  await submitPayment();
  await screen.findByText('Payment recorded');
  expect(getPaymentRequests()).toMatchObject([
    { body: { amount: '340.00', method: 'cash', expectedAmount: '340.00' } },
  ]);
});

test('states the waived fee before it allows a payment of the principal only', async () => {
  await openSheet();
  fireEvent.press(screen.getByRole('button', { name: 'Waive the fee' }));
  expect(getSubmitButton()).toBeDisabled();
  expect(await screen.findByText(/6[.,]67 of late fee is waived/)).toBeOnTheScreen();
});

test('states the credit before it allows a payment above the amount due', async () => {
  await openSheet();
  typeAmount('342');
  expect(getSubmitButton()).toBeDisabled();
  expect(await screen.findByText(/2[.,]00 stays as credit/)).toBeOnTheScreen();
});

test('states that a received date which lowers the fee needs an admin', async () => {
  await openSheet({
    createPreview: ({ body }) => ({
      ...createPreviewResponse({ body }),
      requiresAdmin: 'receivedOn' in body,
    }),
  });
  pickDate();
  expect(await screen.findByText(/This date would lower the late fee/)).toBeOnTheScreen();
});

test('lowers the prefilled amount when the received date is on time', async () => {
  await openSheet();
  pickDate();
  expect(await screen.findByRole('button', { name: /^Record R\$\s333[.,]33/ })).toBeOnTheScreen();
});

test('keeps a typed amount when the amount due changes', async () => {
  await openSheet();
  typeAmount('60');
  pickDate();
  await waitForElementToBeRemoved(() => screen.queryByText(/5.days.overdue/));
  expect(screen.getByLabelText('Amount received')).toHaveDisplayValue('60');
});

test('refuses a future received date', async () => {
  await openSheet({ pickedDate: '2027-03-11' });
  pickDate();
  expect(screen.getByText('This date can’t be in the future.')).toBeOnTheScreen();
});

test.each([
  ['0', 'Enter more than zero.'],
  ['-5', 'This can’t be negative.'],
  ['10.5555', 'Use fewer decimal places.'],
])('shows a field error for the amount %s', async (text, expectedMessage) => {
  await openSheet();
  typeAmount(text);
  await submitPayment();
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('reuses the Idempotency-Key when the user retries after a failure', async () => {
  const createPaymentResponse = jest
    .fn(() => receipt)
    .mockReturnValueOnce(createErrorResponse(500, 'internal_error'));
  const { getPaymentRequests } = await openSheet({ createPaymentResponse });
  await submitPayment();
  await screen.findByText(/Something went wrong/);
  await submitPayment();
  await screen.findByText('Payment recorded');
  const [firstKey, secondKey] = getPaymentRequests().map(({ headers }) => headers['idempotency-key']);
  expect([typeof firstKey, secondKey]).toEqual(['string', firstKey]);
});

test('shares the receipt of the recorded payment', async () => {
  const { device } = await openSheet();
  await submitPayment();
  fireEvent.press(await screen.findByRole('button', { name: 'Share receipt' }));
  const expectedFile = expect.objectContaining({
    fileName: 'Receipt 7 Bruno.pdf',
    mimeType: 'application/pdf',
  });
  await waitFor(() => expect(device.shareFile).toHaveBeenCalledWith(expectedFile));
});

test('says so when the installment is already paid', async () => {
  installFakeApi({
    'GET /pending-payments': { notices: [], unconfirmedCharges: [] },
    'POST /receipts/preview': (request) => ({
      ...createPreviewResponse(request),
      installments: [],
      amountDue: '0.00',
    }),
  });
  renderComponent(<PaymentSheet payerId="bruno" installmentIds={['first']} onClose={jest.fn()} />);
  expect(await screen.findByText(/is no longer owed/)).toBeOnTheScreen();
});

test('disables the submit button offline', async () => {
  await openSheet();
  act(() => onlineManager.setOnline(false));
  expect(getSubmitButton()).toBeDisabled();
});

test('ends on the receipt when the response is lost', async () => {
  await openSheet({ createPaymentResponse: jest.fn(() => receipt).mockImplementationOnce(failNetwork) });
  await submitPayment();
  expect(await screen.findByText('Payment recorded')).toBeOnTheScreen();
});

test('returns to the fields with the reason when the retry of an unconfirmed payment is refused', async () => {
  const createPaymentResponse = jest
    .fn(() => createErrorResponse(409, 'invoice_cancelled'))
    .mockReturnValueOnce(createErrorResponse(503, 'service_unavailable'));
  await openSheet({ createPaymentResponse });
  await submitPayment();
  await screen.findByText('Not confirmed yet');
  await submitPayment();
  expect(await screen.findByText(/invoice.*cancelled/)).toBeOnTheScreen();
});
