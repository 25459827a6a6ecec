import type { ReactElement, ReactNode } from 'react';
import { Box } from '@/components/Box';
import { Label } from '@/components/Label';

export const Section = ({
  title,
  hint,
  children,
}: {
  title: string;
  hint: string;
  children: ReactNode;
}): ReactElement => (
  <Box gap="sm">
    <Box gap="xs">
      <Label kind="title">{title}</Label>
      <Label kind="caption" tone="muted">
        {hint}
      </Label>
    </Box>
    {children}
  </Box>
);
