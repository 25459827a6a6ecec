import { impactAsync } from 'expo-haptics';
import { act } from 'expo-router/testing-library';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { listStored } from '@/device/files';
import { projectStore } from '@/device/projectStore';
import { DEFAULT_SETTINGS } from '@/project/schema';
import { colourAt, makeScreenshots } from '../support/screenshots';
import {
  BLUE,
  cameraClip,
  clearSticker,
  GREEN,
  inspectClip,
  isNear,
  landscape,
  LOCATION_MARK,
  RED,
  turnedPhoto,
} from '../support/toolFiles';
import { extras } from './doubles/nativeModule';
import { setAppState } from './doubles/phone';
import { compressor } from './doubles/react-native-compressor';
import {
  cachedFiles,
  choose,
  launch,
  layOutCanvas,
  phone,
  press,
  saveWith,
  screen,
  setNumber,
  waitFor,
} from './harness';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light' },
  impactAsync: jest.fn(async () => {}),
}));

const open = async (tool: string, picker: string, files) => {
  await launch(`/tools/${tool}`);
  phone.taps = [...files];
  await press(picker);
};

/** Closing a tool removes its input and its results. */
const expectNothingLeft = async () => {
  screen.unmount();
  await waitFor(async () =>
    expect([...cachedFiles(), ...(await listStored())]).toEqual([]),
  );
};

test('the image folder is kept out of backups at launch', async () => {
  await launch();
  await screen.findByRole('button', { name: 'Long Split' });
  // Android's manifest turns backups off.
  expect(phone.notBackedUp).toEqual(
    process.env.EXPO_OS === 'ios'
      ? [expect.stringMatching(/document\/images\/?$/)]
      : [],
  );
});

test('acceptance 9: a 5,000 px image split by 4 gives four pieces of 1,250 px', async () => {
  await projectStore.setSettings({
    ...DEFAULT_SETTINGS,
    defaultFormat: 'jpeg',
  });
  const { whole, shots } = await makeScreenshots({
    count: 1,
    width: 192,
    height: 5000,
  });
  await open('split', 'Choose image', shots);
  await setNumber('Count in pieces', 4);
  await screen.findByText('4 pieces, 1250 px tall, as PNG');
  const pieces = await saveWith('Save to Photos');
  expect(pieces.map(({ height }) => height)).toEqual([1250, 1250, 1250, 1250]);
  expect(Buffer.concat(pieces.map(({ rgb }) => rgb)).equals(whole.rgb)).toBe(
    true,
  );
  await expectNothingLeft();
});

test('a dragged guide shows its row, and ticks once on coming back to its place', async () => {
  const { shots } = await makeScreenshots({
    count: 1,
    width: 250,
    height: 928,
  });
  await open('split', 'Choose image', shots);
  await screen.findByLabelText('Count in pieces');
  // The image fits at half a point for each pixel.
  await layOutCanvas();
  const guide = await screen.findByRole('slider', { name: 'Guide 1' });
  const { handlers } = getByGestureTestId('guide-1');
  const at = (y) => ({ x: 0, y, absoluteX: 0, absoluteY: y });
  handlers.onBegin(at(0));
  handlers.onStart(at(0));
  for (const [y, row, ticks] of [
    [30, '524', 0],
    [3, '464', 1],
    [-2, '464', 1],
    [-20, '424', 1],
  ]) {
    await act(async () => handlers.onUpdate(at(y)));
    expect(guide).toHaveTextContent(row, { exact: false });
    expect(impactAsync).toHaveBeenCalledTimes(ticks);
  }
  await act(async () => handlers.onEnd(at(-20), true));
  expect(guide).toHaveAccessibilityValue({ now: 424 });
});

test('acceptance 10: 9:16 on a landscape photo gives a centred crop', async () => {
  await open('grid', 'Choose image', [await landscape()]);
  await choose('9:16');
  await screen.findByText('540 × 960 px, as PNG');
  const [crop] = await saveWith('Save to Photos');
  expect([crop.width, crop.height]).toEqual([540, 960]);
  expect([colourAt(crop, 0, 0), colourAt(crop, 539, 959)]).toEqual([
    GREEN,
    GREEN,
  ]);
  await expectNothingLeft();
});

test('pieces of a lossy photo are upright, and in the default format', async () => {
  await projectStore.setSettings({
    ...DEFAULT_SETTINGS,
    defaultFormat: 'webp',
  });
  await open('split', 'Choose image', [await turnedPhoto()]);
  const [top, bottom] = await saveWith('Save to Photos');
  expect(top).toMatchObject({ format: 'webp', width: 300, height: 200 });
  expect(isNear(colourAt(top, 150, 100), RED)).toBe(true);
  expect(isNear(colourAt(bottom, 150, 100), BLUE)).toBe(true);
});

test('Convert hands upright, flattened pixels to the HEIC encoder, and can share after saving', async () => {
  phone.writesHeic = true;
  const encodeHeic = jest.spyOn(extras, 'encodeHeic');
  await open('convert', 'Choose photos', [
    await turnedPhoto(),
    await clearSticker(),
  ]);
  await waitFor(() =>
    expect(screen.getByRole('radio', { name: 'HEIC' })).toBeEnabled(),
  );
  await choose('HEIC');
  await screen.findByText(/^Small files\. /);
  await press('Convert');
  const [photo, sticker] = await saveWith('Save to Photos');
  expect(phone.photos.map(({ name }) => name)).toEqual([
    'trip copy.heic',
    'sticker copy.heic',
  ]);
  expect(encodeHeic.mock.calls[0][2]).toBe(DEFAULT_SETTINGS.defaultQuality);
  expect([photo.width, photo.height]).toEqual([300, 400]);
  expect(colourAt(sticker, 20, 20)).toEqual([255, 255, 255]);
  await press('Share');
  await waitFor(() => expect(phone.sheets).toEqual([phone.photos]));
});

test('Compress saves a smaller photo without its location', async () => {
  const photo = await turnedPhoto();
  await open('compress', 'Choose photos', [photo]);
  await press('Compress');
  const [copy] = await saveWith('Save to Photos');
  const saved = Buffer.from(phone.photos[0].buffer);
  expect(saved.length).toBeLessThan(photo.buffer.length);
  expect(saved.includes(LOCATION_MARK)).toBe(false);
  expect(isNear(colourAt(copy, 150, 50), RED)).toBe(true);
  await expectNothingLeft();
});

test('a compressed video keeps its sound and orientation, and loses its location', async () => {
  await open('compress', 'Choose videos', [cameraClip(), cameraClip(96_000)]);
  await press('Compress');
  // The user looks at another app meanwhile.
  setAppState('background');
  await new Promise((resolve) => setTimeout(resolve, 500));
  setAppState('active');
  await press('Save to Photos');
  await screen.findByText('Saved to Photos');
  const android = process.env.EXPO_OS === 'android';
  expect(phone.photos.map(({ buffer }) => inspectClip(buffer))).toEqual(
    Array(android ? 1 : 2).fill({
      sound: true,
      upright: true,
      location: false,
    }),
  );
  expect(screen.queryAllByText(/sound can't be kept/)).toHaveLength(
    android ? 1 : 0,
  );
  await expectNothingLeft();
});

test('cancelling a video leaves no file', async () => {
  jest.replaceProperty(compressor, 'endless', true);
  await open('compress', 'Choose videos', [cameraClip()]);
  await press('Compress');
  await screen.findByText('30%');
  await press('Cancel');
  await screen.findByRole('button', { name: 'Compress' });
  await expectNothingLeft();
});
