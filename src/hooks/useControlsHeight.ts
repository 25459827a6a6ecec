import { useWindowDimensions } from 'react-native';
import { useSideBySide } from '@/hooks/useSideBySide';

/** The height at which controls start to scroll, so that an image above them keeps its room. */
export const useControlsHeight = (shareOfWindow: number): number => {
  const { height } = useWindowDimensions();
  return useSideBySide() ? height : height * shareOfWindow;
};
