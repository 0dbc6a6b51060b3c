// Generates the Xcode and Gradle projects in a throwaway copy, and reads them. Nothing is compiled.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import appLinkPaths from '../../contract/src/appLinkPaths.json';
import { expoEnv, root } from '../run';

// The readers that prebuild itself writes these files with.
const require = createRequire(import.meta.url);
const { AndroidConfig } = createRequire(join(root, 'client/package.json'))('expo/config-plugins');
const { XcodeProject } = require('@bacons/xcode');
const plist = require('@expo/plist').default;

const APP_ID = 'org.example.district';
const HOST = 'families.example.org';
const settings = { APP_ID, APPLE_TEAM_ID: 'ABCDE12345', EXPO_PUBLIC_SERVER_URL: `https://${HOST}` };

const copy = mkdtempSync(join(tmpdir(), 'classroom-prebuild-'));
const inApp = (path: string) => join(copy, 'client', path);
const read = (path: string) => readFileSync(inApp(path), 'utf8');

function tool([name, ...args]: string[], { cwd = inApp(''), env = {} } = {}): string {
  const options = { cwd, env: { ...process.env, ...expoEnv(), ...settings, ...env }, stdio: 'pipe' as const };
  return execFileSync(join(root, 'node_modules/.bin', name), args, options).toString();
}

beforeAll(() => {
  if (!existsSync(join(root, 'client/assets/generated/monochrome.png')))
    tool(['tsx', 'scripts/generate.mts'], { cwd: join(root, 'client') });
  for (const path of ['app.json', 'app.config.ts', 'package.json', 'assets', 'targets'])
    cpSync(join(root, 'client', path), inApp(path), { recursive: true, filter: (from) => !from.endsWith('.xcassets') });
  for (const path of ['node_modules', 'contract', 'client/node_modules'])
    if (existsSync(join(root, path))) symlinkSync(join(root, path), join(copy, path));
  tool(['expo', 'prebuild', '--no-install']);
});
afterAll(() => rmSync(copy, { recursive: true }));

