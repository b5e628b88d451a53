import { screen } from '@testing-library/react-native';

import { createTestContext } from '../../../test/createTestContext';
import { createTestShow, createTestVisit } from '../../../test/factories/records';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { finishVisit } from '../../services/finishVisit';

const VISITS = [
  { companyName: 'Supplier A', rating: 5, notes: 'MOQ is 50 units.' },
  { companyName: 'Supplier B', rating: 4, notes: 'The unit price is USD 120.' },
  { companyName: 'Supplier C', rating: 3, notes: 'The unit price is USD 95.' },
];

async function renderComparison(visits = VISITS) {
  const context = await createTestContext();
  const { id: showId } = await createTestShow(context.database);
  for (const fields of visits) {
    const { id } = await createTestVisit(context.database, {
      showId,
      exhibitorId: null,
      ...fields,
    });
    await finishVisit(context.services, id);
  }
  await renderApp(context, { name: 'Comparison', params: { showId } });
}

function getSupplierNames() {
  return screen.getAllByText(/^Supplier [ABC]$/).map(({ props }) => props.children);
}

test('sorts by price, lowest first', async () => {
  await renderComparison();

  await pressButton('Sort by Price');

  expect(getSupplierNames()).toEqual(['Supplier C', 'Supplier B', 'Supplier A']);
});

test('keeps an unknown price last in the reversed order', async () => {
  await renderComparison();

  await pressButton('Sort by Price');
  await pressButton('Price, lowest first');

  expect(getSupplierNames()).toEqual(['Supplier B', 'Supplier C', 'Supplier A']);
});

test('opens the visit of a row', async () => {
  await renderComparison();

  await pressButton(/^Supplier C/);

  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('The unit price is USD 95.');
});

test('explains the comparison when the show has no visit', async () => {
  await renderComparison([]);

  expect(await screen.findByText('Nothing to compare yet')).toBeOnTheScreen();
});
