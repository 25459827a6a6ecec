import type { ReactElement } from 'react';
import { TextExtractScreen } from '@/components/TextExtract/TextExtractScreen';

export default function TextRoute(): ReactElement {
  return <TextExtractScreen />;
}
