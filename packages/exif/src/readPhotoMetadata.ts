import {
  type Coordinates,
  type LocalDateTime,
  localDateTimeSchema,
  parseCoordinates,
  utcOffsetSchema,
} from "@oftmet/domain";
import ExifReader, { type ExpandedTags } from "exifreader";

export interface PhotoMetadata {
  coordinates: Coordinates | null;
  localDateTime: LocalDateTime | null;
  utcOffset: string | null;
}

function loadTags(bytes: Uint8Array): Pick<ExpandedTags, "exif" | "gps"> {
  try {
    return ExifReader.load(bytes, {
      expanded: true,
      includeTags: { exif: ["DateTimeOriginal", "OffsetTimeOriginal"], gps: true },
    });
  } catch {
    // The image decoder, not the metadata parser, decides whether `bytes` is a picture.
    return {};
  }
}

/** Parses `2024:04:10 16:25:35`, also with the other separators that some software writes. */
function parseExifDateTime(text: string): LocalDateTime | null {
  const isoText = text.replace(/^(\d{4})\D(\d\d)\D(\d\d)\D(\d\d:\d\d:\d\d).*/, "$1-$2-$3T$4");
  return localDateTimeSchema.safeParse(isoText).data ?? null;
}

/** Reads JPEG, HEIC, PNG and WebP. A missing, blank or invalid value is null. */
export function readPhotoMetadata(bytes: Uint8Array): PhotoMetadata {
  const { exif, gps } = loadTags(bytes);
  const localDateTime = parseExifDateTime(exif?.DateTimeOriginal?.description ?? "");
  const utcOffset = utcOffsetSchema.safeParse(exif?.OffsetTimeOriginal?.description).data ?? null;
  return {
    coordinates: parseCoordinates({ lat: gps?.Latitude, lng: gps?.Longitude }),
    localDateTime,
    utcOffset: localDateTime ? utcOffset : null,
  };
}
