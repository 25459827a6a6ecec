import { joinBytes, textAt, viewOf } from '@/imaging/headers/bytes';
import type { Header } from '@/imaging/headers/Header';
import { endOfPicture } from '@/imaging/headers/jpegScans';
import { orientationOf } from '@/imaging/headers/tiff';

const MARKER = { scan: 0xda, exif: 0xe1, icc: 0xe2 };
const JFIF_AND_ADOBE = [0xe0, 0xee];
const NOT_FRAMES = [0xc4, 0xc8, 0xcc];
/** "ICC_PROFILE", a zero, this part's number and the number of parts. */
const ICC_PREFIX_LENGTH = 14;

interface Segment {
  marker: number;
  whole: Uint8Array;
  data: Uint8Array;
}

/** The segments before the picture's data, and where that starts. */
const split = (bytes: Uint8Array): { segments: Segment[]; scan: number } => {
  const view = viewOf(bytes);
  const segments: Segment[] = [];
  let at = 2;
  while (view.getUint16(at) !== 0xff00 + MARKER.scan) {
    const marker = bytes[at + 1];
    // Some cameras pad between segments.
    if (bytes[at] !== 0xff || marker === 0xff || marker === 0) {
      at++;
      continue;
    }
    const whole = bytes.subarray(at, at + 2 + view.getUint16(at + 2));
    segments.push({ marker, whole, data: whole.subarray(4) });
    at += whole.length;
  }
  return { segments, scan: at };
};

const isFrame = ({ marker }: Segment): boolean =>
  marker >> 4 === 0xc && !NOT_FRAMES.includes(marker);

const isExif = ({ marker, data }: Segment): boolean =>
  marker === MARKER.exif && textAt(data, 0) === 'Exif';

const isProfile = ({ marker, data }: Segment): boolean =>
  marker === MARKER.icc && textAt(data, 0, 11) === 'ICC_PROFILE';

const shapesPicture = (segment: Segment): boolean =>
  segment.marker < 0xe0 ||
  JFIF_AND_ADOBE.includes(segment.marker) ||
  isProfile(segment);

/** An EXIF segment with one entry. */
const orientationSegment = (orientation: number): Uint8Array =>
  Uint8Array.from(
    `\xff\xe1\0\x22Exif\0\0MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0${String.fromCharCode(orientation)}\0\0\0\0\0\0`,
    (letter) => letter.charCodeAt(0),
  );

export const readJpeg = (bytes: Uint8Array): Header => {
  const { segments, scan } = split(bytes);
  const frame = segments.find(isFrame)?.data ?? new Uint8Array();
  return {
    format: 'jpeg',
    width: viewOf(frame).getUint16(3),
    height: viewOf(frame).getUint16(1),
    drawable: true,
    cleaned: async () => {
      const end = await endOfPicture(bytes, scan, frame, segments);
      if (end < 0) return null;
      const orientation = orientationOf(segments.find(isExif)?.data);
      return joinBytes([
        bytes.subarray(0, 2),
        ...(orientation === 1 ? [] : [orientationSegment(orientation)]),
        ...segments.filter(shapesPicture).map(({ whole }) => whole),
        bytes.subarray(scan, end),
      ]);
    },
    colours: () => {
      const parts = segments
        .filter(isProfile)
        .sort((a, b) => a.data[12] - b.data[12])
        .map(({ data }) => data.subarray(ICC_PREFIX_LENGTH));
      return parts.length > 0 ? { icc: joinBytes(parts) } : null;
    },
  };
};
