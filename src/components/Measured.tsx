import type { ReactElement, ReactNode } from 'react';
import { useState } from 'react';
import type { ViewProps } from 'react-native';
import { View } from 'react-native';
import type { Size } from '@/helpers/geometry';

/** A view whose children need its size, and appear once it has one. */
export const Measured = ({
  children,
  ...props
}: Omit<ViewProps, 'children'> & {
  children: (size: Size) => ReactNode;
}): ReactElement => {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      {...props}
      onLayout={({ nativeEvent: { layout } }) => {
        // On the web a covered screen reports no size; it keeps the last.
        if (layout.width > 0 && layout.height > 0)
          setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && children(size)}
    </View>
  );
};
