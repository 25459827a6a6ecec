import { SettingsScreen } from '@/components/Settings/SettingsScreen';

export default SettingsScreen;
