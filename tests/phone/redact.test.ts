import { act } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { detailOver, secretShots } from '../support/secretShots';
import {
  choose,
  press,
  saveWith,
  screen,
  startProject,
  waitFor,
} from './harness';

/** A point of the canvas, on the screen that `layOutEditor` gives. */
const touchAt = (canvasX, canvasY) => {
  const [x, y] = [canvasX, canvasY].map((pixels) => 24 + (pixels * 342) / 384);
  return { x, y, absoluteX: x, absoluteY: y };
};

test('acceptance 8: a blurred region is unreadable in the export', async () => {
  await startProject(await secretShots(3));
  await press('Redact', 'tab');
  await waitFor(() =>
    expect(getByGestureTestId('draw').config.enabled).toBe(true),
  );
  const end = touchAt(290, 150);
  await act(async () =>
    fireGestureHandler(getByGestureTestId('draw'), [
      { ...touchAt(70, 90), state: State.BEGAN },
      { ...end, state: State.ACTIVE },
      end,
      { ...end, state: State.END },
    ]),
  );
  await screen.findByText('Redaction');

  await press('Export');
  await choose('PNG');
  const [image] = await saveWith('Save to Photos');
  expect(detailOver(image).step).toBeLessThan(5);
  expect(detailOver(image).lightest).toBeLessThan(230);
});
