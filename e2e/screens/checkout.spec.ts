import { findButton, findText, openTab } from '../support/app';
import { defineScreens } from '../support/defineScreens';
import { API_URL } from '../support/environment';

async function getPayPath(account) {
  const { students } = await account.get('/portal');
  const { balanceDue } = await account.get(`/students/${students[0].id}/home`);
  return `/pay/${[balanceDue.installmentId, ...balanceDue.additionalInstallmentIds].join(',')}`;
}

/** The outcome is simulated, so that the demo installment stays unpaid. */
function defineOutcomeScreen(outcome: string, expectedText: string) {
  const paymentId = outcome === 'paid' ? 'payment-1' : null;
  return {
    name: `checkout-pay-${outcome}`,
    role: 'student',
    path: getPayPath,
    prepare: async (page) => {
      await page.route(`${API_URL}/installments/*/pay`, async (route) => {
        if (outcome !== 'confirming') await route.fulfill({ json: { outcome, amount: '300.00', paymentId } });
      });
      await findButton(page, /^Pay R/).click();
      await findText(page, expectedText).waitFor();
    },
  };
}

defineScreens([
  {
    name: 'checkout-pay-choose',
    role: 'guardian',
    path: getPayPath,
    prepare: async (page) => {
      await findButton(page, 'Choose installments').click();
      await page.getByRole('checkbox', { checked: false }).first().click();
    },
  },
  { name: 'checkout-pay', role: 'guardian', path: getPayPath },
  {
    name: 'checkout-pay-transfer',
    role: 'guardian',
    path: getPayPath,
    prepare: (page) => openTab(page, 'Transfer'),
  },
  {
    name: 'checkout-pay-amount-changed',
    role: 'student',
    path: getPayPath,
    prepare: async (page) => {
      await page.route(`${API_URL}/installments/*/pay`, (route) =>
        route.continue({ postData: { ...route.request().postDataJSON(), expectedAmount: '102.00' } }),
      );
      await findButton(page, /^Pay R/).click();
      await findText(page, 'The amount changed').waitFor();
    },
  },
  defineOutcomeScreen('confirming', 'a few seconds'),
  defineOutcomeScreen('paid', 'Thank you'),
  defineOutcomeScreen('refused', 'Payment refused'),
  defineOutcomeScreen('unknown', 'Not confirmed yet'),
  { name: 'checkout-transfer-settings', path: '/settings/payment-details', hasEmptyState: true },
]);
