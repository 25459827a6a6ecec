import sharp from 'sharp';
import { readClip } from './readClip';
import { encodeClip, taggedToTurnLeft } from './recordedClip';

export const RED = [200, 40, 40];
export const GREEN = [40, 160, 60];
export const BLUE = [40, 60, 200];

const file = (name: string, buffer: Buffer) => ({
  name,
  mimeType: `image/${name.split('.').pop()}`,
  buffer,
});

/** Upright bands of colour, each [width, colour], with grain so that there is something to compress. */
const banded = (height: number, bands: [number, number[]][], grain = 0) => {
  const row = bands.flatMap(([width, [r, g, b, a = 255]]) =>
    Array.from({ length: width }, () => [r, g, b, a]).flat(),
  );
  const rgba = new Uint8Array(row.length * height).map((_, at) => {
    const noise =
      at % 4 === 3 ? 0 : (Math.imul(at, at + 2654435761) >>> 9) % (grain + 1);
    return row[at % row.length] + noise;
  });
  return sharp(rgba, { raw: { width: row.length / 4, height, channels: 4 } });
};

/** 1600 × 960. Its centred 9:16 crop is all green, and one pixel to either side is not. */
export const landscape = async () =>
  file(
    'beach.png',
    await banded(960, [
      [530, RED],
      [540, GREEN],
      [530, BLUE],
    ])
      .png()
      .toBuffer(),
  );

export const LOCATION_MARK = 'Somewhere private';

/** Stored on its side with a location. Upright it is 300 × 400, red above blue. */
export const turnedPhoto = async () =>
  file(
    'trip.jpeg',
    await banded(
      300,
      [
        [200, RED],
        [200, BLUE],
      ],
      8,
    )
      .withMetadata({ orientation: 6 })
      .withExifMerge({
        IFD3: {
          GPSLatitudeRef: 'N',
          GPSLatitude: '51/1 30/1 0/1',
          GPSMapDatum: LOCATION_MARK,
        },
      })
      .jpeg({ quality: 100 })
      .toBuffer(),
  );

/** 400 × 200, clear on the left and green on the right. */
export const clearSticker = async () =>
  file(
    'sticker.png',
    await banded(
      200,
      [
        [200, [0, 0, 0, 0]],
        [200, GREEN],
      ],
      8,
    )
      .png()
      .toBuffer(),
  );

/** Too plain for any copy to be smaller. */
export const tinyImage = async () =>
  file(
    'dot.png',
    await banded(8, [[8, RED]])
      .png()
      .toBuffer(),
  );

export const brokenImage = file('broken.png', Buffer.from('not an image'));

/** Whether a colour is `expected`, give or take grain and compression. */
export const isNear = (colour: number[], expected: number[]) =>
  expected.every((value, at) => Math.abs(colour[at] - value) <= 20);

const LOCATION = '+51.5000-000.1200/';

/** Two seconds with sound and a location, stored on its side. Upright it is 240 × 320, blue above red. */
export const cameraClip = (sampleRate = 44_100) =>
  taggedToTurnLeft(
    encodeClip(
      [
        '-f lavfi -i color=0xc82828:s=320x240:r=15:d=2,drawbox=x=160:w=160:c=0x283cc8:t=fill,noise=alls=12:allf=t',
        `-f lavfi -i sine=r=${sampleRate}:d=2 -c:v libx264 -preset veryfast -crf 8 -pix_fmt yuv420p -c:a aac`,
        // The picture goes last, where the turn is tagged.
        `-map 1 -map 0 -metadata location=${LOCATION} -movflags +faststart`,
      ].join(' '),
    ),
  );

/** What ffmpeg finds in a video, shown upright. */
export const inspectClip = (input: Uint8Array) => {
  const facts = readClip(
    input,
    'ffprobe',
    '-show_format -show_streams',
  ).toString();
  const halves = [
    ...readClip(
      input,
      'ffmpeg',
      '-frames:v 1 -vf scale=1:2:flags=area -pix_fmt rgb24 -f rawvideo -',
    ),
  ];
  return {
    sound: facts.includes('codec_type=audio'),
    location:
      /TAG:.*location/i.test(facts) ||
      /loci|\xa9xyz/.test(Buffer.from(input).toString('latin1')),
    upright: isNear(halves.slice(0, 3), BLUE) && isNear(halves.slice(3), RED),
  };
};
