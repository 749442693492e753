import { expect, test } from 'vitest';
import { firstNameOf, inSpokenOrder } from './names';

test.each([
  ['Nguyen, Thuy', 'Thuy Nguyen', 'Thuy'],
  ['de la Cruz,Ana María', 'Ana María de la Cruz', 'Ana'],
  ['Do, Ma', 'Ma Do', 'Ma'],
  ['King, Jr., Martin', 'Martin King, Jr.', 'Martin'],
  ['Ana Díaz, CFA', 'Ana Díaz, CFA', 'Ana'],
  ['Dr. Priya Shah', 'Dr. Priya Shah', 'Priya'],
  ['Cleo,', 'Cleo,', 'Cleo'],
  ['Miss', 'Miss', 'Miss'],
  ['王小明', '王小明', '王小明'],
])('%s is spoken as %s, and greeted as %s', (name, spoken, first) => {
  expect([inSpokenOrder(name), firstNameOf(name)]).toEqual([spoken, first]);
});
