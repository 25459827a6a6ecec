import type { ExpoConfig } from 'expo/config';

export default (): ExpoConfig => ({
  name: 'Long Image Stitcher',
  slug: 'long-image-stitcher',
  scheme: 'longimage',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
  plugins: ['expo-router'],
  experiments: { typedRoutes: true, reactCompiler: true },
});
