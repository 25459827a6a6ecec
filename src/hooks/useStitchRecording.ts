import { router } from 'expo-router';
import { useState } from 'react';
import type { ShownVideo } from '@/device/types';
import type { Job } from '@/helpers/job';
import type { Growth } from '@/hooks/useGrowth';
import { useGrowth } from '@/hooks/useGrowth';
import type { JobRunner } from '@/hooks/useJob';
import { useJob } from '@/hooks/useJob';
import type { Timeline } from '@/hooks/useTimeline';
import type { Stitched } from '@/imaging/projectFromVideo';
import {
  projectFromFrames,
  projectFromScroll,
} from '@/imaging/projectFromVideo';

/** How a stitch ended, when it did not simply lead to the Editor. */
export type Outcome =
  | { kind: 'neverScrolls' }
  | { kind: 'full'; projectId: string; resumeAt: number };

export interface RecordingStitcher extends Pick<
  JobRunner,
  'progress' | 'error' | 'cancel'
> {
  growth: Growth | null;
  outcome: Outcome | null;
  /** With no `times`, the frames are chosen by following the scroll. */
  stitch: (times: number[] | null) => void;
  dismiss: () => void;
}

export const useStitchRecording = (
  video: ShownVideo,
  { from, to, resumeFrom }: Timeline,
): RecordingStitcher => {
  const { progress, error, run, cancel, clearError } = useJob();
  const { growth, watch, clear } = useGrowth(video);
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  const finish = (stitched: Stitched | null | undefined): void => {
    if (stitched === null) setOutcome({ kind: 'neverScrolls' });
    if (!stitched) return;
    const { project, resumeAt } = stitched;
    if (resumeAt === undefined) return router.replace(`/project/${project.id}`);
    resumeFrom(resumeAt);
    setOutcome({ kind: 'full', projectId: project.id, resumeAt });
  };

  const stitch: RecordingStitcher['stitch'] = (times) => {
    const work = (job: Job): Promise<Stitched | null> =>
      times
        ? projectFromFrames(video, times, job)
        : projectFromScroll(video, {
            ...job,
            from,
            to,
            onGrow: watch(from, job),
          });
    clear();
    setOutcome(null);
    void run(work).then(finish);
  };

  const dismiss = (): void => {
    clearError();
    setOutcome(null);
  };

  return { progress, error, cancel, growth, outcome, stitch, dismiss };
};
