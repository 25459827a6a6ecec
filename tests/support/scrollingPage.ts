/** A grey picture, one byte a pixel. */
export interface Picture {
  width: number;
  height: number;
  grey: Uint8Array;
}

export type PageKind = 'article' | 'chat' | 'lookalike' | 'sparse';

/** In a page laid over a wallpaper, this grey is clear. */
export const GROUND = 240;

export const randomFrom = (seed: number): (() => number) => {
  let state = Math.imul(seed + 1, 0x9e3779b1);
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    return (Math.imul(state ^ (state >>> 15), 0x2c1b3c6d) >>> 0) / 2 ** 32;
  };
};

export const blank = (
  width: number,
  height: number,
  grey: number,
): Picture => ({
  width,
  height,
  grey: new Uint8Array(width * height).fill(grey),
});

export const fill = (
  on: Picture,
  x: number,
  y: number,
  width: number,
  height: number,
  grey: number,
): void => {
  for (let row = Math.max(0, y); row < Math.min(on.height, y + height); row++) {
    on.grey.fill(
      grey,
      row * on.width + x,
      row * on.width + Math.min(on.width, x + width),
    );
  }
};

/** Every length is in units, of which a screen is 128 across. */
export const unitOf = ({ width }: { width: number }): number => width / 128;

/** Made-up letters of three dots by five; one code always gives one shape. */
export const write = (
  on: Picture,
  x: number,
  y: number,
  codes: number[],
  ink = 20,
): void => {
  const unit = unitOf(on);
  codes.forEach((code, index) => {
    const dot = randomFrom(code);
    for (let i = 0; i < 15; i++) {
      const left = x + (index * 4 + (i % 3)) * unit;
      if (dot() < 0.55)
        fill(on, left, y + Math.floor(i / 3) * unit, unit, unit, ink);
    }
  });
};

export const words = (random: () => number, count: number): number[] =>
  Array.from({ length: count }, () => Math.floor(random() * 26));

/** Soft waves, like a photograph's. */
export const waves = (
  x: number,
  y: number,
  unit: number,
  seed: number,
): number =>
  128 +
  55 * Math.sin(y / unit / 2.3 + 3 * Math.sin(x / unit / 9 + seed)) +
  45 * Math.sin(y / unit / 5.1 + x / unit / 7 + seed * seed);

/** Each draws one block at `y` and returns its height in units. */
type Block = (
  page: Picture,
  y: number,
  random: () => number,
  index: number,
) => number;

const line: Block = (page, y, random) => {
  write(
    page,
    8 * unitOf(page),
    y,
    words(random, 12 + Math.floor(random() * 16)),
  );
  return 9;
};

const BLOCKS: Record<PageKind, Block> = {
  article: (page, y, random, index) =>
    line(page, y, random, index) + (random() < 0.2 ? 7 : 0),
  sparse: (page, y, random, index) =>
    line(page, y, random, index) + 50 + Math.floor(random() * 50),
  chat: (page, y, random) => {
    const unit = unitOf(page);
    const mine = random() < 0.5;
    const lines = 1 + Math.floor(random() * 3);
    const x = (mine ? 40 : 18) * unit;
    fill(page, (mine ? 114 : 5) * unit, y, 9 * unit, 9 * unit, mine ? 90 : 140);
    fill(page, x, y, 70 * unit, (lines * 8 + 10) * unit, mine ? 205 : 255);
    // Short replies recur word for word, and only their times differ.
    const text = lines === 1 ? randomFrom(Math.floor(random() * 3)) : random;
    for (let i = 0; i < lines; i++)
      write(page, x + 3 * unit, y + (3 + i * 8) * unit, words(text, 15));
    write(
      page,
      x + 50 * unit,
      y + (lines * 8 + 3) * unit,
      words(random, 4),
      140,
    );
    return lines * 8 + 14;
  },
  lookalike: (page, y, _, index) => {
    const unit = unitOf(page);
    const digits = [...String(4100 + index)].map((digit) => 30 + Number(digit));
    fill(page, 6 * unit, y + 3 * unit, 10 * unit, 10 * unit, 100);
    write(page, 22 * unit, y + 5 * unit, [1, 2, 3, 4, 5, ...digits]);
    write(page, 86 * unit, y + 5 * unit, [6, 7, 8, 9, 10, 11, 12, 13], 120);
    fill(page, 22 * unit, y + 16 * unit, 106 * unit, 1, 200);
    return 17;
  },
};

/** `width` is a multiple of 128. */
export const makePage = (
  kind: PageKind,
  seed: number,
  height: number,
  width = 256,
): Picture => {
  const page = blank(width, height, GROUND);
  const random = randomFrom(seed);
  for (let y = 4, index = 0; y < height; index++) {
    y += BLOCKS[kind](page, y, random, index) * unitOf(page);
  }
  return page;
};
