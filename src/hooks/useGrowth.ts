import { useState } from 'react';
import type { ShownVideo } from '@/device/types';
import type { Job } from '@/helpers/job';
import type { RecordingJob, RecordingPlan } from '@/stitch/types';
import { LOOK_BACK_SECONDS } from '@/stitch/types';

const PICTURE_SIDE = 640;

/** The long image so far, with a picture for each time that it uses. */
export interface Growth extends Pick<RecordingPlan, 'axis' | 'cuts'> {
  pictures: Map<number, string>;
}

export interface GrowthWatcher {
  growth: Growth | null;
  /** Starts afresh, and gives the matcher's `onGrow`. */
  watch: (from: number, job: Job) => RecordingJob['onGrow'];
  clear: () => void;
}

/** Asks only for frames that the matcher has just read, so that watching never slows it by a seek. */
const reporterFor = (
  video: ShownVideo,
  from: number,
  job: Job,
  report: (growth: Growth) => void,
): RecordingJob['onGrow'] => {
  const asked = new Map<number, Promise<unknown>>();
  const pictures = new Map<number, string>();
  const ask = (seconds: number): void => {
    if (asked.has(seconds)) return;
    const picture = video.picture(seconds, PICTURE_SIDE);
    // A frame that can't be decoded is reported by the matcher.
    asked.set(
      seconds,
      picture.then((uri) => pictures.set(seconds, uri)).catch(() => undefined),
    );
  };
  ask(from);
  return ({ axis, cuts }) => {
    const times = cuts.map(({ seconds }) => seconds);
    const latest = Math.max(...times);
    times.filter((at) => at >= latest - LOOK_BACK_SECONDS).forEach(ask);
    void Promise.all(asked.values()).then(() => {
      const shown = cuts.filter(({ seconds }) => pictures.has(seconds));
      if (!job.signal.aborted && shown.length > 0)
        report({ axis, cuts: shown, pictures: new Map(pictures) });
    });
  };
};

export const useGrowth = (video: ShownVideo): GrowthWatcher => {
  const [growth, setGrowth] = useState<Growth | null>(null);
  return {
    growth,
    watch: (from, job) => reporterFor(video, from, job, setGrowth),
    clear: () => setGrowth(null),
  };
};
