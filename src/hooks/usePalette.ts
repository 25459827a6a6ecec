import { useColorScheme } from 'react-native';

export interface Palette {
  dark: boolean;
  ground: string;
  /** Cards, fields and sheets. */
  raised: string;
  /** Behind the user's image. */
  stage: string;
  line: string;
  text: string;
  muted: string;
  accent: string;
  onAccent: string;
  accentWash: string;
  warning: string;
  warningWash: string;
  danger: string;
  dangerWash: string;
}

const LIGHT: Palette = {
  dark: false,
  ground: '#ffffff',
  raised: '#f3f6f6',
  stage: '#e4eaea',
  line: '#d3dcdc',
  text: '#111818',
  muted: '#526162',
  accent: '#1c4b4f',
  onAccent: '#ffffff',
  accentWash: '#dfeeee',
  warning: '#7a4a00',
  warningWash: '#fff1d6',
  danger: '#b3261e',
  dangerWash: '#fdeceb',
};

const DARK: Palette = {
  dark: true,
  ground: '#111111',
  raised: '#1d2121',
  stage: '#000000',
  line: '#343c3c',
  text: '#f2f5f5',
  muted: '#a2b0b1',
  accent: '#6cc5c9',
  onAccent: '#062426',
  accentWash: '#173335',
  warning: '#ffc966',
  warningWash: '#362a10',
  danger: '#ff9a91',
  dangerWash: '#3a1a17',
};

export const usePalette = (): Palette =>
  useColorScheme() === 'dark' ? DARK : LIGHT;
