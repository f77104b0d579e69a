import axe from 'axe-core';
import type { Page } from 'playwright-core';

import { sizes } from '@/constants/theme';

/** The rules that also apply to a native app. */
const AXE_RULE_IDS = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'role-img-alt',
];

async function findAxeViolations(page: Page): Promise<string[]> {
  await page.evaluate(`window.axe || (() => { ${axe.source} })(); undefined`);
  const { violations } = await page.evaluate(
    (ruleIds) => (window as unknown as { axe: typeof axe }).axe.run({ runOnly: ruleIds, resultTypes: ['violations'] }),
    AXE_RULE_IDS,
  );
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(async ({ target }) => {
      const elementName = await page.evaluate((selector) => {
        const element = document.querySelector(selector);
        return element?.ariaLabel || element?.textContent || selector;
      }, String(target[0]));
      return `${id}: "${elementName}"`;
    }),
  );
  return Promise.all(descriptions);
}

/** react-native-web gives every Pressable a tabindex, with or without a role. */
function findControlViolations(page: Page): Promise<string[]> {
  return page.evaluate((minSize) => {
    const controls = [
      ...document.querySelectorAll<HTMLElement>('[tabindex="0"], [role="slider"], input, textarea'),
    ].filter((element) => element.offsetHeight > 0 && !element.closest('[aria-hidden="true"]'));
    return controls.flatMap((control) => {
      const { role, ariaLabel, textContent, offsetWidth, offsetHeight } = control;
      const controlName = ariaLabel ?? textContent;
      if (!role && !control.matches('input, textarea')) return [`missing-role: "${controlName}"`];
      // VoiceOver cannot reach a control inside a Pressable.
      if (control.parentElement?.closest('[tabindex="0"]')) return [`nested-control: "${controlName}"`];
      // A calendar's seven columns cannot each be 48 dp wide on a 320 dp display.
      const isWideEnough = offsetWidth >= minSize || control.closest('[role="grid"]') !== null;
      if (isWideEnough && offsetHeight >= minSize) return [];
      return [`target-size: "${controlName}" is ${offsetWidth}x${offsetHeight}, expected at least ${minSize}`];
    });
  }, sizes.touchTarget);
}

/** Describes each unnamed, nested or undersized control and each low-contrast text that `page` shows. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  return [...(await findAxeViolations(page)), ...(await findControlViolations(page))];
}
