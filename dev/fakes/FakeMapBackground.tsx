import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { G, Path, Rect } from "react-native-svg";
import type { MapCamera, Size } from "./mapCamera";

interface FakeMapBackgroundProps {
  camera: MapCamera;
  size: Size;
  colorScheme: keyof typeof COLORS;
}

const COLORS = {
  light: { land: "#ece8de", park: "#d2e4bf", water: "#bad7ea", street: "#ffffff" },
  dark: { land: "#26272a", park: "#26382b", water: "#1d3446", street: "#3d3f44" },
};

// One invented tile. Every line leaves an edge where it enters the opposite one.
const TILE_SIZE = 600;
const PARKS = "M215 95 L352 88 L360 240 L228 250Z M440 300 L560 292 L560 372 L446 378Z";
const RIVER = "M0 490 C120 450 200 530 320 505 S480 530 600 490";
const AVENUES =
  "M0 70 L300 55 L600 70 M0 270 L300 285 L600 270 M60 0 L85 300 L60 600 M390 0 L415 300 L390 600";
const LANES =
  "M0 170 L190 162 M410 160 L600 170 M0 400 L600 400 M185 0 L205 300 L185 600 M300 285 V400 M510 0 V275 M510 400 V600";

export function FakeMapBackground({
  camera,
  size,
  colorScheme,
}: FakeMapBackgroundProps): ReactNode {
  const colors = COLORS[colorScheme];
  // A small view takes a smaller tile, so that it still shows streets.
  const targetTilePoints = size.width + TILE_SIZE / 3;
  const tileDegrees = 2 ** Math.round(Math.log2(targetTilePoints / camera.scale));
  const tilePoints = tileDegrees * camera.scale;

  function listTileOffsets(centerDegrees: number, length: number): number[] {
    const viewStart = centerDegrees * camera.scale - length / 2;
    return range(
      Math.floor(viewStart / tilePoints),
      Math.ceil((viewStart + length) / tilePoints),
    ).map((tileIndex) => tileIndex * tilePoints - viewStart);
  }

  return (
    <>
      <Rect width="100%" height="100%" fill={colors.land} />
      {listTileOffsets(camera.y, size.height).map((top, rowIndex) =>
        listTileOffsets(camera.x, size.width).map((left, columnIndex) => (
          <G
            key={`${rowIndex} ${columnIndex}`}
            transform={`translate(${left.toFixed(2)} ${top.toFixed(2)}) scale(${tilePoints / TILE_SIZE})`}
            fill="none"
            strokeLinecap="round"
          >
            <Path d={PARKS} fill={colors.park} />
            <Path d={RIVER} stroke={colors.water} strokeWidth={50} />
            <Path d={LANES} stroke={colors.street} strokeWidth={4} />
            <Path d={AVENUES} stroke={colors.street} strokeWidth={9} />
          </G>
        )),
      )}
    </>
  );
}
