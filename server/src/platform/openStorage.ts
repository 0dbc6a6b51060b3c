import type { Config } from './config';
import { diskStorage, type Storage } from './storage';

/** The S3 store if one is configured, and otherwise the data folder. */
export async function openStorage({ s3, dataDir }: Pick<Config, 's3' | 'dataDir'>): Promise<Storage> {
  return s3 ? (await import('./s3')).s3Storage(s3) : diskStorage(dataDir);
}
