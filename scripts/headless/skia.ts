// Stands in for '@shopify/react-native-skia' in Node: the same API, on CanvasKit.
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import loadCanvasKit from 'canvaskit-wasm/bin/full/canvaskit.js';

export * from '@shopify/react-native-skia/lib/module/skia/types';

const CanvasKit = await loadCanvasKit();
Object.assign(globalThis, { CanvasKit });

export const Skia = JsiSkApi(CanvasKit);
