import type { ReactElement } from 'react';
import { use } from 'react';
import type { TextProps } from 'react-native';
import { StyleSheet, Text } from 'react-native';
import { FONT, TYPE_SIZE } from '@/constants';
import { usePalette } from '@/hooks/usePalette';
import { TextGrowth } from '@/hooks/useTextScale';

export type Tone =
  'text' | 'muted' | 'accent' | 'onAccent' | 'warning' | 'danger';

export const Label = ({
  kind = 'body',
  tone = 'text',
  centred,
  style,
  ...props
}: TextProps & {
  kind?: 'display' | 'title' | 'body' | 'strong' | 'caption';
  tone?: Tone;
  centred?: boolean;
}): ReactElement => {
  const palette = usePalette();
  return (
    <Text
      role={kind === 'display' || kind === 'title' ? 'heading' : undefined}
      maxFontSizeMultiplier={use(TextGrowth)}
      style={[
        styles[kind],
        { color: palette[tone] },
        centred && styles.centred,
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  display: { fontFamily: FONT.heading, fontSize: TYPE_SIZE.display },
  title: { fontFamily: FONT.heading, fontSize: TYPE_SIZE.title },
  body: { fontFamily: FONT.body, fontSize: TYPE_SIZE.body, lineHeight: 22 },
  strong: { fontFamily: FONT.strong, fontSize: TYPE_SIZE.body, lineHeight: 22 },
  caption: {
    fontFamily: FONT.body,
    fontSize: TYPE_SIZE.caption,
    lineHeight: 18,
  },
  centred: { textAlign: 'center' },
});
