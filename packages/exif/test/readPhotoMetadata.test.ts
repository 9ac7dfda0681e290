import * as piexif from "piexif-ts/dist/piexif.js";
import { expect, it } from "vitest";
import { readPhotoMetadata } from "../src";
import { createHeicFile, createJpegFile, createPngFile, createWebpFile } from "./imageContainers";

const { ExifIFD, GPSIFD, ImageIFD } = piexif.TagValues;

function createTimeTags(dateTime: string, utcOffset?: string) {
  return {
    Exif: {
      [ExifIFD.DateTimeOriginal]: dateTime,
      ...(utcOffset && { [ExifIFD.OffsetTimeOriginal]: utcOffset }),
    },
  };
}

function createGpsTags(lat: number, latRef: string, lng: number, lngRef: string, denominator = 1) {
  const zero = [0, 1];
  return {
    GPS: {
      [GPSIFD.GPSLatitudeRef]: latRef,
      [GPSIFD.GPSLatitude]: [[lat, denominator], zero, zero],
      [GPSIFD.GPSLongitudeRef]: lngRef,
      [GPSIFD.GPSLongitude]: [[lng, denominator], zero, zero],
    },
  };
}

const ALL_TAGS = {
  ...createTimeTags("2024:04:10 16:25:35", "-05:00"),
  ...createGpsTags(33, "S", 70, "W"),
};
const ALL_METADATA = {
  coordinates: { lat: -33, lng: -70 },
  localDateTime: "2024-04-10T16:25:35",
  utcOffset: "-05:00",
};

it.each([
  ["JPEG", createJpegFile],
  ["HEIC", createHeicFile],
  ["PNG", createPngFile],
  ["WebP", createWebpFile],
])("reads the time and coordinates of a %s file", (_format, createFile) => {
  expect(readPhotoMetadata(createFile(ALL_TAGS))).toEqual(ALL_METADATA);
});

it("reads a HEIC file whose metadata follows 1 MB of image data", () => {
  expect(readPhotoMetadata(createHeicFile(ALL_TAGS, 1_000_000))).toEqual(ALL_METADATA);
});

it("returns the wall-clock time when there is no offset tag", () => {
  const metadata = readPhotoMetadata(createJpegFile(createTimeTags("2024:04:10 16:25:35")));

  expect(metadata).toMatchObject({ localDateTime: "2024-04-10T16:25:35", utcOffset: null });
});

it.each(["2024-04-10 16:25:35", "2024/04/10 16:25:35", "2024-04-10T16:25:35+08:00"])(
  "parses the nonstandard date %j",
  (dateTime) => {
    const { localDateTime } = readPhotoMetadata(createJpegFile(createTimeTags(dateTime)));

    expect(localDateTime).toBe("2024-04-10T16:25:35");
  },
);

it.each(["", "    :  :     :  :  ", "0000:00:00 00:00:00", "2023:02:30 10:00:00", "unknown"])(
  "returns no time for the date %j",
  (dateTime) => {
    const metadata = readPhotoMetadata(createJpegFile(createTimeTags(dateTime, "+08:00")));

    expect(metadata).toMatchObject({ localDateTime: null, utcOffset: null });
  },
);

it("ignores the modification date", () => {
  const bytes = createJpegFile({ "0th": { [ImageIFD.DateTime]: "2026:01:01 09:00:00" } });

  expect(readPhotoMetadata(bytes).localDateTime).toBeNull();
});

it("ignores a blank offset tag", () => {
  const bytes = createJpegFile(createTimeTags("2024:04:10 16:25:35", "   :  "));

  expect(readPhotoMetadata(bytes).utcOffset).toBeNull();
});

it.each([
  ["the equator", createGpsTags(0, "N", 32, "E"), { lat: 0, lng: 32 }],
  ["the prime meridian", createGpsTags(51, "N", 0, "E"), { lat: 51, lng: 0 }],
  ["the South Pole", createGpsTags(90, "S", 0, "E"), { lat: -90, lng: 0 }],
  ["the antimeridian", createGpsTags(16, "S", 180, "W"), { lat: -16, lng: -180 }],
])("accepts coordinates on %s", (_description, tags, expectedCoordinates) => {
  expect(readPhotoMetadata(createJpegFile(tags)).coordinates).toEqual(expectedCoordinates);
});

it.each([
  ["0,0", createGpsTags(0, "N", 0, "E")],
  ["a zero denominator", createGpsTags(0, "N", 0, "E", 0)],
  ["a latitude of 91", createGpsTags(91, "N", 10, "E")],
  ["a longitude of 181", createGpsTags(10, "N", 181, "E")],
  ["a GPS block without a position", { GPS: { [GPSIFD.GPSVersionID]: [2, 3, 0, 0] } }],
])("returns no coordinates for %s", (_description, tags) => {
  expect(readPhotoMetadata(createJpegFile(tags)).coordinates).toBeNull();
});

it.each([
  ["an empty file", new Uint8Array()],
  ["a PDF", new TextEncoder().encode("%PDF-1.7")],
  ["a truncated JPEG", createJpegFile(ALL_TAGS).slice(0, 24)],
])("returns no metadata for %s", (_description, bytes) => {
  expect(readPhotoMetadata(bytes)).toEqual({
    coordinates: null,
    localDateTime: null,
    utcOffset: null,
  });
});
