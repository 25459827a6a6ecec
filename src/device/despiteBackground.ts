import { AppState } from 'react-native';

const backInFront = (): Promise<void> =>
  new Promise((resolve) => {
    if (AppState.currentState === 'active') return resolve();
    const watch = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      watch.remove();
      resolve();
    });
  });

/**
 * A phone can take its video codecs from an app in the background. Work that fails after a visit
 * there says nothing about the file, and is done again once the app is back.
 */
export const despiteBackground = async <Result>(
  work: () => Promise<Result>,
): Promise<Result> => {
  let wasAway = AppState.currentState === 'background';
  const watch = AppState.addEventListener('change', (state) => {
    wasAway ||= state === 'background';
  });
  try {
    return await work();
  } catch (error) {
    if (!wasAway) throw error;
  } finally {
    watch.remove();
  }
  await backInFront();
  return despiteBackground(work);
};
