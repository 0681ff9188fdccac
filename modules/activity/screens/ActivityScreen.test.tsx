import { screen } from '@testing-library/react-native';
import { addCalendarDays } from '@/common/format/calendar';
import { getFormatter } from '@/common/format/useFormatter';
import { installFakeApi } from '@/test/fakeApi';
import { renderScreen } from '@/test/renderScreen';
import { startTestSession } from '@/test/testSession';
import { ActivityScreen } from './ActivityScreen';

test("an activity of the unit's today is under Today while it is still yesterday on the phone", async () => {
  startTestSession();
  const date = getFormatter().getToday();
  const at = new Date(`${addCalendarDays(date, -1)}T23:00`).toISOString();
  const activity = {
    id: '1',
    type: 'person_updated',
    entity: 'person',
    parameters: { name: 'Ana' },
    at,
    date,
  };
  installFakeApi({ 'GET /activities': { items: [activity], nextCursor: null } });
  renderScreen(ActivityScreen);
  expect(await screen.findByText('Today')).toBeOnTheScreen();
});
