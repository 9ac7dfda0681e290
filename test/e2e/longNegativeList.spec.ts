import { expect, type Page } from "@playwright/test";
import { type Preview, test } from "../browser/preview";
import { scrollList } from "../browser/scrolling";

const MAX_CACHED_NEGATIVE_COUNT = 6 * 60;
const NEGATIVE_COUNT = 500;
const SCROLL_DISTANCE = 500;
/** A step can show no new negative while the next page loads. */
const MAX_IDLE_STEP_COUNT = 8;

async function listVisibleNegatives(page: Page, distance: number) {
  const { visibleLabels } = await scrollList(page, distance);
  return visibleLabels.filter((label) => label.startsWith("Negative, "));
}

/** Returns the label of every negative that comes into view, which holds its unique time. */
async function scrollToEnd(page: Page, distance: number) {
  const labels = new Set(await listVisibleNegatives(page, 0));
  let idleStepCount = 0;
  while (idleStepCount < MAX_IDLE_STEP_COUNT) {
    const previousSize = labels.size;
    for (const label of await listVisibleNegatives(page, distance)) labels.add(label);
    idleStepCount = labels.size > previousSize ? 0 : idleStepCount + 1;
  }
  return labels;
}

async function openNegativeList({ getByRole, pressButton, pressByRole }: Preview) {
  await pressByRole("tab", "Capture");
  await pressButton("Darkroom");
  await getByRole("button", "Negative, ").waitFor();
}

const JOURNAL = { shape: "daily", sightingCount: 0, negativeCount: NEGATIVE_COUNT } as const;

test("shows every negative while scrolling to the end of the list and back", async ({
  openPreview,
}) => {
  const preview = await openPreview({ journal: JOURNAL });
  await openNegativeList(preview);

  expect((await scrollToEnd(preview.page, SCROLL_DISTANCE)).size).toBe(NEGATIVE_COUNT);
  expect((await scrollToEnd(preview.page, -SCROLL_DISTANCE)).size).toBe(NEGATIVE_COUNT);
});

test("keeps the last page loaded when one of its negatives is edited", async ({ openPreview }) => {
  const preview = await openPreview({ journal: JOURNAL });
  await openNegativeList(preview);
  const editedLabel = [...(await scrollToEnd(preview.page, SCROLL_DISTANCE))].at(-1)!;

  await preview.pressButton(editedLabel);
  await preview.typeText("Note", "By the gate");
  await preview.pressButton("Close");
  await preview.getByRole("button", "Negative, ").waitFor();

  // A browser resets the offset of a covered list, so scrolling starts at the first loaded page.
  const labels = await scrollToEnd(preview.page, SCROLL_DISTANCE);
  expect(labels).toContain(editedLabel);
  expect(labels.size).toBeLessThanOrEqual(MAX_CACHED_NEGATIVE_COUNT);
});
