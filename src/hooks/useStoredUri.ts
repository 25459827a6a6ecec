import { useEffect, useState } from 'react';
import { storedUri } from '@/device/files';

/** A stored file's address for expo-image. Null while it is looked up, or if there is no such file. */
export const useStoredUri = (path: string): string | null => {
  const [found, setFound] = useState<{ path: string; uri: string }>();
  useEffect(() => {
    if (path === '') return undefined;
    let wanted = true;
    storedUri(path).then(
      (uri) => wanted && setFound({ path, uri }),
      () => undefined,
    );
    return () => {
      wanted = false;
    };
  }, [path]);
  return found?.path === path ? found.uri : null;
};
