import { fireEvent } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { Share } from 'react-native';
import { decode, makePlain } from '../support/screenshots';
import { makeTextChat } from '../support/textChat';
import { breakDisk } from './disk';
import { clipboard } from './doubles/expo-clipboard';
import { extras } from './doubles/nativeModule';
import { webPage } from './doubles/react-native-webview';
import { cachedFiles, launch, phone, press, screen, waitFor } from './harness';

const android = process.env.EXPO_OS === 'android';

const say = (props, message) =>
  props.onMessage({ nativeEvent: { data: JSON.stringify(message) } });

const webView = () =>
  screen.queryByTestId('web-view', { includeHiddenElements: true });

/** Reads `file`, with `read` playing Apple Vision or the WebView's page. */
const extract = async (source, file, read) => {
  phone.taps = [file];
  if (!android) extras.readText = read;
  webPage.receive = async (base64, props) =>
    say(props, {
      kind: 'lines',
      lines: await read(Buffer.from(base64, 'base64')),
    });
  await press(source);
  if (!android) return;
  await waitFor(() => expect(webView()).not.toBeNull());
  say(webView().props, { kind: 'ready' });
};

const expectNothingLeft = () =>
  waitFor(() => {
    expect(webView()).toBeNull();
    expect([...cachedFiles(), ...cachedFiles(Paths.document)]).toEqual([]);
  });

test('reads a long screenshot in slices that meet at blank rows', async () => {
  const { file } = await makeTextChat({ height: 3000, width: 540 });
  const slices = [];
  await launch('/tools/text');
  await extract('Library', file, async (image) => [
    `Slice ${slices.push(await decode(Buffer.from(image)))}`,
  ]);
  await screen.findByDisplayValue('Slice 1\nSlice 2\nSlice 3');

  const joined = Buffer.concat(slices.map(({ rgb }) => rgb));
  expect(joined.equals((await decode(file.buffer)).rgb)).toBe(true);
  for (const { rgb, width } of slices)
    expect(new Set(rgb.subarray(0, 3 * width))).toEqual(new Set([255]));
  await expectNothingLeft();
});

test('copies and shares the edited text of a photo', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await launch('/tools/text');
  await extract('Camera', await makePlain('#ffffff'), async () => ['Cafe']);
  fireEvent.changeText(await screen.findByDisplayValue('Cafe'), 'Café');
  await press('Copy');
  await screen.findByText('Copied');
  expect(clipboard.text).toBe('Café');
  await press('Share');
  expect(share).toHaveBeenCalledWith({ message: 'Café' });
});

test('offers only the library once the camera is denied, and says when there is no text', async () => {
  phone.answer = 'denied';
  await launch('/tools/text');
  await press('Camera');
  await screen.findByText(/Camera access is off/);
  expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull();
  expect(phone.pickerOpenings).toBe(0);

  await extract('Library', await makePlain('#ffffff'), async () => []);
  await screen.findByText('No text found');
  await expectNothingLeft();
});

test('names the cause when the engine fails', async () => {
  await launch('/tools/text');
  await extract('Library', await makePlain('#ffffff'), () => {
    if (!android) throw new Error('Vision ran out of memory');
    webView().props.onRenderProcessGone();
    return new Promise(() => {});
  });
  await screen.findByText(/ran out of memory/);
  await expectNothingLeft();
});

test('says when the disk is full, and leaves nothing', async () => {
  await launch('/tools/text');
  phone.taps = [await makePlain('#ffffff')];
  // The one good write is the picker's own copy.
  const mend = breakDisk('full', 1);
  await press('Library');
  await screen.findByText('Not enough space');
  expect(mend()).toBe(true);
  await expectNothingLeft();
});
