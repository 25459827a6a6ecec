import { ExportScreen } from '@/components/Export/ExportScreen';

export default ExportScreen;
