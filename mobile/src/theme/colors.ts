const darkColors = {
  background: '#090b10',
  panel: '#0f131a',
  control: '#161c26',
  divider: '#1f2733',
  outline: '#303b4a',
  textPrimary: '#f1f4f9',
  textSecondary: '#aab5c3',
  textTertiary: '#8591a3',
  onPrimary: '#090b10',
  positive: '#2fd39c',
  positiveBackground: '#0f2823',
  negative: '#f6667f',
  negativeBackground: '#2b1821',
  warning: '#f2b84b',
  warningBackground: '#282218',
  selection: '#809fff',
  selectionBackground: '#1b2440',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export type ThemeColors = typeof darkColors;
export type ColorName = keyof ThemeColors;
export type ColorScheme = 'dark' | 'light';

const lightColors: ThemeColors = {
  background: '#f5f7fa',
  panel: '#ffffff',
  control: '#edf0f5',
  divider: '#e2e7ee',
  outline: '#cbd4e0',
  textPrimary: '#101724',
  textSecondary: '#3e4a5c',
  textTertiary: '#5d6a7e',
  onPrimary: '#ffffff',
  positive: '#067551',
  positiveBackground: '#ddeee8',
  negative: '#c41e49',
  negativeBackground: '#f9e5eb',
  warning: '#8a5a00',
  warningBackground: '#f5eddc',
  selection: '#3d58d0',
  selectionBackground: '#e6ebfd',
  scrim: 'rgba(16, 23, 36, 0.45)',
};

export const colorsByScheme: Record<ColorScheme, ThemeColors> = {
  dark: darkColors,
  light: lightColors,
};

export type Tone = 'neutral' | 'positive' | 'negative' | 'warning' | 'selection';

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'control' },
  positive: { foreground: 'positive', background: 'positiveBackground' },
  negative: { foreground: 'negative', background: 'negativeBackground' },
  warning: { foreground: 'warning', background: 'warningBackground' },
  selection: { foreground: 'selection', background: 'selectionBackground' },
};

export function getChangeColor(change: number | null | undefined): ColorName {
  if (!change) return 'textSecondary';
  return change > 0 ? 'positive' : 'negative';
}
