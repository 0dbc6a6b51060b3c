import { chmod, cp, readdir, rm } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import manifest from '../package.json';

const root = fileURLToPath(new URL('..', import.meta.url));

/** Bundles the command into `dist`. The root's dependencies hold binaries or data files, and stay outside. */
export async function buildServer(outDir = `${root}dist`): Promise<void> {
  for (const name of await readdir(outDir).catch(() => [])) if (name.startsWith('part-')) await rm(`${outDir}/${name}`);
  await build({
    absWorkingDir: root,
    entryPoints: { classroom: 'server/src/cli/main.ts' },
    outdir: outDir,
    bundle: true,
    // What is imported on demand takes no memory until then. Parts stay beside the files that they read.
    splitting: true,
    chunkNames: 'part-[hash]',
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: [...Object.keys(manifest.dependencies), 'pg-native'],
    banner: {
      // Bundled CommonJS packages expect these.
      js: [
        '#!/usr/bin/env node',
        "import { createRequire as requireFrom } from 'node:module';",
        'const require = requireFrom(import.meta.url);',
        'const __dirname = import.meta.dirname;',
        'const __filename = import.meta.filename;',
      ].join('\n'),
    },
    logLevel: 'warning',
  });
  await chmod(`${outDir}/classroom.js`, 0o755);
  for (const folder of ['database/migrations', 'database/access', 'catalogs']) {
    const copy = `${outDir}/${basename(folder)}`;
    await rm(copy, { recursive: true, force: true });
    await cp(`${root}server/src/platform/${folder}`, copy, {
      recursive: true,
      filter: (path) => !path.endsWith('.ts'),
    });
  }
}
