import type { Frame } from './Frame';
import { LONGEST_PULL } from './grid';
import type { Pace } from './pacer';
import { isFractional } from './refineShift';
import { rigidShift } from './rigidShift';
import { LONGEST_STRETCH, STRETCHED } from './strain';
import type { Mark, Track } from './Track';

/**
 * The last frame before Android stretched the page at an end. Steps between stretched frames do not
 * add up, so the first frame that has its shape back is placed against this one instead.
 */
export class Footing {
  private firm: { frame: Frame; track: Track; mark: Mark };
  private last: Frame;
  private slipped = false;

  constructor(
    frame: Frame,
    track: Track,
    private readonly pace: Pace,
  ) {
    this.firm = { frame, track, mark: track.mark };
    this.last = frame;
  }

  /** For each frame that `track` has taken in. A step in which nothing changed has no `strain`. */
  async check(frame: Frame, track: Track, strain?: number): Promise<void> {
    if (await this.isFirm(frame, track, strain)) {
      this.firm = { frame, track, mark: track.mark };
      this.slipped = false;
    }
    this.last = frame;
  }

  private async isFirm(
    frame: Frame,
    track: Track,
    strain?: number,
  ): Promise<boolean> {
    const { firm, pace } = this;
    if (firm.track !== track) return true;
    if (strain === undefined) return firm.frame === this.last;
    this.slipped ||= strain > STRETCHED;
    const shift =
      this.slipped && firm.frame !== this.last
        ? await rigidShift(firm.frame, frame, track, pace)
        : undefined;
    // Where the page has moved by whole rows, a fraction is what is left of the stretch.
    if (shift !== undefined && !(firm.mark.wholeRows && isFractional(shift))) {
      track.redo(firm.mark, shift);
      return true;
    }
    const gone = Math.abs(track.current.top - firm.mark.sheet.top);
    // A stretch sets in by steps that are each too slight to show, so only a clear move is trusted.
    const trusted = !this.slipped && strain < STRETCHED / 2;
    return gone > (trusted ? LONGEST_STRETCH : LONGEST_PULL) * track.length;
  }
}
