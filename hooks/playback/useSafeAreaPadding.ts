import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

type Padding = Record<'paddingTop' | 'paddingBottom' | 'paddingLeft' | 'paddingRight', number>;

/** Returns the padding that keeps the controls of a full-screen viewer clear of the screen's edges and cutouts. */
export function useSafeAreaPadding(): Padding {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return {
    paddingTop: top,
    paddingBottom: Math.max(bottom, spacing.sm),
    paddingLeft: Math.max(left, spacing.md),
    paddingRight: Math.max(right, spacing.md),
  };
}
