import { expect, test } from 'vitest';
import { registration } from './account';
import { parseRecord } from './entities';
import { areaSchema, DEFAULT_AREAS, typedWeight } from './entities/area';
import { parseInput } from './problems';

const checkIn = {
  id: '2027-01-06',
  updatedAt: '2027-01-06T21:00:00+01:00',
  mood: 3,
  scores: [{ areaId: DEFAULT_AREAS[0].id, score: 5, target: 10, weight: 1 }],
};

test.each(['1,5', '1.5', ' 1.50 ', '１．５'])('case 12: the weight %j is 1.5', (typed) => {
  expect(parseInput(typedWeight, typed)).toEqual({ ok: true, value: 1.5 });
});

test.each(['5,1', '0', '1.234', '', 'abc', '1e0', '0x1'])(
  'case 12: the weight %j is refused with the range',
  (typed) => {
    expect(parseInput(typedWeight, typed).message).toContain('from 0.1 to 5');
  },
);

test('case 13: lengths count what a person sees', () => {
  const name = `${'a'.repeat(29)}🇩🇪`;
  expect(parseInput(areaSchema.shape.name, ` ${name} `).value).toBe(name);
  expect(parseInput(areaSchema.shape.name, `a${name}`).message).toContain('at most 30');
  expect(parseInput(areaSchema.shape.name, `a${'\u0301'.repeat(1000)}`).ok).toBe(false);
});

test.each(['a\0b', 'a\ud83d'])('text that can not be stored is refused: %j', (name) => {
  expect(parseInput(areaSchema.shape.name, name).message).toContain('broken characters');
});

test('an address ignores case and outer spaces', () => {
  const parsed = parseInput(registration, { email: ' Ann@Example.COM ', password: 'a'.repeat(12) });
  expect(parsed.value.email).toBe('ann@example.com');
});

test('a check-in gets its own total, a UTC stamp and no blank lines', () => {
  const { value } = parseRecord('checkIns', {
    ...checkIn,
    overallScore: 'all',
    wins: [' ran ', '', ' '],
  });
  expect(value).toMatchObject({
    overallScore: 50,
    updatedAt: '2027-01-06T20:00:00.000Z',
    wins: ['ran'],
  });
});

test.each([
  ['date', { id: '2027-02-30' }],
  ['updatedAt', { updatedAt: 'tonight' }],
  ['createdAt', { createdAt: '1970-01-01T00:00:00+01:00' }],
  ['mood', { mood: 6 }],
  ['scores', { scores: [] }],
  ['scores', { scores: [checkIn.scores[0], checkIn.scores[0]] }],
  ['scores', { scores: Array(100_000).fill(0) }],
  ['wins', { wins: Array(21).fill('won') }],
  ['wins', { wins: 'won' }],
])('a check-in with a bad %s names that field', (field, change) => {
  expect(parseRecord('checkIns', { ...checkIn, ...change }).fields).toHaveProperty(field);
});
