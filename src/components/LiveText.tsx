import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { Live } from '@/atoms/live';
import { useLiveText } from '@/hooks/useLiveText';

/** Inside a `Label`: text that follows a drag. */
export const LiveText = ({
  value,
  live,
}: {
  value: string;
  live: Live<string>;
}): ReactElement => {
  const [text, ref] = useLiveText(value, live);
  return <Text ref={ref}>{text}</Text>;
};
