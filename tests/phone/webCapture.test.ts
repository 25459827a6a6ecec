import { Directory, File, Paths } from 'expo-file-system';
import { router } from 'expo-router';
import { act, fireEvent } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { createOnShouldStartLoadWithRequest } from 'react-native-webview/src/WebViewShared';
import { listStored } from '@/device/files';
import { projectStore } from '@/device/projectStore';
import { makeScreenshots } from '../support/screenshots';
import { network } from './doubles/expo-network';
import { setAppState } from './doubles/phone';
import { shots } from './doubles/react-native-view-shot';
import { webPage } from './doubles/react-native-webview';
import {
  backButton,
  cachedFiles,
  launch,
  press,
  saveWith,
  screen,
  waitFor,
} from './harness';

const ios = process.env.EXPO_OS === 'ios';

/** Plays a page of `count` screens at two pixels a point. `onShot` may hold up or fail a shot. */
const playPage = async (
  count: number,
  onShot = async (_index: number) => {},
) => {
  const page = await makeScreenshots({
    count,
    width: 192,
    height: 200,
    overlap: 30,
  });
  let index = 0;
  shots.draw = async () => {
    await onShot(index);
    return page.shots[index].buffer;
  };
  webPage.run = (script, { onMessage }) => {
    const [command, id] = JSON.parse(/\[command, id\] = (.*);/.exec(script)[1]);
    if (command === 'next') index++;
    const view = {
      top: index * 85,
      remaining: (count - 1 - index) * 85,
      width: 96,
      density: 2,
      band: { top: 0, height: 100 },
      scrolls: count > 1,
      atEnd: index === count - 1,
      shifted: false,
    };
    // A page can post anything, before the answer.
    const noise = [
      '{',
      'null',
      JSON.stringify({ id: 'other', view: null }),
      JSON.stringify({ id, view: { ...view, top: '7' } }),
    ];
    for (const data of [...noise, JSON.stringify({ id, view })])
      setTimeout(() => onMessage({ nativeEvent: { data } }));
  };
  return page.whole;
};

const load = async (address: string) => {
  fireEvent.changeText(await screen.findByLabelText('Web address'), address);
  await press('Load');
};

const webView = () => screen.getByTestId('web-view');

const capture = async () => {
  await launch();
  await press(/New from web page/);
  await load('example.com');
  expect(screen.getByRole('button', { name: 'Capture' })).toBeDisabled();
  fireEvent(webView(), 'load');
  await press('Capture');
};

const fail = (code: number, description: string) =>
  fireEvent(webView(), 'error', {
    nativeEvent: { code, description },
    preventDefault: () => {},
  });

const itemsInEditor = async () => {
  await screen.findByRole('button', { name: 'Export' });
  const [{ items }] = await projectStore.list();
  return items;
};

beforeEach(() => {
  network.type = 'WIFI';
});

it('captures a page row for row, ignoring what else it posts', async () => {
  const whole = await playPage(4);
  await capture();
  expect((await itemsInEditor()).map(({ seam }) => seam)).toEqual([
    'untouched',
    'matched',
    'matched',
    'matched',
  ]);
  expect(cachedFiles()).toEqual([]);
  await press('Export');
  const [image] = await saveWith('Save to Photos');
  expect(image.height).toBe(whole.height);
  expect(image.rgb.equals(whole.rgb)).toBe(true);
});

