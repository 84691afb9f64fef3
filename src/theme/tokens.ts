/** Colours that are the same in both schemes. A `Fill` is a solid ground for `onFill` text. */
const fixedColors = {
  onFill: '#FFFFFF',
  onFillSecondary: '#EEF4FF',
  onFillTint: 'rgba(255, 255, 255, 0.14)',
  /** Text on an `onFill` ground. */
  brand: '#3538CD',
  successFill: '#067647',
  warningFill: '#B54708',
  errorFill: '#B42318',
  neutralFill: '#344054',
  readerBackground: '#101828',
  successFrame: '#47CD89',
  warningFrame: '#FDB022',
  errorFrame: '#F97066',
  scrim: 'rgba(12, 17, 29, 0.6)',
};

const lightColors = {
  ...fixedColors,
  background: '#FFFFFF',
  card: '#FFFFFF',
  surface: '#F7F9FC',
  border: '#E4E7EC',
  inputBorder: '#858F9F',
  text: '#101828',
  placeholder: '#667085',
  neutral: '#475467',
  neutralTint: '#F2F4F7',
  primary: '#3538CD',
  primaryTint: '#EEF4FF',
  primaryFill: '#3538CD',
  success: '#067647',
  successTint: '#ECFDF3',
  warning: '#B54708',
  warningTint: '#FFFAEB',
  error: '#B42318',
  errorTint: '#FEF3F2',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

const darkColors: Colors = {
  ...fixedColors,
  background: '#0C111D',
  card: '#161B26',
  surface: '#161B26',
  border: '#333A48',
  inputBorder: '#6F7889',
  text: '#F5F5F6',
  placeholder: '#98A2B3',
  neutral: '#B9C0CC',
  neutralTint: '#242B38',
  primary: '#A4BCFD',
  primaryTint: '#1F235B',
  primaryFill: '#3F45DB',
  success: '#75E0A7',
  successTint: '#053321',
  warning: '#FEC84B',
  warningTint: '#40200A',
  error: '#FDA29B',
  errorTint: '#4A150E',
};

export const palettes = { light: lightColors, dark: darkColors };

export const spacing = { xs: 4, sm: 8, gap: 12, md: 16, lg: 24, xl: 32 };
export const radius = { sm: 10, md: 14, lg: 20, full: 999 };
export const size = { touchTarget: 48, control: 52, icon: 20, iconTile: 40, maxColumn: 600 };
export const shadow = '0 1px 3px rgba(16, 24, 40, 0.08)';

export const fontFamily = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typography = {
  counter: { fontFamily: fontFamily.bold, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: fontFamily.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  heading: { fontFamily: fontFamily.bold, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamily.semibold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fontFamily.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fontFamily.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fontFamily.regular, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: fontFamily.semibold, fontSize: 13, lineHeight: 18 },
};
