import type { Axis } from '@/helpers/geometry';
import type { Job } from '@/helpers/job';
import type { Pace } from './pacer';
import { StillSet } from './StillSet';
import { stripSize, toStrip } from './strip';
import type { StillSource } from './types';

/** One set for each view of the first `count` sources. Decoding is the cost, so each is read once. */
export const readStills = async (
  sources: StillSource[],
  views: { axis: Axis; count: number }[],
  pace: Pace,
  job: Job,
): Promise<StillSet[]> => {
  const sets = views.map(({ axis }) => new StillSet(sources, [], axis, pace));
  for (const [index, source] of sources.entries()) {
    await pace();
    const wanting = sets.filter((_, view) => index < views[view].count);
    const read = await source.read(
      wanting.map(({ axis }) => stripSize(source, axis)),
    );
    for (const [view, { strips, axis }] of wanting.entries()) {
      strips.push(await toStrip(read[view], axis, pace));
    }
    job.onProgress((index + 1) / sources.length);
  }
  return sets;
};
