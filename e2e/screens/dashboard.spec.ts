import { findText, openTab } from '../support/app';
import { defineScreens } from '../support/defineScreens';

defineScreens([
  { name: 'dashboard-unit', path: '/', hasEmptyState: true },
  {
    name: 'dashboard-unit-activity',
    path: '/',
    prepare: (page) => findText(page, 'Recent activity').scrollIntoViewIfNeeded(),
  },
  { name: 'dashboard-network', role: 'franchisor', path: '/' },
  {
    name: 'dashboard-network-overdue',
    role: 'franchisor',
    path: '/',
    prepare: (page) => openTab(page, 'Overdue'),
  },
  { name: 'dashboard-requests', path: '/pending-requests', hasEmptyState: true },
  { name: 'dashboard-activity', path: '/activity' },
  { name: 'dashboard-search', path: '/search' },
  {
    name: 'dashboard-search-results',
    path: '/search',
    prepare: (page) => page.getByRole('searchbox').fill('bruno c'),
  },
]);
