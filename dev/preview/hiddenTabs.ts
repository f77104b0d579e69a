/**
 * A phone detaches the views of a hidden tab. In a browser, React Navigation only moves them behind the selected tab,
 * where they are still painted. This rule skips their painting, and keeps their layout and scroll position.
 */
export function skipPaintingHiddenTabs(): void {
  const rule = "[style*='z-index: -1'] > [aria-hidden='true'] { content-visibility: hidden; }";
  document.head.append(Object.assign(document.createElement('style'), { textContent: rule }));
}
