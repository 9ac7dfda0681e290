import type { FileStore } from "@oftmet/use-cases";
import PICTURES from "./pictures.json";

export type PictureName = keyof typeof PICTURES;

interface SamplePicture {
  photoUri: string;
  /** Null for a local photo without a `NAME.subject.png`. */
  subjectUri: string | null;
}

const PICTURE_SIZE = 960;

/** Outside the document and cache directories, so that erasing the journal keeps the pictures. */
export function getSampleDirectoryUri(): string {
  return `${location.origin}/files/sample/`;
}

/** Draws a sky, two hills and the ground behind what `context` already holds. */
function drawBackground(context: OffscreenCanvasRenderingContext2D, hue: number): void {
  context.globalCompositeOperation = "destination-over";
  const layers = [
    { x: 480, y: 1900, radius: 1200, lightness: 58 },
    { x: 120, y: 900, radius: 420, lightness: 68 },
    { x: 860, y: 920, radius: 520, lightness: 74 },
    { x: 480, y: 480, radius: PICTURE_SIZE, lightness: 86 },
  ];
  for (const { x, y, radius, lightness } of layers) {
    context.fillStyle = `hsl(${hue} 42% ${lightness}%)`;
    context.beginPath();
    context.arc(x, y, radius, 0, 2 * Math.PI);
    context.fill();
  }
}

async function drawPicture(
  fileStore: FileStore,
  name: PictureName,
  photoUri: string,
  subjectUri: string,
): Promise<void> {
  const {
    icon,
    hue,
    filter = "none",
  }: { icon: string; hue: number; filter?: string } = PICTURES[name];
  const image = new Image();
  image.src = `/sample-art/${icon}.svg`;
  await image.decode();

  const canvas = new OffscreenCanvas(PICTURE_SIZE, PICTURE_SIZE);
  const context = canvas.getContext("2d");
  if (!context) throw new Error("OffscreenCanvas has no 2d context");

  async function writeCanvas(uri: string, type: string): Promise<void> {
    const blob = await canvas.convertToBlob({ type });
    await fileStore.writeBytes(uri, new Uint8Array(await blob.arrayBuffer()));
  }

  context.filter = filter;
  context.drawImage(image, 190, 200, 580, 580);
  context.filter = "none";
  await writeCanvas(subjectUri, "image/png");
  drawBackground(context, hue);
  await writeCanvas(photoUri, "image/jpeg");
}

/** Returns the local photo stored under `name`, or else a picture drawn from Noto Emoji. */
export async function getSamplePicture(
  fileStore: FileStore,
  name: PictureName,
): Promise<SamplePicture> {
  const photoUri = `${getSampleDirectoryUri()}${name}.jpg`;
  const subjectUri = `${getSampleDirectoryUri()}${name}.subject.png`;
  if ((await fileStore.getFileSize(photoUri)) === null)
    await drawPicture(fileStore, name, photoUri, subjectUri);
  const hasSubject = (await fileStore.getFileSize(subjectUri)) !== null;
  return { photoUri, subjectUri: hasSubject ? subjectUri : null };
}
