import { useState } from 'react';
import type { Album } from '@/device/album/Album';
import { openAlbum } from '@/device/album/openAlbum';
import type { JobRunner } from '@/hooks/useJob';
import { useJob } from '@/hooks/useJob';
import type { Scan, ScanKind } from '@/toolbox/cleanup/scanAlbum';
import { scanAlbum } from '@/toolbox/cleanup/scanAlbum';

export interface Found {
  album: Album;
  scan: Scan;
}

interface Cleanup {
  runner: JobRunner;
  denied: boolean;
  found: Found | null;
  start: (kind: ScanKind) => Promise<void>;
  reset: () => void;
}

/** From asking for the library to a finished scan. */
export const useCleanup = (): Cleanup => {
  const runner = useJob();
  const [denied, setDenied] = useState(false);
  const [found, setFound] = useState<Found | null>(null);

  const start = async (kind: ScanKind): Promise<void> => {
    const result = await runner.run(async (job) => {
      const album = await openAlbum();
      setDenied(album === 'denied');
      if (album === 'denied' || album === null) return null;
      return { album, scan: await scanAlbum(album, kind, job) };
    });
    if (result) setFound(result);
  };

  return { runner, denied, found, start, reset: () => setFound(null) };
};
