import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, fireEvent } from 'expo-router/testing-library';
import { listStored, removeStored, writeStored } from '@/device/files';
import { projectStore } from '@/device/projectStore';
import { saveProject } from '@/imaging/saveProject';
import { storeImage } from '@/imaging/storeImage';
import { createProject } from '@/project/createProject';
import { plainClip } from '../support/recordedClip';
import { makePlain } from '../support/screenshots';
import {
  backButton,
  cachedFiles,
  launch,
  layOutEditor,
  phone,
  press,
  screen,
  waitFor,
} from './harness';

const shots = () =>
  Promise.all(['red', 'blue'].map((colour) => makePlain(colour, 64, 96)));

const stored = async (name = 'Chat') => {
  const assets = [];
  for (const { buffer } of await shots())
    assets.push(await storeImage(new Uint8Array(buffer)));
  return saveProject(createProject('photos', assets, { name }));
};

const pressTwice = async (name) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
};

const back = () => act(async () => router.back());
const settle = () => new Promise((resolve) => setTimeout(resolve, 1000));

// The launch sweep runs once a process, so this test comes first.
test('a launch clears stray files and keeps the rest', async () => {
  await stored();
  const kept = await listStored();
  await writeStored('stray.png', new Uint8Array(9));
  await launch();
  await screen.findByText('Chat');
  await waitFor(async () => expect(await listStored()).toEqual(kept));
});

test('double taps make one project, one screen and one photo', async () => {
  await launch();
  phone.taps = await shots();
  await pressTwice('New from photos');
  await layOutEditor();
  expect(phone.pickerOpenings).toBe(1);
  await back();

  await pressTwice(/^Photos, /);
  await layOutEditor();
  await pressTwice('Export');
  await pressTwice('Save to Photos');
  await screen.findByText('Saved to Photos');
  await back();
  await back();
  await pressTwice('Settings');
  await back();
  expect(router.canGoBack()).toBe(false);
  expect(phone.photos).toHaveLength(1);
  expect(await projectStore.list()).toHaveLength(1);
});

test('a project opened during an import is still there on the way back', async () => {
  await stored();
  await launch();
  phone.taps = [...(await shots()), await makePlain('green', 64, 96)];
  await screen.findByText('Chat');
  await press('New from photos');
  await press(/^Chat/);
  await screen.findByRole('button', { name: 'Image 3' });
  await back();
  await screen.findByRole('button', { name: 'Image 2' });
  expect(screen.queryByRole('button', { name: 'Image 3' })).toBeNull();
});

test('leaving Export while it works saves nothing and leaves nothing', async () => {
  await launch(`/project/${(await stored()).id}/export`);
  await press('Save to Photos');
  await back();
  await settle();
  expect([phone.photos, phone.sheets, cachedFiles()]).toEqual([[], [], []]);
});

test('cancelling an import leaves nothing', async () => {
  await launch();
  phone.taps = Array(20).fill((await shots())[0]);
  await press('New from photos');
  await press('Cancel');
  await settle();
  expect(await projectStore.list()).toEqual([]);
  expect([await listStored(), cachedFiles()]).toEqual([[], []]);
});

test.each([
  ['split', 'Choose image'],
  ['text', 'Library'],
])('the %s tool names each bad file, and keeps none', async (tool, picker) => {
  const { buffer: png } = await makePlain('red', 64, 96);
  const huge = Buffer.from(png).fill(0x7f, 17, 20).fill(0x7f, 21, 24);
  const garbled = Buffer.from(png).fill(1, png.length - 24, png.length - 20);
  await launch(`/tools/${tool}`);
  for (const [name, buffer, cause] of [
    ['empty', new Uint8Array(), 'is empty'],
    ['cut', png.subarray(0, -20), 'damaged'],
    ['huge', huge, 'over the limit'],
    ['garbled', garbled, 'damaged'],
  ]) {
    phone.taps = [{ name: `${name}.png`, buffer }];
    await press(picker);
    await screen.findByText(new RegExp(`^${name}.png: .*${cause}`));
  }
  expect([await listStored(), cachedFiles()]).toEqual([[], []]);
});

test.each([
  ['/recording', 'Choose a recording', 'Stitch', async () => [plainClip(20)]],
  ['/tools/convert', 'Choose photos', 'Convert', shots],
])(
  'double taps on %s open one picker, and leaving while it works leaves nothing',
  async (path, picker, action, files) => {
    await launch(path);
    phone.taps = await files();
    await pressTwice(picker);
    await pressTwice(action);
    await back();
    await settle();
    expect([phone.pickerOpenings, await projectStore.list()]).toEqual([1, []]);
    expect([await listStored(), cachedFiles()]).toEqual([[], []]);
  },
);

test('a damaged record hides no other, and is kept as it is', async () => {
  const { id } = await stored('Broken');
  await stored('Sound');
  await AsyncStorage.setItem(`project:${id}`, '{"version":1,"id"');
  await launch(`/project/${id}`);
  await screen.findByText(/damaged and can't be opened/);
  await press('Back to projects');
  await screen.findByText('Sound');
  await screen.findByText('Damaged project');
  expect(await AsyncStorage.getItem(`project:${id}`)).toBe('{"version":1,"id"');
});

test.each([
  ['missing', removeStored, /is missing/],
  ['empty', (path) => writeStored(path, new Uint8Array()), /damaged/],
])(
  'a stored image that is %s is reported, and stops the export',
  async (_, spoil, message) => {
    const { id, items } = await stored();
    await spoil(items[1].assetPath);
    await launch(`/project/${id}`);
    await layOutEditor();
    await screen.findByText(message);
    await press('Export');
    await press('Save to Photos');
    await screen.findByText(message);
    expect(phone.photos).toEqual([]);
  },
);

if (process.env.EXPO_OS === 'android')
  test('the back button leaves the selected image, then the Editor', async () => {
    const pressBack = backButton();
    await launch(`/project/${(await stored()).id}`);
    await layOutEditor();
    await press('Image 1');
    await screen.findByRole('button', { name: 'Done' });

    await pressBack();
    expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Export' })).toBeOnTheScreen();
    await pressBack();
    await screen.findByRole('button', { name: 'New from photos' });
  });
