export interface GeocoderResult {
  name: string;
  district: string;
}

export interface Geocoder {
  /** Resolves to null when the point has no address, and rejects when the lookup fails. */
  lookup(lat: number, lng: number): Promise<GeocoderResult | null>;
}
