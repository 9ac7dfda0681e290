import type { MapRegion } from "@oftmet/domain";

const MARGIN_RATIO = 0.18;
const MAX_LATITUDE = 85;

/** Extends `region` northward, so that its topmost pins stand clear of the filter bar. */
export function addTopMargin(region: MapRegion): MapRegion {
  const north = region.lat + region.latSpan / 2;
  const margin = Math.max(0, Math.min(region.latSpan * MARGIN_RATIO, MAX_LATITUDE - north));
  return { ...region, lat: region.lat + margin / 2, latSpan: region.latSpan + margin };
}
