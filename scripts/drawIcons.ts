// Draws the files in assets/: `npm run icons`.
import sharp from 'sharp';

const TEAL = '#1c4b4f';

const bar = (x: number, y: number, width: number): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="44" rx="22"/>`;

const STITCHES = [378, 467, 557, 646]
  .map((x) => `M${x - 16} 556l32 -88`)
  .join('');

const stitches = (colour: string, width: number): string =>
  `<path d="${STITCHES}" stroke="${colour}" stroke-width="${width}" stroke-linecap="round"/>`;

/** Two halves of a chat, sewn together. Its gaps are holes, so it also works in one colour. */
const mark = (scale: number): string => `
  <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
    <mask id="gaps">
      <rect width="1024" height="1024" fill="#fff"/>
      <rect y="502" width="1024" height="20"/>
      ${bar(368, 228, 200)}${bar(368, 316, 128)}${bar(496, 664, 160)}${bar(432, 752, 224)}
      ${stitches('#000', 58)}
    </mask>
    <rect x="302" y="150" width="420" height="724" rx="64" fill="#fff" mask="url(#gaps)"/>
    ${stitches('#6cc5c9', 28)}
  </g>`;

const square = `<rect width="1024" height="1024" fill="${TEAL}"/>`;
const tile = `<rect width="1024" height="1024" rx="230" fill="${TEAL}"/>`;

const FILES = [
  // The App Store refuses an icon with an alpha channel.
  { name: 'icon', side: 1024, opaque: true, art: square + mark(1) },
  // Android may mask all but the middle 61% of these two.
  { name: 'adaptive-icon', side: 1024, art: mark(0.68) },
  {
    name: 'splash',
    side: 640,
    art: `<circle cx="512" cy="512" r="512" fill="${TEAL}"/>${mark(0.92)}`,
  },
  { name: 'favicon', side: 96, art: tile + mark(1.1) },
];

for (const { name, side, opaque, art } of FILES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${art}</svg>`;
  void sharp(Buffer.from(svg))
    .resize(side)
    .flatten(opaque ?? false)
    .toFile(`assets/${name}.png`);
}
