import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'menuitem', 'radio', 'switch', 'tab'];
const CONTROL_SELECTOR = [
  'a[href], button, input, select, textarea',
  ...CONTROL_ROLES.map((role) => `[role=${role}]`),
].join(', ');

/** Describes each serious or critical axe violation. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  // Legacy mode runs in the page itself; the default opens a second page for every scan.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary = '' }) => `${id}: ${html} ${failureSummary}`),
    );
}

/** Describes each rendered control that is narrower or shorter than MIN_TARGET_SIZE points. */
export async function findSmallTargets(page: Page): Promise<string[]> {
  const targets = await page.locator(CONTROL_SELECTOR).evaluateAll((elements: HTMLElement[]) =>
    elements
      .filter((element) => element.checkVisibility({ visibilityProperty: true }))
      .filter((element) => element.closest('[aria-hidden=true], [inert]') === null)
      .map((element) => ({
        name: element.ariaLabel ?? element.innerText,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
  );
  return targets
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({ name, width, height }) => `"${name}" is ${width}x${height}`);
}
