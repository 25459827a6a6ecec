import type { Axis } from '@/helpers/geometry';
import { stageOf, type Job } from '@/helpers/job';
import { chainStills, mergeGroups, type Group } from './groupStills';
import { layOutGroup } from './layOutGroup';
import { cutsOf, outerBarsOf, type Page } from './layOutPage';
import { pacerFor } from './pacer';
import { readStills } from './readStills';
import { sharesBars } from './sharesBars';
import type { StillSet } from './StillSet';
import { otherAxis } from './strip';
import type { Cut, StillSource, StillsPlan, StillsResult } from './types';

/** The other direction is tried on this many stills before all are read for it. */
const PROBE = 4;

const hasMoves = (groups: Group[]): boolean =>
  groups.some(({ moves }) => moves.length > 0);

const toPlan = async (set: StillSet, groups: Group[]): Promise<StillsPlan> => {
  const pages: Page[] = [];
  for (const group of groups) pages.push(...(await layOutGroup(set, group)));
  // A break is worth a mark only between images that look as if they should have joined.
  const seams: Cut['seam'][] = ['untouched'];
  for (let page = 1; page < pages.length; page++) {
    const above = pages[page - 1].pieces;
    const a = above[above.length - 1].sheet.id;
    const b = pages[page].pieces[0].sheet.id;
    const related =
      set.comparable(a, b) &&
      (hasMoves(groups) ||
        (await set.link(a, b)).kind === 'moved' ||
        sharesBars(set.strips[a], set.strips[b]));
    seams.push(related ? 'doubtful' : 'untouched');
    await set.pace();
  }
  const cuts = cutsOf(pages, (page) => seams[page]).map(({ id, ...cut }) => ({
    ...cut,
    source: id,
  }));
  return { axis: set.axis, cuts, bars: outerBarsOf(pages) };
};

const inAnyOrder = async (set: StillSet): Promise<Group[]> =>
  mergeGroups(set, await chainStills(set, true));

/** Lines up screenshots or picked frames, and says if another order or direction fits better. */
export const planStills = async (
  sources: StillSource[],
  axis: Axis,
  job: Job,
): Promise<StillsResult> => {
  const pace = pacerFor(job);
  const across = otherAxis(axis);
  const [set, probe] = await readStills(
    sources,
    [
      { axis, count: sources.length },
      { axis: across, count: PROBE },
    ],
    pace,
    stageOf(job, 0, 0.6),
  );
  const asked = await chainStills(set, false, (count) =>
    job.onProgress(0.6 + (0.25 * count) / sources.length),
  );
  const result: StillsResult = { plan: await toPlan(set, asked) };
  let best = { set, groups: asked.length > 1 ? await inAnyOrder(set) : asked };
  const mostlyApart = 2 * best.groups.length > sources.length;
  if (mostlyApart && hasMoves(await inAnyOrder(probe))) {
    const wanted = [{ axis: across, count: sources.length }];
    const [turned] =
      sources.length <= PROBE
        ? [probe]
        : await readStills(sources, wanted, pace, stageOf(job, 0.85, 1));
    const groups = await inAnyOrder(turned);
    if (groups.length < best.groups.length) best = { set: turned, groups };
  }
  if (best.groups.length < asked.length && hasMoves(best.groups)) {
    result.better = await toPlan(best.set, best.groups);
  }
  job.onProgress(1);
  return result;
};
