import type { Cutout } from "@oftmet/use-cases";

// TODO: call the on-device segmentation and draw the border.
export const cutout: Cutout = { run: () => Promise.reject(new Error("cutout is not implemented")) };
