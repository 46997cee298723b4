import { expect, test } from 'vitest';
import { savingPercent } from './plans';

test.each([
  [4.99, 39.99, 33],
  [5, 48, 20],
  [10, 100.2, 16],
  [5, 60, 0],
])('at %d a month, %d a year saves %d%%', (monthly, annual, percent) => {
  const plans = [
    { id: 'monthly', price: monthly, currency: 'USD' },
    { id: 'annual', price: annual, currency: 'USD' },
  ];
  expect(plans.map((plan) => savingPercent(plan, plans))).toEqual([0, percent]);
});
