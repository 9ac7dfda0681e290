import type { ColorScheme } from "@oftmet/color";
import type { Coordinates, MapRegion } from "@oftmet/domain";

export interface MapPin {
  id: string;
  coordinates: Coordinates;
  /** A small integer. A pin covers those with a lower rank. */
  rank: number;
  /** The accessible name. */
  label: string;
  /** A bitmap of `PIN_SIZE` points whose bottom center marks `coordinates`. */
  image: { key: string; uri: string };
  onPress: () => void;
}

/** The map fills its parent. All coordinates are WGS-84. */
export interface MapViewProps {
  colorScheme: ColorScheme;
  /** The map starts here and moves to each new object. Null leaves the camera where it is. */
  targetRegion: MapRegion | null;
  pins?: MapPin[];
  /** The map draws `buildTrailPath` of `points`. */
  trail?: { points: Coordinates[]; color: string };
  /** When set, the map marks the phone's position. */
  userPosition?: Coordinates | null;
  /** Receives the visible region when the camera stops moving. */
  onRegionChange?: (region: MapRegion) => void;
  /** A press outside every pin. */
  onPress?: () => void;
}

export const TRAIL_WIDTH = 3;
