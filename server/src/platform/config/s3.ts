import { OperatorError } from '../operatorError';

export interface S3Config {
  /** The bucket's address, with no trailing slash. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function readS3(env: NodeJS.ProcessEnv): S3Config | undefined {
  const { S3_URL: url, S3_REGION: region, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = env;
  if (!url && !accessKeyId && !secretAccessKey) return undefined;
  if (!url || !/^https?:\/\/[^/@?#]+(\/[\w.-]+)?\/?$/.test(url) || !URL.canParse(url)) {
    throw new OperatorError(
      "S3_URL must be a bucket's address, such as https://s3.example.org/photos or https://photos.s3.example.org.",
    );
  }
  if (!accessKeyId || !secretAccessKey)
    throw new OperatorError('With S3_URL set, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY must be set too.');
  return { url: url.replace(/\/$/, ''), region: region || 'us-east-1', accessKeyId, secretAccessKey };
}
