import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '../src/ui/tokens';

const FAILING_IMPACTS = ['serious', 'critical'];
const CONTROL_SELECTOR =
  '#root :is([role=button], [role=checkbox], [role=radio], [role=tab]):visible';

async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .include('#root')
    // The default mode opens a second page, which only cross-origin frames need.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .map(({ id, nodes: [node] }) => `${id}: ${node.failureSummary} ${node.html.slice(0, 160)}`);
}

function findSmallControls(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        // A control that ignores touches exists only for screen readers.
        .filter((control) => getComputedStyle(control).pointerEvents !== 'none')
        // The plan's tap gesture picks the nearest marker within 24 pt, whatever its drawn size.
        .filter((control) => !control.closest('[data-testid=plan-viewer]'))
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map(
          (control) =>
            `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth} x ${control.offsetHeight}`,
        ),
    MIN_TOUCH_SIZE,
  );
}

/** Fails the test on a serious axe violation or on a control smaller than MIN_TOUCH_SIZE. */
export async function expectAccessible(page: Page) {
  expect.soft(await findAxeViolations(page), 'axe violations').toEqual([]);
  expect.soft(await findSmallControls(page), 'small controls').toEqual([]);
}
