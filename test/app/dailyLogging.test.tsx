import { fireEvent, screen } from "@testing-library/react-native";
import type { FakeSettings } from "../../dev/fakes/fakeEnvironment";
import { deferPositionFix, ORIGIN } from "../support/profileFixtures";
import {
  advanceTime,
  flushUpdates,
  pressButton,
  pressByRole,
  renderApp,
  takePhoto,
  typeText,
} from "../support/renderApp";
import { addProfile, addSighting, createTestJournal } from "../support/testJournal";

describe("suggestions", () => {
  /** Without a position the suggestions are Cat, then Ginger before Smoke, who was met at `ORIGIN`. */
  async function openFormWithoutPosition({ birdCountAtOrigin = 0 } = {}) {
    const journal = await createTestJournal();
    await addProfile(journal, "Ginger", 2);
    await addSighting(journal, {
      profileName: "Smoke",
      coordinates: ORIGIN,
      takenAt: "2026-01-01T12:00:00",
    });
    for (let index = 0; index < birdCountAtOrigin; index++)
      await addSighting(journal, { categoryId: "bird", coordinates: ORIGIN });
    const resolvePosition = deferPositionFix(journal.environment);
    await renderApp(journal);
    await takePhoto();

    return async function deliverPosition() {
      resolvePosition(ORIGIN);
      await flushUpdates();
    };
  }

  function listAvatarNames() {
    return screen
      .getAllByRole("radio", { name: /^(Ginger|Smoke)$/ })
      .map(({ props }) => props.accessibilityLabel);
  }

  it("moves a profile met nearby to the front when the position arrives", async () => {
    const deliverPosition = await openFormWithoutPosition();

    await deliverPosition();

    expect(screen.getByText("Who is it? Seen near here first")).toBeOnTheScreen();
    expect(listAvatarNames()).toEqual(["Smoke", "Ginger"]);
  });

  it("opens on the category met most often nearby", async () => {
    const deliverPosition = await openFormWithoutPosition({ birdCountAtOrigin: 2 });

    await deliverPosition();

    expect(screen.getByRole("radio", { name: "Bird" })).toBeChecked();
  });

  it("never picks a profile", async () => {
    const deliverPosition = await openFormWithoutPosition();
    await deliverPosition();

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent("Choose who it is, or tap New.");
  });

  it("keeps the order of the avatars once the form has been touched", async () => {
    const deliverPosition = await openFormWithoutPosition();
    fireEvent(screen.getByText("Who is it?"), "touchStart");

    await deliverPosition();

    expect(listAvatarNames()).toEqual(["Ginger", "Smoke"]);
  });

  it("keeps the category once the form has been edited", async () => {
    const deliverPosition = await openFormWithoutPosition({ birdCountAtOrigin: 2 });
    await typeText("Note", "By the door");

    await deliverPosition();

    expect(screen.getByRole("radio", { name: "Cat" })).toBeChecked();
  });
});

