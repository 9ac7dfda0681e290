import { expect, it } from "vitest";
import { parsePermissionResponse } from "./parsePermissionResponse";

it.each([
  [{ status: "granted" }, "granted"],
  [{ status: "granted", ios: { scope: "whenInUse", accuracy: "full" } }, "granted"],
  [{ status: "granted", ios: { scope: "whenInUse", accuracy: "reduced" } }, "approximate"],
  [{ status: "undetermined", ios: { scope: "none", accuracy: "reduced" } }, "undetermined"],
  [{ status: "granted", android: { accuracy: "coarse" } }, "approximate"],
  [{ status: "denied", android: { accuracy: "none" } }, "denied"],
] as const)("maps %o to %s", (response, expectedStatus) => {
  expect(parsePermissionResponse(response)).toBe(expectedStatus);
});
