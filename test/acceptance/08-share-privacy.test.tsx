import ExifReader from "exifreader";
import { pressByRole, renderApp } from "../support/renderApp";
import { openShareScreen, shareSelectedCard } from "../support/shareScreen";
import {
  createJournalWithPrivateDetails,
  createRecordingFonts,
  PRIVATE_DETAILS_PATTERN,
} from "../support/testCards";
import { createJpeg } from "../support/testImages";

const XMP_PACKET = `http://ns.adobe.com/xap/1.0/\0<x:xmpmeta xmlns:x="adobe:ns:meta/">12 Elm Street</x:xmpmeta>`;

/** Inserts an APP1 segment after the start-of-image marker of `jpegBytes`. */
function insertXmp(jpegBytes: Uint8Array) {
  const header = Buffer.from([0xff, 0xe1, 0, XMP_PACKET.length + 2]);
  return Buffer.concat([
    jpegBytes.subarray(0, 2),
    header,
    Buffer.from(XMP_PACKET),
    jpegBytes.subarray(2),
  ]);
}

/** The view capture returns an image that holds GPS, a time and XMP. */
async function shareReceipt() {
  const { journal } = await createJournalWithPrivateDetails();
  const { fonts, drawnTexts } = await createRecordingFonts();
  const jpegBytes = createJpeg(journal.environment.skia, {
    coordinates: { lat: 31.2076, lng: 121.4381 },
    dateTime: "2026:06:01 16:25:35",
  });
  const { outputs } = await renderApp(journal, {
    loadCardFonts: async () => fonts,
    viewCapture: { captureView: async () => insertXmp(jpegBytes).toString("base64") },
  });

  await openShareScreen();
  drawnTexts.length = 0;
  await pressByRole("radio", "Receipt");
  const receiptText = drawnTexts.join("\n");
  await shareSelectedCard();
  return { receiptText, sharedBytes: Buffer.from(outputs.sharedFiles[0]!.bytes) };
}

it("shares a Receipt card without EXIF, GPS or XMP", async () => {
  const { sharedBytes } = await shareReceipt();

  expect(Object.keys(ExifReader.load(sharedBytes, { expanded: true })).sort()).toEqual([
    "file",
    "png",
    "pngFile",
  ]);
  expect(sharedBytes.toString("latin1")).not.toMatch(/exif|xmpmeta|Elm Street/i);
});

it("shows the district as the Receipt card's only location", async () => {
  const { receiptText } = await shareReceipt();

  expect(receiptText).toMatch(/ENCOUNTER RECEIPT.*XUHUI DISTRICT/s);
  expect(receiptText).not.toMatch(PRIVATE_DETAILS_PATTERN);
});
