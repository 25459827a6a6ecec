import { fileAt } from './phone';

// The native module is linked on iOS only, and the real package throws on import without it.
if (process.env.EXPO_OS !== 'ios')
  throw new Error("Cannot find native module 'ExpoTextExtractor'");

/** A test plays Apple Vision by setting `read`. */
export const vision = { read: async (_image: Uint8Array) => [] as string[] };

export const extractTextFromImage = async (uri: string) =>
  vision.read(fileAt(uri).buffer);
