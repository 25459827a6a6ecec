import { act } from 'expo-router/testing-library';
import { listStored, readStored, writeTemp } from '@/device/files';
import { projectStore } from '@/device/projectStore';
import { openVideo } from '@/device/video';
import {
  encodeClip,
  H264,
  plainClip,
  SCREEN,
  screenAt,
  scrollingClip,
  taggedToTurnLeft,
  wholePage,
  wrongRows,
} from '../support/recordedClip';
import { decode } from '../support/screenshots';
import { held } from './doubles/nativeModule';
import { setAppState } from './doubles/phone';
import {
  cachedFiles,
  choose,
  launch,
  phone,
  press,
  saveWith,
  screen,
  setNumber,
  waitFor,
} from './harness';

const open = async (clip) => {
  await launch('/recording');
  phone.taps = [clip];
  await press('Choose a recording');
};

const expectAllReleased = () =>
  waitFor(() => {
    expect(cachedFiles()).toEqual([]);
    expect(held.size).toBe(0);
  });

const expectFrames = async (times: number[]) => {
  await screen.findByRole('button', { name: 'Export' });
  const [{ items }] = await projectStore.list();
  const wrong = [];
  for (const [index, { assetPath, height }] of items.entries()) {
    expect(height).toBe(SCREEN.height);
    const stored = await decode(Buffer.from(await readStored(assetPath)));
    wrong.push(wrongRows(stored, screenAt(times[index])));
  }
  expect(wrong).toEqual(times.map(() => 0));
};

it('stitches a scroll row for row, and releases the video', async () => {
  await open(scrollingClip('-crf 12'));
  await press('Stitch');
  await screen.findByRole('button', { name: 'Export' });
  await expectAllReleased();
  await press('Export');
  const [image] = await saveWith('Save to Photos');
  expect(image.height).toBe(wholePage.height);
  expect(wrongRows(image, wholePage)).toBe(0);
});

it('takes exact frames every N seconds, far from any key frame', async () => {
  await open(scrollingClip());
  await choose('Every N s');
  await setNumber('Interval in s', 0.7);
  await press('Stitch 5 frames');
  await expectFrames([0, 0.7, 1.4, 2.1, 2.8]);
});

it('takes the frames that were picked', async () => {
  await open(scrollingClip());
  await choose('Pick frames');
  for (const step of ['Forward one second', 'Step back']) {
    await press(step);
    await press('Add');
  }
  await press('Stitch 2 frames');
  await expectFrames([0.95, 1]);
});

it('reads to the end of a still video whose sound outlasts its picture', async () => {
  await open(
    encodeClip(
      `-f lavfi -i color=gray:s=64x128:r=5:d=2 -f lavfi -i sine=d=2.4 ${H264}`,
    ),
  );
  await press('Stitch');
  await screen.findByText('This video never scrolls');
});

it('says why a video cannot be read, and deletes the copy', async () => {
  await open({ name: 'notes.mp4', buffer: Buffer.from('Not a video') });
  await screen.findByText(/^Can't read this video. The file is damaged/);
  phone.taps = [encodeClip('-f lavfi -i sine=d=1')];
  await press('Choose a recording');
  await screen.findByText("Can't read this video. The file has no picture.");
  phone.taps = [plainClip(602)];
  await press('Choose a recording');
  await screen.findByText(
    "Can't read this video. It is longer than 10 minutes.",
  );
  await expectAllReleased();
});

it('leaves nothing behind when cancelled', async () => {
  await open(plainClip(90));
  await choose('Every N s');
  await setNumber('Interval in s', 0.5);
  const before = await listStored();
  await press('Stitch 180 frames');
  await waitFor(async () => expect(await listStored()).not.toEqual(before));
  await press('Cancel');
  screen.getByRole('button', { name: 'Stitch 180 frames' });
  await waitFor(async () => expect(await listStored()).toEqual(before));
  expect(await projectStore.list()).toEqual([]);
  act(() => screen.unmount());
  await expectAllReleased();
});

it('gives a turned video upright, and does not blame it for a visit to the background', async () => {
  const { buffer } = taggedToTurnLeft(plainClip(3));
  const video = await openVideo(await writeTemp('clip.mp4', buffer));
  setAppState('background');
  const frame = video.saveFrame(1);
  await new Promise((resolve) => setTimeout(resolve, 50));
  setAppState('active');
  expect(await decode(Buffer.from(await frame))).toMatchObject({
    width: 128,
    height: 64,
  });
  await video.close();
});
