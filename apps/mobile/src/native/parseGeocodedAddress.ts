import { MAX_NAME_LENGTH } from "@oftmet/domain";
import type { GeocoderResult } from "@oftmet/use-cases";
import type { LocationGeocodedAddress } from "expo-location";

/** Matches "12", "221B", "3-5" and "40号", which Android gives as `name`. */
const HOUSE_NUMBER_PATTERN = /^\d[\d\s/-]*[a-z号號]?$/i;
/** Matches an Open Location Code such as "6F52+QX", Android's `name` away from streets. */
const PLUS_CODE_PATTERN = /^[0-9A-Z]{4,8}\+[0-9A-Z]{2,3}$/;

function findFirstText(...candidates: (string | null)[]): string {
  return candidates.map((candidate) => candidate?.trim()).find(Boolean) ?? "";
}

/** Returns null for an address without usable text. The district never comes from `name` or `street`. */
export function parseGeocodedAddress(address: LocationGeocodedAddress): GeocoderResult | null {
  const district = findFirstText(address.district, address.city, address.subregion);
  const featureName = findFirstText(address.name);
  const isCode =
    [address.streetNumber, address.postalCode].includes(featureName) ||
    HOUSE_NUMBER_PATTERN.test(featureName.normalize("NFKC")) ||
    PLUS_CODE_PATTERN.test(featureName);
  const name = findFirstText(isCode ? null : featureName, address.street, district, address.region);
  return name ? { name: Array.from(name).slice(0, MAX_NAME_LENGTH).join(""), district } : null;
}
