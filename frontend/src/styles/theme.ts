import { configureFonts, DefaultTheme, useTheme } from 'react-native-paper';

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48, huge: 64 } as const;
export const radius = { field: 8, section: 12, card: 16, pill: 999 } as const;
export const maxWidth = { narrow: 480, medium: 840, wide: 1120 } as const;
export const breakpoint = { tablet: 768, desk: 1024 } as const;
export const TOUCH_TARGET = 44;
/** Text in a bar has one line, and would be cut short if it grew with the rest. */
export const MAX_BAR_TEXT_SCALE = 1.2;

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger' | 'accent';

const tone = (text: string, tint: string) => ({ text, tint });

const light = {
  page: '#FAFAFA',
  card: '#FFFFFF',
  /** The ground under a group of cards, and of a skeleton. */
  well: '#F0F2F5',
  divider: '#EEEEEE',
  border: '#8A8A8A',
  text: '#212121',
  muted: '#616161',
  header: '#1976D2',
  onHeader: '#FFFFFF',
  primary: '#1565C0',
  create: '#2E7D32',
  danger: '#D32F2F',
  /** Text on `primary`, `create` and `danger`. */
  onFill: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.55)',
  /** The ground behind a photo or video, and what is drawn on it. */
  stage: '#000000',
  onStage: '#FFFFFF',
  shadow: '0 1px 3px rgba(0, 0, 0, 0.16)',
  liftedShadow: '0 3px 8px rgba(0, 0, 0, 0.3)',
  map: { land: '#F4F1EA', water: '#AAD3EE' },
  tones: {
    neutral: tone('#545454', '#EEEEEE'),
    info: tone('#1565C0', '#E3F2FD'),
    success: tone('#256B29', '#E8F5E8'),
    warning: tone('#9A4A00', '#FFF3E0'),
    danger: tone('#B71C1C', '#FFEBEE'),
    accent: tone('#6A1B9A', '#F3E5F5'),
  } satisfies Record<Tone, unknown>,
};

export type Palette = typeof light;

const dark: Palette = {
  ...light,
  page: '#121212',
  card: '#1E1E1E',
  well: '#292B2E',
  divider: '#484848',
  text: '#F5F5F5',
  muted: '#BDBDBD',
  header: '#0D47A1',
  primary: '#64B5F6',
  create: '#66BB6A',
  danger: '#EF5350',
  onFill: '#0B0B0B',
  shadow: '0 1px 3px rgba(0, 0, 0, 0.6)',
  map: { land: '#2A2D31', water: '#0F2C44' },
  tones: {
    neutral: tone('#D6D6D6', '#383838'),
    info: tone('#90CAF9', '#14304A'),
    success: tone('#A5D6A7', '#1A3A1D'),
    warning: tone('#FFA726', '#3F2A0C'),
    danger: tone('#EF9A9A', '#451A1A'),
    accent: tone('#E1BEE7', '#3B2147'),
  },
};

function themeOf(palette: Palette, opposite: Palette) {
  const { card, text, primary, onFill, tones } = palette;
  return {
    ...DefaultTheme,
    dark: palette === dark,
    palette,
    // Paper rounds a button by five times this.
    roundness: radius.section / 5,
    fonts: configureFonts({ config: { fontFamily: 'System', letterSpacing: 0 } }),
    colors: {
      ...DefaultTheme.colors,
      primary,
      onPrimary: onFill,
      primaryContainer: tones.info.tint,
      onPrimaryContainer: tones.info.text,
      secondaryContainer: tones.info.tint,
      onSecondaryContainer: tones.info.text,
      background: palette.page,
      onBackground: text,
      surface: card,
      onSurface: text,
      surfaceVariant: palette.well,
      onSurfaceVariant: palette.muted,
      surfaceDisabled: `${text}1F`,
      onSurfaceDisabled: `${text}61`,
      inversePrimary: opposite.primary,
      inverseSurface: text,
      inverseOnSurface: card,
      outline: palette.border,
      outlineVariant: palette.divider,
      error: palette.danger,
      onError: onFill,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export const lightTheme = themeOf(light, dark);
export const darkTheme = themeOf(dark, light);

export const usePalette = () => useTheme<typeof lightTheme>().palette;
