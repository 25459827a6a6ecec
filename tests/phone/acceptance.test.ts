import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import {
  colourAt,
  differenceOf,
  makeScreenshots,
} from '../support/screenshots';
import {
  choose,
  expectText,
  forceQuit,
  launch,
  layOutEditor,
  phone,
  press,
  saveWith,
  screen,
  setNumber,
  startProject,
  waitFor,
} from './harness';

const exportPng = async () => {
  await press('Export');
  await choose('PNG');
  await choose('1x');
  return (await saveWith('Save to Photos'))[0];
};

test('acceptance 1: a fresh install shows no projects and the three New buttons', async () => {
  await launch();
  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  for (const source of ['photos', 'recording', 'web page'])
    expect(
      screen.getByRole('button', { name: `New from ${source}` }),
    ).toBeEnabled();
});

test('acceptance 2: photos are stitched in pick order, and the project is on Home', async () => {
  const { whole, shots } = await makeScreenshots();
  // Names that sort the other way round, so that only the order of taps gives the page.
  await startProject(
    shots.map((shot, index) => ({ ...shot, name: `${9 - index}.png` })),
  );
  await choose('Vertical');
  await expectText('canvas-size', '384 × 2400 px');
  expect(await differenceOf(await exportPng(), whole)).toBe(0);

  act(() => router.dismissAll());
  expect(await screen.findByText(/3 images/)).toBeOnTheScreen();
});

test('acceptance 3: an overlap of 120 px shortens the canvas by exactly 120 px', async () => {
  const { whole, shots } = await makeScreenshots({
    count: 2,
    height: 300,
    overlap: 120,
  });
  await startProject(shots);
  await expectText('canvas-size', '384 × 600 px');
  await press('Seam 1');
  await setNumber('Overlap in px', 120);
  await expectText('canvas-size', '384 × 480 px');

  const image = await exportPng();
  expect(image.height).toBe(480);
  expect(await differenceOf(image, whole)).toBe(0);
});

test('acceptance 4: spacing disables the overlap', async () => {
  await startProject((await makeScreenshots({ count: 2, height: 300 })).shots);
  await press('Seam 1');
  await setNumber('Overlap in px', 120);
  await press('Done');
  await choose('Spacing');
  await setNumber('Spacing in px', 10);
  await expectText('canvas-size', '384 × 610 px');
  await press('Seam 1');
  expect(await screen.findByRole('slider', { name: 'Overlap' })).toBeDisabled();

  const image = await exportPng();
  expect(image.height).toBe(610);
  expect(colourAt(image, 0, 305)).toEqual([255, 255, 255]);
});

test('acceptance 5: the border is kept after a force-quit', async () => {
  await startProject((await makeScreenshots({ count: 2 })).shots);
  await choose('Border');
  await setNumber('Width in px', 12);
  await expectText('canvas-size', '408 × 1624 px');

  await forceQuit();
  await press(/2 images/);
  await layOutEditor();
  await expectText('canvas-size', '408 × 1624 px');
  expect(colourAt(await exportPng(), 11, 800)).toEqual([17, 17, 17]);
});

test('acceptance 6: a 1x PNG is in Photos at the size shown', async () => {
  const { whole, shots } = await makeScreenshots();
  await startProject(shots);
  const image = await exportPng();
  expect(image).toMatchObject({ format: 'png', width: 384, height: 2400 });
  await expectText('export-size', '384 × 2400 px');
  expect(await differenceOf(image, whole)).toBe(0);
});

test('acceptance 7: an oversize project is reduced to fit, and exports', async () => {
  const { whole, shots } = await makeScreenshots({
    count: 5,
    width: 256,
    height: 5000,
  });
  await startProject(shots);
  await press('Export');
  expect(await screen.findByText('Reduced to fit')).toBeOnTheScreen();
  await expectText('export-size', '205 × 20000 px');

  const [image] = await saveWith('Save to Photos');
  expect(image).toMatchObject({ width: 205, height: 20_000 });
  expect(await differenceOf(image, whole)).toBeLessThan(6);

  const parts = await saveWith('Save as 2 full-size parts');
  expect(parts).toHaveLength(2);
  expect(Buffer.concat(parts.map(({ rgb }) => rgb)).equals(whole.rgb)).toBe(
    true,
  );
});

test('acceptance 11: denied access is explained, with Open Settings', async () => {
  phone.readPermission = 'denied';
  await launch();
  await press('New from photos');
  await press('Open Settings');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  expect(screen.getByText(/Allow access to your photos/)).toBeOnTheScreen();
  expect(phone.pickerOpenings).toBe(0);
});
