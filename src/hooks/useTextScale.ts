import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { TEXT_GROWTH } from '@/constants';

/** How far text follows the system's size here. Bars with little room provide less. */
export const TextGrowth = createContext<number>(TEXT_GROWTH.page);

/** The factor by which text is enlarged here, for what must grow with it. */
export const useTextScale = (): number =>
  Math.min(useWindowDimensions().fontScale, use(TextGrowth));
