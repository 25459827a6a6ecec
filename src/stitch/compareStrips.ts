import { findChanges, type Changes } from './findChanges';
import { judgeShifts, type Verdict } from './judgeShifts';
import type { Pace } from './pacer';
import { proposeShifts } from './proposeShifts';
import { refineShift } from './refineShift';
import type { Strip } from './strip';
import { weighShift, type Evidence } from './weighShift';

export interface Comparison extends Verdict {
  changes: Changes;
}

export interface Effort {
  /** How many proposals are checked at most. */
  proposals: number;
  /** Proposals with less than this share of the leader's votes are not checked. */
  voteShare: number;
}

/** For screenshots, where a thin true overlap can have few votes and there is no second chance. */
export const THOROUGH: Effort = { proposals: 12, voteShare: 0 };
/** For video, where a frame in between settles any doubt. */
export const QUICK: Effort = { proposals: 5, voteShare: 0.25 };

/** Finds how far the page moved between two screens, and how sure that is. */
export const compareStrips = async (
  a: Strip,
  b: Strip,
  effort: Effort,
  pace: Pace,
): Promise<Comparison> => {
  const changes = findChanges(a, b);
  await pace();
  const proposals =
    changes.count > 0
      ? proposeShifts(changes.a, changes.b, effort.proposals)
      : [];
  const weighed: Evidence[] = [];
  for (const { shift, votes } of proposals) {
    if (votes < effort.voteShare * proposals[0].votes) break;
    await pace();
    weighed.push(weighShift(changes, refineShift(a, changes.b, shift)));
  }
  await pace();
  return { changes, ...judgeShifts(weighed, changes) };
};
