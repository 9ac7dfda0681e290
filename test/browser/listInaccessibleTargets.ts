import type { Page } from "@playwright/test";
import { MIN_TARGET_SIZE } from "../../apps/mobile/src/ui/tokens";

const TARGET_SELECTOR =
  "[role=button], [role=checkbox], [role=radio], [role=slider], [role=tab], input, textarea";

/** Returns the label and size of each visible control that lacks a label or is below `MIN_TARGET_SIZE`. */
export async function listInaccessibleTargets(page: Page) {
  const targets = await page.locator(TARGET_SELECTOR).evaluateAll((elements: HTMLElement[]) =>
    elements
      .filter((element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"))
      .map(({ ariaLabel, offsetWidth, offsetHeight }) => ({
        label: ariaLabel,
        size: Math.min(offsetWidth, offsetHeight),
      })),
  );
  return targets.filter(({ label, size }) => !label || size < MIN_TARGET_SIZE);
}
