import sharp, { type OverlayOptions } from 'sharp';

const ROBOTO =
  'node_modules/@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf';

const ENGLISH = [
  'Are we still meeting at the station tomorrow?',
  'Yes, I will bring the tickets and some coffee',
  'The quick brown fox jumps over the lazy dog',
  'OK',
  'My train was late, so please start without me',
  'That comes to $42.50 for the two of us',
  'Thanks! Call me when you get home',
];

export const ACCENTED = [
  'Où est le café près de la forêt, garçon ?',
  'Schöne Grüße aus der Straße in München',
  '¿Mañana vendrás a la reunión también?',
  'Não há informações sobre as lições',
];

/** Page, caption, then bubble and text for each side. */
const THEMES = {
  light: ['#ffffff', '#8a8a8e', '#e9e9eb', '#000000', '#0a84ff', '#ffffff'],
  green: ['#efe7de', '#667781', '#ffffff', '#111b21', '#34c759', '#ffffff'],
  dark: ['#000000', '#8d8d93', '#26262a', '#ffffff', '#d9fdd3', '#111b21'],
};

const letter = async (text: string, colour: string, size: number) => {
  const { data, info } = await sharp({
    text: {
      text: `<span foreground="${colour}">${text}</span>`,
      font: `Roboto ${size}px`,
      fontfile: ROBOTO,
      spacing: Math.round(size / 5),
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  return { input: data, width: info.width, height: info.height };
};

/** A chat of known lines, as a PNG. Each bubble follows a caption with its own number. */
export const makeTextChat = async ({
  theme = 'light' as keyof typeof THEMES,
  height = 10_000,
  width = 1080,
  phrases = ENGLISH,
}) => {
  const [page, caption, ...sides] = THEMES[theme];
  const unit = Math.round(width / 27);
  const lines: string[] = [];
  const layers: OverlayOptions[] = [];
  const bubbles: string[] = [];
  let next = 0;
  for (let index = 0, y = unit; y < height - 9 * unit; index++) {
    const title = `Message ${100 + index}`;
    const label = await letter(title, caption, Math.round(unit * 0.8));
    layers.push({ input: label.input, left: 11 * unit, top: y });
    y += 2 * unit;
    const said = Array.from(
      { length: 1 + (index % 3) },
      () => phrases[next++ % phrases.length],
    );
    const [fill, ink] = sides.slice(2 * (index % 2));
    const text = await letter(said.join('\n'), ink, unit);
    const [w, h] = [text.width + 2 * unit, text.height + 1.5 * unit];
    const x = index % 2 ? width - unit - w : unit;
    bubbles.push(
      `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="${unit}" fill="${fill}"/>`,
    );
    const top = Math.round(y + 0.75 * unit);
    layers.push({ input: text.input, left: x + unit, top });
    lines.push(title, ...said);
    y += Math.round(h + unit);
  }
  const svg = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" fill="${page}"/>${bubbles.join('')}</svg>`;
  const buffer = await sharp(Buffer.from(svg))
    .composite(layers)
    .png()
    .toBuffer();
  return { lines, file: { name: 'chat.png', mimeType: 'image/png', buffer } };
};

/** A printed page as a camera sees it: tilted, soft, grainy and darker towards one corner. */
export const makePagePhoto = async () => {
  const lines = ENGLISH.filter((line) => line.length > 2);
  const { input } = await letter(lines.join('\n'), '#222222', 72);
  const svg = `<svg width="2400" height="1800"><linearGradient id="a" y2="1"><stop stop-color="#f0ead8"/><stop offset="1" stop-color="#77705f"/></linearGradient><rect width="100%" height="100%" fill="url(#a)"/></svg>`;
  const tilted = await sharp(input)
    .rotate(2, { background: '#0000' })
    .blur(1.2)
    .toBuffer();
  const { data, info } = await sharp(Buffer.from(svg))
    .composite([{ input: tilted }])
    .raw()
    .toBuffer({ resolveWithObject: true });
  let seed = 1;
  const grainy = data.map((value) => {
    seed = (seed * 48271) % 2147483647;
    return Math.min(255, value + (seed % 13));
  });
  // Stored on its side, as phones do.
  const buffer = await sharp(grainy, { raw: info })
    .removeAlpha()
    .rotate(270)
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 90 })
    .toBuffer();
  return { lines, file: { name: 'page.jpg', mimeType: 'image/jpeg', buffer } };
};

/** One minus the edit distance for each expected character: additions count against it too. */
export const accuracyOf = (actual: string, expected: string) => {
  let row = Array.from({ length: actual.length + 1 }, (_, at) => at);
  for (let i = 1; i <= expected.length; i++) {
    const next = [i];
    for (let j = 1; j <= actual.length; j++) {
      const swap = row[j - 1] + Number(expected[i - 1] !== actual[j - 1]);
      next[j] = Math.min(swap, row[j] + 1, next[j - 1] + 1);
    }
    row = next;
  }
  return 1 - row[actual.length] / expected.length;
};
