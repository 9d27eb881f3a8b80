import { useColorScheme } from 'react-native';
import type { Area } from '@daily-play/domain/areas';

export const space = { xs: 4, s: 8, m: 12, l: 16, page: 20, xl: 28 };
export const radius = { tile: 16, card: 20, sheet: 28, pill: 26 };
export const TOUCH = 44;
export const COLUMN_WIDTH = 480;
export const fonts = { regular: 'Nunito-Medium', bold: 'Nunito-ExtraBold' };

const light = {
  background: '#FBF7F1',
  card: '#FFFFFF',
  ink: '#2A2521',
  muted: '#6B625A',
  line: '#E9E1D6',
  outline: '#8C8279',
  accent: '#1F6B5C',
  onAccent: '#FFFFFF',
  note: '#F3ECE1',
  track: '#DDD3C5',
  danger: '#A52C48',
  scrim: '#19171599',
};

const dark: typeof light = {
  background: '#191715',
  card: '#25221F',
  ink: '#F5EFE7',
  muted: '#B3A99E',
  line: '#38332E',
  outline: '#8C8279',
  accent: '#7FD1BC',
  onAccent: '#191715',
  note: '#25221F',
  track: '#423C36',
  danger: '#F5A3B3',
  scrim: '#000000B3',
};

export type ColorName = keyof typeof light;

const AREA_COLORS: Record<Area, [tint: string, ink: string]> = {
  sensory: ['#FDE7D3', '#94450A'],
  motor: ['#DDF1DC', '#2A6A2E'],
  speech: ['#DCEBFB', '#1D5A9C'],
  thinking: ['#E8E2FA', '#5840A6'],
  emotions: ['#FCE0E4', '#A52C48'],
  social: ['#FBEFC6', '#755800'],
  creativity: ['#F7E0F4', '#8C2F83'],
  'self-care': ['#D6F0EE', '#14655F'],
  'language-music': ['#E7EECB', '#52610F'],
};

const lightTheme = {
  isDark: false,
  colors: light,
  avatarInk: light.ink,
  area: (area: Area) => ({ ground: AREA_COLORS[area][0], ink: AREA_COLORS[area][1] }),
  /** A calendar day's ground for 0 to 5 games done. From 4 its text is `onAccent`. */
  shades: ['transparent', '#DDEEE8', '#B5DBCF', '#84C1AF', '#2C7A69', '#17564A'],
};

const darkTheme: typeof lightTheme = {
  isDark: true,
  colors: dark,
  avatarInk: light.ink,
  area: (area) => ({ ground: `${AREA_COLORS[area][1]}66`, ink: AREA_COLORS[area][0] }),
  shades: ['transparent', '#283A35', '#2C5147', '#32695B', '#5FB09B', '#9BE3D0'],
};

export const useTheme = () => (useColorScheme() === 'dark' ? darkTheme : lightTheme);
