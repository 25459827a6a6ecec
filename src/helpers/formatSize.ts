import type { Size } from '@/helpers/geometry';

export const formatSize = ({ width, height }: Size): string =>
  `${width} × ${height} px`;
