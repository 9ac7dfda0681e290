import { screen, within } from "@testing-library/react-native";
import { Image } from "expo-image";
import { pressByRole, renderApp, takePhoto } from "../support/renderApp";
import { addSighting, createTestJournal } from "../support/testJournal";

/** Launches with two cats named Ginger and no sticker, and returns their thumbnail URIs, newest first. */
async function renderWithTwoProfiles() {
  const journal = await createTestJournal({ cutout: "reject" });
  const thumbnailUris: string[] = [];
  for (const takenAt of ["2026-06-02T12:00:00", "2026-06-01T12:00:00"]) {
    const { sightingId } = await addSighting(journal, { profileName: "Ginger", takenAt });
    const { photo } = await journal.useCases.getSightingDetail(sightingId);
    thumbnailUris.push(journal.environment.fileStore.documentDirectoryUri + photo!.thumbnailUri);
  }
  await renderApp(journal);
  return thumbnailUris;
}

function listImageUris(role: "button" | "radio", name: RegExp) {
  return screen
    .getAllByRole(role, { name })
    .map((element) => within(element).UNSAFE_getByType(Image).props.source.uri);
}

it("shows thumbnails in the timeline", async () => {
  const thumbnailUris = await renderWithTwoProfiles();
  await pressByRole("tab", "Timeline");
  expect(listImageUris("button", /^Ginger/)).toEqual(thumbnailUris);
});

it("shows the thumbnail on a bond card whose cover has no sticker", async () => {
  const thumbnailUris = await renderWithTwoProfiles();
  await pressByRole("button", /^Cat/);
  expect(listImageUris("button", /^Ginger/)).toEqual(thumbnailUris);
});

it("tells profiles of the same name apart by their covers in the entry form", async () => {
  const thumbnailUris = await renderWithTwoProfiles();
  await takePhoto();
  expect(listImageUris("radio", /^Ginger/)).toEqual(thumbnailUris);
});
