import {type MD3Theme, useTheme} from 'react-native-paper';

export const SPACE = {xs: 5, sm: 10, md: 15, lg: 20} as const;
export const RADIUS = {control: 5, card: 8} as const;
export const TOUCH_TARGET = 44;
export const BAR_HEIGHT = 60;
export const OPACITY = {disabled: 0.4, pressed: 0.7} as const;

export const TYPE = {
  title: {fontSize: 24, lineHeight: 30, fontWeight: '700'},
  row: {fontSize: 18, lineHeight: 24, fontWeight: '600'},
  body: {fontSize: 16, lineHeight: 22},
  small: {fontSize: 14, lineHeight: 20},
  caption: {fontSize: 12, lineHeight: 16},
} as const;

const LIGHT = {
  primary: '#003470',
  onPrimary: '#ffffff',
  link: '#1d4ed8',
  page: '#ffffff',
  list: '#f9f9f9',
  card: '#ffffff',
  row: '#f0f0f0',
  rule: '#dddddd',
  /** The edge of a field or a tick box, which needs a contrast of 3. */
  edge: '#858d9a',
  text: '#111827',
  textSecondary: '#374151',
  muted: '#4b5563',
  chosen: '#dbeafe',
  chosenEdge: '#93c5fd',
  chosenText: '#1e3a8a',
  successTint: '#d4edda',
  dangerTint: '#f8d7da',
  warningTint: '#fff3cd',
  infoTint: '#dbeafe',
  neutralTint: '#e5e7eb',
  danger: '#b91c1c',
  bar: '#f8f8f8',
  barEdge: '#e7e7e7',
  switchThumb: '#ffffff',
  backdrop: 'rgba(0, 0, 0, 0.5)',
};

export type Palette = typeof LIGHT;
export type ColorName = keyof Palette;
export type Tint = 'success' | 'danger' | 'warning' | 'info' | 'neutral';

const DARK: Palette = {
  primary: '#93c5fd',
  onPrimary: '#0b1220',
  link: '#93c5fd',
  page: '#0b1220',
  list: '#101a2c',
  card: '#1a2639',
  row: '#1a2639',
  rule: '#2c3a52',
  edge: '#6b7a94',
  text: '#f3f4f6',
  textSecondary: '#d1d5db',
  muted: '#a8b3c4',
  chosen: '#1e3a8a',
  chosenEdge: '#3b82f6',
  chosenText: '#dbeafe',
  successTint: '#14452a',
  dangerTint: '#5c1d22',
  warningTint: '#4d3b0a',
  infoTint: '#1e3a8a',
  neutralTint: '#374151',
  danger: '#fca5a5',
  bar: '#101a2c',
  barEdge: '#2c3a52',
  switchThumb: '#d1d5db',
  backdrop: LIGHT.backdrop,
};

/** Paper's provider adds its fonts and the rest. */
export interface AppTheme extends Pick<MD3Theme, 'dark' | 'roundness'> {
  colors: MD3Theme['colors'] & Palette;
}

/**
 * Fills every Material role, so none of Paper's purple shows. Starting from one
 * of its own themes would bring all its components into a release.
 */
const themeOf = (palette: Palette): AppTheme => ({
  dark: palette === DARK,
  roundness: RADIUS.control,
  colors: {
    ...palette,
    primaryContainer: palette.chosen,
    onPrimaryContainer: palette.chosenText,
    secondary: palette.link,
    onSecondary: palette.onPrimary,
    secondaryContainer: palette.chosen,
    onSecondaryContainer: palette.chosenText,
    tertiary: palette.link,
    onTertiary: palette.onPrimary,
    tertiaryContainer: palette.chosen,
    onTertiaryContainer: palette.chosenText,
    background: palette.page,
    onBackground: palette.text,
    surface: palette.card,
    onSurface: palette.text,
    surfaceVariant: palette.row,
    onSurfaceVariant: palette.textSecondary,
    surfaceDisabled: palette.neutralTint,
    onSurfaceDisabled: palette.edge,
    outline: palette.edge,
    outlineVariant: palette.rule,
    error: palette.danger,
    onError: palette.onPrimary,
    errorContainer: palette.dangerTint,
    onErrorContainer: palette.text,
    shadow: palette.backdrop,
    scrim: palette.backdrop,
    inverseSurface: palette.text,
    inverseOnSurface: palette.page,
    inversePrimary: palette.chosen,
    elevation: {
      level0: 'transparent',
      level1: palette.card,
      level2: palette.card,
      level3: palette.card,
      level4: palette.card,
      level5: palette.card,
    },
  },
});

export const LIGHT_THEME = themeOf(LIGHT);
export const DARK_THEME = themeOf(DARK);

export const useColors = (): Palette => useTheme<AppTheme>().colors;
