import { LIMITS } from '@/constants';
import { stopIfCancelled } from '@/helpers/job';
import { deleteProject } from '@/imaging/manageProjects';
import { removeAssets } from '@/imaging/removeAssets';
import { saveProject } from '@/imaging/saveProject';
import { storeImage } from '@/imaging/storeImage';
import { projectFromCuts } from '@/project/applyPlan';
import type { Asset, Project } from '@/project/schema';
import type { CaptureJob } from '@/toolbox/web/capturePage';
import { capturePage } from '@/toolbox/web/capturePage';
import { cutShots } from '@/toolbox/web/cutShots';
import type { Ending, PageDriver } from '@/toolbox/web/types';

const NOTICES: Record<Ending, string | undefined> = {
  complete: undefined,
  stopped: 'The capture was stopped before the end of the page.',
  limit: `Reached the limit of ${LIMITS.webShots} shots, so the rest of the page is left out.`,
  blocked: "This page doesn't scroll, so only the visible area was captured.",
  alreadyAtEnd:
    'The page was already at its end, so only the visible area was captured.',
  stuck: 'The page stopped scrolling before its end, so the rest is left out.',
  silent: 'The page stopped responding, so the rest of it is left out.',
  failed:
    "A shot couldn't be taken or stored, so the rest of the page is left out.",
};

/** Captures the page into a saved project, or else leaves nothing behind. */
export const projectFromPage = async (
  page: PageDriver<Uint8Array>,
  job: CaptureJob,
): Promise<{ project: Project; notice?: string }> => {
  const unused = new Set<Asset>();
  const shoot = async (): Promise<Asset> => {
    const asset = await storeImage(await page.shoot());
    unused.add(asset);
    return asset;
  };
  try {
    const { taken, ending } = await capturePage({ ...page, shoot }, job);
    const assets = taken.map(({ shot }) => shot);
    const project = await saveProject(
      projectFromCuts('web', assets, cutShots(taken)),
    );
    if (job.signal.aborted) await deleteProject(project.id);
    stopIfCancelled(job);
    assets.forEach((asset) => unused.delete(asset));
    return { project, notice: NOTICES[ending] };
  } finally {
    await removeAssets([...unused]);
  }
};
