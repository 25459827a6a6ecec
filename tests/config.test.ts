import { execFileSync } from 'node:child_process';
import { describe, expect, test, vi } from 'vitest';
import { version } from '../package.json';
import configure from '../app.config';

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: {
      ...process.env,
      APP_VARIANT: '',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  }),
);
const { ios, android } = config._internal.modResults;

describe('iOS', () => {
  test('asks for the camera and photos only, each with its own reason', () => {
    const reasons = Object.keys(ios.infoPlist).filter((key) =>
      key.endsWith('UsageDescription'),
    );
    // The development client adds the local network, and strips it from release builds.
    expect(
      reasons.filter((key) => !key.includes('LocalNetwork')).sort(),
    ).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const key of reasons)
      expect(ios.infoPlist[key]).not.toContain('$(PRODUCT_NAME)');
  });

  test('has the version of the package, scenes and no background modes', () => {
    expect(ios.infoPlist.CFBundleShortVersionString).toBe(version);
    expect(ios.infoPlist.UIApplicationSceneManifest).toBeDefined();
    expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;
  const permissions = (removed) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  test('asks only for what the app uses', () => {
    expect(permissions(false)).toEqual([
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test.each(['RECORD_AUDIO', 'READ_MEDIA_AUDIO', 'ACCESS_MEDIA_LOCATION'])(
    'keeps libraries from adding %s',
    (name) => expect(permissions(true)).toContain(name),
  );

  test("turns off the WebView's metrics and safe browsing", () => {
    const entries = manifest.application[0]['meta-data'].map(({ $ }) => [
      $['android:name'],
      $['android:value'],
    ]);
    expect(Object.fromEntries(entries)).toMatchObject({
      'android.webkit.WebView.MetricsOptOut': 'true',
      'android.webkit.WebView.EnableSafeBrowsing': 'false',
    });
  });

  test('keeps images out of backups, and has room for projects', () => {
    expect(manifest.$).toHaveProperty('xmlns:tools');
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'tools:replace': 'android:allowBackup',
    });
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '200',
    });
  });
});

test('a development build installs beside the released app', () => {
  vi.stubEnv('APP_VARIANT', 'development');
  const development = configure();
  expect(development.ios.bundleIdentifier).not.toBe(
    config.ios.bundleIdentifier,
  );
  expect(development.android.package).not.toBe(config.android.package);
  expect(development.scheme).not.toBe(config.scheme);
});
