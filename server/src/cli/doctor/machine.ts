import { randomUUID } from 'node:crypto';
import { constants, existsSync, statSync } from 'node:fs';
import { access, statfs } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { text } from 'node:stream/consumers';
import type { Config } from '../../platform/config';
import { formatBytes } from '../../platform/disk';
import { openStorage } from '../../platform/openStorage';
import { BACKUP_WORK } from '../../platform/setAside';
import { webDir } from '../lifecycle';
import { type Finding, fail, ok, tried, warn } from './finding';

const TOO_LITTLE_BYTES = 200e6;
const LITTLE_BYTES = 5e9;

function nearestExisting(path: string): string {
  return existsSync(path) ? path : nearestExisting(dirname(path));
}

export function judgeSpace(folder: string, free: number): Finding {
  const found = `${formatBytes(free)} free for ${folder}`;
  if (free >= LITTLE_BYTES) return ok('Disk space', found);
  return (free < TOO_LITTLE_BYTES ? fail : warn)('Disk space', found, 'Free some room, or move it to a larger disk.');
}

async function examineFolder(setting: string, folder: string): Promise<Finding[]> {
  const existing = nearestExisting(folder);
  const writable = await tried(setting, `Set ${setting} to a folder that this user can write to.`, async () => {
    if (!statSync(existing).isDirectory()) throw new Error(`${existing} is not a folder`);
    await access(existing, constants.W_OK);
    return existing === folder ? folder : `${folder}, made when it is needed`;
  });
  if (writable.level !== 'ok') return [writable];
  const { bavail, bsize } = await statfs(existing);
  const isOpen = existing === folder && process.platform !== 'win32' && (statSync(folder).mode & 0o077) !== 0;
  return [
    isOpen ? warn(setting, `Other users can open ${folder}`, `Run "chmod 700 ${folder}".`) : writable,
    judgeSpace(folder, bavail * bsize),
  ];
}

export async function examineFolders({ dataDir, backups }: Config): Promise<Finding[]> {
  const findings = await examineFolder('DATA_DIR', dataDir);
  const keptApart = backups.nights > 0 && dirname(backups.folder) !== dataDir;
  return keptApart ? [...findings, ...(await examineFolder('BACKUP_DIR', backups.folder))] : findings;
}

export async function examineStorage(config: Config): Promise<Finding[]> {
  // Trying it would make the folder.
  if (!config.s3 && !existsSync(config.dataDir)) return [];
  const mend = config.s3
    ? 'Check S3_URL, S3_REGION and the keys, which must be allowed to list, read, write and delete in that bucket.'
    : 'Let this user write to everything in DATA_DIR.';
  const finding = await tried('Storage', mend, async () => {
    const storage = await openStorage(config);
    const path = `${BACKUP_WORK}doctor-${randomUUID()}`;
    await storage.put(path, Buffer.from(path));
    try {
      let listed = false;
      for await (const file of storage.list(BACKUP_WORK)) listed ||= file.path === path;
      if (!listed || (await text(await storage.read(path))) !== path) throw new Error('A file did not come back');
    } finally {
      await storage.remove(path);
    }
    return 'A file was written, listed, read and removed';
  });
  return [finding];
}

export function examineInstall(): Promise<Finding> {
  return tried('Install', 'Install the package again on this machine, without --omit=optional.', async () => {
    if (!existsSync(join(webDir, 'index.html'))) throw new Error('The web app is missing');
    const { default: sharp } = await import('sharp');
    await sharp({ create: { width: 1, height: 1, channels: 3, background: 'white' } })
      .jpeg()
      .toBuffer();
    return `Node ${process.versions.node}, with the web app and the photo library`;
  });
}
