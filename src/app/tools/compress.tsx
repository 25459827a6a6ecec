import { CompressScreen } from '@/components/Copies/CompressScreen';

export default CompressScreen;
