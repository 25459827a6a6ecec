import type { Axis } from '@/helpers/geometry';
import { checkedStep } from './checkedStep';
import { compareStrips, QUICK, type Comparison } from './compareStrips';
import type { Changes } from './findChanges';
import type { Frame } from './Frame';
import { doubtOf } from './judgeShifts';
import { judgeStep, type Span, type Step } from './judgeStep';
import type { Pace } from './pacer';
import { otherAxis } from './strip';
import { Track } from './Track';

/** A screen that never scrolled and stood for less than this, in seconds, was a transition. */
const SHORTEST_STAY = 0.4;
/** One frame at 24 a second. */
const LONGEST_FRAME = 0.042;
/** With a shift less doubtful than this in one direction, the other is not tried. */
const PLAUSIBLE = 0.1;
/** How many earlier pages a lost track is looked for on. */
const PAGES_RECALLED = 2;

const isWorthKeeping = (track: Track): boolean =>
  track.scrolled || track.sheets.some(({ held }) => held >= SHORTEST_STAY);

/** A carousel or a video in a page that stands still is no sideways scroll. */
const isConfined = ({ held, from, to }: Changes): boolean =>
  (held.above || held.below) && to - from < 0.5;

/** Takes frames in order of time and places each on a track. */
export class Follower {
  /** In the order that they began. */
  tracks: Track[];
  /** Rows a second, over the last step. */
  speed = 0;
  /** How many steps in a row have been lost. */
  losses = 0;
  private viewport?: Span;
  private animated?: Span;

  private constructor(
    public last: Frame,
    public track: Track,
    private readonly pace: Pace,
  ) {
    this.tracks = [track];
  }

  static async start(frame: Frame, pace: Pace): Promise<Follower> {
    const track = new Track(await frame.strip('vertical'), frame.seconds);
    return new Follower(frame, track, pace);
  }

  /** False if `frame` cannot be placed until one before it has been. */
  async take(frame: Frame, canSplit: boolean): Promise<boolean> {
    const gap = frame.seconds - this.last.seconds;
    const { speed, viewport, animated } = this;
    const { wholeRows } = this.track;
    const context = { gap, canSplit, speed, wholeRows, viewport, animated };
    let axis = frame.has(this.track.axis) ? this.track.axis : 'vertical';
    const comparison = await this.compare(frame, axis);
    let step = await checkedStep(comparison, context, this.pace);
    const across = otherAxis(axis);
    const unplaced =
      step.kind !== 'still' &&
      comparison.possible.every((one) => doubtOf(one) > PLAUSIBLE) &&
      step.kind !== 'moved' &&
      !isConfined(comparison.changes);
    if (unplaced && this.track.travel < 1 && frame.has(across)) {
      const turned = judgeStep(await this.compare(frame, across), {
        gap,
        canSplit,
        speed: 0,
      });
      if (turned.kind === 'moved') [axis, step] = [across, turned];
    }
    if (step.kind === 'closer') return false;
    if (axis !== this.track.axis) await this.turn(axis);
    await this.apply(step, frame, gap);
    this.last = frame;
    return true;
  }

  private async compare(frame: Frame, axis: Axis): Promise<Comparison> {
    const [a, b] = [await this.last.strip(axis), await frame.strip(axis)];
    return compareStrips(a, b, QUICK, this.pace);
  }

  private async apply(step: Step, frame: Frame, gap: number): Promise<void> {
    const strip = await frame.strip(this.track.axis);
    // Two reads that fall in one frame say nothing about whether the page stood still.
    const repeated = step.kind === 'still' && gap < LONGEST_FRAME;
    if (!repeated)
      this.speed = step.kind === 'moved' ? step.evidence.shift / gap : 0;
    this.losses = step.kind === 'lost' ? this.losses + 1 : 0;
    if (step.kind === 'still') {
      this.track.stay(strip, frame.seconds, repeated ? 0 : gap);
    } else if (step.kind === 'moved') {
      this.track.move(strip, frame.seconds, step.evidence);
      this.track.backdrop ||= step.backdrop;
      this.viewport = step.span;
      this.animated = undefined;
    } else if (step.kind === 'changed') {
      if (!this.track.scrolled && (await this.recall(frame))) return;
      this.track.change(strip, frame.seconds);
      const { from, to } = this.animated ?? step.span;
      this.animated = {
        from: Math.min(from, step.span.from),
        to: Math.max(to, step.span.to),
      };
    } else if (!(await this.recall(frame))) {
      this.switchTo(new Track(await frame.strip('vertical'), frame.seconds));
    }
  }

  /** The last frame opens a track in the other direction. */
  private async turn(axis: Axis): Promise<void> {
    const { track, last } = this;
    if (!track.scrolled) this.tracks = this.tracks.filter((t) => t !== track);
    if (await this.recall(last, axis)) return;
    const turned = new Track(await last.strip(axis), last.seconds);
    turned.current.held = track.current.held;
    this.switchTo(turned);
  }

  /** Goes back to a recent page if `frame` is on it. Still screens shown meanwhile are dropped. */
  private async recall(frame: Frame, axis?: Axis): Promise<boolean> {
    const recent = this.tracks
      .filter((track) => track !== this.track && track.scrolled)
      .filter(
        (track) => frame.has(track.axis) && track.axis === (axis ?? track.axis),
      )
      .slice(-PAGES_RECALLED);
    for (const track of recent.reverse()) {
      const strip = await frame.strip(track.axis);
      const { sure, changes } = await compareStrips(
        track.strip,
        strip,
        QUICK,
        this.pace,
      );
      if (!sure && changes.count > 0) continue;
      const left = track.current.id;
      if (sure) track.move(strip, frame.seconds, sure);
      else track.stay(strip, frame.seconds, 0);
      this.tracks = this.tracks.filter((t) => t.scrolled || t.since < left);
      this.switchTo(track);
      return true;
    }
    return false;
  }

  private switchTo(track: Track): void {
    this.tracks = this.tracks.filter(isWorthKeeping);
    if (!this.tracks.includes(track)) this.tracks.push(track);
    this.track.interrupted = true;
    track.interrupted = false;
    this.track = track;
    this.viewport = undefined;
    this.animated = undefined;
  }
}
