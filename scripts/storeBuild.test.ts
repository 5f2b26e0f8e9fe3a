import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { palette } from '../mobile/constants/palette';
import app from '../mobile/package.json';
import { ROOT } from './processes';
import { runExpo } from './runExpo';

type Element = { $: Record<string, string> };

const { output } = await runExpo(['config', '--type', 'introspect', '--json'], {
  stdio: ['ignore', 'pipe', 'inherit'],
});
const config = JSON.parse(output);
const { ios, android } = config._internal.modResults;
const androidManifest = android.manifest.manifest;

/** The files at this path in the app's libraries, and in those that Expo brings along. */
function inLibraries(path: string): string[] {
  const expo = JSON.parse(readFileSync(join(ROOT, 'node_modules/expo/package.json'), 'utf8'));
  return Object.keys({ ...app.dependencies, ...expo.dependencies })
    .flatMap((name) => [name, `expo/node_modules/${name}`])
    .map((folder) => join(ROOT, 'node_modules', folder, path))
    .filter(existsSync)
    .map((file) => readFileSync(file, 'utf8'));
}

const matches = (texts: string[], pattern: RegExp) =>
  texts.flatMap((text) => [...text.matchAll(pattern)].map(([, found]) => found!));

test('both stores get an identifier, the version and a build number', () => {
  expect(config.ios.bundleIdentifier).toBe('app.nearpaw');
  expect(config.android.package).toBe('app.nearpaw');
  expect(ios.infoPlist).toMatchObject({
    CFBundleShortVersionString: app.version,
    CFBundleVersion: String(config.android.versionCode),
  });
});

test('Android gets only the permissions that the app uses, libraries included', () => {
  const own: Element[] = androidManifest['uses-permission'];
  const nameOf = ({ $ }: Element) => $['android:name']!;
  const removed = own.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
  const merged = matches(
    inLibraries('android/src/main/AndroidManifest.xml'),
    /<uses-permission[^>]*android:name="([^"]+)"/g,
  );
  expect(merged).toContain('android.permission.CAMERA');

  const kept = new Set([...own.map(nameOf), ...merged].filter((name) => !removed.includes(name)));
  expect([...kept].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('Android neither backs up nor transfers the secrets', () => {
  expect(androidManifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
});

test('iOS asks only for the position while in use, and for photos', () => {
  const asked = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(asked)).toEqual({
    NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Nearpaw uses/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Nearpaw uses/),
  });
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  expect(ios.entitlements).toEqual({});
});

test("the privacy manifest has every reason that the libraries' own give", () => {
  const needed = matches(inLibraries('ios/PrivacyInfo.xcprivacy'), />(\w{4}\.\d)</g);
  expect(needed).not.toEqual([]);
  const declared = JSON.stringify(config.ios.privacyManifests.NSPrivacyAccessedAPITypes);
  expect(needed.filter((reason) => !declared.includes(reason))).toEqual([]);
});

test('the icons and splash are as the stores want them, in the colours of the app', async () => {
  const picture = (path: string) => sharp(join(ROOT, 'mobile', path)).metadata();
  const { foregroundImage, backgroundColor } = config.android.adaptiveIcon;
  const [, splash] = config.plugins.find(([name]: string[]) => name === 'expo-splash-screen');
  const full = { width: 1024, height: 1024 };
  expect(await picture(config.icon)).toMatchObject({ ...full, hasAlpha: false });
  expect(await picture(foregroundImage)).toMatchObject({ ...full, hasAlpha: true });
  expect((await picture(splash.image)).width).toBeGreaterThanOrEqual(3 * splash.imageWidth);
  expect([backgroundColor, splash.backgroundColor]).toEqual([palette.brand, palette.page]);
});

// `export:embed` is what Xcode and Gradle run.
test.each([
  ['ios', ''],
  ['android', 'http://127.0.0.1:3000'],
])('a release for %s with the address "%s" is stopped', async (platform, NEARPAW_API_URL) => {
  const scratch = mkdtempSync(join(tmpdir(), 'nearpaw-release-'));
  onTestFinished(() => rmSync(scratch, { recursive: true }));
  const args = ['--platform', platform, '--dev', 'false', '--bundle-output', join(scratch, 'app')];
  expect(
    await runExpo(['export:embed', ...args], { stdio: 'pipe', env: { NEARPAW_API_URL } }),
  ).toEqual({ status: 1, output: expect.stringContaining('needs NEARPAW_API_URL') });
});
