import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { App } from 'expo-router/build/qualified-entry';
import { renderRootComponent } from 'expo-router/build/renderRootComponent';

// Skia's web build must be in place before any screen imports it.
void LoadSkiaWeb({ locateFile: (file) => `/${file}` }).then(() =>
  renderRootComponent(App),
);
