import { fireEvent, screen, within } from "@testing-library/react-native";
import { Image } from "expo-image";
import { State } from "react-native-gesture-handler";
import type { FakeSettings } from "../../dev/fakes/fakeEnvironment";
import type { NodeEnvironment } from "../support/createNodeEnvironment";
import { drawCircle, openMaskCanvas } from "../support/maskEditor";
import { advanceTime, pressButton, pressByRole, renderApp } from "../support/renderApp";
import { createJpeg } from "../support/testImages";
import { addSighting, createTestJournal, type TestJournal } from "../support/testJournal";
import { decodePixels } from "../support/testPixels";

async function createJournalWithPhoto(cutout: FakeSettings["cutout"]) {
  const journal = await createTestJournal({ cutout });
  const { sightingId } = await addSighting(journal, { profileName: "Ginger" });
  await advanceTime();
  const { photo } = await journal.useCases.getSightingDetail(sightingId);
  return { journal, photo: photo! };
}

async function openSighting(journal: TestJournal) {
  await renderApp(journal);
  await pressByRole("tab", "Timeline");
  await pressButton(/^Ginger/);
}

async function openStickerView(cutout: FakeSettings["cutout"]) {
  const { journal, photo } = await createJournalWithPhoto(cutout);
  await openSighting(journal);
  await pressButton("Sticker");
  return { environment: journal.environment, photo };
}

function getImage(role: "button" | "img", name: string | RegExp) {
  return within(screen.getByRole(role, { name })).UNSAFE_getByType(Image);
}

async function exportSticker({ outputs, skia }: NodeEnvironment) {
  await pressButton("Export as transparent PNG");
  return decodePixels(skia, outputs.sharedFiles[0]!.bytes);
}

it("replaces a collection tile's photo with the sticker when its cutout finishes", async () => {
  const { journal } = await createJournalWithPhoto("hang");
  // The newer photo is first in the queue, so the cat waits for its timeout.
  await addSighting(journal, { categoryId: "dog" });
  const { settings } = await renderApp(journal);
  expect(getImage("button", /^Cat/).props.source.uri).toMatch(/\.jpg$/);

  settings.cutout = "resolve";
  await advanceTime(10_000);

  expect(getImage("button", /^Cat/).props.source.uri).toMatch(/\.png$/);
});

it("makes the sticker when Cut out again is pressed in the editor after a failure", async () => {
  const { journal } = await createJournalWithPhoto("reject");
  await openSighting(journal);
  await pressButton("Edit");
  expect(screen.getByText("This photo couldn’t be cut out automatically.")).toBeOnTheScreen();

  journal.environment.settings.cutout = "resolve";
  await pressButton("Cut out again");

  expect(screen.getByText("Ready to share")).toBeOnTheScreen();
});

describe("the sticker view", () => {
  it("leads to Share", async () => {
    await openStickerView("resolve");
    await pressButton("Share");
    expect(await screen.findByText("Polaroid")).toBeOnTheScreen();
  });

  it("exports the sticker as a transparent PNG", async () => {
    const { environment } = await openStickerView("resolve");

    const { getAlpha, width, height } = await exportSticker(environment);

    expect(environment.outputs.sharedFiles).toMatchObject([{ mimeType: "image/png" }]);
    expect([getAlpha(0, 0), getAlpha(width / 2, height / 2)]).toEqual([0, 255]);
  });

  it("exports no metadata, even when the stored file holds some", async () => {
    const { environment, photo } = await openStickerView("resolve");
    const { fileStore, outputs, skia } = environment;
    const storedBytes = createJpeg(skia, { coordinates: { lat: 31.2, lng: 121.4 } });
    expect(Buffer.from(storedBytes).toString("latin1")).toMatch(/exif/i);
    await fileStore.writeBytes(fileStore.documentDirectoryUri + photo.stickerUri, storedBytes);

    await pressButton("Export as transparent PNG");

    expect(Buffer.from(outputs.sharedFiles[0]!.bytes).toString("latin1")).not.toMatch(/exif/i);
  });

  it("explains that there is nothing to export without a sticker", async () => {
    const { environment } = await openStickerView("reject");

    await pressButton("Export as transparent PNG");

    expect(screen.getByText(/^There’s no sticker to export yet/)).toBeOnTheScreen();
    expect(environment.outputs.sharedFiles).toEqual([]);
  });

  it("asks before a retry replaces a sticker", async () => {
    const { environment } = await openStickerView("resolve");
    environment.settings.cutout = "hang";

    await pressButton("Cut out again");
    expect(screen.queryByText("Cutting out…", { includeHiddenElements: true })).toBeNull();
    await pressButton("Replace sticker");

    expect(screen.getByText("Cutting out…")).toBeOnTheScreen();
  });

  it("shows the photo when the sticker's file does not load", async () => {
    const { photo } = await openStickerView("resolve");

    fireEvent(getImage("img", "Sticker of Ginger"), "error");

    expect(getImage("img", "Sticker of Ginger").props.source.uri).toContain(photo.fileUri);
  });
});

describe("mask editor", () => {
  async function openMaskEditor() {
    const { environment } = await openStickerView("reject");
    await openMaskCanvas();
    return environment;
  }

  it("makes a sticker of the added outline without the removed one", async () => {
    const environment = await openMaskEditor();

    await drawCircle(110);
    await pressByRole("radio", "Remove");
    await drawCircle(50);
    await pressButton("Make sticker");

    const { getAlpha, width, height } = await exportSticker(environment);
    expect([0, 16].map((offset) => getAlpha(width / 2 + offset, height / 2))).toEqual([0, 255]);
  });

  it("undoes only the last outline", async () => {
    const environment = await openMaskEditor();
    await drawCircle(110);
    await pressByRole("radio", "Remove");
    await drawCircle(50);

    await pressButton("Undo");
    await pressButton("Make sticker");

    const { getAlpha, width, height } = await exportSticker(environment);
    expect(getAlpha(width / 2, height / 2)).toBe(255);
  });

  it("still requires an outline after a cancelled stroke", async () => {
    await openMaskEditor();

    await drawCircle(110, State.CANCELLED);
    await pressButton("Make sticker");

    expect(screen.getByText("Draw around the subject first.")).toBeOnTheScreen();
  });

  it("asks before closing discards an outline", async () => {
    await openMaskEditor();
    await drawCircle(110);

    await pressButton("Close");
    await pressButton("Discard outline");

    expect(screen.getByText("This photo couldn’t be cut out automatically.")).toBeOnTheScreen();
  });

  it("explains a missing photo file", async () => {
    const { environment, photo } = await openStickerView("reject");
    const { fileStore } = environment;
    await fileStore.deleteFile(fileStore.documentDirectoryUri + photo.fileUri);

    await pressButton("Cut by hand");

    expect(screen.getByText("The photo file is missing from this phone.")).toBeOnTheScreen();
  });
});
