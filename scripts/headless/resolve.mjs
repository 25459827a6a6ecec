// How the app's modules resolve without a screen, for Vitest and for the commands.
import { fileURLToPath } from 'node:url';

export const fromRoot = (path) =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const SKIA = /^@shopify\/react-native-skia$/;
export const HEADLESS_SKIA = fromRoot('scripts/headless/skia.ts');

export const EXTENSIONS = ['.node.ts', '.ts', '.tsx', '.mjs', '.js', '.json'];
