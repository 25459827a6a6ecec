import { expect, test } from 'vitest';
import { blankNotes, hasSound } from '@/device/mp4Boxes';

const box = (type: string, ...parts: (string | Buffer)[]) => {
  const bytes = Buffer.concat(
    [`\0\0\0\0${type}`, ...parts].map((part) => Buffer.from(part, 'latin1')),
  );
  bytes.writeUInt32BE(bytes.length);
  return bytes;
};

const opened = (bytes: Buffer) => ({
  size: bytes.length,
  read: (at, length) => bytes.subarray(at, at + length),
  write: (at, part) => bytes.set(part, at),
});

const track = (kind: string, ...notes: Buffer[]) =>
  box('trak', box('mdia', box('hdlr', '\0'.repeat(8), kind)), ...notes);

test('every place for a location is blanked, and nothing else changes', () => {
  const movie = (note) =>
    Buffer.concat([
      // With a 64-bit length.
      Buffer.from('\0\0\0\x01mdat\0\0\0\0\0\0\0\x14udta', 'latin1'),
      box('moov', track('vide', note('udta')), note('meta'), note('udta')),
      note('uuid'),
    ]);
  const bytes = movie((type) => box(type, '+51.5-000.1/'));
  blankNotes(opened(bytes));
  expect(bytes).toEqual(movie(() => box('free', '\0'.repeat(12))));
});

test('a file that cannot be followed is refused, not passed as clean', () => {
  const cut = box('moov', box('udta', '+51.5-000.1/')).subarray(0, -2);
  expect(() => blankNotes(opened(cut))).toThrow('not a whole MP4');
});

test('sound is told by a track of its kind', () => {
  expect(hasSound(opened(box('moov', track('vide'), track('soun'))))).toBe(
    true,
  );
  expect(hasSound(opened(box('moov', track('vide'))))).toBe(false);
});
