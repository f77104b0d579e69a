import type { Display } from '@/e2e/support/displays';

const STATUS_ICONS_SVG = `<svg width="54" height="13" viewBox="0 0 54 13" fill="white">
  <rect y="8" width="3" height="4" rx="1"/><rect x="4.7" y="6" width="3" height="6" rx="1"/>
  <rect x="9.4" y="3.5" width="3" height="8.5" rx="1"/><rect x="14.1" y="1" width="3" height="11" rx="1"/>
  <rect x="26.5" y="0.5" width="24" height="12" rx="3.5" fill="none" stroke="white" opacity="0.4"/>
  <rect x="28.5" y="2.5" width="20" height="8" rx="2"/><rect x="52" y="4.5" width="1.5" height="4" rx="0.7" opacity="0.4"/>
</svg>`;

/** Returns an overlay with a status bar and a home indicator, which shows whether content stays clear of them. */
export function createSystemBarsHtml({ insets }: Display): string {
  const isNotched = insets.bottom > 0;
  const statusBar = `<div style="display: flex; align-items: center; justify-content: space-between; height: ${insets.top}px;
    padding: 0 ${isNotched ? 32 : 8}px; color: white; font: 600 ${isNotched ? 16 : 12}px -apple-system, Roboto, sans-serif">
    9:41 ${STATUS_ICONS_SVG}</div>`;
  const homeIndicator = `<div style="position: absolute; bottom: 8px; left: calc(50% - 67px); width: 134px; height: 5px;
    border-radius: 3px; background: white"></div>`;
  return `<div style="position: fixed; inset: 0; z-index: 2147483647; pointer-events: none">
    ${insets.top > 0 ? statusBar : ''}${isNotched ? homeIndicator : ''}</div>`;
}
