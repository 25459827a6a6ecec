import { spawn } from 'node:child_process';
import { text } from 'node:stream/consumers';
import { keyFrameBefore, type Probe } from './probeVideo';

/**
 * Decodes from frame `first` on, and yields `bytes` for each frame that `filters` lets through.
 * Timestamps stay the file's own, so filters can pick frames exactly at any frame rate.
 */
export async function* decodeFrames(
  probe: Probe,
  first: number,
  filters: string,
  bytes: number,
  codec: 'rawvideo' | 'bmp' = 'rawvideo',
): AsyncGenerator<Uint8Array, void> {
  const key = keyFrameBefore(probe, first);
  const seconds = ((probe.stamps[key] + 0.5) * probe.tick).toFixed(6);
  const seek =
    key === 0
      ? []
      : ['-noaccurate_seek', '-seek_timestamp', '1', '-ss', seconds];
  const graph = `[0:V:0]select='gte(pts,${probe.stamps[first]})',${filters}`;
  // Threads pay for themselves only on whole frames.
  const threads = codec === 'bmp' ? [] : ['-filter_complex_threads', '1'];
  const ffmpeg = spawn(
    'ffmpeg',
    [
      ...['-v', 'error', '-nostdin', '-copyts', ...seek, ...probe.input],
      ...['-filter_complex', graph, ...threads, '-an'],
      ...['-vsync', 'passthrough', '-c:v', codec, '-f', 'rawvideo', 'pipe:1'],
    ],
    { stdio: ['ignore', 'pipe', 'pipe'] },
  );
  const complaint = text(ffmpeg.stderr).catch(String);
  ffmpeg.on('error', (error) => ffmpeg.stdout.destroy(error));
  try {
    let frame = new Uint8Array(bytes);
    let filled = 0;
    for await (const chunk of ffmpeg.stdout as AsyncIterable<Buffer>) {
      for (let used = 0; used < chunk.length;) {
        const copied = chunk.copy(frame, filled, used);
        used += copied;
        filled += copied;
        if (filled < bytes) continue;
        yield frame;
        [frame, filled] = [new Uint8Array(bytes), 0];
      }
    }
    const reason = (await complaint).trim();
    if (reason) throw new Error(reason);
  } finally {
    ffmpeg.kill('SIGKILL');
  }
}
