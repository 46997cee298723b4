import { expect, test } from 'vitest';
import { searchNotes } from './note-search';

const days = [
  { wins: ['Ran 5 km', 'Read in the Café'], mistakes: [] },
  { wins: [], mistakes: ['Didn’t run (again)'] },
];

test.each([
  [' CAFE ', ['Read in the Café']],
  ['cafe ran', ['Read in the Café']],
  ["didn't", ['Didn’t run (again)']],
  ['(again', ['Didn’t run (again)']],
  ['.*', []],
  ['cafe again', []],
  ['  ', ['Ran 5 km', 'Didn’t run (again)']],
])('searching for %j shows %j', (query, notes) => {
  expect(searchNotes(days, query).map(({ note }) => note)).toEqual(notes);
});
