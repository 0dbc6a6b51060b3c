import type { ConfigContext, ExpoConfig } from 'expo/config';
import appLinkPaths from '../contract/src/appLinkPaths.json';

/** The host whose links open the app. Both systems verify links only over https, on its usual port. */
function linkedHost(serverUrl: string | undefined): string | undefined {
  if (!serverUrl) return undefined;
  const url = URL.canParse(serverUrl) ? new URL(serverUrl) : undefined;
  if (!url || !/^https?:$/.test(url.protocol) || url.href !== `${url.origin}/`)
    throw new Error('EXPO_PUBLIC_SERVER_URL must be an address with no path, such as https://families.example.org.');
  const profile = process.env.EAS_BUILD_PROFILE ?? 'development';
  if (url.protocol === 'http:' && profile !== 'development')
    throw new Error(`EXPO_PUBLIC_SERVER_URL must start with https:// in a ${profile} build.`);
  return url.protocol === 'https:' && !url.port ? url.hostname : undefined;
}

/** Adds to app.json what differs from one publisher to the next. docs/devices.md lists the settings. */
export default function withPublisher({ config }: ConfigContext): Partial<ExpoConfig> {
  const { env } = process;
  const appId = env.APP_ID || 'org.example.classroom';
  const host = linkedHost(env.EXPO_PUBLIC_SERVER_URL);
  const data = appLinkPaths.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix }));
  return {
    ...config,
    ios: {
      ...config.ios,
      bundleIdentifier: appId,
      appleTeamId: env.APPLE_TEAM_ID,
      associatedDomains: host ? [`applinks:${host}`] : undefined,
    },
    android: {
      ...config.android,
      package: appId,
      googleServicesFile: env.GOOGLE_SERVICES_JSON,
      intentFilters: host ? [{ action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data }] : [],
    },
    extra: { ...config.extra, ...(env.EAS_PROJECT_ID && { eas: { projectId: env.EAS_PROJECT_ID } }) },
  };
}
