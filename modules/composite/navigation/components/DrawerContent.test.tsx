import { screen } from '@testing-library/react-native';
import { renderComponent } from '@/test/renderScreen';
import { createTestSession, startTestSession } from '@/test/testSession';
import { DrawerContent } from './DrawerContent';

function renderAdminDrawer(parentUnitId: string | null) {
  startTestSession({ unit: { ...createTestSession().user.unit, parentUnitId } });
  renderComponent(<DrawerContent isOpen />);
}

test('a school of a network has Orders', async () => {
  renderAdminDrawer('franchisor-unit');
  expect(await screen.findByText('Orders')).toBeOnTheScreen();
});

test('a school without a franchisor has no Orders', () => {
  renderAdminDrawer(null);
  expect(screen.queryByText('Orders')).toBeNull();
});
