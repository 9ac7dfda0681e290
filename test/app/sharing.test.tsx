import { fireEvent, screen, within } from "@testing-library/react-native";
import { Image } from "expo-image";
import { ScrollView } from "react-native";
import QRCode from "react-native-qrcode-svg";
import type { DeviceServices } from "../../apps/mobile/src/services/Services";
import { loadCardFonts } from "../support/loadCardFonts";
import {
  flushUpdates,
  pressButton,
  pressByRole,
  renderApp,
  restartApp,
} from "../support/renderApp";
import {
  displayCapturedImage,
  getCapturedImage,
  openShareScreen,
  shareSelectedCard,
} from "../support/shareScreen";
import { createJournalWithPrivateDetails, createRecordingFonts } from "../support/testCards";
import { listMediaFiles } from "../support/testJournal";

async function renderShareScreen(deviceOverrides?: Partial<DeviceServices>) {
  const { journal } = await createJournalWithPrivateDetails();
  const environment = await renderApp(journal, deviceOverrides);
  await openShareScreen();
  return environment;
}

function getPreview(templateLabel: string) {
  return within(screen.getByRole("img", { name: `${templateLabel} card of Ginger` }));
}

function getPreviewUri(templateLabel: string): string {
  return getPreview(templateLabel).UNSAFE_getByType(Image).props.source.uri;
}

function getCapturedUri(): string {
  return getCapturedImage().props.source[0].uri;
}

it("puts the store page's QR code on the preview", async () => {
  await renderShareScreen({
    appInfo: { version: "1.0.0", storeUrl: "https://store.example/oftmet" },
  });

  expect(getPreview("Polaroid").UNSAFE_getByType(QRCode).props.value).toBe(
    "https://store.example/oftmet",
  );
});

it("selects the template that a swipe centers", async () => {
  await renderShareScreen();
  const pager = screen.UNSAFE_getAllByType(ScrollView).find(({ props }) => props.snapToInterval)!;

  fireEvent.scroll(pager, {
    nativeEvent: { contentOffset: { x: 2 * pager.props.snapToInterval } },
  });
  await flushUpdates();

  expect(screen.getByRole("radio", { name: "Stamp" })).toBeChecked();
});

it("captures the previewed card", async () => {
  await renderShareScreen();

  await pressByRole("radio", "Stamp");
  await pressButton("Share card");

  expect(getCapturedUri()).toBe(getPreviewUri("Stamp"));
});

it("captures only after the bitmap is displayed", async () => {
  const { outputs } = await renderShareScreen();

  await pressButton("Share card");
  expect(outputs.sharedFiles).toEqual([]);
  await displayCapturedImage();

  expect(outputs.sharedFiles).toMatchObject([{ mimeType: "image/png" }]);
});

it("ignores a second press for as long as the card is being prepared", async () => {
  const { outputs } = await renderShareScreen();

  await pressButton("Share card");
  await pressButton("Preparing card…");
  await displayCapturedImage();

  expect(outputs.sharedFiles).toHaveLength(1);
});

it("remembers the template after a restart", async () => {
  const environment = await renderShareScreen();
  await pressByRole("radio", "Stamp");

  await restartApp(environment);
  await openShareScreen();

  expect(screen.getByRole("radio", { name: "Stamp" })).toBeChecked();
});

it("remembers the hidden district after a restart", async () => {
  const environment = await renderShareScreen();
  await pressByRole("checkbox", "Show “Xuhui District”");

  await restartApp(environment);
  await openShareScreen();

  expect(screen.getByRole("checkbox", { name: "Show “Xuhui District”" })).not.toBeChecked();
});

it("leaves a hidden district off a card that is shared before the preview redraws", async () => {
  const { fonts, drawnTexts } = await createRecordingFonts();
  await renderShareScreen({ loadCardFonts: async () => fonts });
  const uriWithDistrict = getPreviewUri("Polaroid");
  drawnTexts.length = 0;

  fireEvent.press(screen.getByRole("checkbox", { name: "Show “Xuhui District”" }));
  fireEvent.press(screen.getByRole("button", { name: "Share card" }));
  await flushUpdates();

  expect(getCapturedUri()).not.toBe(uriWithDistrict);
  expect(drawnTexts.join("\n")).not.toMatch(/Xuhui/i);
});

it("offers no district choice when the place has no district", async () => {
  const { journal } = await createJournalWithPrivateDetails("");
  await renderApp(journal);

  await openShareScreen();

  expect(screen.getByText("This card shows no location, time or notes.")).toBeOnTheScreen();
  expect(screen.queryByRole("checkbox")).toBeNull();
});

describe("with a missing photo", () => {
  async function openShareScreenWithoutFiles() {
    const { journal } = await createJournalWithPrivateDetails();
    for (const uri of await listMediaFiles(journal))
      await journal.environment.fileStore.deleteFile(uri);
    const environment = await renderApp(journal);
    await openShareScreen();
    return environment;
  }

  it("shows a notice", async () => {
    await openShareScreenWithoutFiles();

    expect(screen.getByText(/^The photo is missing/)).toBeOnTheScreen();
  });

  it("shares a card", async () => {
    const { outputs } = await openShareScreenWithoutFiles();

    await shareSelectedCard();

    expect(outputs.sharedFiles).toHaveLength(1);
  });
});

it("shows an error and offers the button again when the capture fails", async () => {
  const error = new Error("view cannot be captured");
  const { reportedErrors } = await renderShareScreen({
    viewCapture: { captureView: () => Promise.reject(error) },
  });

  await shareSelectedCard();

  expect(screen.getByText(/^That didn’t work/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Share card" })).not.toBeBusy();
  expect(reportedErrors.splice(0)).toEqual([error]);
});

it("loads the fonts again after a failure", async () => {
  const loadFonts = jest
    .fn(loadCardFonts)
    .mockRejectedValueOnce(new Error("font asset is unreadable"));
  const { reportedErrors } = await renderShareScreen({ loadCardFonts: loadFonts });
  reportedErrors.length = 0;

  await pressButton("Try again");

  expect(getPreviewUri("Polaroid")).toMatch(/^data:image/);
});
