import { findButton, findText } from '../support/app';
import { defineScreens } from '../support/defineScreens';
import { findSchool, publishServer, requireNewerApp } from '../support/servers';

defineScreens([
  { name: 'branding', path: '/settings/branding', hasEmptyState: true },
  {
    name: 'branding-policy',
    path: '/settings/branding',
    prepare: (page) => findButton(page, /Privacy policy/).click(),
  },
  { name: 'app-code', path: '/settings/app-code' },
  { name: 'your-data', role: 'guardian', path: '/settings/your-data' },
  { name: 'connect', role: 'signedOut', path: '/?find-school' },
  {
    name: 'connect-confirmation',
    role: 'signedOut',
    path: '/?find-school',
    async prepare(page) {
      await publishServer(page, 'app.horizonte.test');
      await findSchool(page, 'app.horizonte.test');
      await findText(page, 'Is this your school?').waitFor();
    },
  },
  {
    name: 'update-required',
    role: 'signedOut',
    path: '/',
    async prepare(page) {
      await requireNewerApp(page);
      await page.reload();
      await findText(page, 'Update Cognate').waitFor();
    },
  },
]);
