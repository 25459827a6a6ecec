import { atom, useStore } from 'jotai';
import { useRef, useState } from 'react';
import type { Live } from '@/atoms/live';
import type { ShownVideo } from '@/device/types';
import { useFollow } from '@/hooks/useFollow';
import { useLive } from '@/hooks/useLive';
import type { Markers, Timeline } from '@/hooks/useTimeline';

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
  liveLarge: Live<string>;
  /** Whether `large` is the playhead's own frame. */
  settled: boolean;
  smallAt: (seconds: number) => string | undefined;
}

const nearest = (
  playhead: number,
  large: FramePicture | null,
  smalls: FramePicture[],
): string | undefined => {
  const gap = ({ seconds }: FramePicture): number =>
    Math.abs(seconds - playhead);
  return smalls.reduce(
    (best, small) => (best && gap(best) <= gap(small) ? best : small),
    large,
  )?.uri;
};

/**
 * Fetches one picture at a time: first the playhead's, then the small ones in their order. Each
 * choice is made when the decoder is free, so places that a finger has already left are skipped.
 */
export const useFramePictures = (
  video: ShownVideo,
  { playhead, live }: Timeline,
  smallTimes: number[],
  paused: boolean,
): FramePictures => {
  const store = useStore();
  // While a finger scrubs, a new picture goes only to `latest`, and so renders nothing but itself.
  const [latest, setLatest] = useLive<FramePicture>();
  const [large, setLarge] = useState<FramePicture | null>(null);
  const [smalls, setSmalls] = useState<FramePicture[]>([]);
  const busy = useRef(false);
  const byTime = new Map(smalls.map(({ seconds, uri }) => [seconds, uri]));

  const fetchNext = (held: Markers | null): void => {
    const atHand = store.get(latest);
    if (!held) setLarge(atHand);
    const wanted = held?.playhead ?? playhead;
    const small = atHand?.seconds === wanted;
    const next = small ? smallTimes.find((at) => !byTime.has(at)) : wanted;
    if (paused || busy.current || next === undefined || (small && held)) return;
    busy.current = true;
    void video
      .picture(next, small ? SMALL : LARGE)
      .catch(() => undefined)
      .then((uri) => {
        busy.current = false;
        const picture = { seconds: next, uri };
        if (small) setSmalls((before) => [...before, picture]);
        else setLatest(picture);
      });
  };
  useFollow(live, fetchNext, latest);

  return {
    large: nearest(playhead, large, smalls),
    liveLarge: atom((get) => {
      const held = get(live);
      return (held && nearest(held.playhead, get(latest), smalls)) ?? null;
    }),
    settled: large?.seconds === playhead,
    smallAt: (seconds) =>
      byTime.get(seconds) ??
      (large?.seconds === seconds ? large.uri : undefined),
  };
};
