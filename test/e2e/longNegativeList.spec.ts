import { expect, type Page } from "@playwright/test";
import { type Preview, test } from "../browser/preview";
import { scrollList } from "../browser/scrolling";

// More than the six pages that the query cache holds.
const NEGATIVE_COUNT = 500;
const SCROLL_DISTANCE = 500;

async function listVisibleNegatives(page: Page, distance: number) {
  const { visibleLabels } = await scrollList(page, distance);
  return visibleLabels.filter((label) => label.startsWith("Negative, "));
}

/** Returns the label of every negative that comes into view, which holds its unique time. */
async function scrollToEnd(page: Page, distance: number) {
  const labels = new Set(await listVisibleNegatives(page, 0));
  let previousSize = 0;
  while (labels.size > previousSize) {
    previousSize = labels.size;
    for (const label of await listVisibleNegatives(page, distance)) labels.add(label);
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

  // A browser resets the offset of a covered list. One jump reaches only pages that are loaded.
  expect(await listVisibleNegatives(preview.page, 100_000)).toContain(editedLabel);
});
