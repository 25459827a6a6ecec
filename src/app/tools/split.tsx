import { SplitScreen } from '@/components/Split/SplitScreen';

export default SplitScreen;
