import { findChanges, mayHaveCrept, type Changes } from './findChanges';
import {
  doubtOf,
  EXPECTED,
  judgeShifts,
  SEARCHED,
  type Standard,
  type Verdict,
} from './judgeShifts';
import { outlineShift } from './outlineShift';
import type { Pace } from './pacer';
import { proposeShifts, type Proposal } from './proposeShifts';
import { refineShift } from './refineShift';
import type { Strip } from './strip';
import { weighShift, type Evidence } from './weighShift';
import { withoutLayers } from './withoutLayers';

export interface Comparison extends Verdict {
  changes: Changes;
}

export interface Effort {
  /** How many proposals are checked at most. */
  proposals: number;
  /** Proposals with less than this share of the leader's votes are not checked. */
  voteShare: number;
  /** Frames are close enough in time for a playing video to pass for a scroll, and too uneven in sharpness for slight flaws to mean anything. */
  frames: boolean;
  /** For a shift down the page, and for one up it. */
  down: Standard;
  up: Standard;
}

/** For screenshots, where a thin true overlap can have few votes and there is no second chance. */
export const THOROUGH: Effort = {
  proposals: 12,
  voteShare: 0,
  frames: false,
  down: SEARCHED,
  up: SEARCHED,
};
/** For a screenshot and the next, which was most likely taken to carry on from it. */
export const IN_TURN: Effort = { ...THOROUGH, down: EXPECTED };
/** For video, where a frame in between settles any doubt. */
export const QUICK: Effort = {
  proposals: 5,
  voteShare: 0.15,
  frames: true,
  down: EXPECTED,
  up: EXPECTED,
};

/** For frames that are far apart in time, between which the page may have gone anywhere. */
export const WARY: Effort = { ...THOROUGH, proposals: 5, voteShare: 0.15 };

/** Once a shift between frames fits this well, only those with nearly its votes could rival it. */
const SETTLED = { doubt: 0.005, voteShare: 0.75 };

/** This many landmarks of each screen show how badly a shift fits. Only a likely winner is checked on all. */
const SAMPLE = 800;
/** A proposal with this many times the votes of the next is a likely winner. */
const CLEAR_LEAD = 2;
const HOPELESS = 0.6;

/** A shift that fits this well and still proves nothing is one of many among look-alike rows. */
const LOOK_ALIKE_DOUBT = 0.2;

/** Two shifts that line up the rows, and miss about as many digits each. */
const areTied = (a: Evidence, b: Evidence): boolean => {
  const [less, more] = [doubtOf(a), doubtOf(b)].sort((x, y) => x - y);
  return less > 2 * SETTLED.doubt && more < Math.min(2 * less, 0.06);
};

/**
 * Where all rows look alike, every row's height is a likely shift. Only what missed under one of
 * them (the digits, the names) can tell which is right, so that alone votes again.
 */
const proposeAgain = (
  { a, b }: Changes,
  { shift, astray }: Evidence,
  most: number,
): Proposal[] => {
  const [upper, lower] = shift < 0 ? [b, a] : [a, b];
  const telling = { strip: lower.strip, moving: new Int32Array(astray) };
  return proposeShifts(upper, telling, most).map((proposal) => ({
    ...proposal,
    shift: shift < 0 ? -proposal.shift : proposal.shift,
  }));
};

/** If the best shift is that of a video in the page, the page's own takes its place. */
const ofThePage = (verdict: Verdict, changes: Changes): Verdict => {
  const best = verdict.possible.at(0);
  const shift = best && outlineShift(changes, best.shift);
  if (!best || shift === undefined) return verdict;
  const page = { ...best, shift };
  const others = verdict.possible
    .slice(1)
    .filter((other) => Math.abs(other.shift - shift) > 2);
  return { sure: verdict.sure && page, possible: [page, ...others] };
};

/** Finds how far the page moved between two screens, and how sure that is. */
export const compareStrips = async (
  a: Strip,
  b: Strip,
  effort: Effort,
  pace: Pace,
): Promise<Comparison> => {
  const changes = findChanges(a, b);
  if (changes.count === 0) return { changes, possible: [] };
  await pace();
  const weighed: Evidence[] = [];
  const weighOne = async (one: Proposal, stride: number): Promise<Evidence> => {
    await pace();
    const evidence = weighShift(changes, one, stride);
    return effort.frames ? { ...evidence, flaws: 0 } : evidence;
  };
  const inFull = async (one: Evidence): Promise<Evidence> => {
    if (!one.sampled) return one;
    const index = weighed.findIndex(({ shift }) => shift === one.shift);
    return (weighed[index] = await weighOne(one, 1));
  };
  const judge = async (): Promise<Verdict> => {
    await pace();
    const ofPage = effort.frames
      ? withoutLayers(weighed, changes.screen)
      : weighed;
    const verdict = judgeShifts(ofPage, changes, effort);
    const [best, next] = [verdict.possible.at(0), verdict.possible.at(1)];
    if (!best?.sampled || doubtOf(best) > HOPELESS) return verdict;
    if (next && areTied(best, next)) return verdict;
    await inFull(best);
    return judge();
  };
  const stride = 1 + Math.floor(changes.b.moving.length / SAMPLE);
  const weigh = async (proposals: Proposal[]): Promise<Verdict> => {
    for (const { shift, votes } of proposals) {
      const settled =
        effort.frames && weighed.some((done) => doubtOf(done) < SETTLED.doubt);
      const share = settled ? SETTLED.voteShare : effort.voteShare;
      if (votes < share * proposals[0].votes) break;
      if (weighed.some((done) => Math.abs(done.shift - shift) < 2)) continue;
      const refined = { shift: refineShift(a, changes.b, shift), votes };
      if (weighed.some((done) => Math.abs(done.shift - refined.shift) < 1))
        continue;
      const leads = votes > CLEAR_LEAD * (proposals.at(1)?.votes ?? 1);
      weighed.push(await weighOne(refined, leads ? 1 : stride));
      if (
        effort.frames &&
        weighed.length === 2 &&
        areTied(weighed[0], weighed[1])
      )
        break;
    }
    return judge();
  };
  let verdict = await weigh(
    proposeShifts(changes.a, changes.b, effort.proposals),
  );
  if (!verdict.sure || mayHaveCrept(changes))
    verdict = await weigh([{ shift: 0, votes: 1 }]);
  const close = verdict.possible.filter(
    (one) => doubtOf(one) < LOOK_ALIKE_DOUBT,
  );
  // Of the two directions, each has its own lower strip to ask.
  for (const way of close.length > 1 ? [1, -1] : []) {
    const widest = close
      .filter(({ shift }) => way * shift > 0)
      .sort((x, y) => y.hits - x.hits)
      .at(0);
    if (verdict.sure || !widest) continue;
    const again = proposeAgain(changes, await inFull(widest), effort.proposals);
    verdict = await weigh(again);
  }
  return {
    changes,
    ...(effort.frames ? ofThePage(verdict, changes) : verdict),
  };
};
