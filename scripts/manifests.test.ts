import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { root } from './run';

const manifestIn = (folder: string) => JSON.parse(readFileSync(join(root, folder, 'package.json'), 'utf8'));

// The installed command loads the root's copy of a native package, where the server's tests load the server's.
test('a package that several workspaces declare has one version', () => {
  const declared = ['.', ...manifestIn('.').workspaces]
    .map(manifestIn)
    .flatMap(({ dependencies, devDependencies }) => Object.entries({ ...dependencies, ...devDependencies }));
  const lastVersions = new Map(declared);
  expect(declared.filter(([name, version]) => lastVersions.get(name) !== version)).toEqual([]);
});
