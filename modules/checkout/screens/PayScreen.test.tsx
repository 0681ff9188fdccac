import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse, installFakeApi } from '@/test/fakeApi';
import { renderScreen } from '@/test/renderScreen';
import { settleRequests } from '@/test/settleRequests';
import { startTestSession } from '@/test/testSession';
import { PayScreen } from './PayScreen';

const CHECKOUT_ROUTE = 'GET /installments/first/checkout';
const PAY_ROUTE = 'POST /installments/first/pay';
const NOTICE_ROUTE = 'POST /installments/first/payment-notices';
const installment = { description: 'English B1', number: 2, installmentCount: 3, dueDate: '2027-03-05' };
const checkout = {
  studentName: 'Ana Ribeiro',
  installments: [
    {
      ...installment,
      id: 'first',
      studentName: 'Ana Ribeiro',
      lateFee: '6.67',
      amountDue: '340.00',
      isSelected: true,
    },
  ],
  lateFeePct: 2,
  currency: 'BRL',
  unpaidAmount: '333.33',
  lateFee: '6.67',
  amountDue: '340.00',
  canPayOnline: true,
  unconfirmedAmount: null,
  transferInstructions: null,
  pixCode: null,
  noticeStatus: null,
  notices: [],
};
const transferCheckout = { ...checkout, canPayOnline: false, transferInstructions: 'Bank 001, account 123' };

function renderPayScreen(answers: Record<string, unknown>, ids = 'first') {
  startTestSession({ role: 'student', personId: 'ana' });
  const requests = installFakeApi({ [CHECKOUT_ROUTE]: checkout, ...answers });
  renderScreen(PayScreen, { params: { ids } });
  return requests;
}

async function payOnline(response: unknown) {
  renderPayScreen({ [PAY_ROUTE]: response });
  fireEvent.press(await screen.findByRole('button', { name: /^Pay R\$\s340/, disabled: false }));
  await settleRequests();
}

test.each([
  ['paid', 'Paid'],
  ['refused', 'Payment refused'],
  ['unknown', 'Not confirmed yet'],
])('the outcome %s shows "%s"', async (outcome, expectedTitle) => {
  await payOnline({ outcome, amount: '340.00', paymentId: null });
  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('a charge with a surplus says where the surplus went', async () => {
  await payOnline({ outcome: 'paid', amount: '340.00', surplusAmount: '20.00' });
  expect(await screen.findByText(/20.00 of it was no longer due/)).toBeOnTheScreen();
});

test('a server failure is an unknown outcome, not a refusal', async () => {
  await payOnline(createErrorResponse(500, 'internal_error'));
  expect(await screen.findByRole('button', { name: 'Check again' })).toBeOnTheScreen();
});

test.each([
  ['installment_paid', 'Already paid'],
  ['payment_in_progress', 'A payment is being confirmed'],
  ['invoice_cancelled', 'This invoice was cancelled'],
])('the refusal %s shows "%s" instead of the ways to pay', async (code, expectedTitle) => {
  renderPayScreen({ [CHECKOUT_ROUTE]: createErrorResponse(409, code) });
  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test("one charge covers every installment of the route's ids", async () => {
  const requests = renderPayScreen({ [PAY_ROUTE]: { outcome: 'paid', amount: '340.00' } }, 'first,second');
  fireEvent.press(await screen.findByRole('button', { name: /^Pay R\$/, disabled: false }));
  await settleRequests();
  expect(requests.filter(({ route }) => route === PAY_ROUTE)).toMatchObject([
    { body: { additionalInstallmentIds: ['second'] } },
  ]);
});

test('after amount_changed, the next tap pays the new amount', async () => {
  const requests = renderPayScreen({
    [CHECKOUT_ROUTE]: jest.fn(() => ({ ...checkout, amountDue: '350.00' })).mockReturnValueOnce(checkout),
    [PAY_ROUTE]: createErrorResponse(409, 'amount_changed', { amount: '350.00', expectedAmount: '340.00' }),
  });
  fireEvent.press(await screen.findByRole('button', { name: /^Pay R\$\s340/, disabled: false }));
  fireEvent.press(await screen.findByRole('button', { name: /^Pay R\$\s350/, disabled: false }));
  await settleRequests();
  expect(requests.filter(({ route }) => route === PAY_ROUTE)).toMatchObject([
    { body: { expectedAmount: '340.00' } },
    { body: { expectedAmount: '350.00' } },
  ]);
});

describe('without a gateway', () => {
  test("shows the school's transfer details", async () => {
    renderPayScreen({ [CHECKOUT_ROUTE]: transferCheckout });
    expect(await screen.findByText(transferCheckout.transferInstructions)).toBeOnTheScreen();
  });

  test('"I’ve paid" sends a notice and no charge', async () => {
    const requests = renderPayScreen({ [CHECKOUT_ROUTE]: transferCheckout, [NOTICE_ROUTE]: {} });
    fireEvent.press(await screen.findByRole('button', { name: 'I’ve paid', disabled: false }));
    await settleRequests();
    expect(requests.filter(({ route }) => route.startsWith('POST'))).toMatchObject([
      { route: NOTICE_ROUTE, body: { expectedAmount: '340.00' } },
    ]);
  });

  test('a pending notice cannot be sent again', async () => {
    renderPayScreen({ [CHECKOUT_ROUTE]: { ...transferCheckout, noticeStatus: 'pending' } });
    await screen.findByText(/The school is confirming it/);
    expect(screen.queryByRole('button', { name: 'I’ve paid' })).toBeNull();
  });
});
