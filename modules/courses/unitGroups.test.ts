import { isGroupPreselected } from './unitGroups';

function createPrice(tuitionAmount: string) {
  return { startDate: '2027-01-01', billingMode: 'course' as const, tuitionAmount, installmentCount: null };
}

const groups = [null, createPrice('1200.00'), createPrice('900.00')].map((previousPrice) => ({
  previousPrice,
  newPrice: createPrice('1500.00'),
  units: [],
  classCount: 0,
}));

test('a new price preselects the units without a price and those with the most common one', () => {
  expect(groups.map((group) => isGroupPreselected(group, groups))).toEqual([true, true, false]);
});

test('an edited price preselects only the units that have it', () => {
  const editedPrice = createPrice('900.00');
  expect(groups.map((group) => isGroupPreselected(group, groups, editedPrice))).toEqual([false, false, true]);
});
