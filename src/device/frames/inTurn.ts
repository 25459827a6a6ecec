import pLimit from 'p-limit';
import type { ShownVideo } from '@/device/types';
import { Cancelled } from '@/helpers/job';

/** Gives a decoder one call at a time, and none once it is closed. */
export const inTurn = (video: ShownVideo): ShownVideo => {
  const turn = pLimit(1);
  let closing: Promise<void> | undefined;
  const whileOpen = <Result>(call: () => Promise<Result>): Promise<Result> =>
    turn(() => (closing ? Promise.reject(new Cancelled()) : call()));
  return {
    ...video,
    read: (seconds, sizes) => whileOpen(() => video.read(seconds, sizes)),
    picture: (seconds, side) => whileOpen(() => video.picture(seconds, side)),
    saveFrame: (seconds) => whileOpen(() => video.saveFrame(seconds)),
    close: () => (closing ??= turn(video.close)),
  };
};
