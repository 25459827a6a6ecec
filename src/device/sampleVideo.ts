import { Asset } from 'expo-asset';
import sample from '../../assets/sample.mp4';

/** The bundled recording. "Downloading" copies it out of the app's package, where decoders can't reach it. */
export const sampleVideoUri = async (): Promise<string> => {
  const { localUri, uri } = await Asset.fromModule(sample).downloadAsync();
  return localUri ?? uri;
};
