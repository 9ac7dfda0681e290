import { expect, it } from "vitest";
import { formatContrastRatio } from "./formatContrastRatio";

it.each([
  [4.499, "4.4"],
  [4.5, "4.5"],
  [21, "21.0"],
])("formats %d as %s", (contrastRatio, expectedText) => {
  expect(formatContrastRatio(contrastRatio)).toBe(expectedText);
});
