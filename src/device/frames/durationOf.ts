import { createVideoPlayer } from 'expo-video';

/** A player that has found nothing to play may wait for ever, and report nothing. */
const PATIENCE_MS = 15_000;

/** The length of a video in seconds. Only a player knows it, and only once it is ready. */
export const durationOf = (uri: string): Promise<number> => {
  const player = createVideoPlayer(null);
  let timer: ReturnType<typeof setTimeout>;
  let listening: { remove: () => void };
  return new Promise<number>((resolve, reject) => {
    timer = setTimeout(() => reject(new Error('Timed out')), PATIENCE_MS);
    listening = player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve(player.duration);
      if (status === 'error') reject(new Error(error?.message));
    });
    player.replaceAsync({ uri }).catch(reject);
  }).finally(() => {
    clearTimeout(timer);
    listening.remove();
    player.release();
  });
};
