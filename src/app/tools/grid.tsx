import { GridScreen } from '@/components/Split/GridScreen';

export default GridScreen;
