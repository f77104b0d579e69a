import { findBuiltInElement } from './catalog';
import { createCombination, getCombinationParts } from './combinations';
import type { CustomElementFields, SkatingElement } from './element';

export function convertCustomElement({ id, code, name, category }: CustomElementFields): SkatingElement {
  return { id, code, name, category, isCustom: true, hasIsuCode: false };
}

/** Returns the element that `elementId` names, or undefined for no label and for an unknown id. */
export function resolveElement(
  elementId: string | null | undefined,
  customElements: readonly CustomElementFields[],
): SkatingElement | undefined {
  if (!elementId) return undefined;

  const builtInElement = findBuiltInElement(elementId);
  if (builtInElement) return builtInElement;

  const parts = getCombinationParts(elementId);
  if (parts.length > 0) return createCombination(parts);

  const customElement = customElements.find((element) => element.id === elementId);
  return customElement && convertCustomElement(customElement);
}
