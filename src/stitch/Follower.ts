import type { Axis } from '@/helpers/geometry';
import { follows, hasGone, pagesMove, standsStill } from './anchor';
import { checkedStep } from './checkedStep';
import { compareStrips, QUICK, type Comparison } from './compareStrips';
import { findAgain } from './findAgain';
import type { Changes } from './findChanges';
import type { Frame } from './Frame';
import { doubtOf } from './judgeShifts';
import { judgeStep, type Span, type Step } from './judgeStep';
import type { Pace } from './pacer';
import { strainOf } from './strain';
import { otherAxis } from './strip';
import { SHORTEST_STAY, Track } from './Track';

/** One frame at 24 a second. */
const LONGEST_FRAME = 0.042;
/** With a shift less doubtful than this in one direction, the other is not tried. */
const PLAUSIBLE = 0.1;
/** How many earlier pages a lost track is looked for on. */
const PAGES_RECALLED = 3;
/** What moves only below this share of the screen is a keyboard or a sheet. */
const KEYBOARD_TOP = 0.4;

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
  /** For how many seconds no step has been followed. */
  lostFor = 0;
  /** By how many rows the page stretched in the last step, unless nothing changed. */
  strain?: number;
  /** For frames that wait their turn. It holds for as long as the screen stands still. */
  private compared = new WeakMap<Frame, Comparison>();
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
    const context = {
      gap,
      canSplit,
      speed: this.speed,
      wholeRows: this.track.wholeRows,
      viewport: this.viewport,
      animated: this.animated,
    };
    let axis = frame.has(this.track.axis) ? this.track.axis : 'vertical';
    let comparison = await this.compare(frame, axis);
    let step = await checkedStep(comparison, context, this.pace);
    const across = otherAxis(axis);
    // Frames are read out of order, so either of the two may lack the other direction.
    const mayHaveTurned =
      this.last.has(across) &&
      frame.has(across) &&
      this.track.travel < 1 &&
      step.kind !== 'still' &&
      step.kind !== 'moved' &&
      comparison.possible.every((one) => doubtOf(one) > PLAUSIBLE) &&
      !isConfined(comparison.changes);
    if (mayHaveTurned) {
      const sideways = await this.compare(frame, across);
      const turned = judgeStep(sideways, { gap, canSplit, speed: 0 });
      if (turned.kind === 'moved')
        [axis, step, comparison] = [across, turned, sideways];
    }
    if (step.kind === 'closer') return false;
    if (axis !== this.track.axis) await this.turn(axis);
    const placed = await this.place(step, comparison, frame, canSplit);
    if (!placed) return false;
    this.last = frame;
    if (step.kind !== 'still') this.compared = new WeakMap();
    return true;
  }

  /** Holds a step against the anchor, which knows what is page, and then applies it. */
  private async place(
    step: Step,
    { changes, possible }: Comparison,
    frame: Frame,
    canSplit: boolean,
  ): Promise<boolean> {
    const { anchor } = this.track;
    const { strip } = changes.b;
    let checked = step;
    if (anchor && step.kind === 'changed' && hasGone(anchor, strip))
      checked = { kind: 'lost' };
    if (anchor && step.kind === 'moved') {
      const { shift } = step.evidence;
      const evidence = pagesMove(anchor, changes, step.evidence, possible);
      checked = { ...step, evidence };
      if (
        !follows(anchor, strip, evidence.shift) ||
        (this.track.floats && this.beneath(changes, shift))
      ) {
        if (canSplit) return false;
        this.handOver(changes, shift);
      }
    }
    await this.apply(checked, frame, changes);
    return true;
  }

  private async compare(frame: Frame, axis: Axis): Promise<Comparison> {
    const known = this.compared.get(frame);
    if (known?.changes.b.strip.axis === axis) return known;
    const [a, b] = [await this.last.strip(axis), await frame.strip(axis)];
    const comparison = await compareStrips(a, b, QUICK, this.pace);
    if (!known) this.compared.set(frame, comparison);
    return comparison;
  }

  private async apply(
    step: Step,
    frame: Frame,
    changes: Changes,
  ): Promise<void> {
    const { strip } = changes.b;
    const gap = frame.seconds - this.last.seconds;
    // Two reads that fall in one frame say nothing about whether the page stood still.
    const repeated = step.kind === 'still' && gap < LONGEST_FRAME;
    if (!repeated)
      this.speed = step.kind === 'moved' ? step.evidence.shift / gap : 0;
    const shift = step.kind === 'moved' ? step.evidence.shift : 0;
    this.strain = step.kind === 'still' ? undefined : strainOf(changes, shift);
    const fading =
      step.kind === 'changed' &&
      this.lostFor > 0 &&
      !Object.values(changes.held).includes(true);
    this.lostFor = step.kind === 'lost' || fading ? this.lostFor + gap : 0;
    // A panel that fades or slides away may leave the page that it covered, with no break between.
    const { scrolled, floats, travel } = this.track;
    const adrift =
      step.kind === 'lost' ||
      (step.kind === 'moved' && !scrolled && !floats) ||
      (step.kind === 'changed' && travel < 1);
    if (adrift && (await this.recall(frame))) return;
    if (step.kind === 'still') {
      this.track.stay(strip, frame.seconds, repeated ? 0 : gap);
    } else if (step.kind === 'moved') {
      this.track.move(changes, frame.seconds, step.evidence);
      if (step.backdrop) this.track.backdrops++;
      this.viewport = step.span;
      this.animated = undefined;
    } else if (step.kind === 'changed') {
      this.track.change(strip, frame.seconds);
      const { from, to } = this.animated ?? step.span;
      this.animated = {
        from: Math.min(from, step.span.from),
        to: Math.max(to, step.span.to),
      };
    } else {
      this.switchTo(new Track(await frame.strip('vertical'), frame.seconds));
    }
  }

  /** An earlier page that was in sight, where it had been left, and made this move. */
  private beneath({ a, b }: Changes, shift: number): Track | undefined {
    return this.recent().find(
      ({ anchor, axis, floats }) =>
        anchor &&
        !floats &&
        axis === this.track.axis &&
        standsStill(anchor, a.strip) &&
        follows(anchor, b.strip, shift),
    );
  }

  /** What moved is not this track's page: it is an earlier one that lay beneath, or something new. */
  private handOver(changes: Changes, shift: number): void {
    const { track, last, viewport } = this;
    const { a, b } = changes;
    const beneath = this.beneath(changes, shift);
    const next = beneath ?? new Track(a.strip, last.seconds);
    if (beneath) {
      beneath.change(a.strip, last.seconds);
    } else if (track.anchor && standsStill(track.anchor, b.strip)) {
      if (viewport && viewport.from > KEYBOARD_TOP) track.floats = true;
      else next.floats = true;
    }
    this.switchTo(next);
  }

  /** Other pages that the screen may go back to, latest first. */
  private recent(): Track[] {
    return this.tracks
      .filter((track) => track !== this.track && track.scrolled && track.lasted)
      .slice(-PAGES_RECALLED)
      .reverse();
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
    for (const track of this.recent()) {
      if (!frame.has(track.axis) || track.axis !== (axis ?? track.axis))
        continue;
      const strip = await frame.strip(track.axis);
      const found =
        track.anchor && (await findAgain(track.anchor, strip, this.pace));
      if (!found) continue;
      const left = track.current.id;
      if (found.evidence)
        track.move(found.changes, frame.seconds, found.evidence);
      else track.change(strip, frame.seconds);
      this.tracks = this.tracks.filter((t) => t.scrolled || t.since < left);
      this.switchTo(track);
      return true;
    }
    return false;
  }

  private switchTo(track: Track): void {
    this.tracks = this.tracks.filter(isWorthKeeping);
    if (!this.tracks.includes(track)) this.tracks.push(track);
    this.track.interrupt();
    track.interrupted = false;
    this.track = track;
    this.viewport = undefined;
    this.animated = undefined;
  }
}
