import { Asset } from 'expo-asset';
import { rethrowWriteError } from '@/helpers/NotEnoughSpace';
// eslint-disable-next-line no-restricted-imports -- assets are outside src, which is all that @/ reaches
import sample from '../../assets/sample.mp4';

/** The bundled recording. "Downloading" copies it out of the app's package, where decoders can't reach it. */
export const sampleVideoUri = async (): Promise<string> => {
  const { localUri, uri } = await Asset.fromModule(sample)
    .downloadAsync()
    .catch(rethrowWriteError);
  return localUri ?? uri;
};
