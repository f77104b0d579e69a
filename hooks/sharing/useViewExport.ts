import { useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { useFileExport, type FileExport } from './useFileExport';

/** Saves or shares, as a JPEG, the view that receives `viewRef`. Give that view `collapsable={false}`. */
export function useViewExport(): FileExport & { viewRef: RefObject<View | null> } {
  const viewRef = useRef<View>(null);

  async function captureView(): Promise<string> {
    // The default iOS strategy returns a blank picture for a view that is larger than the screen.
    const location = await captureRef(viewRef, { format: 'jpg', quality: 0.95, useRenderInContext: true });
    // iOS returns a path instead of a URI.
    return location.startsWith('/') ? `file://${location}` : location;
  }

  return { viewRef, ...useFileExport(captureView, 'image/jpeg') };
}
