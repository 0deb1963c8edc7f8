import type {TextStyle} from 'react-native';
import type {Colour, DangerLevel} from '../../contract';

interface Tint {
  fill: string;
  ink: string;
}

export interface Palette {
  dark: boolean;
  page: string;
  surface: string;
  fill: string;
  hairline: string;
  text: string;
  secondary: string;
  /** Coral fills carry dark text: white on coral has a contrast of 2.5. */
  accent: string;
  onAccent: string;
  accentText: string;
  accentSoft: string;
  error: string;
  danger: Record<DangerLevel, Tint>;
}

export const LIGHT: Palette = {
  dark: false,
  page: '#F6F6F6',
  surface: '#FFFFFF',
  fill: '#EEEEEE',
  hairline: '#DDDDDD',
  text: '#222222',
  secondary: '#666666',
  accent: '#FF7F50',
  onAccent: '#222222',
  accentText: '#B43E10',
  accentSoft: '#FFEDE5',
  error: '#B3261E',
  danger: {
    harmless: {fill: '#DFF3E3', ink: '#14572A'},
    mild: {fill: '#FFF4C7', ink: '#5F4A00'},
    caution: {fill: '#FFD9A8', ink: '#6B3200'},
    dangerous: {fill: '#B3261E', ink: '#FFFFFF'},
  },
};

export const DARK: Palette = {
  dark: true,
  page: '#121212',
  surface: '#1E1E1E',
  fill: '#2C2C2C',
  hairline: '#383838',
  text: '#F1F1F1',
  secondary: '#ABABAB',
  accent: '#FF7F50',
  onAccent: '#222222',
  accentText: '#FF9A73',
  accentSoft: '#3A251C',
  error: '#FF9C94',
  danger: {
    harmless: {fill: '#17351F', ink: '#A5E6B4'},
    mild: {fill: '#3A3210', ink: '#F5DF8A'},
    caution: {fill: '#57300A', ink: '#FFD3A1'},
    dangerous: {fill: '#A3211A', ink: '#FFFFFF'},
  },
};

/** For what lies over a photo or the camera, in either theme. */
export const OVERLAY = {
  backdrop: '#000000',
  scrim: 'rgba(0, 0, 0, 0.5)',
  plate: 'rgba(0, 0, 0, 0.7)',
  ink: '#FFFFFF',
  warning: '#FFC247',
  /** Keeps a light outline visible on a light photo. */
  halo: '0 0 4px rgba(0, 0, 0, 0.8), inset 0 0 4px rgba(0, 0, 0, 0.8)',
};

export const SWATCHES: Record<Colour, string> = {
  red: '#D93025',
  orange: '#F58220',
  yellow: '#F7CE2B',
  green: '#3B9B47',
  blue: '#2F74D0',
  purple: '#8347B5',
  brown: '#83552F',
  black: '#111111',
  white: '#FFFFFF',
  grey: '#9A9A9A',
};

export const GUTTER = 16;
export const TOUCH_TARGET = 44;
/** On a tablet, content keeps to a column that is easy to read. */
export const COLUMN_WIDTH = 640;
export const SOFT_SHADOW = '0 1px 6px rgba(0, 0, 0, 0.06)';

// Weight comes from the family: with fontWeight, Android drops the font.
export const FONTS = {
  regular: 'Inter-Regular',
  italic: 'Inter-Italic',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const TYPE = {
  title: {fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30},
  heading: {fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26},
  button: {fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 24},
  strong: {fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24},
  small: {fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20},
  smallStrong: {fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20},
  latin: {fontFamily: FONTS.italic, fontSize: 14, lineHeight: 20},
  label: {fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18},
  tab: {fontFamily: FONTS.regular, fontSize: 11, lineHeight: 14},
} satisfies Record<string, TextStyle>;
