import fc from 'fast-check';
import { upload, type Request } from './routes';

const UUID = '00000000-0000-4000-8000-000000000000';
const DATES = ['2027-02-30', '2027-13-01', '0000-01-01', '0001-01-01', '9999-12-31', '2027-1-6'];
const STAMPS = [
  ...DATES.map((date) => `${date}T00:00:00.000Z`),
  '2027-01-06T24:60:60Z',
  '0001-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59-23:59',
  '+275760-09-13T00:00:00.000Z',
];
const WRONG_TYPES = [undefined, null, true, [], {}, [null], [[]], ['a', 'b'], { length: 1e9 }];
const NUMBERS = [-1, 0, 0.001, 1.5, 2 ** 31, 2 ** 53, 1e308, -1e308];
const TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '%',
  '%E0%A4%A',
  "';--",
  '\\',
  '__proto__',
  'constructor',
];

const nested = (depth: number): string => `${'['.repeat(depth)}${']'.repeat(depth)}`;

/** Passes the check on a cursor's characters, so that it reaches the route's own parsing. */
const cursorLike = fc
  .tuple(
    fc.array(
      fc.constantFrom(...DATES, ...STAMPS, UUID, '-1', '1e9', '9'.repeat(15), '9'.repeat(30), 'x'),
      { minLength: 1, maxLength: 3 },
    ),
    fc.constantFrom(':', '_', '.', '+'),
  )
  .map(([pieces, separator]) => pieces.join(separator));

function badValue(name: string, good: unknown): fc.Arbitrary<unknown> {
  const anything = fc.oneof(
    fc.constantFrom<unknown>(...WRONG_TYPES, ...NUMBERS),
    fc.constantFrom<unknown>(...TEXTS, UUID, 'é'.repeat(1500), JSON.parse(nested(500))),
    fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  );
  const nearMiss =
    name === 'cursor'
      ? cursorLike
      : Array.isArray(good)
        ? fc.constantFrom(2, 5000).map((count) => Array(count).fill(good[0]))
        : typeof good === 'number'
          ? fc.constantFrom(...NUMBERS)
          : /At$|date|Shown|Start/i.test(name)
            ? fc.constantFrom(...DATES, ...STAMPS)
            : fc.constantFrom(...TEXTS).map((text) => `${String(good)}${text}`);
  return fc.oneof(anything, { arbitrary: nearMiss, weight: 2 });
}

/** Every way to replace one part of the value, at any depth. */
function withOneBadPart(value: unknown): fc.Arbitrary<unknown>[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, part]) =>
    [badValue(key, part), ...withOneBadPart(part)].map((bad) =>
      bad.map((replacement) => Object.assign(structuredClone(value), { [key]: replacement })),
    ),
  );
}

function badBodies({ body }: Request): Partial<Request>[] {
  const text = JSON.stringify(body ?? {});
  return [
    ...['', 'null', '[]', '"text"', text.slice(0, -1), nested(7000), ' '.repeat(2_200_000)].map(
      (raw) => ({ raw }),
    ),
    { raw: text.replace(/"[^"]*"(?=[,}])|{}(?=})/, nested(7000)) },
    { raw: text.replace(/"record":{/, `"record":{"why":${nested(100_000)},`) },
    { raw: text, headers: { 'content-type': 'application/json; charset=koi8-r' } },
    { raw: text, headers: { 'content-type': 'text/plain' } },
    ...['gzip', 'br'].map((coding) => ({ raw: text, headers: { 'content-encoding': coding } })),
    { raw: text, headers: { 'content-type': 'multipart/form-data' } },
    { raw: '--cut\r\nContent-', headers: { 'content-type': 'multipart/form-data; boundary=cut' } },
    ...['image', 'other'].map((field) => ({ raw: upload(field, Uint8Array.of(255, 216, 255, 0)) })),
  ];
}

/** The request spoilt in many ways: `rounds` times in each field and parameter, and as a whole. */
export function spoilt(request: Request, seed: number, rounds: number): Request[] {
  const changes = (['path', 'query', 'body'] as const).flatMap((place) =>
    withOneBadPart(request[place]).flatMap((bad, index) =>
      fc
        .sample(bad, { seed: seed + index, numRuns: place === 'body' ? rounds : 3 * rounds })
        .map((part) => ({ [place]: part })),
    ),
  );
  const hasBody = request.body !== undefined || request.raw !== undefined;
  return [...changes, ...(hasBody ? badBodies(request) : [])].map((change) => ({
    ...request,
    ...change,
  }));
}
