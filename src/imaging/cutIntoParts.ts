import { clamp } from '@/helpers/clamp';
import type { Rect } from '@/helpers/geometry';
import { lengthOf, onAxis } from '@/helpers/geometry';
import type { Job } from '@/helpers/job';
import { stageOf } from '@/helpers/job';
import { sliceOf } from '@/helpers/sliceOf';
import { inkByRow } from '@/imaging/inkByRow';
import { renderRegions } from '@/imaging/renderRegions';
import type { Scene } from '@/imaging/scaleScene';
import { squeeze } from '@/imaging/squeeze';

/** How far a cut may move to find a blank row. */
const REACH = 400;
/** The rows on each side of a cut that should be blank too. */
const CLEARANCE = 6;
const COLUMNS = 128;

/** The place from `first` to `last` with the least ink around it, and of those the nearest to `aim`. */
const quietestCut = async (
  scene: Scene,
  { first, last, aim }: { first: number; last: number; aim: number },
  job: Job,
): Promise<number> => {
  const { axis } = scene.layout;
  const start = first - CLEARANCE;
  const region = sliceOf(scene.layout, start, last + CLEARANCE);
  const image = await renderRegions(scene, [region], { flatten: true }, job);
  const narrow = onAxis({ ...onAxis(region, axis), width: COLUMNS }, axis);
  const [pixels] = await squeeze(image, [narrow]).finally(() =>
    image.dispose(),
  );
  const ink = inkByRow(pixels, axis);

  let best = { cut: aim, cost: Infinity };
  for (let cut = first; cut <= last; cut++) {
    let cost = Math.abs(cut - aim) / (2 * REACH);
    for (let step = 0; step < CLEARANCE; step++) {
      // The rows right at the cut count most.
      const pair = ink[cut - start + step] + ink[cut - start - step - 1];
      cost += pair * (CLEARANCE - step);
    }
    if (cost < best.cost) best = { cut, cost };
  }
  return best.cut;
};

/** Exactly `count` regions of about equal length, none over `longest`, that meet at blank rows if any are near. */
export const cutIntoParts = async (
  scene: Scene,
  { count, longest }: { count: number; longest: number },
  job: Job,
): Promise<Rect[]> => {
  const { layout } = scene;
  const length = lengthOf(layout, layout.axis);
  const parts: Rect[] = [];
  let start = 0;
  for (let left = count - 1; left > 0; left--) {
    const aim = start + Math.round((length - start) / (left + 1));
    const allowed = (cut: number): number =>
      clamp(cut, length - left * longest, start + longest);
    const end = await quietestCut(
      scene,
      { first: allowed(aim - REACH), last: allowed(aim + REACH), aim },
      stageOf(job, parts.length / count, (parts.length + 1) / count),
    );
    parts.push(sliceOf(layout, start, end));
    start = end;
  }
  return [...parts, sliceOf(layout, start, length)];
};
