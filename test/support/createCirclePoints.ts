import type { SkPoint } from "@shopify/react-native-skia";
import { range } from "es-toolkit";

export function createCirclePoints(center: SkPoint, radius: number, pointCount = 36) {
  return range(pointCount).map((index) => ({
    x: center.x + radius * Math.cos((2 * Math.PI * index) / pointCount),
    y: center.y + radius * Math.sin((2 * Math.PI * index) / pointCount),
  }));
}
