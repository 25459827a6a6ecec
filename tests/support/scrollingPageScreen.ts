import {
  blank,
  fill,
  GROUND,
  makePage,
  randomFrom,
  unitOf,
  waves,
  words,
  write,
  type Picture,
} from './scrollingPage';

export type Fault =
  | 'glass'
  | 'pinnedTabs'
  | 'hidingHeader'
  | 'indicator'
  | 'button'
  | 'pill'
  | 'banner'
  | 'wallpaper'
  | 'margins'
  | 'video'
  | 'keyboard'
  | 'noise'
  | 'ringing'
  | 'dark';

/** In units. */
const SCREEN = { height: 280, top: 32, bottom: 26, tabs: 14, keyboard: 90 };
/** The page rows, in units, that hold the playing video. */
const VIDEO = { from: 400, to: 480 };
/** When the banner shows, in seconds. */
const BANNER = { from: 1, to: 2.2 };
export const OVERLAY = 70;

export const layoutOf = (
  page: Picture,
): { height: number; top: number; bottom: number } => {
  const unit = unitOf(page);
  return {
    height: SCREEN.height * unit,
    top: SCREEN.top * unit,
    bottom: SCREEN.bottom * unit,
  };
};

const drawPage = (
  screen: Picture,
  page: Picture,
  scroll: number,
  seconds: number,
  faults: Fault[],
): void => {
  const { width, grey } = screen;
  const unit = unitOf(page);
  for (let y = 0; y < screen.height; y++) {
    const row = y - SCREEN.top * unit + scroll;
    if (row >= 0 && row < page.height)
      grey.set(page.grey.subarray(row * width, (row + 1) * width), y * width);
    const playing =
      faults.includes('video') &&
      row >= VIDEO.from * unit &&
      row < VIDEO.to * unit;
    if (!playing && !faults.includes('wallpaper')) continue;
    for (let x = 0; x < width; x++) {
      if (playing)
        grey[y * width + x] = waves(x, row + seconds * 23.7 * unit, unit, 2);
      else if (grey[y * width + x] === GROUND)
        grey[y * width + x] = waves(x, y, unit, 1);
    }
  }
};

/** Drops the finest detail from each block of eight rows, as compression does, so that edges ring. */
const ring = ({ width, height, grey }: Picture): void => {
  const finest = [0.1, -0.28, 0.42, -0.49, 0.49, -0.42, 0.28, -0.1];
  for (let y = 0; y + finest.length <= height; y += finest.length) {
    for (let at = y * width; at < (y + 1) * width; at++) {
      let amount = 0;
      for (let i = 0; i < finest.length; i++)
        amount += finest[i] * grey[at + i * width];
      for (let i = 0; i < finest.length; i++)
        grey[at + i * width] = Math.max(
          0,
          Math.min(255, grey[at + i * width] - amount * finest[i]),
        );
    }
  }
};

/** The phone's screen with the page scrolled `scroll` rows down. */
export const drawScreen = (
  page: Picture,
  scroll: number,
  seconds: number,
  faults: Fault[],
): Picture => {
  const unit = unitOf(page);
  const { height, top, bottom } = layoutOf(page);
  const screen = blank(page.width, height, GROUND);
  const { width, grey } = screen;
  const has = (fault: Fault): boolean => faults.includes(fault);
  const label = (x: number, y: number, count: number, ink?: number): void =>
    write(screen, x * unit, y, words(randomFrom(x + count), count), ink);
  const panel = (x: number, y: number, across: number, down: number): void => {
    fill(screen, x * unit, y, across * unit, down * unit, OVERLAY);
    label(x + 2, y + 2 * unit, Math.floor(across / 4) - 1, 250);
  };
  drawPage(screen, page, scroll, seconds, faults);
  if (has('margins'))
    for (let y = 0; y < height; y += 20 * unit) panel(0, y, 16, 12);
  if (has('indicator') && seconds > 0) {
    const y =
      top + Math.round((scroll / page.height) * (height - top - bottom));
    fill(screen, 126 * unit, y, unit, 24 * unit, OVERLAY);
  }
  if (has('button')) panel(102, height - bottom - 26 * unit, 18, 18);
  if (has('pill')) panel(48, top + 3 * unit, 32, 9);
  if (has('pinnedTabs') && scroll > 40 * unit) panel(0, top, 128, SCREEN.tabs);
  // It scrolls away with the page, but does not follow a pull.
  if (has('hidingHeader')) {
    fill(screen, 0, top - scroll, width, SCREEN.tabs * unit, GROUND);
    panel(0, top - Math.max(0, scroll), 128, SCREEN.tabs);
  }
  for (const [y, rows] of [
    [0, top],
    [height - bottom, bottom],
  ]) {
    const under = grey[(y + (rows >> 1)) * width + (width >> 2)];
    fill(
      screen,
      0,
      y,
      width,
      rows,
      has('glass') ? 160 + (under >> 2) + (Math.abs(scroll) % 23) : 222,
    );
  }
  write(screen, 8 * unit, 4 * unit, [
    30,
    31,
    32 + (Math.floor(seconds / 2) % 8),
  ]);
  label(40, 21 * unit, 12);
  label(10, height - 21 * unit, 26);
  if (has('keyboard')) {
    for (let y = SCREEN.keyboard; y > 0; y -= 15)
      panel(0, height - bottom - y * unit, 128, 15);
  }
  if (has('banner') && seconds > BANNER.from && seconds < BANNER.to)
    panel(4, 16 * unit, 120, 36);
  if (has('dark'))
    for (let i = 0; i < grey.length; i++) grey[i] = 255 - grey[i];
  if (has('ringing')) ring(screen);
  if (has('noise')) {
    const random = randomFrom(Math.round(seconds * 60) + scroll);
    for (let i = 0; i < grey.length; i++)
      grey[i] = Math.min(255, Math.max(0, grey[i] + (random() - 0.5) * 10));
  }
  return screen;
};

/** Android's overscroll: the page stays at its start (`pull` < 0) or end, and its far side moves by `pull` rows. */
export const stretched = (screen: Picture, pull: number): Picture => {
  const { width, height, grey } = screen;
  const { top, bottom } = layoutOf(screen);
  const [rows, was] = [height - top - bottom, grey.slice()];
  for (let y = 0; y < rows; y++) {
    const from = top + y + (pull * (pull < 0 ? y : rows - 1 - y)) / rows;
    const [at, blend] = [Math.floor(from) * width, from % 1];
    for (let x = 0; x < width; x++)
      grey[(top + y) * width + x] =
        was[at + x] + blend * (was[at + width + x] - was[at + x]) + 0.5;
  }
  return screen;
};

/** Lays a keyboard or a sheet over `screen`, from row `from` to its foot. It keeps its look as it slides. */
export const slideOver = (screen: Picture, from: number): Picture => {
  const sheet = makePage('article', 77, screen.height, screen.width);
  const rows = sheet.grey.subarray(0, (screen.height - from) * screen.width);
  screen.grey.set(
    rows.map((grey) => 180 - grey / 2),
    from * screen.width,
  );
  return screen;
};

/** A screen of something else: the system's panel, or a photograph. */
export const drawOther = (page: Picture, seed: number): Picture => {
  const screen = blank(page.width, layoutOf(page).height, 0);
  const { width, grey } = screen;
  for (let i = 0; i < grey.length; i++)
    grey[i] = waves(
      i % width,
      (i / width) * (1 + seed / 3),
      unitOf(page),
      seed,
    );
  return screen;
};
