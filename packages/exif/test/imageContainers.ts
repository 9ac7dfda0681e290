import zlib from "node:zlib";
import * as piexif from "piexif-ts/dist/piexif.js";

// Each file has its format's metadata structure and no decodable pixels.

function concatBytes(...parts: (Uint8Array | string)[]) {
  return Buffer.concat(
    parts.map((part) => (typeof part === "string" ? Buffer.from(part, "latin1") : part)),
  );
}

function encodeBigEndian(value: number, byteCount: number) {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(value, 0, byteCount);
  return bytes;
}

/** `Exif\0\0`, followed by the TIFF structure. */
function encodeExifBlock(tags: piexif.IExif) {
  return concatBytes(piexif.dump(tags));
}

function encodeTiff(tags: piexif.IExif) {
  return encodeExifBlock(tags).subarray("Exif\0\0".length);
}

export function createJpegFile(tags: piexif.IExif, scanBytes = new Uint8Array(8)) {
  const exifBlock = encodeExifBlock(tags);
  const exifSegment = concatBytes("\xff\xe1", encodeBigEndian(exifBlock.length + 2, 2), exifBlock);
  return new Uint8Array(
    concatBytes("\xff\xd8", exifSegment, "\xff\xda\0\x02", scanBytes, "\xff\xd9"),
  );
}

function encodePngChunk(type: string, data: Uint8Array) {
  const body = concatBytes(type, data);
  return concatBytes(encodeBigEndian(data.length, 4), body, encodeBigEndian(zlib.crc32(body), 4));
}

export function createPngFile(tags: piexif.IExif) {
  return new Uint8Array(
    concatBytes(
      "\x89PNG\r\n\x1a\n",
      encodePngChunk("IHDR", concatBytes("\0\0\0\x01\0\0\0\x01\x08\x02\0\0\0")),
      encodePngChunk("eXIf", encodeTiff(tags)),
      encodePngChunk("IEND", new Uint8Array()),
    ),
  );
}

function encodeRiffChunk(type: string, data: Uint8Array) {
  const padding = new Uint8Array(data.length % 2);
  return concatBytes(type, encodeBigEndian(data.length, 4).reverse(), data, padding);
}

export function createWebpFile(tags: piexif.IExif) {
  const header = encodeRiffChunk("VP8X", concatBytes("\x08", new Uint8Array(9)));
  const body = concatBytes("WEBP", header, encodeRiffChunk("EXIF", encodeTiff(tags)));
  return new Uint8Array(encodeRiffChunk("RIFF", body));
}

function encodeBox(type: string, ...parts: (Uint8Array | string)[]) {
  const body = concatBytes(type, ...parts);
  return concatBytes(encodeBigEndian(body.length + 4, 4), body);
}

/** The EXIF item comes last, after `pixelByteCount` bytes of image data. */
export function createHeicFile(tags: piexif.IExif, pixelByteCount = 8) {
  const exifItem = concatBytes(encodeBigEndian("Exif\0\0".length, 4), encodeExifBlock(tags));
  const [itemCount, itemId, extentCount] = ["\0\x01", "\0\x01", "\0\x01"];
  const [version0, version2, noIndex, fourByteFields] = [
    "\0\0\0\0",
    "\x02\0\0\0",
    "\0\0",
    "\x44\0",
  ];

  function encodeFile(itemOffset: number) {
    const extent = concatBytes(encodeBigEndian(itemOffset, 4), encodeBigEndian(exifItem.length, 4));
    return concatBytes(
      encodeBox("ftyp", "heic", version0, "mif1heic"),
      encodeBox(
        "meta",
        version0,
        encodeBox(
          "iinf",
          version0,
          itemCount,
          encodeBox("infe", version2, itemId, noIndex, "Exif\0"),
        ),
        encodeBox(
          "iloc",
          version0,
          fourByteFields,
          itemCount,
          itemId,
          noIndex,
          extentCount,
          extent,
        ),
      ),
      encodeBox("mdat", new Uint8Array(pixelByteCount), exifItem),
    );
  }
  return new Uint8Array(encodeFile(encodeFile(0).length - exifItem.length));
}
