import { stageOf } from '@/helpers/job';
import { barsOf } from './barVotes';
import type { Piece } from './chooseRows';
import { axisOf, chooseTracks } from './chooseTracks';
import { followScroll } from './followScroll';
import { growthReporter } from './growthReporter';
import { cutsOf, layOutPage, outerBarsOf, type Page } from './layOutPage';
import { pacerFor } from './pacer';
import type { FrameSource, RecordingJob, RecordingPlan } from './types';
import { withoutOverscroll } from './withoutOverscroll';

/** Reading frames is nearly all of the work. */
const READING_SHARE = 0.95;

/** The pieces that were recorded first: the last ones, on a page that was scrolled upward. */
const earliest = (pieces: Piece[], count: number): Piece[] =>
  pieces[0].sheet.id > pieces[pieces.length - 1].sheet.id
    ? pieces.slice(-count)
    : pieces.slice(0, count);

/** Follows the scroll in a screen recording, and chooses the fewest frames that show the page cleanly. */
export const planRecording = async (
  source: FrameSource,
  job: RecordingJob,
): Promise<RecordingPlan> => {
  const pace = pacerFor(job);
  const reading = { ...job, ...stageOf(job, 0, READING_SHARE) };
  const { tracks, framesRead, stoppedAt } = await followScroll(
    source,
    reading,
    pace,
    growthReporter(job),
  );
  const pages: Page[] = [];
  let room = job.maxCuts;
  let resumeAt = stoppedAt;
  for (const track of chooseTracks(tracks)) {
    if (room === 0) {
      resumeAt = track.since;
      break;
    }
    const usual = barsOf(track.votes);
    const sheets = await withoutOverscroll(track, usual, pace);
    const page = await layOutPage(sheets, usual, pace);
    const pieces = earliest(page.pieces, room);
    pages.push({ ...page, pieces });
    room -= pieces.length;
    if (pieces.length < page.pieces.length) {
      resumeAt = Math.max(...pieces.map(({ sheet }) => sheet.id));
      break;
    }
  }
  const cuts = cutsOf(pages, () => 'doubtful').map(({ id, ...cut }) => ({
    ...cut,
    seconds: id,
  }));
  job.onProgress(1);
  const bars = outerBarsOf(pages);
  return { axis: axisOf(tracks), cuts, bars, framesRead, resumeAt };
};
