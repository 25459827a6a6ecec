import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

// The development client's QR scanner is `debugOnly`, so no release holds it.
const RELEASED_ML_KIT = /^(?!\s*debugOnly).*mlkit/im;

const autolinking = (command, platform) =>
  JSON.parse(
    execFileSync(
      'npx',
      ['expo-modules-autolinking', command, '--platform', platform, '--json'],
      { encoding: 'utf8' },
    ),
  );

test('iOS links Apple Vision', () => {
  const { modules } = autolinking('resolve', 'apple');
  expect(modules.map(({ packageName }) => packageName)).toContain(
    'expo-text-extractor',
  );
}, 60_000);

test('Android links no library that brings ML Kit', () => {
  const folders = [
    ...autolinking('resolve', 'android').modules.flatMap(
      ({ projects }) => projects,
    ),
    ...Object.values(
      autolinking('react-native-config', 'android').dependencies,
    ).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
  const withMlKit = folders.filter((folder) =>
    ['build.gradle', 'build.gradle.kts']
      .map((name) => `${folder}/${name}`)
      .some(
        (file) =>
          existsSync(file) && RELEASED_ML_KIT.test(readFileSync(file, 'utf8')),
      ),
  );
  expect(folders.join()).toContain('react-native-webview');
  expect(withMlKit).toEqual([]);
}, 60_000);
