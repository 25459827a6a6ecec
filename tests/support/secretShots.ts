import sharp from 'sharp';

export const SECRET = { left: 80, top: 100, width: 200, height: 40 };

/** Two white screenshots. The first holds a secret: stripes `pitch` pixels apart. */
export const secretShots = async (pitch: number) => {
  const { width, height } = SECRET;
  const stripes = Buffer.from(
    Array.from(
      { length: width * height },
      (_, at) => (Math.floor((at % width) / pitch) % 2) * 255,
    ),
  );
  const secret = {
    ...SECRET,
    input: stripes,
    raw: { width, height, channels: 1 },
  };
  return Promise.all(
    [[secret], []].map(async (layers, index) => ({
      name: `shot-${index + 1}.png`,
      mimeType: 'image/png',
      buffer: await sharp({
        create: { width: 384, height: 800, channels: 3, background: 'white' },
      })
        .composite(
          layers.map(({ input, raw, left, top }) => ({
            input,
            raw,
            left,
            top,
          })),
        )
        .png()
        .toBuffer(),
    })),
  );
};

/** The greatest step between neighbouring pixels where the secret was, and the lightest pixel there. */
export const detailOver = ({ width, rgb }) => {
  const at = (SECRET.top + SECRET.height / 2) * width + SECRET.left;
  const row = Array.from({ length: SECRET.width }, (_, x) => rgb[3 * (at + x)]);
  return {
    step: Math.max(...row.slice(1).map((value, x) => Math.abs(value - row[x]))),
    lightest: Math.max(...row),
  };
};
