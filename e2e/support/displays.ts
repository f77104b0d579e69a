export interface Display {
  width: number;
  height: number;
  insets: { top: number; right: number; bottom: number; left: number };
}

/** The sizes and safe-area insets, in points, of a current iPhone and of the smallest one. */
export const DISPLAYS = {
  regular: { width: 390, height: 844, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
  small: { width: 320, height: 568, insets: { top: 20, right: 0, bottom: 0, left: 0 } },
  regularLandscape: { width: 844, height: 390, insets: { top: 0, right: 47, bottom: 21, left: 47 } },
  smallLandscape: { width: 568, height: 320, insets: { top: 0, right: 0, bottom: 0, left: 0 } },
} satisfies Record<string, Display>;

export type DisplayName = keyof typeof DISPLAYS;
