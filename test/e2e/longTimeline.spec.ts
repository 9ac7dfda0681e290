import { expect, type Page } from "@playwright/test";
import { range } from "es-toolkit";
import { test } from "../browser/preview";
import { scrollList } from "../browser/scrolling";

// More than the six pages that the query cache holds.
const SIGHTING_COUNT = 340;
const MAX_STEP_COUNT = 150;

/** A generated sighting's place name starts with its index in the timeline. */
async function collectIndexesUntil(page: Page, distance: number, finalIndex: number) {
  const indexes = new Set<number>();
  for (let stepIndex = 0; stepIndex < MAX_STEP_COUNT && !indexes.has(finalIndex); stepIndex++) {
    const { visibleLabels } = await scrollList(page, stepIndex === 0 ? 0 : distance);
    for (const index of visibleLabels.join().match(/\d+(?= Willow Lane)/g) ?? [])
      indexes.add(Number(index));
  }
  return [...indexes].sort((a, b) => a - b);
}

test("shows every sighting while scrolling to the end of the timeline and back", async ({
  openPreview,
}) => {
  const { page, getByRole, pressByRole } = await openPreview({
    journal: { shape: "scattered", sightingCount: SIGHTING_COUNT },
  });
  await pressByRole("tab", "Timeline");
  await getByRole("button", /Willow Lane/).waitFor();

  expect(await collectIndexesUntil(page, 400, SIGHTING_COUNT - 1)).toEqual(range(SIGHTING_COUNT));
  expect(await collectIndexesUntil(page, -400, 0)).toEqual(range(SIGHTING_COUNT));
});

test("returns to the newest sighting when its tab is pressed on the last page", async ({
  openPreview,
}) => {
  const { page, getByRole, pressByRole } = await openPreview({
    journal: { shape: "scattered", sightingCount: SIGHTING_COUNT },
  });
  await pressByRole("tab", "Timeline");
  await getByRole("button", /Willow Lane/).waitFor();
  await collectIndexesUntil(page, 800, SIGHTING_COUNT - 1);

  await pressByRole("tab", "Timeline");

  await expect(getByRole("button", /\b0 Willow Lane/)).toBeInViewport();
});
