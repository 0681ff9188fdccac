import { screen } from '@testing-library/react-native';
import { useSessionStore } from '@/common/session/sessionStore';
import { createTestRoster } from '@/test/createTestRoster';
import { renderComponent } from '@/test/renderScreen';
import { settleRequests } from '@/test/settleRequests';
import { createTestSession } from '@/test/testSession';
import { saveDraftMark } from '../offline/outboxActions';
import { restoreOutboxes } from '../offline/outboxStore';
import { DraftNotices } from './DraftNotices';

test.each([
  { selectedUnitId: 'unit-2', expectedCount: 1 },
  { selectedUnitId: null, expectedCount: 1 },
  { selectedUnitId: 'unit-1', expectedCount: 0 },
])(
  "a franchisor's draft in unit-2 has $expectedCount notices when selectedUnitId is $selectedUnitId",
  async ({ selectedUnitId, expectedCount }) => {
    const session = createTestSession({ role: 'franchisor' });
    const getUserInUnit = (id: string) => ({ ...session.user, unit: { ...session.user.unit, id } });
    const roster = createTestRoster(['Ana']);
    await restoreOutboxes();
    await saveDraftMark(getUserInUnit('unit-2'), roster, roster.students[0], 'absent');

    const user = getUserInUnit(selectedUnitId ?? 'unit-1');
    useSessionStore.setState({ session: { ...session, selectedUnitId, user } });
    renderComponent(<DraftNotices />);
    await settleRequests();

    expect(screen.queryAllByText(/is still a draft/)).toHaveLength(expectedCount);
  },
);
