/** Builds dist/. With `--if-stale`, only the parts whose sources have changed. */
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildServer } from './buildServer';
import { buildWeb } from './buildWeb';
import { filesUnder, hashOf } from './files';
import { root } from './run';

/** Tests, and whatever an install or a build writes among the sources. */
const NOT_A_SOURCE = new RegExp(
  [
    '(^|/)(node_modules|generated|\\.expo|expo-env\\.d\\.ts)$',
    '^client/(dist|ios|android)$',
    '/catalogs/([^/]+\\.ts|en\\.po)$',
    '\\.(test\\.tsx?|access\\.ts|generated\\.ts|tsbuildinfo)$',
  ].join('|'),
);

const shared = ['contract', 'scripts', 'package.json', 'package-lock.json'];
const parts = [
  { name: 'server', output: 'classroom.js', sources: ['server', ...shared], build: buildServer },
  { name: 'web app', output: 'web/index.html', sources: ['client', ...shared], build: buildWeb },
];

try {
  for (const { name, output, sources, build } of parts) {
    const stamp = join(root, 'dist', `.built-${sources[0]}`);
    const files = sources.flatMap((source) => filesUnder(root, source, NOT_A_SOURCE));
    const hash = hashOf(root, files);
    const built = existsSync(join(root, 'dist', output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === hash;
    if (built && process.argv.includes('--if-stale')) continue;
    console.log(`Building the ${name}...`);
    rmSync(stamp, { force: true });
    await build();
    writeFileSync(stamp, hash);
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
