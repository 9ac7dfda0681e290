import { waitForIdleCallback } from "@oftmet/graphics";
import { delay } from "es-toolkit";
import { afterEach, expect, it, vi } from "vitest";

afterEach(() => {
  vi.unstubAllGlobals();
});

it("resolves only after the idle callback has run", async () => {
  const idleCallbacks: (() => void)[] = [];
  vi.stubGlobal("requestIdleCallback", (callback: () => void) => idleCallbacks.push(callback));
  const onResolved = vi.fn();

  void waitForIdleCallback().then(onResolved);
  await delay(0);
  expect(onResolved).not.toHaveBeenCalled();

  idleCallbacks[0]!();
  await delay(0);
  expect(onResolved).toHaveBeenCalledOnce();
});

it("resolves without requestIdleCallback", async () => {
  vi.stubGlobal("requestIdleCallback", undefined);
  await expect(waitForIdleCallback()).resolves.toBeUndefined();
});
