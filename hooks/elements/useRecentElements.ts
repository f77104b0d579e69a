import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { SkatingElement } from '@/domain/elements/element';
import { useLog } from '@/hooks/session/useLog';
import { listRecentElementIds } from '@/lib/playback/recentElements';

import { useElementResolver } from './useElementResolver';

export function useRecentElements(skaterId: string | null): SkatingElement[] {
  const resolveElement = useElementResolver();
  const elementIds = useLog(useShallow((log) => listRecentElementIds(log, skaterId)));
  return useMemo(() => elementIds.flatMap((id) => resolveElement(id) ?? []), [elementIds, resolveElement]);
}
