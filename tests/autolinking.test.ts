// What the libraries bring into the native apps, which the app's own configuration does not show.
import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { describe, expect, test } from 'vitest';
import configure from '../app.config';

const REPORTS_HOME =
  /mlkit|firebase|crashlytics|analytics|play-services|sentry|bugsnag|EXUpdates\b|expo-(updates|insights)(?!-)/i;

const autolinking = async (command, platform) => {
  const { stdout } = await promisify(execFile)(
    'node_modules/.bin/expo-modules-autolinking',
    [command, '--platform', platform, '--json'],
  );
  return JSON.parse(stdout);
};

/** Expo's own modules, then the other libraries. */
const linked = async (expoPlatform, platform) => {
  const [{ modules }, { dependencies }] = await Promise.all([
    autolinking('resolve', expoPlatform),
    autolinking('react-native-config', platform),
  ]);
  return [
    ...modules.flatMap(({ projects, pods }) => projects ?? pods),
    ...Object.values(dependencies).map(({ platforms }) => platforms[platform]),
  ];
};

const [android, ios] = await Promise.all([
  linked('android', 'android'),
  linked('apple', 'ios'),
]);

const matchesIn = (files: string[], pattern: RegExp) =>
  files
    .filter((file) => existsSync(file))
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(pattern)])
    .map(([, found]) => found);

describe('Android', () => {
  const filesNamed = (...names) =>
    android.flatMap(({ sourceDir }) =>
      names.map((name) => `${sourceDir}/${name}`),
    );
  // The development client's QR scanner is `debugOnly`, so no release holds it.
  const shipped = matchesIn(
    filesNamed('build.gradle', 'build.gradle.kts'),
    /^\s*(?:implementation|api|runtimeOnly|release\w+)\b(.*)/gm,
  );

  test('libraries add only permissions that a feature needs', () => {
    const asked = matchesIn(
      filesNamed(
        'src/main/AndroidManifest.xml',
        'src/main/AndroidManifestNew.xml',
      ),
      /<uses-permission[^>]*android:name="([^"]+)"/g,
    );
    const { blockedPermissions } = configure().android;
    expect(
      [...new Set(asked)]
        .filter((name) => !blockedPermissions.includes(name))
        .map((name) => name.replace('android.permission.', ''))
        .sort(),
    ).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('nothing is linked that reports home or fetches updates', () => {
    expect(shipped.join()).toContain('heifwriter');
    expect(
      [...shipped, ...filesNamed('')].filter((name) => REPORTS_HOME.test(name)),
    ).toEqual([]);
  });

  test("the video compressor's GPL MP3 encoder is left out", () => {
    expect(shipped.join()).toContain('isoparser');
    expect(shipped.join()).not.toMatch(/lame/i);
  });

  test("no web page inherits the app's camera permission", () => {
    const resources = matchesIn(
      filesNamed(
        'src/main/java/com/reactnativecommunity/webview/RNCWebChromeClient.java',
      ),
      /androidPermission = Manifest\.permission\.(\w+)/g,
    );
    expect(resources).toEqual(['RECORD_AUDIO']);
  });
});

test('iOS links the local module, and nothing that reports home or fetches updates', () => {
  const podspecs = ios.flatMap(
    ({ podspecPath, podspecDir }) =>
      podspecPath ??
      readdirSync(podspecDir)
        .filter((name) => name.endsWith('.podspec'))
        .map((name) => `${podspecDir}/${name}`),
  );
  expect(podspecs.join()).toContain('ImageExtras.podspec');
  const pods = [...podspecs, ...matchesIn(podspecs, /\.dependency\b(.*)/g)];
  expect(pods.filter((name) => REPORTS_HOME.test(name))).toEqual([]);
});
