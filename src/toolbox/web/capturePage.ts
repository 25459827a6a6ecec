import { LIMITS } from '@/constants';
import type { Size } from '@/helpers/geometry';
import type { Job } from '@/helpers/job';
import { stopIfCancelled } from '@/helpers/job';
import { askPage } from '@/toolbox/web/askPage';
import { pageScript } from '@/toolbox/web/pageScript';
import type {
  Command,
  Ending,
  PageDriver,
  Taken,
  View,
} from '@/toolbox/web/types';

export interface CaptureJob extends Job {
  /** Ends the capture and keeps what was taken, where `signal` throws it away. */
  stop: AbortSignal;
}

export interface Capture<Shot extends Size> {
  taken: Taken<Shot>[];
  ending: Ending;
}

/** A page that moves during a shot is given this many more tries. */
const RETAKES = 2;

const isSteady = (before: View, after: View): boolean =>
  !after.shifted &&
  after.top === before.top &&
  after.atEnd === before.atEnd &&
  after.band.height === before.band.height;

const shareDone = (
  count: number,
  first: View,
  { top, remaining }: View,
): number =>
  Math.min(
    1,
    Math.max(
      count / LIMITS.webShots,
      1 -
        remaining /
          Math.max(1, top - first.top + remaining + first.band.height),
    ),
  );

/** Scrolls from where the page stands, taking shots, and then puts the page back as it was. */
export const capturePage = async <Shot extends Size>(
  page: PageDriver<Shot>,
  job: CaptureJob,
): Promise<Capture<Shot>> => {
  const taken: Taken<Shot>[] = [];

  const ask = async (command: Command): Promise<View | null> => {
    const view = await askPage(page, command, job.signal);
    stopIfCancelled(job);
    return view;
  };

  const take = async (view: View, retakes = RETAKES): Promise<Taken<Shot>> => {
    const shot = await page.shoot();
    const after = await ask('check');
    const steady = after !== null && isSteady(view, after);
    const again =
      after &&
      !steady &&
      retakes > 0 &&
      !job.stop.aborted &&
      (await ask('settle'));
    return again ? take(again, retakes - 1) : { shot, view, steady };
  };

  const scrollAndShoot = async (first: View): Promise<Ending> => {
    for (let view = first; ;) {
      const latest = await take(view);
      const shown = latest.view ?? view;
      taken.push(latest);
      job.onProgress(shareDone(taken.length, first, shown));
      if (!shown.scrolls) return 'blocked';
      if (shown.atEnd) return taken.length > 1 ? 'complete' : 'alreadyAtEnd';
      if (taken.length >= LIMITS.webShots) return 'limit';

      const next = job.stop.aborted ? null : await ask('next');
      if (job.stop.aborted) return 'stopped';
      if (!next) return 'silent';
      if (next.top <= shown.top && !next.shifted)
        return taken.length > 1 ? 'stuck' : 'blocked';
      view = next;
    }
  };

  try {
    const first = await ask('begin');
    if (first) return { ending: await scrollAndShoot(first), taken };
    taken.push({ shot: await page.shoot(), view: null, steady: false });
    return { ending: 'silent', taken };
  } catch (error) {
    if (job.signal.aborted || taken.length === 0) throw error;
    return { ending: 'failed', taken };
  } finally {
    page.run(pageScript('end', ''));
  }
};