describe('iOS', () => {
  const info = () => plist.parse(read('ios/Classroom/Info.plist'));
  const permissions = () => Object.keys(info()).filter((key) => key.endsWith('UsageDescription'));
  const project = () => XcodeProject.open(inApp('ios/Classroom.xcodeproj/project.pbxproj'));
  const target = (name: string) => project().rootObject.props.targets.find(({ props }) => props.name === name);
  const phaseOf = (name: string) =>
    target('Classroom').props.buildPhases.find(({ props }) => props.name?.includes(name));

  /** The development launcher's, which a build phase takes out of every other build. */
  const LOCAL_NETWORK = 'NSLocalNetworkUsageDescription';

  test('it asks only for what the app uses', () => {
    expect(permissions().sort()).toEqual([
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      LOCAL_NETWORK,
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(phaseOf('Strip Local Network Keys').props.shellScript).toContain(LOCAL_NETWORK);
    expect(read('ios/Podfile')).toMatch(/setup_permissions\(\[\s*'Camera',\s*\]\)/);
    expect(info().UIBackgroundModes).toBeUndefined();
    expect(info().NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test("each permission gives its own reason, not a module's stock text, in every language", () => {
    for (const key of permissions().filter((each) => each !== LOCAL_NETWORK)) {
      expect(info()[key]).toMatch(/^To /);
      for (const language of ['es', 'zh-Hans', 'vi', 'ar'])
        expect(read(`ios/Classroom/Supporting/${language}.lproj/InfoPlist.strings`)).toContain(key);
    }
  });

  test("it opens the scheme and the server's links, and is entitled to that and to push alone", () => {
    expect(info().CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain('classroom');
    expect({ ...plist.parse(read('ios/Classroom/Classroom.entitlements')) }).toEqual({
      'aps-environment': 'development',
      'com.apple.developer.associated-domains': [`applinks:${HOST}`],
    });
  });

  test('a tablet can turn and split its screen', () => {
    expect(info()['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
    expect(info().UIRequiresFullScreen).toBe(false);
  });

  test('the watch app is built from its folder, paired with the phone app, and embedded in it', () => {
    const { buildConfigurationList, fileSystemSynchronizedGroups } = target('ClassroomWatch').props;
    expect(buildConfigurationList.props.buildConfigurations.map(({ props }) => props.buildSettings)).toMatchObject(
      Array(2).fill({
        SDKROOT: 'watchos',
        PRODUCT_BUNDLE_IDENTIFIER: `${APP_ID}.watchkitapp`,
        INFOPLIST_KEY_WKCompanionAppBundleIdentifier: APP_ID,
        DEVELOPMENT_TEAM: settings.APPLE_TEAM_ID,
        MARKETING_VERSION: info().CFBundleShortVersionString,
      }),
    );
    expect(fileSystemSynchronizedGroups.map(({ props }) => props.path)).toEqual(['watch']);
    const embedded = phaseOf('Embed Watch Content').props.files.map(({ props }) => props.fileRef.props.path);
    expect(embedded).toEqual(['ClassroomWatch.app']);
  });

  test.each(['ios/Classroom/Images.xcassets', 'targets/watch/Assets.xcassets'])(
    '%s has an opaque icon',
    async (set) => {
      const icon = sharp(inApp(`${set}/AppIcon.appiconset/App-Icon-1024x1024@1x.png`));
      expect([(await icon.metadata()).width, (await icon.stats()).isOpaque]).toEqual([1024, true]);
    },
  );

  test('it has a splash screen', () => {
    expect(read('ios/Classroom/SplashScreen.storyboard')).toContain('image="SplashScreenLogo"');
  });
});

describe('Android', () => {
  const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
  const manifestAt = async (path: string) => (await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;

  function linkedFolders(): string[] {
    const list = (command: string) =>
      JSON.parse(tool(['expo-modules-autolinking', command, '-p', 'android', '--json'], { cwd: join(root, 'client') }));
    return [
      ...list('resolve').modules.flatMap(({ projects }) => projects),
      ...Object.values(list('react-native-config').dependencies).map(({ platforms }) => platforms.android),
    ].map(({ sourceDir }) => sourceDir);
  }

  // Gradle merges in more from the libraries that it downloads, which cannot be seen from here.
  test('with its linked modules, it asks only for what the app uses', async () => {
    const paths = [inApp(MANIFEST), ...linkedFolders().map((folder) => join(folder, 'src/main/AndroidManifest.xml'))];
    const manifests = await Promise.all(paths.filter(existsSync).map(manifestAt));
    const entries = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []).map(({ $ }) => $);
    const asked = new Set(entries.map((entry) => entry['android:name']));
    for (const entry of entries) if (entry['tools:node'] === 'remove') asked.delete(entry['android:name']);
    expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      // The module that hides a locked app from the switcher registers for this as it loads, wanted or not.
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_CALENDAR',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_CALENDAR',
    ]);
  });

  test("it opens the scheme, and the server's links once verified", async () => {
    const [{ activity, $: application }] = (await manifestAt(inApp(MANIFEST))).application;
    const filters = activity[0]['intent-filter'];
    const dataOf = ({ data = [] }) => data.map(({ $ }) => $);
    expect(filters.flatMap(dataOf)).toContainEqual({ 'android:scheme': 'classroom' });
    expect(filters.filter(({ $ }) => $?.['android:autoVerify'] === 'true').flatMap(dataOf)).toEqual(
      appLinkPaths.map((path) => ({ 'android:scheme': 'https', 'android:host': HOST, 'android:pathPrefix': path })),
    );
    expect(application['android:allowBackup']).toBe('false');
    expect(application['android:usesCleartextTraffic']).toBeUndefined();
  });

  test('it has a themed icon, a status bar icon with a shape, and a splash screen', async () => {
    const res = 'android/app/src/main/res';
    expect(read(`${res}/mipmap-anydpi-v26/ic_launcher.xml`)).toContain('<monochrome');
    const { channels } = await sharp(inApp(`${res}/drawable-xxxhdpi/notification_icon.png`)).stats();
    expect(channels[3]).toMatchObject({ min: 0, max: 255 });
    expect(existsSync(inApp(`${res}/drawable-xxxhdpi/splashscreen_logo.png`))).toBe(true);
  });
});

describe('the build settings', () => {
  const configWith = (env: object) => JSON.parse(tool(['expo', 'config', '--json'], { env }));

  test('a build with no server claims no links', () => {
    const { ios, android } = configWith({ EXPO_PUBLIC_SERVER_URL: '' });
    expect([ios.associatedDomains, android.intentFilters]).toEqual([undefined, []]);
  });

  test('a server with a path, or plain http in a store build, stops the build', () => {
    expect(() => configWith({ EXPO_PUBLIC_SERVER_URL: `https://${HOST}/app` })).toThrow('with no path');
    const plain = { EXPO_PUBLIC_SERVER_URL: `http://${HOST}`, EAS_BUILD_PROFILE: 'production' };
    expect(() => configWith(plain)).toThrow('must start with https://');
  });
});
