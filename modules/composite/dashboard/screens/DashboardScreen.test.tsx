import { fireEvent, screen } from '@testing-library/react-native';
import { installFakeApi } from '@/test/fakeApi';
import { renderScreen } from '@/test/renderScreen';
import { startTestSession } from '@/test/testSession';
import { DashboardScreen } from './DashboardScreen';

function createCurrencyMetrics(currency: string, revenue: string, revenueChangePct = null) {
  return {
    currency,
    revenue,
    revenueChangePct,
    revenueTrend: [revenue],
    overdueAmount: '0.00',
    overdueStudentCount: 0,
  };
}

function renderDashboard(overrides) {
  installFakeApi({
    'GET /dashboard': {
      today: '2027-03-31',
      currencies: [createCurrencyMetrics('BRL', '350.00')],
      activeStudentCount: 2,
      newStudentCount: 0,
      attendancePct: null,
      units: [],
      firstSteps: null,
      pendingRequests: [],
      pendingRequestCount: 0,
      tasks: [],
      hasMoreTasks: false,
      activities: [],
      ...overrides,
    },
  });
  renderScreen(DashboardScreen);
}

test('names the days of the previous month that revenue is compared with', async () => {
  renderDashboard({ currencies: [createCurrencyMetrics('BRL', '350.00', -12.5)] });
  expect(await screen.findByText('12.5% below 1–28 Feb')).toBeOnTheScreen();
});

test('shows a franchisor one currency at a time', async () => {
  startTestSession({ role: 'franchisor' });
  renderDashboard({
    currencies: [createCurrencyMetrics('BRL', '350.00'), createCurrencyMetrics('EUR', '40.00')],
  });
  fireEvent.press(await screen.findByRole('checkbox', { name: 'EUR' }));
  expect(screen.getByText('€40')).toBeOnTheScreen();
  expect(screen.queryByText(/350/)).toBeNull();
});

test('shows a new school its first steps instead of zeros', async () => {
  renderDashboard({ firstSteps: { hasTeacher: true, hasStudent: false, hasClass: false } });
  expect(await screen.findByText('Create your first class')).toBeOnTheScreen();
  expect(screen.queryByText('Revenue this month')).toBeNull();
});

test('a first step is not a button until its prerequisite is done', async () => {
  renderDashboard({ firstSteps: { hasTeacher: false, hasStudent: false, hasClass: false } });
  await screen.findByText('Create your first class');
  expect(screen.queryByRole('button', { name: /Create your first class/ })).toBeNull();
});

test("names a lead's new stage in its activity", async () => {
  const parameters = { name: 'Lucas Prado', stage: 'trial' };
  renderDashboard({
    activities: [
      { id: '1', type: 'lead_stage_changed', entity: 'lead', parameters, at: '2027-03-31T12:00:00Z' },
    ],
  });
  expect(await screen.findByText('Lucas Prado moved to Trial')).toBeOnTheScreen();
});
