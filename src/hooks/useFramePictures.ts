import { useEffect, useRef, useState } from 'react';
import type { ShownVideo } from '@/device/types';

/** Long sides, in pixels. */
const LARGE = 1400;
const SMALL = 320;

interface FramePicture {
  seconds: number;
  /** Missing if the frame could not be decoded, so that it is not asked for again. */
  uri?: string;
}

export interface FramePictures {
  /** The picture at hand that is nearest in time to the playhead. */
  large: string | undefined;
  /** Whether `large` is the playhead's own frame. */
  settled: boolean;
  smallAt: (seconds: number) => string | undefined;
}

/**
 * Fetches one picture at a time: first the playhead's, then the small ones in their order. Each
 * choice is made when the decoder is free, so places that a finger has already left are skipped.
 */
export const useFramePictures = (
  video: ShownVideo,
  playhead: number,
  smallTimes: number[],
  paused: boolean,
): FramePictures => {
  const [large, setLarge] = useState<FramePicture | null>(null);
  const [smalls, setSmalls] = useState<FramePicture[]>([]);
  const busy = useRef(false);
  const byTime = new Map(smalls.map(({ seconds, uri }) => [seconds, uri]));
  const settled = large?.seconds === playhead;
  const next = settled ? smallTimes.find((at) => !byTime.has(at)) : playhead;

  useEffect(() => {
    if (paused || busy.current || next === undefined) return;
    busy.current = true;
    void video
      .picture(next, settled ? SMALL : LARGE)
      .catch(() => undefined)
      .then((uri) => {
        busy.current = false;
        const picture = { seconds: next, uri };
        if (settled) setSmalls((before) => [...before, picture]);
        else setLarge(picture);
      });
  }, [video, paused, next, settled, large, smalls]);

  const gap = ({ seconds }: FramePicture): number =>
    Math.abs(seconds - playhead);
  const nearest = smalls.reduce<FramePicture | null>(
    (best, small) => (best && gap(best) <= gap(small) ? best : small),
    large,
  );
  return {
    large: nearest?.uri,
    settled,
    smallAt: (seconds) =>
      byTime.get(seconds) ??
      (large?.seconds === seconds ? large.uri : undefined),
  };
};
