import { findButton, findText, openTab } from '../../support/app';
import { defineScreens } from '../../support/defineScreens';

defineScreens([
  { name: 'dashboard-unit', path: '/', hasEmptyState: true },
  {
    name: 'dashboard-unit-activity',
    path: '/',
    prepare: (page) => findText(page, 'Recent activity').scrollIntoViewIfNeeded(),
  },
  { name: 'dashboard-front-desk', role: 'secretary', path: '/', hasEmptyState: true },
  { name: 'dashboard-network', role: 'franchisor', path: '/' },
  {
    name: 'dashboard-network-overdue',
    role: 'franchisor',
    path: '/',
    prepare: (page) => openTab(page, 'Overdue'),
  },
  { name: 'dashboard-requests', path: '/pending-requests', hasEmptyState: true },
  {
    name: 'dashboard-requests-undo',
    path: '/pending-requests',
    async prepare(page) {
      // The stubbed response keeps the demo data unchanged for the other screens.
      await page.route('**/materials/*/transactions', (route) =>
        route.fulfill({ status: 201, json: { id: '1', invoiceTotal: '189.90' } }),
      );
      await findButton(page, /^(Hand over|Entregar)$/).click();
      await findButton(page, /^(Undo|Desfazer)$/).waitFor();
    },
  },
  { name: 'dashboard-activity', path: '/activity' },
  { name: 'dashboard-search', path: '/search' },
  {
    name: 'dashboard-search-results',
    path: '/search',
    prepare: (page) => page.getByRole('searchbox').fill('bruno c'),
  },
]);
