/** "0.75x". Cut short and never rounded up, so that a reduced image does not read "1x". */
export const formatScale = (scale: number): string =>
  `${Number(scale.toFixed(6).slice(0, scale < 0.1 ? 5 : 4))}x`;
