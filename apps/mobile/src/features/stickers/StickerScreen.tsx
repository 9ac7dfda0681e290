import type { ReactNode } from "react";

// TODO: build this screen.
export function StickerScreen(): ReactNode {
  return null;
}
