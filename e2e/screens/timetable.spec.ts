import { findButton } from '../support/app';
import { defineScreens } from '../support/defineScreens';

const roomGridPath = '/classes?view=agenda&layout=room';

function selectGap(page) {
  return findButton(page, /^Book Room 2\b.* at 13:00/).click();
}

function createLessonPath(isExpected) {
  return async (account) =>
    `/my-lessons/${(await account.get('/portal/lessons?limit=100')).items.find(isExpected).id}`;
}

defineScreens([
  { name: 'timetable-rooms', path: roomGridPath, hasEmptyState: true },
  {
    name: 'timetable-rooms-saturday',
    path: roomGridPath,
    prepare: (page) => page.getByRole('radio', { name: /^Sat/ }).click(),
  },
  { name: 'timetable-teachers', path: '/classes?view=agenda&layout=teacher', hasEmptyState: true },
  { name: 'timetable-layouts', path: roomGridPath, prepare: (page) => findButton(page, /^Rooms/).click() },
  { name: 'timetable-gap', path: roomGridPath, prepare: selectGap },
  {
    name: 'timetable-extra-lesson',
    path: roomGridPath,
    prepare: async (page) => {
      await selectGap(page);
      await findButton(page, /^Extra lesson/).click();
      await page
        .getByRole('dialog')
        .getByRole('button', { name: /^English B1/ })
        .click();
      await findButton(page, 'Add lesson').waitFor();
    },
  },
  {
    name: 'timetable-new-class',
    path: roomGridPath,
    prepare: async (page) => {
      await selectGap(page);
      await findButton(page, /^New class.*Every week/).click();
    },
  },
  { name: 'rooms', path: '/rooms', hasEmptyState: true },
  { name: 'rooms-actions', path: '/rooms', prepare: (page) => findButton(page, /^Room 1/).click() },
  { name: 'family-agenda', role: 'guardian', path: '/agenda' },
  {
    name: 'family-agenda-holiday',
    role: 'guardian',
    path: '/agenda',
    prepare: async (page) => {
      await page.mouse.move(200, 500);
      await page.mouse.wheel(0, 2000);
    },
  },
  { name: 'family-lesson-online', role: 'student', path: createLessonPath(({ meetingUrl }) => meetingUrl) },
  {
    name: 'family-lesson-holiday',
    role: 'guardian',
    path: createLessonPath(({ holidayName }) => holidayName),
  },
  { name: 'calendar-feed', role: 'teacher', path: '/calendar-feed' },
  {
    name: 'calendar-feed-link',
    role: 'guardian',
    path: '/calendar-feed',
    prepare: (page) => findButton(page, /^Get (my|another) link/).click(),
  },
]);
