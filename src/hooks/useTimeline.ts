import { useState } from 'react';
import type { Live } from '@/atoms/live';
import { LIMITS } from '@/constants';
import { tick } from '@/device/haptics';
import { clamp } from '@/helpers/clamp';
import { useLive } from '@/hooks/useLive';

/** The playhead rests on these steps, so that a picked frame can be found again. */
export const STEPS_A_SECOND = 20;

/** The things on the filmstrip that can be moved. */
export type Marker = 'playhead' | 'from' | 'to';

export type Markers = Record<Marker, number>;

export interface Timeline extends Markers {
  live: Live<Markers>;
  duration: number;
  /** In time order. */
  picks: number[];
  picked: boolean;
  canPick: boolean;
  /** Moving either end takes the playhead along, to show what is there. */
  move: (marker: Marker, seconds: number) => void;
  /** The same while a finger is down, and followed by a `move`. */
  slide: (marker: Marker, seconds: number) => void;
  togglePick: () => void;
  /** Sets the ends to what is left after `seconds`. */
  resumeFrom: (seconds: number) => void;
}

export const useTimeline = (duration: number): Timeline => {
  const [at, setAt] = useState({ playhead: 0, from: 0, to: duration });
  const [live, setLive] = useLive<Markers>();
  const [picks, setPicks] = useState<number[]>([]);
  const shortest = Math.min(LIMITS.minInterval, duration);
  const picked = picks.includes(at.playhead);
  const canPick = picked || picks.length < LIMITS.maxItems;

  const moved = (before: Markers, marker: Marker, seconds: number): Markers => {
    const [min, max] = {
      playhead: [0, duration],
      from: [0, Math.max(0, before.to - shortest)],
      to: [Math.min(duration, before.from + shortest), duration],
    }[marker];
    const stepped = Math.round(seconds * STEPS_A_SECOND) / STEPS_A_SECOND;
    const time = seconds >= max ? max : clamp(stepped, min, max);
    return { ...before, playhead: time, [marker]: time };
  };

  const togglePick = (): void => {
    if (!canPick) return;
    tick();
    setPicks(
      picked
        ? picks.filter((seconds) => seconds !== at.playhead)
        : [...picks, at.playhead].sort((a, b) => a - b),
    );
  };

  return {
    ...at,
    duration,
    picks,
    picked,
    canPick,
    live,
    move: (marker, seconds) => {
      setAt((before) => moved(before, marker, seconds));
      setLive(null);
    },
    slide: (marker, seconds) => setLive(moved(at, marker, seconds)),
    togglePick,
    resumeFrom: (from) =>
      setAt((before) => ({ ...before, from, playhead: from })),
  };
};
