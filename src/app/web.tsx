import { WebScreen } from '@/components/Web/WebScreen';

export default WebScreen;
