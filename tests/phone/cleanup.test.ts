import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { keep } from '@/device/album/albumFiles';
import { clearCache, writeTemp } from '@/device/files';
import { copyOf, makeChatShot, makePhoto } from '../support/albums';
import { cachedFiles, choose, launch, phone, press, screen } from './harness';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

const onAndroid = Platform.OS === 'android' ? test : test.skip;
const onIos = Platform.OS === 'ios' ? test : test.skip;
const version = jest.spyOn(Platform, 'Version', 'get');

const scan = async (kind = 'Duplicates') => {
  await launch('/tools/cleanup');
  await choose(kind);
  await press('Scan library');
};
const select = (name: string) => press(new RegExp(`^${name},`), 'checkbox');
const names = () => phone.library.map(({ name }) => name);
const listed = () =>
  screen
    .getAllByRole('checkbox')
    .map(
      ({ props }) =>
        (props.accessibilityLabel ?? props['aria-label']).split(',')[0],
    );

beforeEach(async () => {
  version.mockReturnValue(34);
  const [photo, other] = await Promise.all(
    [1, 2].map((seed) => makePhoto(seed, 450, 300)),
  );
  phone.library = [
    { name: 'a.jpg', buffer: photo },
    { name: 'other.jpg', buffer: other },
    { name: 'b.jpg', buffer: photo },
  ];
});

// The launch sweep runs once a process, so this test comes first.
test('a launch keeps what earlier scans worked out, and clears the rest', async () => {
  keep('lookAlikes-1.txt', 'known');
  await writeTemp('shared.png', new Uint8Array(9));
  await launch('/tools/cleanup');
  await screen.findByRole('button', { name: 'Scan library' });
  expect(cachedFiles()).toEqual(['lookAlikes-1.txt']);
});

test('acceptance 12: two identical photos are listed as a group, and one is deleted', async () => {
  await scan();
  await screen.findByText('2 identical files');
  expect(listed()).toEqual(['a.jpg', 'b.jpg']);
  expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);

  phone.allowsDeleting = false;
  await select('b.jpg');
  await press(/^Delete 1 item/);
  await screen.findByText('Nothing was deleted.');

  phone.allowsDeleting = true;
  await press(/^Delete 1 item/);
  await screen.findByText(/^Deleted 1 item/);
  expect(names()).toEqual(['a.jpg', 'other.jpg']);
  expect(phone.deletePrompts).toBe(2);

  expect(cachedFiles()).toEqual(['duplicates-1.txt']);
  await clearCache();
  expect(cachedFiles()).toEqual([]);
});

test('deleting every copy is confirmed twice', async () => {
  await scan();
  await select('a.jpg');
  await select('b.jpg');
  await press(/^Delete 2 items/);
  await screen.findByText('Delete every copy?');
  expect(phone.deletePrompts).toBe(0);
  await press('Delete every copy');
  await screen.findByText(/^Deleted 2 items/);
  expect(names()).toEqual(['other.jpg']);
  expect(phone.deletePrompts).toBe(1);
});

test('look-alikes are grouped, and screenshots of one chat are not', async () => {
  phone.library[2].buffer = await copyOf(phone.library[0].buffer, 300, 50);
  for (const seed of [1, 2])
    phone.library.push({
      name: `${seed}.png`,
      buffer: await makeChatShot(seed),
    });
  await scan('Look-alikes');
  await screen.findByText('2 look-alikes');
  expect(listed()).toEqual(['a.jpg', 'b.jpg']);
  expect(cachedFiles()).toEqual(['lookAlikes-1.txt']);
});

test('long videos on the second page are compared to their last byte', async () => {
  phone.library = Array.from({ length: 1000 }, (_, at) => ({
    name: `${at}.jpg`,
    buffer: new Uint8Array(at + 1),
  }));
  for (const [at, last] of [0, 1, 0].entries()) {
    const buffer = new Uint8Array(16_000_001).fill(last, -1);
    phone.library.push({ name: `${at}.mp4`, buffer, video: true });
  }
  await scan();
  await screen.findByText('1003 items checked');
  expect(listed()).toEqual(['0.mp4', '2.mp4']);
});

test('denied access is explained, with Open Settings', async () => {
  phone.answer = 'denied';
  await scan();
  await screen.findByText('Photo access is off');
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
});

test('limited access scans what was shared, and more can be shared', async () => {
  phone.answer = 'limited';
  phone.library[2].unshared = true;
  await scan();
  await screen.findByText('No duplicates found');
  await press('Share more');
  await press('Scan library');
  await screen.findByText('2 identical files');
});

onIos('items in iCloud are counted and not downloaded', async () => {
  phone.library[2].inCloud = true;
  await scan();
  await screen.findByText(/^Skipped 1 item stored only in iCloud/);
  expect(screen.getByText('No duplicates found')).toBeTruthy();
  expect(phone.downloads).toEqual([]);
});

onAndroid(
  'on Android 10 the app asks, and reports what was not deleted',
  async () => {
    version.mockReturnValue(29);
    phone.library[2].locked = true;
    await scan();
    await select('b.jpg');
    await press(/^Delete 1 item/);
    await press('Delete for good');
    await screen.findByText(/^Android could not delete 1 of 1/);
    expect(listed()).toEqual(['a.jpg', 'b.jpg']);

    await select('b.jpg');
    await select('a.jpg');
    await press(/^Delete 1 item/);
    await screen.findByText('Delete 1 item?');
    expect(names()).toContain('a.jpg');
    await press('Delete for good');
    await screen.findByText(/^Deleted 1 item/);
    expect(names()).toEqual(['other.jpg', 'b.jpg']);
  },
);
