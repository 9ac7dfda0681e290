import type { Page } from "@playwright/test";

/** Scrolls the list in the window's center by `distance`, and reports its rows once they have settled. */
export function scrollList(page: Page, distance: number) {
  return page.evaluate(async (top) => {
    let list = document.elementFromPoint(innerWidth / 2, innerHeight / 2)!;
    while (getComputedStyle(list).overflowY !== "auto") list = list.parentElement!;

    list.scrollBy({ top });
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => setTimeout(resolve, 120));

    const rows = [...list.querySelectorAll("[role=button]")];
    const visibleLabels = rows
      .map((row) => ({ label: row.ariaLabel!, bounds: row.getBoundingClientRect() }))
      .filter(({ bounds }) => bounds.bottom > 0 && bounds.top < innerHeight)
      .map(({ label }) => label);
    return { mountedRowCount: rows.length, visibleLabels };
  }, distance);
}
