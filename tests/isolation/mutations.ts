import { limits } from '@mizan/domain/limits';
import fc from 'fast-check';
import { routes } from '../../server/src/routes';

const nested = (depth) => (depth === 0 ? [] : [nested(depth - 1)]);

const wrongTypes = fc.constantFrom(
  undefined,
  null,
  '',
  true,
  0,
  'text',
  {},
  [],
  [null],
  nested(100),
  { toString: 1 },
  JSON.parse('{"__proto__":{"role":"owner"}}'),
);
const texts = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '\uD83D',
    '\u202E',
    'ـ',
    '%_\\',
    `'); --"`,
    '=1+1',
    '<a>&',
    '${path}',
    '9'.repeat(30),
    '٣',
    'constructor',
    '__proto__',
    '😀'.repeat(60),
    'a b '.repeat(30),
    'x'.repeat(limits.messageLength + 1),
  ),
  fc.string({ unit: 'binary' }),
);
const numbers = fc.oneof(
  fc.constantFrom(0, 1, -1, 0.5, 1e21, 2 ** 53, limits.quantity, limits.amount),
  fc.integer({ min: 0, max: 20_000 }),
);
const days = fc.constantFrom(
  '1900-01-01',
  '1969-12-31',
  '2024-02-29',
  '2027-03-09',
  '2027-03-10',
  '2099-12-31',
  '2027-02-30',
  '0000-00-00',
  '9999-12-31',
);
const times = fc.constantFrom('T00:00+19:59', 'T23:59:59.999999999-19:59', 'T08:59Z', 'T24:00');
const instants = fc.tuple(days, times).map(([day, time]) => day + time);
const cursors = texts.map((text) => Buffer.from(`999999999999999:${text}`).toString('base64url'));

/** Mostly values that the field's schema lets through, since those reach the code behind it. */
function valuesFor({ path, type, oneOf = [], tests = [] }, ids) {
  const key = path.findLast((step) => typeof step === 'string');
  const has = (name) => tests.some((test) => test.name === name);
  const bounds = tests.flatMap(({ params }) => params?.min ?? params?.max ?? []);

  if (oneOf.length > 0) return fc.constantFrom(...oneOf);
  if (type === 'boolean') return fc.boolean();
  if (type === 'number') return fc.oneof(numbers, fc.constantFrom(1, ...bounds));
  if (type === 'bytes') return fc.uint8Array().map((bytes) => Buffer.from(bytes));
  if (type !== 'string') return wrongTypes;
  if (has('day')) return days;
  if (has('instant')) return instants;
  if (key === 'cursor') return cursors;
  return /^id$|Ids?$/.test(key) ? ids : texts;
}

function fieldsOfSchema(description, path) {
  const children = description.innerType
    ? [[0, description.innerType]]
    : Object.entries(description.fields ?? {});
  return [
    { ...description, path },
    ...children.flatMap(([key, child]) => fieldsOfSchema(child, [...path, key])),
  ];
}

/** An Express router shows no schema, so the valid request stands in for one. */
function fieldsOfExample(value, path) {
  if (value === undefined) return [];
  if (Buffer.isBuffer(value)) return [{ path, type: 'bytes' }];
  const children = typeof value === 'object' ? Object.entries(value) : [];
  return [
    { path, type: typeof value },
    ...children.flatMap(([key, child]) => fieldsOfExample(child, [...path, key])),
  ];
}

export function fieldsOf({ method, path, id, query, body }) {
  const schema = routes.find(
    (each) => each.path === path && each.method === method.toLowerCase(),
  )?.schema;
  const fields = schema
    ? fieldsOfSchema(schema.describe(), [method === 'GET' ? 'query' : 'body'])
    : [...fieldsOfExample(query, ['query']), ...fieldsOfExample(body, ['body'])];
  return [...fieldsOfExample(id, ['id']), ...fields].filter(
    (field) => field.path.join() !== 'query',
  );
}

function withValue(whole, [key, ...rest], value) {
  if (key === undefined) return value;
  const copy = Array.isArray(whole) || key === 0 ? [] : {};
  return Object.assign(copy, typeof whole === 'object' && whole, {
    [key]: withValue(whole?.[key], rest, value),
  });
}

/** One to three changes to a valid request, each as a path and the value to put there. */
export function changesTo(request, knownIds) {
  const ids = fc.oneof(
    fc.constantFrom(...knownIds),
    fc.uuid(),
    fc.uuid().map((id) => id.toUpperCase()),
  );
  const changes = fieldsOf(request).map((field) =>
    fc.record({
      path: fc.constant(field.path),
      value: fc.oneof({ weight: 4, arbitrary: valuesFor(field, ids) }, wrongTypes),
    }),
  );
  return fc.array(fc.oneof(...changes), { minLength: 1, maxLength: 3 });
}

export const applyChanges = (request, changes) =>
  changes.reduce((changed, { path, value }) => withValue(changed, path, value), request);
