import { findChanges, mayHaveCrept, type Changes } from './findChanges';
import { doubtOf, judgeShifts, type Verdict } from './judgeShifts';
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
  /** Among look-alike rows, how many times as doubtful as the winner every other shift must be. */
  lookAlikeMargin: number;
}

/** For screenshots, where a thin true overlap can have few votes and there is no second chance. */
export const THOROUGH: Effort = {
  proposals: 12,
  voteShare: 0,
  frames: false,
  lookAlikeMargin: 12,
};
/** For video, where a frame in between settles any doubt. */
export const QUICK: Effort = {
  proposals: 5,
  voteShare: 0.15,
  frames: true,
  lookAlikeMargin: 4,
};

/** Once a shift between frames fits this well, only those with nearly its votes could rival it. */
const SETTLED = { doubt: 0.005, voteShare: 0.75 };

/** A shift that fits this well and still proves nothing is one of many among look-alike rows. */
const LOOK_ALIKE_DOUBT = 0.2;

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
  const weigh = async (proposals: Proposal[]): Promise<Verdict> => {
    for (const { shift, votes } of proposals) {
      const settled =
        effort.frames && weighed.some((done) => doubtOf(done) < SETTLED.doubt);
      const share = settled ? SETTLED.voteShare : effort.voteShare;
      if (votes < share * proposals[0].votes) break;
      if (weighed.some((done) => Math.abs(done.shift - shift) < 2)) continue;
      await pace();
      const evidence = weighShift(changes, refineShift(a, changes.b, shift));
      weighed.push(effort.frames ? { ...evidence, flaws: 0 } : evidence);
    }
    await pace();
    const ofPage = effort.frames
      ? withoutLayers(weighed, changes.screen)
      : weighed;
    return judgeShifts(ofPage, changes, effort.lookAlikeMargin);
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
    verdict = await weigh(proposeAgain(changes, widest, effort.proposals));
  }
  return { changes, ...verdict };
};
