import type { Axis } from '@/helpers/geometry';
import { anchorOf, type Anchor } from './anchor';
import { addBarVotes, noBarVotes, type BarVotes } from './barVotes';
import type { Changes } from './findChanges';
import { LONGEST_PULL } from './grid';
import { LONGEST_STRETCH } from './strain';
import { isFractional } from './refineShift';
import { toSheet, type Sheet } from './sheet';
import type { Strip } from './strip';
import type { Evidence } from './weighShift';

/** Memory follows the page, not the clock: only a few sheets are kept within this share of a screen. */
const NEIGHBOURHOOD = 0.1;
const SHEETS_NEARBY = 2;
/** The bars are plain after this many moves, and later ones add only cost. */
const BAR_MOVES = 16;
/** So many whole shifts, with hardly a fraction among them, are no accident. */
const MOVES_TO_TELL = 5;
/** Less travel than this share of a screen is a nudge. */
const SMALLEST_SCROLL = 0.02;

/** A screen that showed for less than this, in seconds, was a transition. */
export const SHORTEST_STAY = 0.4;

/** How a track stood at one frame. */
export interface Mark {
  sheet: Sheet;
  position: number;
  moves: number;
  fractions: number;
  wholeRows: boolean;
}

/** An unbroken stretch of a recording, in which every frame's place on the page is known. */
export class Track {
  readonly axis: Axis;
  readonly length: number;
  readonly votes: BarVotes;
  sheets: Sheet[] = [];
  /** The latest frame, and its sheet, which may not have been worth keeping. */
  strip: Strip;
  current: Sheet;
  highest = 0;
  lowest = 0;
  /** Whether it ended because the screen turned into something else. */
  interrupted = false;
  /** How many moves seemed to be over a wallpaper. */
  backdrops = 0;
  /** Whether it is something that slid over a page which stood still, such as a keyboard. */
  floats = false;
  anchor?: Anchor;
  /** Whether the latest frame came by a change in place, and may be one of a fade or a slide. */
  private passing = true;
  /** The sheets that still have their strips. */
  private whole: Sheet[] = [];
  private position = 0;
  private moves = 0;
  private fractions = 0;

  constructor(
    /** Kept to tell which app this is. */
    readonly opening: Strip,
    readonly since: number,
  ) {
    this.axis = opening.axis;
    this.length = opening.length;
    this.votes = noBarVotes(opening.length);
    this.strip = opening;
    this.current = this.keep(opening, since, 0);
  }

  /** In screens. */
  get travel(): number {
    return (this.lowest - this.highest) / this.length;
  }

  /** Whether it lasted longer than a transition does. */
  get lasted(): boolean {
    return this.current.id - this.since >= SHORTEST_STAY;
  }

  get scrolled(): boolean {
    return this.travel >= SMALLEST_SCROLL;
  }

  /** The screen that stood longest near an end. Others may be partly another screen's. */
  get face(): Strip {
    const [longest] = [...this.whole].sort((a, b) => b.held - a.held);
    return (longest?.held > 0 && longest.strip) || this.strip;
  }

  /** Whether the page moves over a wallpaper. Look-alike rows seem to now and then. */
  get backdrop(): boolean {
    return this.backdrops > this.moves / 2;
  }

  get wholeRows(): boolean {
    return this.moves >= MOVES_TO_TELL && this.fractions < this.moves / 10;
  }

  get mark(): Mark {
    const { current, position, moves, fractions, wholeRows } = this;
    return { sheet: current, position, moves, fractions, wholeRows };
  }

  /** Nothing changed. The later frame is kept: the encoder has caught up and the indicator faded. */
  stay(strip: Strip, seconds: number, elapsed: number): void {
    const { held } = this.current;
    this.dropCurrent();
    this.keep(strip, seconds, held + elapsed);
    if (elapsed > 0) this.passing = false;
  }

  /** Something changed on the page, which did not move. */
  change(strip: Strip, seconds: number): void {
    if (this.passing) this.dropCurrent();
    this.keep(strip, seconds, 0);
    this.passing = true;
  }

