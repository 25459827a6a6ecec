import { TextExtractScreen } from '@/components/TextExtract/TextExtractScreen';

export default TextExtractScreen;
