import type { LocationGeocodedAddress } from "expo-location";
import { expect, it } from "vitest";
import { parseGeocodedAddress } from "./parseGeocodedAddress";

function parseAddress(fields: Partial<LocationGeocodedAddress>) {
  return parseGeocodedAddress({
    city: null,
    country: null,
    district: null,
    formattedAddress: null,
    isoCountryCode: null,
    name: null,
    postalCode: null,
    region: null,
    street: null,
    streetNumber: null,
    subregion: null,
    timezone: null,
    ...fields,
  });
}

it("returns null when every field is null", () => {
  expect(parseAddress({})).toBeNull();
});

it.each([
  [{ district: "Xuhui", city: "Shanghai", subregion: "East" }, "Xuhui"],
  [{ district: " ", city: "Shanghai", subregion: "East" }, "Shanghai"],
  [{ subregion: "East" }, "East"],
  [{ name: "Red porch", street: "Wukang Road" }, ""],
])("gives %o the district %j", (fields, expectedDistrict) => {
  expect(parseAddress(fields)?.district).toBe(expectedDistrict);
});

it.each(["Willow Park", "40 Wukang Road", "798艺术区", "7-Eleven"])("keeps the name %j", (name) => {
  expect(parseAddress({ name, street: "Wukang Road" })?.name).toBe(name);
});

it.each(["40", "221B", "3-5", "１２号", "6F52+QX", null])(
  "replaces the name %j with the street",
  (name) => {
    expect(parseAddress({ name, street: "Wukang Road" })?.name).toBe("Wukang Road");
  },
);

it("names a point without a street after its district", () => {
  expect(parseAddress({ name: "6F52+QX", city: "Shanghai" })?.name).toBe("Shanghai");
});

it("truncates a name to 80 characters", () => {
  expect(parseAddress({ name: "x".repeat(200) })?.name).toHaveLength(80);
});
