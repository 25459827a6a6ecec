import { File } from 'expo-file-system';
import { act, fireEvent } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { projectStore } from '@/device/projectStore';
import { storeImage } from '@/imaging/storeImage';
import { createProject } from '@/project/createProject';
import { DEFAULT_SETTINGS } from '@/project/schema';
import { decode, differenceOf, makeScreenshots } from '../support/screenshots';
import { setAppState } from './doubles/phone';
import {
  cachedFiles,
  choose,
  expectText,
  launch,
  phone,
  press,
  saveWith,
  screen,
  waitFor,
} from './harness';

const openExport = async ({ height = 800, seam = 'untouched' } = {}) => {
  const { whole, shots } = await makeScreenshots({ width: 256, height });
  const assets = [];
  for (const { buffer } of shots)
    assets.push(await storeImage(new Uint8Array(buffer)));
  const project = createProject('photos', assets, { name: 'Chat' });
  project.items = project.items.map((item) => ({ ...item, seam }));
  await projectStore.save(project);
  await launch(`/project/${project.id}/export`);
  await screen.findByTestId('export-size');
  return { whole, project };
};

const leftovers = () => cachedFiles().filter((name) => name.includes('Chat'));

const sharedNames = async () => {
  await waitFor(() => expect(phone.sheets).toHaveLength(1));
  await screen.findByRole('button', { name: 'Share' });
  return phone.sheets[0].map(({ name }) => name);
};

test('starts from the default format, and saves at the chosen scale', async () => {
  await projectStore.setSettings({
    ...DEFAULT_SETTINGS,
    defaultFormat: 'jpeg',
  });
  const { whole } = await openExport();
  await choose('0.5x');
  await expectText('export-size', '128 × 1200 px');
  await expectText('export-bytes', /^About \d+ kB$/);

  const [image] = await saveWith('Save to Photos');
  expect(image).toMatchObject({ format: 'jpeg', width: 128, height: 1200 });
  expect(await differenceOf(image, whole)).toBeLessThan(8);
  expect(leftovers()).toEqual([]);
});

test('says how many seams are in doubt', async () => {
  await openExport({ seam: 'doubtful' });
  expect(screen.getByText('2 seams to check')).toBeOnTheScreen();
});

test('shares without asking for any permission', async () => {
  const { whole } = await openExport();
  await press('Share');
  expect(await sharedNames()).toEqual(['Chat.png']);
  const image = await decode(Buffer.from(phone.sheets[0][0].buffer));
  expect(await differenceOf(image, whole)).toBe(0);
  expect(phone.addPermission).toBe('undetermined');
  expect(screen.queryByText('Export cancelled')).toBeNull();
});

test('falls back to Share when saving is not allowed', async () => {
  phone.answer = 'denied';
  await openExport({ height: 7000 });
  await press('Save as 2 full-size parts');
  expect(await sharedNames()).toEqual(['Chat 1 of 2.png', 'Chat 2 of 2.png']);
  expect(screen.getByText('Opened in Share instead')).toBeOnTheScreen();
  expect(phone.photos).toEqual([]);
});

test('falls back to Share when Photos refuses the format', async () => {
  phone.refuses = /\.webp$/;
  await openExport();
  await choose('WebP');
  await press('Save to Photos');
  expect(await sharedNames()).toEqual(['Chat.webp']);
});

test('going to the background cancels the export, and a retry works', async () => {
  await openExport();
  await press('Save to Photos');
  act(() => setAppState('background'));
  expect(screen.getByText(/try again/)).toBeOnTheScreen();

  act(() => setAppState('active'));
  await saveWith('Save to Photos');
  expect(phone.photos).toHaveLength(1);
  expect(leftovers()).toEqual([]);
});

test('Cancel saves nothing', async () => {
  await openExport();
  await press('Save to Photos');
  await press('Cancel');
  await choose('JPEG');
  await saveWith('Save to Photos');
  expect(phone.photos.map(({ name }) => name)).toEqual(['Chat.jpg']);
  expect(leftovers()).toEqual([]);
});

test('a full disk gives "Not enough space" and keeps the project', async () => {
  const { project } = await openExport();
  const write = jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('write failed: ENOSPC (No space left on device)');
  });
  await press('Save to Photos');
  await screen
    .findByText('Not enough space')
    .finally(() => write.mockRestore());
  expect(phone.photos).toEqual([]);
  expect(await projectStore.get(project.id)).toEqual(project);
});

test('uses a number that is still being typed, and has a screen reader say the outcome', async () => {
  await openExport();
  await choose('JPEG');
  await saveWith('Save to Photos');
  fireEvent.changeText(screen.getByLabelText('Quality in %'), '50');
  await saveWith('Save to Photos');
  const [fine, rough] = phone.photos.map(({ buffer }) => buffer.length);
  expect(rough).toBeLessThan(0.8 * fine);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Saved to Photos',
  );
});
