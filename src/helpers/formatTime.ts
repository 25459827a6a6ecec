/** "1:05", or with `decimals` "1:05.25". */
export const formatTime = (seconds: number, decimals = 0): string => {
  const rounded = Number(seconds.toFixed(decimals));
  const rest = (rounded % 60).toFixed(decimals);
  const width = decimals > 0 ? decimals + 3 : 2;
  return `${Math.floor(rounded / 60)}:${rest.padStart(width, '0')}`;
};
