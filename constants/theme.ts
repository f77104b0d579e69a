import type { TextStyle } from 'react-native';

import { BRAND_COLORS } from '@/domain/brand';

export const colors = {
  background: BRAND_COLORS.background,
  sheet: '#101014',
  toast: '#2A2A32',
  surface: 'rgba(255,255,255,0.06)',
  surfaceRaised: 'rgba(255,255,255,0.08)',
  surfaceStrong: 'rgba(255,255,255,0.12)',
  border: 'rgba(255,255,255,0.12)',
  borderStrong: 'rgba(255,255,255,0.25)',
  backdrop: 'rgba(0,0,0,0.8)',
  transparent: 'transparent',

  text: BRAND_COLORS.foreground,
  textSecondary: 'rgba(255,255,255,0.7)',
  /** The faintest text that keeps a contrast of 4.5:1. */
  textMuted: 'rgba(255,255,255,0.55)',
  textInverse: BRAND_COLORS.background,

  action: BRAND_COLORS.red,
  danger: '#F87171',
  accent: BRAND_COLORS.cyan,
  success: '#22C55E',
  warning: '#F59E0B',
  plus: '#F5C24D',

  /** Backgrounds over video, readable on white ice. */
  overlayPill: 'rgba(0,0,0,0.55)',
  overlayPanel: 'rgba(0,0,0,0.8)',
} as const;

/** Returns `hexColor` (`#RRGGBB`) at `opacity`, between 0 and 1. */
export function withOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}

/** Returns the fill and border of a surface that is selected or carries a status. */
export function getTintStyle(hexColor: string): { backgroundColor: string; borderColor: string } {
  return { backgroundColor: withOpacity(hexColor, 0.15), borderColor: withOpacity(hexColor, 0.6) };
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { thumbnail: 8, row: 12, button: 16, card: 20, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 48, touchTargetOverVideo: 56, button: 54, textField: 52 } as const;

export const typography = {
  display: { fontSize: 34, fontWeight: '900', letterSpacing: -0.8 },
  title: { fontSize: 22, fontWeight: '900', letterSpacing: -0.3 },
  heading: { fontSize: 18, fontWeight: '900', letterSpacing: -0.2 },
  body: { fontSize: 15, fontWeight: '400', lineHeight: 21 },
  bodyStrong: { fontSize: 15, fontWeight: '800' },
  secondary: { fontSize: 13, fontWeight: '500', lineHeight: 18 },
  secondaryStrong: { fontSize: 13, fontWeight: '800' },
  label: { fontSize: 11, fontWeight: '800', letterSpacing: 0.9, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;
