import { readPhotoMetadata, writePhotoMetadata } from "@oftmet/exif";
import { screen } from "@testing-library/react-native";
import { ZoomableView } from "../../apps/mobile/src/ui/ZoomableView";
import { interceptSteps } from "../support/faultInjection";
import { pressButton, pressByRole, renderApp, selectOption, typeText } from "../support/renderApp";
import { createJpeg } from "../support/testImages";
import { addSighting, createTestJournal, type TestJournal } from "../support/testJournal";

let journal: TestJournal;

beforeEach(async () => {
  journal = await createTestJournal({ cutout: "reject" });
  await addSighting(journal, {
    profileName: "Ginger",
    note: "Waited by the door.",
    values: { "cat-fed": true, "cat-coat": "cat-coat-orange" },
    coordinates: { lat: 31.25, lng: 121.5 },
    location: { point: { kind: "original" }, placeName: "Corner bakery" },
  });
});

async function openSighting(title = "Ginger") {
  await renderApp(journal);
  await pressByRole("tab", "Timeline");
  await pressButton(new RegExp(`^${title}, `));
}

async function openEditor() {
  await openSighting();
  await pressButton("Edit");
}

function queryHeading(name: string) {
  return screen.queryByRole("heading", { name });
}

describe("detail screen", () => {
  it("shows the note, values, place and unlocks", async () => {
    await openSighting();

    expect(screen.getByText("Waited by the door.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Fed, Yes")).toBeOnTheScreen();
    expect(screen.getByLabelText("Coat, Orange")).toBeOnTheScreen();
    expect(screen.getByText("Corner bakery")).toBeOnTheScreen();
    expect(screen.getByText("First meeting")).toBeOnTheScreen();
  });

  it("shows 16:25 for a photo taken at 16:25 -05:00", async () => {
    const { environment, useCases } = journal;
    const bytes = writePhotoMetadata(createJpeg(environment.skia), {
      coordinates: null,
      localDateTime: "2024-04-10T16:25:35",
      utcOffset: "-05:00",
    });
    const sourceUris = [await environment.writeCacheFile(bytes)];
    await useCases.createSightingsFromNegatives({
      negativeIds: (await useCases.importPhotos({ sourceUris })).negativeIds,
      draft: { categoryId: "bird", profile: { kind: "none" } },
    });

    await openSighting("Bird");

    expect(screen.getByText("Wednesday, 10 April 2024 · 16:25")).toBeOnTheScreen();
  });

  it("opens the photo in a zoomable viewer", async () => {
    await openSighting();

    await pressButton("View photo full screen");

    expect(screen.UNSAFE_queryByType(ZoomableView)).not.toBeNull();
  });

  it.each([
    ["Ginger’s bond card", "Bond card"],
    ["Corner bakery", "Map"],
    ["Sticker", "Sticker"],
  ])("navigates from %s to the %s screen", async (buttonName, screenTitle) => {
    await openSighting();

    await pressButton(buttonName);

    expect(queryHeading(screenTitle)).toBeOnTheScreen();
  });

  it("assigns a profile to an unassigned sighting", async () => {
    await addSighting(journal);
    await openSighting("Cat");

    await pressButton("Not assigned yet");
    await pressByRole("radio", "Ginger");

    expect(screen.getByText("Level 2 · 2 meetings")).toBeOnTheScreen();
  });

  it("keeps the name of a new profile when its assignment fails", async () => {
    await addSighting(journal);
    const { environment } = journal;
    environment.ports = interceptSteps(environment.ports, (stepName) => {
      if (stepName.includes("INSERT INTO profiles")) throw new Error("injected write failure");
    });
    await openSighting("Cat");
    await pressButton("Not assigned yet");
    await pressButton("New profile");
    await typeText("Name", "Tom");

    await pressButton("Done");

    expect(environment.reportedErrors.splice(0)).toHaveLength(1);
    expect(screen.getByDisplayValue("Tom")).toBeOnTheScreen();
  });
});

describe("editor", () => {
  it("saves a changed note, value and time", async () => {
    await openEditor();

    await typeText("Note", "Asleep on the step.");
    await selectOption("Coat", "Tabby");
    await pressButton(/^When, /);
    await typeText("System date picker", "2027-01-08T07:30:00");
    await pressButton("Done");
    await pressButton("Save");

    expect(screen.getByText("Asleep on the step.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Coat, Tabby")).toBeOnTheScreen();
    expect(screen.getByText("Yesterday · 07:30")).toBeOnTheScreen();
  });

  it("moves the sighting to another profile", async () => {
    await addSighting(journal, { profileName: "Smoke" });
    await openEditor();

    await pressButton("Belongs to, Ginger");
    await pressByRole("radio", "Smoke");
    await pressButton("Save");

    expect(queryHeading("Smoke")).toBeOnTheScreen();
    expect(screen.getByRole("alert")).toHaveTextContent(/Smoke · First fed/);
  });

  it("splits the sighting into a new profile", async () => {
    await openEditor();

    await pressButton("Belongs to, Ginger");
    await pressButton("New profile");
    await typeText("Name", "Marmalade");
    await pressButton("Done");
    await pressButton("Save");

    expect(queryHeading("Marmalade")).toBeOnTheScreen();
  });

  it("hides the old values after a category change", async () => {
    await openEditor();

    await pressByRole("radio", "Bird");
    await pressButton("Save");

    expect(queryHeading("Bird")).toBeOnTheScreen();
    expect(screen.queryByText("Coat")).toBeNull();
  });

  it("restores the profile when the original category is chosen again", async () => {
    await openEditor();

    await pressByRole("radio", "Dog");
    await pressByRole("radio", "Cat");

    expect(screen.getByRole("button", { name: "Belongs to, Ginger" })).toBeOnTheScreen();
  });

  it("asks before discarding changes", async () => {
    await openEditor();
    await typeText("Note", "Not saved");

    await pressButton("Close");
    await pressButton("Discard changes");

    expect(screen.getByText("Waited by the door.")).toBeOnTheScreen();
  });

  it("deletes after a confirmation and returns to the list", async () => {
    await openEditor();
    await typeText("Note", "Not saved");

    await pressButton("Delete encounter");
    await pressButton("Delete");

    expect(queryHeading("Timeline")).toBeOnTheScreen();
    expect(screen.queryByText("Ginger")).toBeNull();
  });
});

describe("Save to Photos", () => {
  it("states that the copy carries the exact location", async () => {
    await openEditor();

    await pressButton("Save to Photos");

    expect(screen.getByText(/carries the exact location/)).toBeOnTheScreen();
  });

  it("saves a copy with the coordinates", async () => {
    await openEditor();

    await pressButton("Save to Photos");
    await pressButton("Save a copy");

    expect(journal.environment.outputs.savedImages.map(readPhotoMetadata)).toMatchObject([
      { coordinates: { lat: 31.25, lng: 121.5 } },
    ]);
  });

  it("asks to save a changed time first", async () => {
    await openEditor();
    await pressButton(/^When, /);
    await typeText("System date picker", "2027-01-08T07:30:00");
    await pressButton("Done");

    await pressButton("Save to Photos");

    expect(screen.getByRole("alert")).toHaveTextContent(/Save your changes first/);
  });

  it("links to system settings when access is denied", async () => {
    journal.environment.settings.photoLibraryPermission = "denied";
    await openEditor();

    await pressButton("Save to Photos");
    await pressButton("Save a copy");
    await pressButton("Open Settings");

    expect(journal.environment.outputs.openedUrls).toEqual(["app-settings:"]);
  });
});
