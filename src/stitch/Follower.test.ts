import { expect, it } from 'vitest';
import { article } from '../../tests/support/scrollingPageRecording';
import { drawOther, drawScreen } from '../../tests/support/scrollingPageScreen';
import { videoOf } from '../../tests/support/scrollingPageSources';
import { Follower } from './Follower';
import { Frame } from './Frame';

const pace = async () => {};

it('takes another page from a frame that was read in more directions than the last', async () => {
  const video = videoOf(
    (t) => (t < 1 ? drawScreen(article, 0, t, []) : drawOther(article, 1)),
    2,
  );
  const first = await Frame.read(video, 0.99, ['vertical'], pace);
  const next = await Frame.read(video, 1, ['vertical', 'horizontal'], pace);
  const follower = await Follower.start(first, pace);
  const { track } = follower;

  expect(await follower.take(next, false)).toBe(true);
  expect(follower.track).not.toBe(track);
});
