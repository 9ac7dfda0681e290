import type { ReactNode } from "react";
import type { MapViewProps } from "../../apps/mobile/src/services/mapView";

// TODO: a drawn ground that pans and zooms.
export function FakeMapView(_props: MapViewProps): ReactNode {
  return null;
}
