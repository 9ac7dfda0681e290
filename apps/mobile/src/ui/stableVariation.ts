const TILE_HUES = [62, 295, 150, 15, 235, 100, 205, 335];
const MAX_TILT_DEGREES = 6;

function hashId(id: string): number {
  let hash = 0;
  for (let index = 0; index < id.length; index++)
    hash = (hash * 31 + id.charCodeAt(index)) % 1_000_003;
  return hash;
}

export function getStableHue(id: string): number {
  return TILE_HUES[hashId(id) % TILE_HUES.length] ?? 0;
}

export function getStableTiltDegrees(id: string): number {
  return (hashId(id) % (2 * MAX_TILT_DEGREES + 1)) - MAX_TILT_DEGREES;
}
