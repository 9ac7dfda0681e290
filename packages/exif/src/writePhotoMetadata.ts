import type { Coordinates, LocalDateTime } from "@oftmet/domain";
import * as piexif from "piexif-ts/dist/piexif.js";
import type { PhotoMetadata } from "./readPhotoMetadata";

/** Keeps each `String.fromCharCode` call below the engine's argument limit. */
const CHUNK_BYTE_COUNT = 8192;

function encodeBinaryString(bytes: Uint8Array): string {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    chunks.push(String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_BYTE_COUNT)));
  }
  return chunks.join("");
}

function decodeBinaryString(text: string): Uint8Array {
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  return bytes;
}

function buildTimeTags(
  localDateTime: LocalDateTime,
  utcOffset: string | null,
): piexif.IExifElement {
  const { ExifIFD } = piexif.TagValues;
  return {
    [ExifIFD.DateTimeOriginal]: localDateTime.replaceAll("-", ":").replace("T", " "),
    ...(utcOffset && { [ExifIFD.OffsetTimeOriginal]: utcOffset }),
  };
}

function buildGpsTags({ lat, lng }: Coordinates): piexif.IExifElement {
  const { GPSIFD } = piexif.TagValues;
  return {
    [GPSIFD.GPSVersionID]: [2, 3, 0, 0],
    [GPSIFD.GPSLatitudeRef]: lat < 0 ? "S" : "N",
    [GPSIFD.GPSLatitude]: piexif.GPSHelper.degToDmsRational(lat),
    [GPSIFD.GPSLongitudeRef]: lng < 0 ? "W" : "E",
    [GPSIFD.GPSLongitude]: piexif.GPSHelper.degToDmsRational(lng),
  };
}

/** Returns a copy of `jpegBytes` whose EXIF block holds the non-null values and nothing else. */
export function writePhotoMetadata(
  jpegBytes: Uint8Array,
  { coordinates, localDateTime, utcOffset }: PhotoMetadata,
): Uint8Array {
  const exifBlock = piexif.dump({
    Exif: localDateTime ? buildTimeTags(localDateTime, utcOffset) : {},
    GPS: coordinates ? buildGpsTags(coordinates) : {},
  });
  return decodeBinaryString(piexif.insert(exifBlock, encodeBinaryString(jpegBytes)));
}