describe("repeat sightings", () => {
  async function openProfileList(gingerMeetCount = 1, settings?: Partial<FakeSettings>) {
    const journal = await createTestJournal(settings);
    await addProfile(journal, "Ginger", gingerMeetCount);
    await addProfile(journal, "Smoke");
    await addProfile(journal, "Captain");
    // Makes Bird the suggested category here, which must not replace the category of a draft.
    await addSighting(journal, {
      categoryId: "bird",
      coordinates: journal.environment.settings.position,
    });
    const environment = await renderApp(journal);
    await pressButton(/^Cat/);
    return environment;
  }

  async function openProfile(meetCount = 1, settings?: Partial<FakeSettings>) {
    const environment = await openProfileList(meetCount, settings);
    await pressButton(/^Ginger/);
    return environment;
  }

  async function selectGingerAndSmoke() {
    await openProfileList();
    await pressButton("Log several at once");
    await pressByRole("checkbox", /^Ginger/);
    await pressByRole("checkbox", /^Smoke/);
  }

  it("saves a photo of the profile in three taps", async () => {
    await openProfile();

    await pressButton("Met again");
    await pressButton("Take photo");
    await pressButton("Save");

    expect(screen.getByRole("heading", { name: "Ginger" })).toBeOnTheScreen();
    expect(screen.getByText("2 meetings")).toBeOnTheScreen();
  });

  it("saves a sighting without a photo in one tap, here and now", async () => {
    await openProfile();

    await pressButton("+1 meeting without a photo");

    expect(screen.getByRole("button", { name: /^Today, 17:40/ })).toBeOnTheScreen();
    expect(screen.getByText("Favourite place · 1 meeting")).toBeOnTheScreen();
  });

  it("saves once for a double tap", async () => {
    await openProfile();

    await pressButton("+1 meeting without a photo");
    await advanceTime(200);
    await pressButton("+1 meeting without a photo");

    expect(screen.getByText("2 meetings")).toBeOnTheScreen();
  });

  it("asks for location access once, and saves when it is refused", async () => {
    const { settings } = await openProfile(1, {
      locationPermission: "undetermined",
      promptResponse: "denied",
    });

    await pressButton("+1 meeting without a photo");

    expect(settings.locationPermission).toBe("denied");
    expect(screen.getByText("2 meetings")).toBeOnTheScreen();
  });

  it("removes the sighting with Undo", async () => {
    await openProfile();
    await pressButton("+1 meeting without a photo");

    await pressButton("Undo");

    expect(screen.getByText("1 meeting")).toBeOnTheScreen();
  });

  it("offers no Undo after a milestone unlock", async () => {
    await openProfile(9);

    await pressButton("+1 meeting without a photo");

    expect(screen.getByText("Ginger · Regulars")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Undo" })).not.toBeOnTheScreen();
  });

  it("saves a sighting of each selected profile", async () => {
    await selectGingerAndSmoke();

    await pressButton("Log 2 meetings");

    for (const name of ["Ginger, 2 meetings", "Smoke, 2 meetings", "Captain, 1 meeting"])
      expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  });

  it("applies a ticked yes/no field to each selected profile", async () => {
    await selectGingerAndSmoke();

    await pressByRole("checkbox", "Fed");
    await pressButton("Log 2 meetings");

    expect(screen.getByText("Ginger · First fed, Smoke · First fed")).toBeOnTheScreen();
  });

  it("removes the sightings of all selected profiles with Undo", async () => {
    await selectGingerAndSmoke();
    await pressButton("Log 2 meetings");

    await pressButton("Undo");

    expect(screen.getAllByRole("button", { name: /, 1 meeting$/ })).toHaveLength(3);
  });

  it("starts a selection with a long press", async () => {
    await openProfileList();

    fireEvent(screen.getByRole("button", { name: /^Smoke/ }), "longPress");
    await flushUpdates();

    expect(screen.getByRole("checkbox", { name: /^Smoke/ })).toBeChecked();
  });

  it("ends the selection on Close, without saving or leaving the list", async () => {
    await selectGingerAndSmoke();

    await pressButton("Close");

    expect(screen.getByRole("button", { name: "Ginger, 1 meeting" })).toBeOnTheScreen();
  });
});

it("shows when a filled slot was first seen and how often", async () => {
  const journal = await createTestJournal();
  for (const takenAt of ["2026-06-01T12:00:00", "2025-03-04T12:00:00"])
    await addSighting(journal, {
      categoryId: "bird",
      takenAt,
      values: { "bird-kind": "bird-kind-robin" },
    });
  await renderApp(journal);

  await pressButton(/^Bird/);
  expect(screen.getByRole("button", { name: /^Robin/ })).toHaveTextContent(/×2.*4 Mar 2025/);

  await pressButton(/^Robin/);
  expect(screen.getByText("First seen 4 Mar 2025 · 2 encounters")).toBeOnTheScreen();
});
