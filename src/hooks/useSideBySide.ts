import { useWindowDimensions } from 'react-native';

/** Narrower than this, a window has no room for an image beside its controls. */
const LEAST_WIDTH = 640;

/** Whether the window is so wide and low that controls go beside the image. */
export const useSideBySide = (): boolean => {
  const { width, height } = useWindowDimensions();
  return width > height && width >= LEAST_WIDTH;
};
