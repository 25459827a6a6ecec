import { defineConfig } from 'vitest/config';
import {
  EXTENSIONS,
  fromRoot,
  HEADLESS_SKIA,
  SKIA,
} from './scripts/headless/resolve.mjs';

export default defineConfig({
  resolve: {
    alias: [
      { find: '@', replacement: fromRoot('src') },
      { find: SKIA, replacement: HEADLESS_SKIA },
    ],
    extensions: EXTENSIONS,
  },
  test: {
    include: ['{src,scripts}/**/*.test.ts', 'tests/*.test.ts'],
    globalSetup: 'scripts/headless/ownTempFolder.mjs',
    server: { deps: { inline: ['@shopify/react-native-skia'] } },
    testTimeout: 60_000,
  },
});
