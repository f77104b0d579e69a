export const BRAND_NAME = 'Rinkreel';
export const BRAND_TAGLINE = 'Every attempt counts.';

export const BRAND_COLORS = { background: '#000000', foreground: '#FFFFFF', red: '#DC2626', cyan: '#22D3EE' } as const;

/** The mark: a blade's tracing that curls around a play symbol. Paths are SVG data in a square of `size` units. */
export const BRAND_MARK = {
  size: 100,
  /** Stroked in `BRAND_COLORS.foreground`, with round caps. */
  tracingPath: 'M10 86 H52 A36 36 0 1 0 18.2 62.3',
  tracingWidth: 9,
  /** Filled with `BRAND_COLORS.red`. */
  playPath: 'M41 37 Q41 32 45.4 34.5 L68 47.5 Q72 50 68 52.5 L45.4 65.5 Q41 68 41 63 Z',
} as const;
