import { OperatorError } from '../operatorError';

/** The builds that may open this server's links. */
export interface PhoneApps {
  /** The team's id, a full stop, and the bundle id. */
  ios?: string;
  android?: { packageName: string; fingerprints: string[] };
}

export function readPhoneApps(env: NodeJS.ProcessEnv): PhoneApps {
  const { APP_ID: appId = '', APPLE_TEAM_ID: teamId } = env;
  const fingerprints = env.ANDROID_CERT_SHA256?.toUpperCase().match(/[^\s,]+/g);
  if ((teamId || fingerprints) && !/^[a-z]\w*(\.[a-z]\w*)+$/i.test(appId))
    throw new OperatorError('APP_ID must be the id that the app was built with, such as org.example.classroom.');
  if (teamId && !/^[A-Z0-9]{10}$/.test(teamId))
    throw new OperatorError(`APPLE_TEAM_ID must be ten capitals and digits, not "${teamId}".`);
  if (fingerprints?.some((fingerprint) => !/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/.test(fingerprint)))
    throw new OperatorError('ANDROID_CERT_SHA256 must list SHA-256 fingerprints, each as 32 pairs such as 14:6D:E9.');
  return {
    ios: teamId ? `${teamId}.${appId}` : undefined,
    android: fingerprints ? { packageName: appId, fingerprints } : undefined,
  };
}
