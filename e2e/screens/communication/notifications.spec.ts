import { findButton, findField } from '../../support/app';
import { defineScreens } from '../../support/defineScreens';

async function getAnnouncementPath(account) {
  return `/announcements/${(await account.get('/announcements')).items[0].id}`;
}

const createRecordPath = (recordType: string, prefix: string) => async (account) => {
  const { items } = await account.get('/notifications');
  return `${prefix}${items.find((item) => item.recordType === recordType).recordId}`;
};

defineScreens([
  { name: 'notifications', role: 'guardian', path: '/notifications' },
  { name: 'notifications-teacher', role: 'teacher', path: '/notifications' },
  { name: 'notification-preferences', role: 'guardian', path: '/settings/my-notifications' },
  { name: 'notification-settings', path: '/settings/notifications', hasEmptyState: true },
  { name: 'family-lesson-changed', role: 'guardian', path: createRecordPath('lesson', '/my-lessons/') },
  { name: 'announcements', path: '/announcements', hasEmptyState: true },
  { name: 'announcement', path: getAnnouncementPath },
  {
    name: 'announcement-guardian',
    role: 'guardian',
    path: createRecordPath('announcement', '/announcements/'),
  },
  {
    name: 'announcement-new',
    path: '/announcements/new',
    async prepare(page) {
      await page.getByText('Whole school').click();
      await findField(page, 'Message').fill('The school is closed on Friday afternoon for staff training.');
      await findButton(page, 'Show students').waitFor();
    },
  },
]);