  /** The screen turned into something else, and may have begun to in the latest frame. */
  interrupt(): void {
    this.interrupted = true;
    this.dropPassing();
  }

  move(changes: Changes, seconds: number, evidence: Evidence): void {
    const { strip } = changes.b;
    this.dropPassing();
    this.anchor = anchorOf(changes, evidence.shift);
    this.passing = false;
    if (this.moves < BAR_MOVES) {
      addBarVotes(this.votes, this.strip, strip, evidence);
    }
    this.advance(evidence.shift);
    this.keep(strip, seconds, 0);
  }

  /** Places the latest frame `shift` rows from `mark`, and forgets the stretched frames between. */
  redo({ sheet, position, moves, fractions }: Mark, shift: number): void {
    const { id, held } = this.current;
    [this.position, this.moves, this.fractions] = [position, moves, fractions];
    this.advance(shift);
    const firm = [...this.sheets.filter((one) => one.id < sheet.id), sheet];
    const tops = [...firm.map(({ top }) => top), this.position];
    const reach = LONGEST_STRETCH * this.length;
    const [from, to] = [Math.min(...tops) - reach, Math.max(...tops) + reach];
    // Rows that only a stretched frame shows are better than none.
    const beyond = this.sheets.filter(
      (one) => one !== this.current && (one.top < from || one.top > to),
    );
    this.sheets = [...firm, ...beyond];
    this.highest = Math.min(...this.sheets.map(({ top }) => top));
    this.lowest = Math.max(...this.sheets.map(({ top }) => top));
    this.keep(this.strip, id, held);
  }

  /** Takes in a frame that was passed over. */
  add(strip: Strip, seconds: number, top: number): void {
    this.store(toSheet(strip, seconds, top, 0));
  }

  /** Screens scroll by whole rows. Fractions add up only in a recording that was scaled. */
  private advance(shift: number): void {
    this.moves++;
    if (isFractional(shift)) this.fractions++;
    const scaled = this.fractions > this.moves / 4;
    this.position += scaled ? shift : Math.round(shift);
  }

  private dropPassing(): void {
    const { top } = this.current;
    const alike = this.sheets.filter((sheet) => sheet.top === top);
    if (this.passing && alike.length > 1) this.dropCurrent();
  }

  private dropCurrent(): void {
    this.sheets = this.sheets.filter((sheet) => sheet !== this.current);
  }

  private keep(strip: Strip, seconds: number, held: number): Sheet {
    this.strip = strip;
    this.current = toSheet(strip, seconds, Math.round(this.position), held);
    this.store(this.current);
    return this.current;
  }

  private store(added: Sheet): void {
    const { top } = added;
    this.highest = Math.min(this.highest, top);
    this.lowest = Math.max(this.lowest, top);
    this.sheets.push(added);
    this.thinOut(top);
    const reach = LONGEST_PULL * this.length;
    this.whole = [...this.whole, added].filter((sheet) => {
      if (Math.min(sheet.top - this.highest, this.lowest - sheet.top) > reach)
        sheet.strip = undefined;
      return sheet.strip && this.sheets.includes(sheet);
    });
  }

  /** Keeps the best sheet at each end of the page, and elsewhere those that stood longest. */
  private thinOut(top: number): void {
    // Stretches are fixed on the page. One that moved with the scroll would sweep it bare on the way back.
    const stretchOf = (row: number): number =>
      Math.floor(row / (NEIGHBOURHOOD * this.length));
    const nearby = this.sheets
      .filter((sheet) => stretchOf(sheet.top) === stretchOf(top))
      .sort((a, b) => b.held - a.held || a.id - b.id);
    const ends = [this.highest, this.lowest].map((end) =>
      nearby.find((sheet) => sheet.top === end),
    );
    const spare = nearby
      .filter((sheet) => !ends.includes(sheet) && sheet !== this.current)
      .slice(SHEETS_NEARBY);
    this.sheets = this.sheets.filter((sheet) => !spare.includes(sheet));
  }
}
