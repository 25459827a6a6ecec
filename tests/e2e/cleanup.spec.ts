import { copyOf, makeChatShot, makePhoto } from '../support/albums';
import { button, choose, expect, pick, test } from './harness';

const scan = async (page, kind: string, buffers: Record<string, Buffer>) => {
  await page.goto('/tools/cleanup');
  await choose(page, kind);
  const files = Object.entries(buffers).map(([name, buffer]) => ({
    name,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await pick(page, 'Choose photos to scan', files);
};

test('acceptance 12: two identical photos are listed as a duplicate group', async ({
  page,
}) => {
  const photo = await makePhoto(1);
  await scan(page, 'Duplicates', {
    'a.jpg': photo,
    'other.jpg': await makePhoto(2),
    'b.jpg': photo,
  });
  await expect(page.getByTestId('group')).toHaveText([/^2 identical files/]);
  const rows = page.getByRole('checkbox');
  await expect(rows).toHaveText([/^a\.jpg\d+ kB/, /^b\.jpg\d+ kB/]);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);

  await rows.last().click();
  await button(page, /^Delete 1 item/).click();
  await expect(page.getByText(/Deleting needs the phone app/)).toBeVisible();
  await expect(rows).toHaveCount(2);
});

test('copies of a photo are look-alikes, and screenshots of one chat are not', async ({
  page,
}) => {
  const photo = await makePhoto(3, 1800, 1200);
  await scan(page, 'Look-alikes', {
    'photo.jpg': photo,
    'rough.jpg': await copyOf(photo, 1800, 30),
    'small.jpg': await copyOf(photo, 320, 70),
    'other.jpg': await makePhoto(4),
    'chat-1.png': await makeChatShot(1),
    'chat-2.png': await makeChatShot(2),
    'chat-3.png': await makeChatShot(3),
    'broken.jpg': Buffer.from('not a picture'),
  });
  await expect(page.getByRole('checkbox')).toHaveText([
    /^photo/,
    /^rough/,
    /^small/,
  ]);
  await expect(
    page.getByText('Skipped 1 item that could not be read.'),
  ).toBeVisible();
});
