import { readFileSync } from 'node:fs';
import { Skia } from '@shopify/react-native-skia';

const FONT =
  'node_modules/@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf';

/** Native Skia finds the phone's fonts by itself. CanvasKit has none, so it is given one. */
export const supplySystemFonts = () => {
  const fonts = Skia.TypefaceFontProvider.Make();
  const data = Skia.Data.fromBytes(new Uint8Array(readFileSync(FONT)));
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
  if (typeface) fonts.registerFont(typeface, 'sans-serif');
  const make = Skia.ParagraphBuilder.Make.bind(Skia.ParagraphBuilder);
  Skia.ParagraphBuilder.Make = (style) => {
    const builder = make(style, fonts);
    const pushStyle = builder.pushStyle.bind(builder);
    builder.pushStyle = (text) =>
      pushStyle({ ...text, fontFamilies: ['sans-serif'] });
    return builder;
  };
};
