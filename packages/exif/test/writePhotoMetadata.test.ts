import { getDistanceMeters } from "@oftmet/domain";
import ExifReader from "exifreader";
import fc from "fast-check";
import { expect, it } from "vitest";
import { type PhotoMetadata, readPhotoMetadata, writePhotoMetadata } from "../src";
import { createJpegFile, createPngFile } from "./imageContainers";

const METADATA: PhotoMetadata = {
  coordinates: { lat: -33.45, lng: -70.66 },
  localDateTime: "2024-04-10T16:25:35",
  utcOffset: "-05:00",
};

it("writes values that read back unchanged", () => {
  expect(readPhotoMetadata(writePhotoMetadata(createJpegFile({}), METADATA))).toEqual({
    ...METADATA,
    coordinates: { lat: expect.closeTo(-33.45, 6), lng: expect.closeTo(-70.66, 6) },
  });
});

it("writes any coordinates to within 0.5 m", () => {
  const createDegreesArbitrary = (limit: number) =>
    fc.integer({ min: -limit * 1e7, max: limit * 1e7 }).map((value) => value / 1e7);
  const coordinatesArbitrary = fc
    .record({ lat: createDegreesArbitrary(90), lng: createDegreesArbitrary(180) })
    .filter((coordinates) => getDistanceMeters(coordinates, { lat: 0, lng: 0 }) > 1);

  fc.assert(
    fc.property(coordinatesArbitrary, (coordinates) => {
      const bytes = writePhotoMetadata(createJpegFile({}), { ...METADATA, coordinates });
      const errorMeters = getDistanceMeters(readPhotoMetadata(bytes).coordinates!, coordinates);
      expect(errorMeters).toBeLessThan(0.5);
    }),
  );
});

it("removes the existing GPS block when coordinates is null", () => {
  const taggedBytes = writePhotoMetadata(createJpegFile({}), METADATA);

  const bytes = writePhotoMetadata(taggedBytes, { ...METADATA, coordinates: null });

  expect(Object.keys(ExifReader.load(bytes)).filter((name) => name.includes("GPS"))).toEqual([]);
});

it("writes a time without an offset", () => {
  const bytes = writePhotoMetadata(createJpegFile({}), { ...METADATA, utcOffset: null });

  expect(readPhotoMetadata(bytes)).toMatchObject({
    localDateTime: METADATA.localDateTime,
    utcOffset: null,
  });
});

it("leaves every byte of the image data unchanged", () => {
  const scanBytes = Uint8Array.from({ length: 1_000_000 }, (_value, index) => index % 257);

  const bytes = writePhotoMetadata(createJpegFile({}, scanBytes), METADATA);

  expect(Buffer.from(bytes).includes(Buffer.from(scanBytes))).toBe(true);
});

it("throws for a file that is not a JPEG", () => {
  expect(() => writePhotoMetadata(createPngFile({}), METADATA)).toThrow(/not jpeg/);
});
