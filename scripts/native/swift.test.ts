// A grammar, not a compiler: it finds broken syntax, and knows nothing of types or of Apple's frameworks.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { expect, test } from 'vitest';
import { root } from '../run';

registerDynamicLanguage({ swift });

const target = join(root, 'client/targets/watch');
const read = (file: string) => readFileSync(join(target, file), 'utf8');
const sources = readdirSync(target).filter((file) => file.endsWith('.swift'));
const fixtures = readdirSync(join(target, 'Fixtures'));

/** The parser marks what it cannot place as an error, and fills a missing token in with an empty one. */
function brokenLines(node: SgNode): number[] {
  const { start, end } = node.range();
  const madeUp = node.isLeaf() && start.index === end.index;
  return node.kind() === 'ERROR' || madeUp ? [start.line + 1] : node.children().flatMap(brokenLines);
}
const syntaxErrors = (source: string) => brokenLines(parse('swift', source).root());

test('the target has one entry point', () => {
  expect(sources.filter((file) => read(file).includes('@main'))).toHaveLength(1);
});

test.each(sources)('%s parses', (file) => {
  expect(syntaxErrors(read(file))).toEqual([]);
});

test.each([
  ['a lost brace', /}\s*$/, ''],
  ['a lost parenthesis', 'super.init()', 'super.init('],
  ['an open string', '"waiting.json"', '"waiting.json'],
  ['a lost value', 'state = next', 'let state = = next'],
])('the check notices %s', (_, sound, broken) => {
  expect(syntaxErrors(read('PhoneLink.swift').replace(sound, broken))).not.toEqual([]);
});

/** Each struct's stored properties, with their types as written. */
const structs: Record<string, Record<string, string>> = Object.fromEntries(
  parse('swift', read('Messages.swift'))
    .root()
    .findAll({ rule: { kind: 'class_declaration', regex: '^struct .*Codable' } })
    .map((struct) => [
      struct.field('name')!.text(),
      Object.fromEntries(
        struct
          .findAll({ rule: { kind: 'property_declaration' } })
          .map((property) => /^let (\w+): (.+)$/.exec(property.text())!.slice(1)),
      ),
    ]),
);

const scalars = { String: 'string', Double: 'number', Bool: 'boolean' };

/** Where a value departs from a Swift type: what Codable would refuse, and keys that it would silently drop. */
function misfits(value: unknown, type: string | undefined, path = ''): string[] {
  if (type?.endsWith('?')) return value === null ? [] : misfits(value, type.slice(0, -1), path);
  if (type?.startsWith('['))
    return Array.isArray(value) ? value.flatMap((item) => misfits(item, type.slice(1, -1), `${path}[]`)) : [path];
  const fields = type && structs[type];
  if (!fields) return type && typeof value === scalars[type] ? [] : [path];
  if (typeof value !== 'object' || value === null) return [path];
  return Object.keys({ ...fields, ...value }).flatMap((key) => misfits(value[key], fields[key], `${path}.${key}`));
}

test.each(fixtures)("the fixture %s fits the watch's types", (file) => {
  const type = file.startsWith('state.') ? 'WatchState' : 'WatchAward';
  expect(misfits(JSON.parse(read(`Fixtures/${file}`)), type)).toEqual([]);
});

test('the check notices a missing key, an extra one and a wrong type', () => {
  const { classId: _, ...award } = JSON.parse(read('Fixtures/award.json'));
  const changed = { ...award, skill: { ...award.skill, label: 2 }, source: 'watch' };
  expect(misfits(changed, 'WatchAward')).toEqual(['.classId', '.skill.label', '.source']);
});
