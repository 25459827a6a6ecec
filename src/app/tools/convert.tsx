import { ConvertScreen } from '@/components/Copies/ConvertScreen';

export default ConvertScreen;
