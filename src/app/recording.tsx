import { RecordingScreen } from '@/components/Recording/RecordingScreen';

export default RecordingScreen;
