import { existsSync, readFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { readConfig } from '../server/src/platform/config';
import { filesUnder } from './files';
import { root } from './run';

const read = (path: string): string => readFileSync(join(root, path), 'utf8');
const captured = (text: string, pattern: RegExp): string[] => [...text.matchAll(pattern)].map(([, part = '']) => part);

const docs = filesUnder(root, 'docs');
const pages = ['README.md', 'SECURITY.md', 'CHANGELOG.md', 'LOOK.md', ...docs.filter((path) => path.endsWith('.md'))];

const settings = [...read('docs/configuration.md').matchAll(/^\| (`.+?) \| (.+?) \|/gm)].flatMap(
  ([, names = '', byDefault = '']) => captured(names, /`(.+?)`/g).map((name) => ({ name, byDefault })),
);

test('the configuration page lists the settings that the server reads, and no others', () => {
  const source = filesUnder(root, 'server/src/platform/config')
    .map(read)
    .join('')
    .replaceAll(/\$\{prefix\}/g, 'OIDC_<NAME>');
  const constants = captured(source, /const ([A-Z0-9_]+)\b/g);
  const names = captured(source, /\b(PORT|HOST|[A-Z][A-Z0-9]*(?:_[A-Z0-9<>]+)+)\b/g);
  expect(new Set(settings.map(({ name }) => name))).toEqual(new Set(names.filter((name) => !constants.includes(name))));
});

test("the configuration page's defaults are the server's", () => {
  const services = {
    METRICS_PORT: '9464',
    S3_URL: 'https://s3.example.org/photos',
    S3_ACCESS_KEY_ID: 'id',
    S3_SECRET_ACCESS_KEY: 'secret',
    TRANSLATE_ENGINE: 'libretranslate',
    TRANSLATE_URL: 'http://localhost:5000',
    CLEVER_CLIENT_ID: 'id',
    CLEVER_CLIENT_SECRET: 'secret',
    CLEVER_DISTRICT_ID: 'district',
  };
  // A default that is written in terms of another setting has capitals.
  const stated = settings.flatMap(({ name, byDefault }) =>
    captured(byDefault, /^`([^A-Z~`]+)`/g).map((value) => [name, value]),
  );
  expect(stated.length).toBeGreaterThan(10);
  expect(readConfig({ ...services, ...Object.fromEntries(stated) })).toEqual(readConfig(services));
});

test('the data folder is outside the checkout by default, where no upgrade removes it', () => {
  expect([readConfig({}).dataDir, readConfig({ XDG_DATA_HOME: '/data' }).dataDir]).toEqual([
    join(homedir(), '.local/share/classroom'),
    '/data/classroom',
  ]);
});

test('every link in the manual leads to a page and a heading', () => {
  const anchorsOf = (page: string): string[] =>
    captured(read(page), /^#+ (.+)/gm).map((heading) =>
      heading
        .toLowerCase()
        .replaceAll(/\]\(.*\)|[^\w -]/g, '')
        .replaceAll(' ', '-'),
    );
  const broken = pages.flatMap((page) =>
    captured(read(page), /\]\((?!https?:)(.+?)\)/g)
      .filter((link) => {
        const [path, anchor] = link.split('#');
        const target = path ? join(dirname(page), path) : page;
        return !existsSync(join(root, target)) || (anchor && !anchorsOf(target).includes(anchor));
      })
      .map((link) => `${page}: ${link}`),
  );
  expect(broken).toEqual([]);
});

test('the README leads to every page and picture of the manual', () => {
  expect(docs.filter((path) => !read('README.md').includes(`](${path})`))).toEqual([]);
});

test('every source path that the manual names exists', () => {
  const named = pages.flatMap((page) =>
    captured(read(page), /`((?:contract|server|client|e2e|bench|faults|scripts)\/[\w./-]*)`/g),
  );
  expect(named.length).toBeGreaterThan(30);
  // `expo prebuild` makes client/ios.
  expect(named.filter((path) => !path.startsWith('client/ios/') && !existsSync(join(root, path)))).toEqual([]);
});
