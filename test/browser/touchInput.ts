import type { Locator, Page } from "@playwright/test";

interface Point {
  x: number;
  y: number;
}

/** Returns touch controls whose coordinates are relative to the center of `target`. */
export async function createTouchInput(page: Page, target: Locator) {
  const session = await page.context().newCDPSession(page);
  await target.hover();
  const box = (await target.boundingBox())!;

  /** Each entry of `frames` holds the position of every finger. The fingers stay down. */
  async function dragFingers(frames: Point[][]) {
    for (const [frameIndex, points] of frames.entries()) {
      await session.send("Input.dispatchTouchEvent", {
        type: frameIndex === 0 ? "touchStart" : "touchMove",
        touchPoints: points.map(({ x, y }, id) => ({
          id,
          x: box.x + box.width / 2 + x,
          y: box.y + box.height / 2 + y,
        })),
      });
    }
  }

  async function liftFingers() {
    await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  }

  return { dragFingers, liftFingers };
}
