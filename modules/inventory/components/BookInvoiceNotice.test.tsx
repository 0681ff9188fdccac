import { screen } from '@testing-library/react-native';
import { renderComponent } from '@/test/renderScreen';
import { BookInvoiceNotice } from './BookInvoiceNotice';

const textbook = { title: 'Pathways Online', format: 'digital', price: '50.00', issueCharge: null } as const;

test('a digital book with a price is named as raising no invoice', async () => {
  renderComponent(<BookInvoiceNotice books={[textbook]} />);
  expect(
    await screen.findByText(/No invoice is created for Pathways Online: digital books/),
  ).toBeOnTheScreen();
});

test('a free book gets no notice', () => {
  renderComponent(<BookInvoiceNotice books={[{ ...textbook, price: '0.00' }]} />);
  expect(screen.queryByText(/invoice/)).toBeNull();
});
