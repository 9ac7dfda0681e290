// The package's `browser` field names a missing file, so Metro needs this path.
declare module "piexif-ts/dist/piexif.js" {
  export * from "piexif-ts";
}
