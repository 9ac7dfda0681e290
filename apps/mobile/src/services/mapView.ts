import type { Coordinates } from "@oftmet/domain";

// TODO: pins, trails and camera control.
export interface MapViewProps {
  center: Coordinates;
}
