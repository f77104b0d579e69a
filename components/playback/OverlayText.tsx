import type { ComponentProps, ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';

/** Larger text would cover the skater. */
const MAX_FONT_SCALE_OVER_VIDEO = 1.3;

/** One line of text on or beside a video. */
export function OverlayText(props: ComponentProps<typeof AppText>): ReactElement {
  return (
    <AppText
      variant="secondaryStrong"
      isTabular
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE_OVER_VIDEO}
      {...props}
    />
  );
}
