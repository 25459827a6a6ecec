import { LIMITS } from '@/constants';
import type { NodeVideo } from '@/device/video.node';
import { openVideo } from '@/device/video.node';
import { unattended } from '@/helpers/job';
import { storeFrame } from '@/imaging/storeImage';
import { projectFromCuts } from '@/project/applyPlan';
import { createProject } from '@/project/createProject';
import type { Asset, Project } from '@/project/schema';
import { planRecording } from '@/stitch/planRecording';
import { timesEvery } from '@/stitch/timesEvery';

export interface Built {
  project: Project;
  framesRead: number;
  /** Set when the item limit was reached: the time at which the picture ends. */
  resumeAt?: number;
}

const storeFrames = async (
  video: NodeVideo,
  times: number[],
): Promise<Asset[]> => {
  const distinct = [...new Set(times)].sort((a, b) => a - b);
  const stored: Asset[] = [];
  for await (const file of video.saveFrames(distinct))
    stored.push(await storeFrame(file));
  return times.map((seconds) => stored[distinct.indexOf(seconds)]);
};

const followed = async (video: NodeVideo): Promise<Built> => {
  const job = {
    ...unattended,
    from: 0,
    to: video.duration,
    maxCuts: LIMITS.maxItems,
  };
  const plan = await planRecording(video, job).finally(video.close);
  if (plan.cuts.length === 0)
    throw new Error(
      'This video never scrolls. Use --every SECONDS to take frames from it.',
    );
  const assets = await storeFrames(
    video,
    plan.cuts.map(({ seconds }) => seconds),
  );
  const { framesRead, resumeAt } = plan;
  return {
    project: projectFromCuts('recording', assets, plan),
    framesRead,
    resumeAt,
  };
};

const sampled = async (video: NodeVideo, every: number): Promise<Built> => {
  const times = timesEvery(every, 0, video.duration);
  const assets = await storeFrames(video, times.slice(0, LIMITS.maxItems));
  return {
    project: createProject('recording', assets),
    framesRead: assets.length,
    resumeAt: times.at(LIMITS.maxItems),
  };
};

/** A frame every so many seconds, or without `every` the page that was scrolled. */
export const projectOfVideo = async (
  path: string,
  every?: number,
): Promise<Built> => {
  const video = await openVideo(path);
  return every === undefined ? followed(video) : sampled(video, every);
};
