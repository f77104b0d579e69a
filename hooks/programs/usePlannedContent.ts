import { useMemo } from 'react';

import { computePlannedContent, type PlannedContent } from '@/domain/ppc/sheet';
import type { Program } from '@/domain/records/programs';
import { useElementResolver } from '@/hooks/elements/useElementResolver';
import { useLog } from '@/hooks/session/useLog';
import { selectItemsOfProgram } from '@/lib/log/selectors';

/** Computes the sheet from the local log, so it follows every edit and works offline. */
export function usePlannedContent(program: Program): PlannedContent {
  const items = useLog((log) => selectItemsOfProgram(log, program.id));
  const resolveElement = useElementResolver();

  return useMemo(() => {
    const plannedElements = items.flatMap(({ id, elementId, planned, level, musicStartMs }) => {
      const element = resolveElement(elementId);
      return planned && element ? [{ id, element, level, startMs: musicStartMs - program.programStartMs }] : [];
    });
    return computePlannedContent(plannedElements, program);
  }, [items, program, resolveElement]);
}
