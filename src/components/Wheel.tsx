import type { ReactElement, ReactNode } from 'react';
import type { Viewport } from '@/hooks/useViewport';

/** Phones have no wheel; the web twin scrolls and zooms with one. */
export const Wheel = ({
  children,
}: {
  viewport: Viewport;
  children: ReactNode;
}): ReactElement => <>{children}</>;
