/** Makes the files that git ignores: icon paths, compiled catalogs, fonts and app icons. */
import { execFile } from 'node:child_process';
import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { palettes } from '../src/ui/theme/palettes';

const require = createRequire(import.meta.url);

async function writeIconPaths(): Promise<void> {
  const mdi: Record<string, string> = require('@mdi/js');
  const names = (await readFile('src/ui/icons/names.txt', 'utf8')).split(/\s+/).filter(Boolean);
  const entries = names.map((name) => {
    const path = mdi[`mdi-${name}`.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase())];
    if (!path) throw new Error(`src/ui/icons/names.txt lists "${name}", which Material Design Icons lacks.`);
    return [name, path];
  });
  const paths = JSON.stringify(Object.fromEntries(entries), null, 2);
  await writeFile('src/ui/icons/paths.generated.ts', `export const iconPaths = ${paths};\n`);
}

async function compileCatalogs(): Promise<void> {
  const cli = join(dirname(require.resolve('@lingui/cli')), 'lingui.js');
  const lingui = (...args: string[]) => promisify(execFile)(process.execPath, [cli, ...args, '--workers', '1']);
  await lingui('extract', '--clean', '--locale', 'en');
  await lingui('compile', '--typescript');
}

async function copyFonts(): Promise<void> {
  // Android names a font after its file and iOS after its PostScript name, so the file takes that name.
  const ttf = require.resolve('@expo-google-fonts/bitter/600SemiBold/Bitter_600SemiBold.ttf');
  await copyFile(ttf, 'assets/generated/Bitter-SemiBold.ttf');
  for (const subset of ['latin', 'latin-ext', 'vietnamese']) {
    const woff2 = require.resolve(`@fontsource/bitter/files/bitter-${subset}-600-normal.woff2`);
    await copyFile(woff2, `public/generated/bitter-${subset}.woff2`);
  }
  await copyFile(require.resolve('@fontsource/bitter/LICENSE'), 'public/generated/bitter-OFL.txt');
}

async function renderAppIcons(): Promise<void> {
  const mark = () => sharp('assets/mark.svg', { density: 720 });
  // The mark keeps Android's wide safe margin; a plain icon trims it.
  const icon = (size: number) =>
    mark()
      .extract({ left: 160, top: 160, width: 880, height: 880 })
      .resize(size)
      .flatten({ background: palettes.light.board });
  // Android draws its themed icon and its status bar icon from opacity alone, so the plane's fold is cut out.
  const silhouette = async (size: number, file: string, area = { left: 0, top: 0, width: 1200, height: 1200 }) => {
    const shape = mark().extract(area).resize(size).flatten({ background: palettes.light.board });
    const opacity = await shape.threshold(128).toColourspace('b-w').png().toBuffer();
    const white = sharp({ create: { width: size, height: size, channels: 3, background: 'white' } });
    await white.joinChannel(opacity).png().toFile(file);
  };
  await Promise.all([
    copyFile('assets/mark.svg', 'public/generated/mark.svg'),
    mark().resize(1024).toFile('assets/generated/mark.png'),
    silhouette(1024, 'assets/generated/monochrome.png'),
    silhouette(384, 'assets/generated/notification.png', { left: 240, top: 240, width: 720, height: 720 }),
    icon(1024).toFile('assets/generated/icon.png'),
    icon(180).toFile('public/generated/touch-icon.png'),
    icon(192).toFile('public/generated/icon-192.png'),
    icon(512).toFile('public/generated/icon-512.png'),
    mark().resize(512).flatten({ background: palettes.light.board }).toFile('public/generated/icon-maskable.png'),
    icon(64).toFile('public/generated/favicon.png'),
  ]);
}

await Promise.all(['assets/generated', 'public/generated'].map((folder) => mkdir(folder, { recursive: true })));
await Promise.all([writeIconPaths(), compileCatalogs(), copyFonts(), renderAppIcons()]);
