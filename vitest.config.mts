import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const here = (path: string): string =>
  fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  resolve: { alias: { '@': here('src') } },
  test: {
    include: ['{src,scripts}/**/*.test.ts', 'tests/*.test.ts'],
    testTimeout: 60_000,
  },
});
