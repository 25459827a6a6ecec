import { CleanupScreen } from '@/components/Cleanup/CleanupScreen';

export default CleanupScreen;
