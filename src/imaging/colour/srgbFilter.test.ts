import { deflateSync } from 'node:zlib';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { openImage } from '@/device/decodeImage';
import {
  drawnPixels,
  quartered,
  withChunk,
  worstGap,
} from '../../../tests/support/imageFiles';
import { srgbFilter } from './srgbFilter';

const plain = await quartered().png().toBuffer();
const p3 = (format) =>
  quartered().withIccProfile('p3').toFormat(format).toBuffer();
const { icc } = await sharp(await p3('png')).metadata();

const tagged = (profile) =>
  withChunk(plain, 'iCCP', [112, 0, 0, ...deflateSync(profile)]);

/** The P3 profile with a plain power for its curve. */
const withPower = (power) => {
  const profile = Buffer.from(icc);
  const at = profile.indexOf('para');
  profile.writeUInt16BE(0, at + 8);
  profile.writeInt32BE(Math.round(power * 65536), at + 12);
  return profile;
};

const converted = (file) =>
  drawnPixels({ image: openImage(file), colorFilter: null });

/** As on a phone: the stored values pass through, and only the filter acts. */
const filtered = (file, managed = false) =>
  drawnPixels({
    image: openImage(plain),
    colorFilter: srgbFilter(file, managed),
  });

it.each([
  ['Display P3', tagged(icc), 1],
  ['P3 with gamma 2.2', tagged(withPower(2.2)), 5],
  ['P3 with gamma 1.8', tagged(withPower(1.8)), 10],
  ['a linear PNG', withChunk(plain, 'gAMA', [0, 1, 0x86, 0xa0]), 1],
])("matches Skia's own conversion of %s", (_, file, levels) => {
  expect(worstGap(converted(plain), converted(file))).toBeGreaterThan(15);
  expect(worstGap(filtered(file), converted(file))).toBeLessThanOrEqual(levels);
  expect(srgbFilter(file, true)).toBeNull();
});

it.each(['jpeg', 'webp'])('finds the profile in a %s', async (format) => {
  expect(filtered(await p3(format))).toEqual(filtered(tagged(icc)));
});

it('converts from cICP on every surface, since Skia does not', () => {
  const file = withChunk(plain, 'cICP', [12, 13, 0, 1]);
  expect(converted(file)).toEqual(converted(plain));
  // The standard's P3 against sharp's own profile of it, so not quite the same numbers.
  expect(
    worstGap(filtered(file, true), converted(tagged(icc))),
  ).toBeLessThanOrEqual(2);
});

it('leaves sRGB, CMYK and broken profiles alone', async () => {
  for (const file of [
    plain,
    await quartered().withIccProfile('srgb').png().toBuffer(),
    await quartered().withIccProfile('cmyk').jpeg().toBuffer(),
    tagged(icc.subarray(0, 140)),
  ])
    expect(srgbFilter(file, false)).toBeNull();
});