it.each([
  [1, 1, /doesn't scroll, so only the visible area/],
  [41, 40, /Reached the limit of 40 shots/],
])(
  'warns in the Editor about a page of %i screens',
  async (count, kept, warning) => {
    await playPage(count);
    await capture();
    await screen.findByText(warning);
    expect(await itemsInEditor()).toHaveLength(kept);
  },
);

it('gives up on a silent page, and keeps the visible area', async () => {
  await playPage(3);
  webPage.run = () => {};
  await capture();
  await screen.findByText(/The page stopped responding/);
  expect(await itemsInEditor()).toHaveLength(1);
});

it.each([
  ['Stop', () => press('Stop')],
  ['going to the background', async () => setAppState('background')],
])('keeps what was taken after %s', async (_, interrupt) => {
  await playPage(6, async (index) => index === 2 && interrupt());
  await capture();
  expect(await itemsInEditor()).toHaveLength(3);
  screen.getByText(/stopped before the end/);
});

it('says why the first shot failed, and can try again', async () => {
  await playPage(2, () =>
    Promise.reject(new Error('The view cannot be captured.')),
  );
  await capture();
  await screen.findByText('The view cannot be captured.');
  expect(cachedFiles()).toEqual([]);
  await playPage(2);
  await press('Capture');
  expect(await itemsInEditor()).toHaveLength(2);
});

it('leaves no files when the screen is left', async () => {
  let storedOnLeaving;
  await playPage(6, async (index) => {
    if (index < 2) return;
    const stored = await listStored();
    act(() => router.back());
    storedOnLeaving = stored;
  });
  await capture();
  await waitFor(() => expect(storedOnLeaving).toHaveLength(2));
  await waitFor(async () => expect(await listStored()).toEqual([]));
  expect(await projectStore.list()).toEqual([]);
  expect(cachedFiles()).toEqual([]);
});

it('loads only web addresses, privately, and opens no other app', async () => {
  await launch('/web');
  await load('javascript:alert(1)');
  screen.getByText('Only http and https pages can be captured.');
  expect(screen.queryByTestId('web-view')).toBeNull();

  await load('example.com');
  const { props } = webView();
  expect(props).toMatchObject({
    source: { uri: 'https://example.com' },
    incognito: true,
    fraudulentWebsiteWarningEnabled: false,
  });
  const started = [];
  const follow = createOnShouldStartLoadWithRequest(
    (allowed, url) => allowed && started.push(url),
    props.originWhitelist,
    props.onShouldStartLoadWithRequest,
  );
  for (const url of [
    'tel:123',
    'intent://scan',
    'file:///a',
    'longimage://web',
    'https://example.org/',
  ])
    follow({ nativeEvent: { url, isTopFrame: true } });
  expect(started).toEqual(['https://example.org/']);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

it('says offline only when the phone is, and names blocked http', async () => {
  await launch('/web');
  await load('http://example.com');
  fail(ios ? -1003 : -2, 'net::ERR_NAME_NOT_RESOLVED');
  await screen.findByText("Page can't load");

  await press('Try again');
  if (ios) fail(-1022, 'The resource could not be loaded.');
  else fail(-1, 'net::ERR_CLEARTEXT_NOT_PERMITTED');
  await screen.findByText(/blocks plain http pages/);

  network.type = 'NONE';
  await press('Try again');
  fail(ios ? -1009 : -2, 'net::ERR_INTERNET_DISCONNECTED');
  await screen.findByText("Page can't load offline");
  expect(screen.queryByRole('button', { name: 'Capture' })).toBeNull();
});

if (!ios)
  it("deletes the WebView's cookies on leaving", async () => {
    const profile = new Directory(
      Paths.document.parentDirectory,
      'app_webview',
      'Default',
    );
    const browse = () => {
      profile.create({ intermediates: true });
      new File(profile, 'Cookies').write('session');
    };
    await launch('/web');
    await load('example.com');
    browse();
    act(() => router.replace('/'));
    await waitFor(() => expect(profile.exists).toBe(false));
  });

if (!ios)
  test('the back button goes to the page before, then leaves', async () => {
    const pressBack = backButton();
    const arrive = (url, canGoBack) =>
      webView().props.onNavigationStateChange({ url, canGoBack });
    webPage.goBack = () => arrive('https://example.com/', false);
    await launch();
    await press(/New from web page/);
    await load('example.com');
    await act(async () => arrive('https://example.com/next', true));

    await pressBack();
    expect(screen.getByLabelText('Web address')).toHaveDisplayValue(
      'https://example.com/',
    );
    await pressBack();
    await screen.findByRole('button', { name: 'New from photos' });
  });
