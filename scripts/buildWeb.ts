import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { filesUnder, hashOf } from './files';
import { expoEnv, root, run } from './run';

const TEXT_ASSET = /\.(html|js|css|json|svg|txt|webmanifest)$/;
const FINGERPRINTED = /[.-][0-9a-f]{32}\./;

/** The worker holds the list of the release's files, so its bytes change, and browsers update, when any of them does. */
async function buildServiceWorker(folder: string): Promise<void> {
  const files = filesUnder(folder);
  const release = hashOf(folder, files).slice(0, 16);
  const precache = files.map((file) => ({ url: `/${file}`, revision: FINGERPRINTED.test(file) ? null : release }));
  await build({
    entryPoints: [join(root, 'client/src/device/serviceWorker/worker/index.ts')],
    outfile: join(folder, 'service-worker.js'),
    bundle: true,
    minify: true,
    target: 'es2019',
    define: {
      RELEASE: JSON.stringify(release),
      RELEASE_FILES: JSON.stringify(precache),
      'process.env.NODE_ENV': '"production"',
    },
  });
}

async function precompress(path: string): Promise<void> {
  const bytes = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

/** Adds the service worker and the compressed copies to what Expo exported. */
export async function finishWebBuild(folder: string): Promise<void> {
  await buildServiceWorker(folder);
  const texts = filesUnder(folder).filter((file) => TEXT_ASSET.test(file));
  await Promise.all(texts.map((file) => precompress(join(folder, file))));
}

/** Writes dist/web. It is put in place only when whole, so a failed build leaves the last one serving. */
export async function buildWeb(): Promise<void> {
  const staged = join(root, 'client/dist/web');
  const served = join(root, 'dist/web');
  await rm(staged, { recursive: true, force: true });
  await run(['npm', 'run', 'export:web', '-w', 'client', '--', '--output-dir', staged], {
    env: expoEnv(),
    quiet: true,
  });
  await rm(join(staged, 'metadata.json'), { force: true });
  await finishWebBuild(staged);
  await mkdir(join(root, 'dist'), { recursive: true });
  await rm(served, { recursive: true, force: true });
  await rename(staged, served);
}
