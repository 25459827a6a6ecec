// The sample's chat and bars as SVG. Lengths are in points, at two pixels each.
const [WIDTH, HEIGHT, TOP, BOTTOM] = [360, 780, 100, 78];
export const SCREEN = { width: 2 * WIDTH, height: 2 * HEIGHT };

const [GROUND, INK, TEAL, MUTED] = ['#eef3f3', '#111818', '#1c4b4f', '#66777a'];

/** A question starts with ">". A line break is "|". */
const CHAT = [
  '>How do I send a whole chat|as one picture?',
  'Record your screen while you|scroll through it.',
  'This video was made that way.',
  '>That’s all?',
  'That’s all. Pick the recording,|and every line comes out once.',
  '>How fast can I scroll?',
  'About a screen a second is|ideal, but flings work too.',
  '>What if I stop to read, or|go back for something?',
  'Pauses are skipped, and nothing|is repeated.',
  '>Do photos come through?',
  'PHOTO',
  'Yes. Let them load before you|scroll past.',
  '>What about the bars at the|top and bottom?',
  'They appear once, and one|switch drops them.',
  '>And that round button that|floats over everything?',
  'Each stretch comes from a|moment when nothing covered it.',
  '>Can I start at the end and|scroll up?',
  'Up, down or sideways.',
  '>What if a seam is unsure?',
  'It is marked in amber, so you|can check it before you share.',
  '>Is anything uploaded?',
  'No. It all happens on your phone.',
  '>How long can a recording be?',
  'Up to ten minutes.',
  '>I’ll try one of my own.',
  'You’ve reached the end.|Tap Export to save this one.',
];

const svg = (height: number, body: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${2 * WIDTH}" height="${2 * height}" viewBox="0 0 ${WIDTH} ${height}" font-family="Liberation Sans, Arial, sans-serif">${body}</svg>`;

const rect = (box: number[], fill: string, radius = 0): string =>
  `<rect x="${box[0]}" y="${box[1]}" width="${box[2]}" height="${box[3]}" rx="${radius}" fill="${fill}"/>`;

const text = (
  x: number,
  y: number,
  words: string,
  fill: string,
  size = 16,
  weight = 400,
): string =>
  `<text x="${x}" y="${y}" fill="${fill}" font-size="${size}" font-weight="${weight}">${words}</text>`;

const stroke = (path: string, colour: string): string =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round"/>`;

const photo = (y: number): string =>
  `<g transform="translate(12 ${y})" clip-path="url(#photo)"><clipPath id="photo">${rect([0, 0, 250, 170], INK, 18)}</clipPath>
  ${rect([0, 0, 250, 170], '#fbdcae')}<circle cx="178" cy="54" r="24" fill="#f29a55"/>
  <path d="M0 124 62 48l48 54 32-28 108 72v24H0z" fill="#5e9ea0"/>
  <path d="M0 150q70-44 134-10t116-16v46H0z" fill="${TEAL}"/></g>`;

/** Near enough for a bubble, which has room to spare. */
const widthOf = (line: string): number =>
  line.length * 8.9 - (line.match(/[ iljtfr.,’I]/g) ?? []).length * 4.1;

export const drawChat = (): string => {
  let y = TOP + 16;
  const bubbles = CHAT.map((message) => {
    const asked = message.startsWith('>');
    const lines = message.replace('>', '').split('|');
    const top = y + (asked ? 10 : 0);
    const height = message === 'PHOTO' ? 170 : 22 * lines.length + 20;
    y = top + height + 10;
    if (message === 'PHOTO') return photo(top);
    const width = Math.max(...lines.map(widthOf)) + 32;
    const left = asked ? WIDTH - 12 - width : 12;
    return [
      rect([left, top, width, height], asked ? TEAL : '#fff', 18),
      ...lines.map((line, row) =>
        text(left + 14, top + 26 + 22 * row, line, asked ? '#fff' : INK),
      ),
    ].join('');
  });
  const height = y + 8 + BOTTOM;
  return svg(height, rect([0, 0, WIDTH, height], GROUND) + bubbles.join(''));
};

export const drawBars = (): string => {
  const foot = HEIGHT - BOTTOM;
  return svg(
    HEIGHT,
    [
      rect([0, 0, WIDTH, TOP], '#fff'),
      rect([0, TOP - 1, WIDTH, 1], '#d3dcdc'),
      rect([18, 14, 58, 24], '#e5484d', 12),
      text(28, 31, '10:24', '#fff', 15, 700),
      rect([314, 20, 26, 12], INK, 4),
      ...[4, 7, 10, 12].map((high, bar) =>
        rect([284 + 5 * bar, 32 - high, 3, high], INK, 1),
      ),
      stroke('M26 61l-9 9 9 9', TEAL),
      rect([42, 51, 38, 38], '#dfeeee', 19),
      stroke('M55 64q6-8 12 0q0 4-6 7v2m0 6v.1', TEAL),
      text(90, 68, 'Recording tips', INK, 17, 700),
      text(90, 85, 'A sample chat', MUTED, 13),
      rect([307, foot - 55, 42, 42], '#c3cfcf', 21),
      rect([308, foot - 54, 40, 40], '#fff', 20),
      stroke(`M320 ${foot - 37}l8 8 8-8`, TEAL),
      rect([0, foot, WIDTH, BOTTOM], '#fff'),
      rect([0, foot, WIDTH, 1], '#d3dcdc'),
      rect([12, foot + 10, 288, 40], GROUND, 20),
      text(28, foot + 35, 'Message', MUTED),
      rect([308, foot + 10, 40, 40], TEAL, 20),
      stroke(`M328 ${foot + 38}v-16m-7 7 7-7 7 7`, '#fff'),
      rect([120, HEIGHT - 12, 120, 4], INK, 2),
    ].join(''),
  );
};
