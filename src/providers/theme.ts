import type { TextStyle } from 'react-native';
import { FONT } from '../services/platform/fonts';

const light = {
  ground: '#F4EBD7',
  page: '#FFFBF1',
  ink: '#2A1C15',
  fadedInk: '#66523F',
  accent: '#7A1E24',
  onAccent: '#FFFBF1',
  selected: '#F3DFD0',
  cover: '#7A1E24',
  onCover: '#FFFBF1',
  gilt: '#E9C27A',
  rule: '#9A7526',
  faintRule: '#DDCBA4',
  right: '#25623A',
  rightGround: '#DFF0DC',
  wrong: '#B3261E',
  wrongGround: '#FBE2DD',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;
export type Scheme = 'light' | 'dark';

export const PALETTES: Record<Scheme, Colors> = {
  light,
  dark: {
    ground: '#191310',
    page: '#271E19',
    ink: '#F3E8D2',
    fadedInk: '#C2B097',
    accent: '#E9C27A',
    onAccent: '#2A1C15',
    selected: '#43331F',
    cover: '#5E1A1F',
    onCover: '#FFF6E3',
    gilt: '#E9C27A',
    rule: '#A58546',
    faintRule: '#4A3B2B',
    right: '#92D3A2',
    rightGround: '#1C3524',
    wrong: '#FFB0A6',
    wrongGround: '#4A1C18',
  },
};

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const CORNER = 3;
export const TARGET = 48;
export const CONTENT_WIDTH = 880;
export const MOTION_MS = 180;

export const TYPE = {
  display: { fontFamily: FONT.printBold, fontSize: 34, lineHeight: 44 },
  title: { fontFamily: FONT.printBold, fontSize: 23, lineHeight: 32 },
  heading: { fontFamily: FONT.printBold, fontSize: 17, lineHeight: 24 },
  reading: { fontFamily: FONT.print, fontSize: 21, lineHeight: 30 },
  // Spaced for the larger Hebrew that stands in it.
  lesson: { fontFamily: FONT.print, fontSize: 17, lineHeight: 34 },
  body: { fontFamily: FONT.print, fontSize: 16, lineHeight: 24 },
  caption: { fontFamily: FONT.print, fontSize: 14, lineHeight: 20 },
} satisfies Record<string, TextStyle>;
