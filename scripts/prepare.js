// npm runs this for `npm pack`, for an install from git, and for every install in a checkout. Only the first two need a build.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = resolve(fileURLToPath(new URL('..', import.meta.url)));
const { npm_command: command, npm_config_local_prefix: project = root } = process.env;

if (command === 'pack' || command === 'publish' || resolve(project) !== root) {
  // npm hands down the outer command's settings, such as --omit=dev and --prefix, which are not meant for the build.
  const env = Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) => !/^npm_config_(omit|global|(local_)?prefix|dry_run|json)$/.test(name),
    ),
  );
  // `npm pack` prints the tarball's name, and nothing else may join it there.
  const options = { cwd: root, env, stdio: ['ignore', 2, 2] };
  if (!existsSync(join(root, 'node_modules', 'tsx'))) spawnSync(process.execPath, ['scripts/install.js'], options);
  const { status } = spawnSync(process.execPath, ['--import=tsx', 'scripts/build.ts', '--if-stale'], options);
  process.exit(status ?? 1);
}
