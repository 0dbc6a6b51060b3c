import type { AnyInput } from '@classroom/contract/api';
import type { Endpoint } from '@classroom/contract/endpoint';
import fc from 'fast-check';
import { jsonSchemaOf } from '../../server/src/platform/http/jsonSchema';

type Path = (string | number)[];

interface Field {
  path: Path;
  schema: Record<string, unknown>;
}

/** JSON that JavaScript cannot hold or cannot write, put into the text as it is. */
const RAW = '@raw:';

const NUMBERS = [
  -1,
  0,
  1.5,
  32_768,
  2 ** 31,
  -(2 ** 31) - 1,
  2 ** 53,
  1e308,
  `${RAW}1e999`,
  `${RAW}${'9'.repeat(400)}`,
];
const SHAPES = [undefined, null, true, false, [], {}, [null], [[]], `${RAW}{"__proto__":{"a":1}}`, { toString: 1 }];
const TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udc00', '\u202e', '\ufeff', '\r\nx: y', '😀'.repeat(40), 'İ'.repeat(80)],
  ...["'; --", '%_\\', '\\', '{,"}', '& | ! (:*', '{0}', '$1', '../..', '__proto__', 'constructor', 'x'.repeat(6_000)],
];
/** Each fits some field's pattern, and means nothing or too much. */
const LOOKALIKES = [
  ...['0000-01-01', '2000-01-01', '2099-12-31', '2027-02-30', '9999-99-99', '00:00', '23:59', '24:00'],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59.999Z', '+275760-09-13T00:00:00.000Z', '2027-13-45T25:61:61Z'],
  ...['999999999', '9'.repeat(12), '9999999999999_00000000-0000-0000-0000-000000000000'],
  ...['zz', 'en-00', 'aaa-bbbbbbbb-cc', 'en-US-US', 'Mars/Olympus', 'EST5EDT', 'Etc/GMT+12', 'a@b.example'],
  '00000000-0000-0000-0000-000000000000',
];
const DEEP = `${RAW}${'['.repeat(20_000)}${']'.repeat(20_000)}`;

const anyBadValue = fc.oneof(
  fc.constantFrom(...NUMBERS, ...SHAPES, DEEP),
  fc.constantFrom(...TEXTS),
  fc.string({ unit: 'binary', maxLength: 20 }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Values that the field's own checks are likely to let through to the code behind them. */
function nearMisses({ schema }: Field, current: unknown, ids: string[]): unknown[] {
  const branches = [schema, ...(schema.anyOf ?? [])];
  return branches.flatMap(({ type, pattern, maxLength, minimum, maximum, maxItems = 500, ...rest }) => {
    const fits = (text: string): boolean => !pattern || new RegExp(pattern).test(text);
    const types = [type].flat();
    return [
      ...(rest.enum ?? ('const' in rest ? [rest.const] : [])),
      ...(types.includes('string') ? [...TEXTS, ...LOOKALIKES, 'é'.repeat(maxLength ?? 90)].filter(fits) : []),
      ...(pattern && !fits('x') ? ids.filter(fits) : []),
      ...(types.includes('number') || types.includes('integer') ? [...NUMBERS, minimum, maximum] : []),
      ...(types.includes('boolean') ? [true, false] : []),
      ...(types.includes('null') ? [null] : []),
      ...(Array.isArray(current) ? [[], [...current, ...current], Array(maxItems).fill(current[0])] : []),
    ];
  });
}

/** Every declared field at every depth, whether or not the good request has it. */
function fieldsOf(schema, path: Path): Field[] {
  const inner = [schema, ...(schema.anyOf ?? [])].flatMap(({ properties = {}, items }) => [
    ...Object.entries(properties).flatMap(([key, child]) => fieldsOf(child, [...path, key])),
    ...(items ? fieldsOf(items, [...path, 0]) : []),
  ]);
  return [{ path, schema }, ...inner];
}

function withValue(whole, [key, ...rest]: Path, value: unknown): unknown {
  if (key === undefined) return value;
  const isContainer = typeof whole === 'object' && whole !== null;
  const copy = typeof key === 'number' ? [...(Array.isArray(whole) ? whole : [])] : { ...(isContainer && whole) };
  copy[key] = withValue(copy[key], rest, value);
  return copy;
}

export function toJson(value: unknown): string | undefined {
  return JSON.stringify(value)?.replace(new RegExp(`"${RAW}(?:[^"\\\\]|\\\\.)*"`, 'g'), (raw) =>
    JSON.parse(raw).slice(RAW.length),
  );
}

/** For an address, which can hold neither an object nor half of a surrogate pair. */
function toText(value: unknown): string {
  const text = typeof value === 'string' ? value.replace(RAW, '') : (toJson(value) ?? '');
  return text.slice(0, 3_000).toWellFormed();
}

export type Damage = { path: Path; value: unknown }[];

/** One or two fields of a good request, each with a bad value. `ids` are real, and of other things or people. */
export function damageTo(endpoint: Endpoint, good: AnyInput, ids: string[]): fc.Arbitrary<Damage> {
  const fields: Field[] = [
    ...Object.keys(good.params ?? {}).map((key) => ({
      path: ['params', key],
      schema: { type: 'string', pattern: key.endsWith('Id') ? '^[0-9a-f-]{36}$' : undefined },
    })),
    ...(endpoint.query ? fieldsOf(jsonSchemaOf(endpoint.query), ['query']).slice(1) : []),
    ...(endpoint.body ? fieldsOf(jsonSchemaOf(endpoint.body), ['body']) : []),
    ...(endpoint.upload ? [{ path: ['file'], schema: {} }] : []),
  ];
  if (fields.length === 0) fields.push({ path: ['query', 'undeclared'], schema: {} }, { path: ['body'], schema: {} });

  const one = fc.oneof(
    ...fields.map((field) => {
      const near = nearMisses(
        field,
        field.path.reduce((inner, key) => inner?.[key], good),
        ids,
      );
      const values =
        near.length > 0 ? fc.oneof(anyBadValue, fc.constantFrom(...near), fc.constantFrom(...near)) : anyBadValue;
      return values.map((value) => ({ path: field.path, value }));
    }),
  );
  return fc.noBias(fc.oneof(fc.tuple(one), fc.tuple(one), fc.tuple(one, one)));
}

export function damaged(good: AnyInput, damage: Damage): AnyInput {
  return damage.reduce(
    (request, { path, value }) => withValue(request, path, path[0] === 'body' ? value : toText(value)),
    good,
  );
}

export const badFrame: fc.Arbitrary<string | Uint8Array> = fc.noBias(
  fc.oneof(
    fc.uint8Array({ maxLength: 200 }),
    fc.string({ unit: 'binary' }),
    anyBadValue.map((value) => toJson(value) ?? ''),
    fc
      .tuple(
        fc.constantFrom(['type'], ['to'], ['to', 0], ['to', 0, 'channel'], ['to', 0, 'threadId'], ['more']),
        anyBadValue,
      )
      .map(([path, value]) => toJson(withValue({ type: 'subscribe', to: [{ channel: 'messages' }] }, path, value))),
  ),
);
