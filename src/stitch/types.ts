import type { Axis, Size } from '@/helpers/geometry';
import type { Job } from '@/helpers/job';

/** Rows of 8-bit RGBA with no padding. */
export interface Pixels extends Size {
  rgba: Uint8Array;
}

/** One upright image. Native code does the shrinking, so that JavaScript sees only small arrays. */
export interface StillSource extends Size {
  /** The whole image squeezed to each size. Every output pixel averages the area that it covers. */
  read: (sizes: Size[]) => Promise<Pixels[]>;
}

/** A reader that decodes in order keeps this much of the past at hand; earlier times cost a seek. */
export const LOOK_BACK_SECONDS = 0.5;

/** One upright video. */
export interface FrameSource extends Size {
  /** In seconds. */
  duration: number;
  /**
   * The frame on screen at `seconds` (the last that starts at or before then), squeezed as in
   * `StillSource`. One call is one frame read, and calls never overlap.
   */
  read: (seconds: number, sizes: Size[]) => Promise<Pixels[]>;
}

/** How one image joins the one before it. Lengths are in the image's own pixels, along the axis. */
export interface Cut {
  trimStart: number;
  trimEnd: number;
  /** Rows shared with the previous image once both are trimmed; this image covers them. */
  overlap: number;
  /** `untouched` is for the first image, and for pictures that have nothing to do with each other. */
  seam: 'untouched' | 'matched' | 'doubtful';
}

/** The fixed bars at each end. The cuts keep them, once, on the first and the last image. */
export interface Bars {
  start: number;
  end: number;
}

export interface FrameCut extends Cut {
  seconds: number;
}

export interface RecordingPlan {
  axis: Axis;
  /** In page order; empty if the video never scrolls. */
  cuts: FrameCut[];
  bars: Bars;
  framesRead: number;
  /** Set when the item limit was reached: where a second project should start. */
  resumeAt?: number;
}

export interface RecordingJob extends Job {
  /** The part of the video to use, in seconds. */
  from: number;
  to: number;
  maxCuts: number;
  /** Called now and then with the page so far, to draw it growing. */
  onGrow?: (soFar: Pick<RecordingPlan, 'axis' | 'cuts'>) => void;
}

export interface StillCut extends Cut {
  /** Which source this is. A source may be missing (taken twice) or come more than once. */
  source: number;
}

export interface StillsPlan {
  axis: Axis;
  cuts: StillCut[];
  bars: Bars;
}

export interface StillsResult {
  /** For the order and direction that were asked for. */
  plan: StillsPlan;
  /** Another order or direction, if the images fit together better that way. */
  better?: StillsPlan;
}
