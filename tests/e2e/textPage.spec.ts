import { pathToFileURL } from 'node:url';
import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import { ACCENTED, accuracyOf, makeTextChat } from '../support/textChat';

const PAGE = pathToFileURL('assets/generated/reader.html').href;

test("Android's reader page works from a file, offline, through the WebView's bridge", async ({
  page,
  context,
}) => {
  const [messages, requests] = [[], []];
  await context.setOffline(true);
  context.on('request', (request) => requests.push(request.url()));
  await page.exposeFunction('toApp', (json) => messages.push(JSON.parse(json)));
  await page.addInitScript(
    'ReactNativeWebView = { postMessage: (json) => toApp(json) }',
  );
  await page.goto(PAGE);
  await expect.poll(() => messages).toEqual([{ kind: 'ready' }]);

  const read = async (image: Buffer) => {
    messages.length = 0;
    // As react-native-webview delivers a message on Android.
    await page.evaluate(
      (data) => document.dispatchEvent(new MessageEvent('message', { data })),
      image.toString('base64'),
    );
    const answer = () => messages.find(({ kind }) => kind !== 'progress');
    await expect.poll(answer).toBeDefined();
    return answer();
  };

  const green = await makeTextChat({ theme: 'green', height: 1200 });
  const jpeg = await sharp(green.file.buffer).jpeg({ quality: 60 }).toBuffer();
  expect((await read(jpeg)).lines).toEqual(green.lines);

  const accented = await makeTextChat({ height: 1000, phrases: ACCENTED });
  const text = (await read(accented.file.buffer)).lines.join('\n');
  expect(accuracyOf(text, accented.lines.join('\n'))).toBeGreaterThan(0.98);
  for (const word of ['forêt', 'Schöne Grüße', '¿Mañana', 'informações'])
    expect(text).toContain(word);

  expect((await read(Buffer.from('not an image'))).kind).toBe('failure');
  expect(requests.filter((url) => !url.startsWith('blob:'))).toEqual([PAGE]);
});
