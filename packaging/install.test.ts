import { cpSync, existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import manifest from '../package.json';
import { root } from '../scripts/run';
import { start, succeed, useScratch } from './support';

/** The oldest Node that the package allows, and the current LTS. */
const NODES = [20, 26];
/** An install from git builds the whole app, so it is made with one Node and then run on each. */
const GIT_NODE = Number(process.env.GIT_INSTALL_NODE ?? 20);

const scratch = useScratch();
const nodeFolders = new Map<number, string>();

/** The environment of someone's own shell, with this Node first and nothing of the checkout. */
function shellWith(major: number) {
  const inherited = Object.entries(process.env).filter(
    ([name]) =>
      !/^(npm_(?!config_(registry|cache|userconfig)$)|VITEST|NODE_(ENV|PATH)$|INIT_CWD$|DATABASE_URL$)/.test(name),
  );
  const outside = (process.env.PATH ?? '').split(delimiter).filter((folder) => !folder.startsWith(root));
  return { ...Object.fromEntries(inherited), PATH: [nodeFolders.get(major), ...outside].join(delimiter) };
}

function aProject(name: string): string {
  const folder = join(scratch, name);
  mkdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  return folder;
}

const install = ['npm', 'install', '--no-audit', '--no-fund', '--prefer-offline'];

/** From the package of binaries behind npm's `node` package, unless it is the Node that is running. */
async function fetchNode(major: number): Promise<string> {
  if (process.versions.node.startsWith(`${major}.`)) return dirname(process.execPath);
  const name = `node-${process.platform === 'darwin' && process.arch === 'arm64' ? 'bin-' : ''}${process.platform}-${process.arch}`;
  const cwd = aProject(`node-${major}`);
  await succeed([...install, '--ignore-scripts', `${name}@${major}`], { cwd, env: shellWith(major) });
  return join(cwd, 'node_modules', name, 'bin');
}

beforeAll(async () => {
  for (const major of NODES) nodeFolders.set(major, await fetchNode(major));
});

async function expectWorking(classroom: string, major: number): Promise<void> {
  const options = { cwd: scratch, env: { ...shellWith(major), DATA_DIR: join(dirname(classroom), `data-${major}`) } };
  expect(await succeed([classroom, '--version'], options)).toBe(`${manifest.version}\n`);
  const help = await succeed([classroom, '--help'], options);
  for (const command of ['serve', 'demo', 'reset-password', 'import-roster', 'backup', 'restore', 'doctor'])
    expect(help).toContain(`\n  ${command} `);
  const server = await start([classroom, 'serve'], options);
  expect(await (await fetch(`${server.url}/api/server`)).json()).toMatchObject({ needsSetup: true });
  const page = await (await fetch(`${server.url}/messages`)).text();
  const [, script] = /<script src="([^"]+)"/.exec(page) ?? [];
  for (const path of [script, '/service-worker.js']) {
    const { status, headers } = await fetch(server.url + path, { method: 'HEAD' });
    expect([status, headers.get('content-type')]).toEqual([200, expect.stringContaining('javascript')]);
  }
  const report = await succeed([classroom, 'doctor'], options);
  expect(report).toMatch(new RegExp(`^ok +Install: Node ${major}\\.`, 'm'));
  expect(report).toMatch(/^ok +Database: Postgres/m);
  await server.stop();
}

test.each(NODES)('the tarball gives a working command on Node %i', async (major) => {
  const packed = await succeed(['npm', 'pack', '--silent', '--pack-destination', scratch], {
    cwd: root,
    env: shellWith(major),
  });
  const [tarball, prefix] = [join(scratch, packed.trim()), join(scratch, `global-${major}`)];
  await succeed([...install, '--global', '--prefix', prefix, tarball], { cwd: scratch, env: shellWith(major) });
  await expectWorking(join(prefix, 'bin/classroom'), major);
});

test('an install from git builds a working command', async () => {
  // A repository of the working tree, so that changes are tested before they are committed.
  const repository = join(scratch, 'repository');
  const env = shellWith(GIT_NODE);
  const listed = await succeed(['git', 'ls-files', '-z', '--cached', '--others', '--exclude-standard'], {
    cwd: root,
    env,
  });
  for (const file of listed.split('\0'))
    if (file && existsSync(join(root, file))) cpSync(join(root, file), join(repository, file));
  const git = ['git', '-c', 'user.name=Test', '-c', 'user.email=test@example.org', '-c', 'commit.gpgsign=false'];
  for (const step of [['init'], ['add', '.'], ['commit', '--no-verify', '-m', 'Release']])
    await succeed([...git, ...step], { cwd: repository, env });

  const project = aProject('from-git');
  await succeed([...install, `git+file://${repository}`], { cwd: project, env });
  for (const major of NODES) await expectWorking(join(project, 'node_modules/.bin/classroom'), major);
});
