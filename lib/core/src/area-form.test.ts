import { expect, test } from 'vitest';
import { areaForm, asTyped, NEW_AREA, steppedWeight } from './area-form';
import { parseInput } from './problems';

const parse = (typed) =>
  parseInput(areaForm([{ name: 'Café' }]), { ...asTyped(NEW_AREA), name: 'Music', ...typed });

test.each(['1,5', ' 1.50 ', '１．５'])('the weight "%s" is 1.5', (weight) => {
  expect(parse({ weight })).toMatchObject({ value: { weight: 1.5 } });
});

test.each(['5,1', '0', '', '1.255', '-1', 'two'])(
  'the weight "%s" is refused with the range',
  (weight) => {
    expect(parse({ weight })).toMatchObject({
      fields: { weight: expect.stringContaining('0.1 to 5') },
    });
  },
);

test('a name is taken whatever its case, outer spaces and way of writing accents', () => {
  expect(parse({ name: ' CAFE\u0301 ' })).toMatchObject({
    fields: { name: 'You already have an area with this name' },
  });
});

test('an area always has exactly one emoji', () => {
  expect(parse({ emoji: '' })).toMatchObject({ value: { emoji: NEW_AREA.emoji } });
  expect(parse({ emoji: '👨‍👩‍👧‍👦' }).ok).toBe(true);
  expect(parse({ emoji: '💪💪' }).ok).toBe(false);
});

test.each([
  ['1', 0.5, 1.5],
  ['1,2', 1, 1.5],
  ['0.5', 0.1, 1],
  ['0.1', 0.1, 0.5],
  ['51', 5, 5],
  ['', 1, 1],
])('the weight "%s" steps down to %d and up to %d', (typed, down, up) => {
  expect([steppedWeight(typed, -1), steppedWeight(typed, 1)]).toEqual([down, up]);
});
