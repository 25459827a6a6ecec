import { LIMITS } from '@/constants';
import type { Video } from '@/device/types';
import type { Job } from '@/helpers/job';
import { breathe, stageOf, stopIfCancelled } from '@/helpers/job';
import { deleteProject } from '@/imaging/manageProjects';
import { removeAssets } from '@/imaging/removeAssets';
import { saveProject } from '@/imaging/saveProject';
import { storeFrame } from '@/imaging/storeImage';
import { projectFromCuts } from '@/project/applyPlan';
import { createProject } from '@/project/createProject';
import type { Asset, Project } from '@/project/schema';
import { planRecording } from '@/stitch/planRecording';
import type { RecordingJob } from '@/stitch/types';

/** The share of an automatic stitch that goes on following the scroll. */
export const FOLLOWING_SHARE = 0.7;

export interface Stitched {
  project: Project;
  /** Set when the item limit was reached: where a second project should start. */
  resumeAt?: number;
}

/** Stores the frames at `times` and saves what `build` makes of them, or else leaves nothing behind. */
const saveFrames = async (
  video: Video,
  times: number[],
  build: (assets: Asset[]) => Project,
  job: Job,
): Promise<Project> => {
  // In time order, since going back in a video means decoding again from a key frame.
  const distinct = [...new Set(times)].sort((a, b) => a - b);
  const stored: Asset[] = [];
  let project: Project;
  try {
    let next: Promise<Uint8Array> | undefined;
    for (const [index, seconds] of distinct.entries()) {
      const frame = next ?? video.saveFrame(seconds);
      // The next frame is decoded while this one is written.
      const later = distinct.at(index + 1);
      next = later === undefined ? undefined : video.saveFrame(later);
      // Its failure is thrown in its own turn, if that comes.
      next?.catch(() => undefined);
      stored.push(await storeFrame(await frame));
      job.onProgress(stored.length / (distinct.length + 1));
      await breathe(job);
    }
    const assets = times.map((seconds) => stored[distinct.indexOf(seconds)]);
    project = await saveProject(build(assets));
  } catch (error) {
    await removeAssets(stored);
    throw error;
  }
  if (job.signal.aborted) await deleteProject(project.id);
  stopIfCancelled(job);
  return project;
};

/** A project of whole frames, one after another. */
export const projectFromFrames = async (
  video: Video,
  times: number[],
  job: Job,
): Promise<Stitched> => ({
  project: await saveFrames(
    video,
    times.slice(0, LIMITS.maxItems),
    (assets) => createProject('recording', assets),
    job,
  ),
  resumeAt: times.at(LIMITS.maxItems),
});

/** A project of the page that was scrolled, or null if the video never scrolls. */
export const projectFromScroll = async (
  video: Video,
  job: Omit<RecordingJob, 'maxCuts'>,
): Promise<Stitched | null> => {
  const plan = await planRecording(video, {
    ...job,
    ...stageOf(job, 0, FOLLOWING_SHARE),
    maxCuts: LIMITS.maxItems,
  });
  if (plan.cuts.length === 0) return null;
  const project = await saveFrames(
    video,
    plan.cuts.map(({ seconds }) => seconds),
    (assets) => projectFromCuts('recording', assets, plan),
    stageOf(job, FOLLOWING_SHARE, 1),
  );
  return { project, resumeAt: plan.resumeAt };
};
