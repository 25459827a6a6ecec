import { EditorScreen } from '@/components/Editor/EditorScreen';

export default EditorScreen;
