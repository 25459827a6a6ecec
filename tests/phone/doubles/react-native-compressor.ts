import { File, Paths } from 'expo-file-system';
import { readClip } from '../../support/readClip';
import { fileAt, needCodec } from './phone';

/** While `endless`, a video is worked on until it is cancelled. */
export const compressor = { endless: false };

const running = new Map();
let calls = 0;

/**
 * As the library's source has it: 640 px unless told, turned upright, and the location carried
 * over. Android drops sound above 64 kHz, and leaves its file behind when cancelled.
 */
export const Video = {
  cancelCompression: (id: string) => running.get(id)?.(),
  compress: async (uri: string, options, onProgress) => {
    const { maxSize = 640, bitrate, compressionMethod = 'auto' } = options;
    const id = `00000000-0000-4000-8000-${String(++calls).padStart(12, '0')}`;
    const android = process.env.EXPO_OS === 'android';
    options.getCancellationId?.(id);
    needCodec();
    const { buffer } = fileAt(uri);
    const rate = readClip(
      buffer,
      'ffprobe',
      '-select_streams a -show_entries stream=sample_rate -of csv=p=0',
    );
    const output = new File(Paths.cache, `${id}.mp4`);
    output.write(
      new Uint8Array(
        readClip(
          buffer,
          'ffmpeg',
          [
            `-vf scale=min(iw\\,${maxSize}):min(ih\\,${maxSize}):force_original_aspect_ratio=decrease:force_divisible_by=2`,
            `-c:v libx264 -preset veryfast -b:v ${compressionMethod === 'manual' ? bitrate : 900_000}`,
            android && Number(rate) > 64_000 ? '-an' : '-c:a copy',
            'OUTPUT',
          ].join(' '),
        ),
      ),
    );
    onProgress?.(0.3);
    if (compressor.endless) {
      await new Promise((resolve) => running.set(id, resolve));
      if (!android) output.delete();
      throw new Error('Compression Failed');
    }
    return output.uri;
  },
};
