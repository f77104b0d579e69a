import { useMemo } from 'react';

import type { SkatingElement } from '@/domain/elements/element';
import { resolveElement } from '@/domain/elements/resolveElement';
import { useLog } from '@/hooks/session/useLog';

export type ElementResolver = (elementId: string | null | undefined) => SkatingElement | undefined;

/** Returns `resolveElement` over the account's custom elements. It changes only when they do. */
export function useElementResolver(): ElementResolver {
  const customElementsById = useLog((log) => log.elements);
  return useMemo(() => {
    const customElements = [...customElementsById.values()];
    return (elementId) => resolveElement(elementId, customElements);
  }, [customElementsById]);
}
