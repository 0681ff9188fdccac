import { rankUnits } from './rankUnits';

const units = [
  { name: 'Campinas', currency: 'BRL', revenue: '900.00', attendancePct: null },
  { name: 'Lisboa', currency: 'EUR', revenue: '5000.00', attendancePct: 0 },
  { name: 'Pinheiros', currency: 'BRL', revenue: '1000.00', attendancePct: 91.4 },
];
const rankNames = (metric) => rankUnits(units, metric, 'BRL').map((unit) => unit.name);

test('ranks revenue numerically and within one currency', () => {
  expect(rankNames('revenue')).toEqual(['Pinheiros', 'Campinas']);
});

test('ranks attendance across currencies, with units that have none last', () => {
  expect(rankNames('attendancePct')).toEqual(['Pinheiros', 'Lisboa', 'Campinas']);
});
