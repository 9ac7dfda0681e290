import { getRegionAround } from "@oftmet/domain";
import { fireEvent, screen } from "@testing-library/react-native";
import type { FakeSettings } from "../../dev/fakes/fakeEnvironment";
import { FakeMapView } from "../../dev/fakes/FakeMapView";
import { dragGesture } from "../support/dragGesture";
import {
  advanceTime,
  flushUpdates,
  pressButton,
  pressByRole,
  renderApp,
  takePhoto,
  typeText,
} from "../support/renderApp";
import { addSighting, createTestJournal, type TestJournal } from "../support/testJournal";
import { addSightingAt, DEVICE_POSITION } from "../support/testPlaces";

async function openEntryForm(settings?: Partial<FakeSettings>) {
  await renderApp(await createTestJournal(settings));
  await takePhoto();
}

/** Smoke is on the porch. */
async function createJournalWithNamedPlace(settings?: Partial<FakeSettings>) {
  const journal = await createTestJournal({ cutout: "reject", ...settings });
  await addSightingAt(journal, DEVICE_POSITION, { profileName: "Smoke", placeName: "Porch" });
  return journal;
}

async function openGingerEditor(journal: TestJournal) {
  await renderApp(journal);
  await pressByRole("tab", "Timeline");
  await pressButton(/^Ginger/);
  await pressButton("Edit");
}

async function openEditorAtNamedPlace() {
  const journal = await createJournalWithNamedPlace();
  await addSightingAt(journal, DEVICE_POSITION, { profileName: "Ginger" });
  await openGingerEditor(journal);
}

async function saveAndListPinLabels() {
  await pressButton("Save");
  await pressButton("Back");
  await pressByRole("tab", "Map");
  const pins = await screen.findAllByTestId("map-pin");
  return pins.map(({ props }) => String(props.accessibilityLabel)).sort();
}

describe("in the entry form", () => {
  it.each<[Partial<FakeSettings>, string]>([
    [{}, "Xuhui District"],
    [{ locationService: "hang" }, "Finding where you are…"],
    [{ position: { ...DEVICE_POSITION, accuracyMeters: 101 } }, "Approximate location"],
    [{ locationPermission: "denied" }, "Location access is off"],
    [{ locationService: "off" }, "No location"],
  ])("with the settings %j shows %j", async (settings, expectedText) => {
    await openEntryForm(settings);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("shows an unnamed place after the lookup times out", async () => {
    await openEntryForm({ geocoder: "hang" });
    await screen.findByText("Looking up the name…");
    await advanceTime(8000);
    expect(await screen.findByText("Unnamed place")).toBeOnTheScreen();
  });

  it("shows the saved place within 30 m", async () => {
    await renderApp(await createJournalWithNamedPlace());
    await takePhoto();
    expect(await screen.findByText("Porch")).toBeOnTheScreen();
  });
});

describe("in the editor", () => {
  it("renames the place for every sighting, as its sheet says", async () => {
    await openEditorAtNamedPlace();
    await pressButton("Rename place");
    expect(screen.getByText(/applies to every encounter/)).toBeOnTheScreen();
    await typeText("Place name", "Red porch");
    await pressButton("Save");
    expect(await saveAndListPinLabels()).toEqual(["Red porch, 2 encounters"]);
  });

  it.each([
    ["This encounter only", [expect.stringMatching(/ Road, 1 encounter$/), "Porch, 1 encounter"]],
    ["The whole place", ["Porch, 2 encounters"]],
  ])("adjusts the point of %j", async (scopeLabel, expectedLabels) => {
    await openEditorAtNamedPlace();
    await pressButton("Adjust point");
    await dragGesture("map-drag", 200);
    await pressButton("Use this point");
    await pressButton(scopeLabel);
    expect(await saveAndListPinLabels()).toEqual(expectedLabels);
  });

  it("moves the place and its name with its only sighting, without a confirmation", async () => {
    const journal = await createTestJournal({ cutout: "reject" });
    await addSightingAt(journal, DEVICE_POSITION, { profileName: "Ginger", placeName: "Porch" });
    await openGingerEditor(journal);
    await pressButton("Adjust point");
    await dragGesture("map-drag", 200);
    await pressButton("Use this point");
    expect(await saveAndListPinLabels()).toEqual(["Porch, 1 encounter"]);
  });

  it("keeps the name of the place that the only sighting of another place joins", async () => {
    const journal = await createTestJournal({ cutout: "reject" });
    const otherPoint = { ...DEVICE_POSITION, lat: DEVICE_POSITION.lat + 0.002 };
    await addSightingAt(journal, otherPoint, { profileName: "Smoke" });
    await addSightingAt(journal, DEVICE_POSITION, { profileName: "Ginger", placeName: "Porch" });
    await openGingerEditor(journal);
    await pressButton("Adjust point");
    const region = getRegionAround(otherPoint, 150);
    fireEvent(screen.UNSAFE_getAllByType(FakeMapView).at(-1)!, "regionChange", region);
    await flushUpdates();
    await pressButton("Use this point");
    expect(await saveAndListPinLabels()).toEqual([expect.stringMatching(/ Road, 2 encounters$/)]);
  });

  it("asks for a confirmation before it discards a typed place name", async () => {
    await openEditorAtNamedPlace();
    await pressButton("Rename place");
    await typeText("Place name", "Red porch");
    await pressButton("Close");
    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("removes the place", async () => {
    await openEditorAtNamedPlace();
    await pressButton("Adjust point");
    await pressButton("Remove place");
    expect(await saveAndListPinLabels()).toEqual(["Porch, 1 encounter"]);
  });

  it("adds a saved place to a sighting without one", async () => {
    const journal = await createJournalWithNamedPlace();
    await addSighting(journal, { profileName: "Ginger" });
    await openGingerEditor(journal);
    await pressButton("Add place");
    await pressByRole("radio", "Saved places");
    await pressByRole("radio", "Porch");
    expect(await saveAndListPinLabels()).toEqual(["Porch, 2 encounters"]);
  });

  it("adds a place on the map to a sighting without one", async () => {
    const journal = await createJournalWithNamedPlace();
    await addSighting(journal, { profileName: "Ginger" });
    await openGingerEditor(journal);
    await pressButton("Add place");
    await dragGesture("map-drag", 200);
    await pressButton("Use this point");
    expect(await saveAndListPinLabels()).toHaveLength(2);
  });
});
