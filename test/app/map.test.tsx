import { fireEvent, screen } from "@testing-library/react-native";
import { range } from "es-toolkit";
import type { FakeSettings } from "../../dev/fakes/fakeEnvironment";
import { closeCategoryEditor, openCategoryEditor } from "../support/categoryEditor";
import { createPlacesJournal } from "../support/createPlacesJournal";
import { dragGesture } from "../support/dragGesture";
import {
  flushUpdates,
  pressButton,
  pressByRole,
  renderApp,
  setAppState,
  typeText,
} from "../support/renderApp";
import { createTestJournal } from "../support/testJournal";
import { addSightingAt, DEVICE_POSITION, getPointNorth } from "../support/testPlaces";

/** Ginger was at the bakery and then on the porch, where a bird landed today. */
async function openMap(settings?: Partial<FakeSettings>) {
  const journal = await createTestJournal({ cutout: "reject", ...settings });
  const { profileId } = await addSightingAt(journal, DEVICE_POSITION, {
    profileName: "Ginger",
    placeName: "Porch",
  });
  await addSightingAt(journal, getPointNorth(400), {
    profileId,
    placeName: "Bakery",
    takenAt: "2026-01-01T08:00:00",
  });
  await addSightingAt(journal, DEVICE_POSITION, {
    categoryId: "bird",
    takenAt: "2027-01-09T08:00:00",
  });
  const environment = await renderApp(journal);
  await pressByRole("tab", "Map");
  return environment;
}

async function listPinLabels() {
  await flushUpdates();
  return screen.queryAllByTestId("map-pin").map(({ props }) => props.accessibilityLabel);
}

describe("pins and the pager", () => {
  it("stacks the newest place on top", async () => {
    await openMap();
    expect(await screen.findByRole("button", { name: /^Porch/ })).toHaveStyle({ zIndex: 2 });
    expect(screen.getByRole("button", { name: /^Bakery/ })).toHaveStyle({ zIndex: 1 });
  });

  it("shows the next sighting on a swipe", async () => {
    await openMap();
    await pressButton("Porch, 2 encounters");
    await dragGesture("pager-swipe", -300);
    expect(screen.getByText("2 of 2")).toBeOnTheScreen();
  });

  it("draws the trail of the profile that is open in the pager", async () => {
    await openMap();
    await pressButton("Porch, 2 encounters");
    expect(screen.queryByTestId("map-trail")).toBeNull();
    await pressButton("Older encounter");
    expect(screen.getByTestId("map-trail")).toBeOnTheScreen();
  });

  it("shows a milestone that was renamed while the pager was open", async () => {
    await openMap();
    await pressButton("Porch, 2 encounters");
    await pressButton("Older encounter");

    await openCategoryEditor("Cat");
    await pressButton(/^First meeting/);
    await typeText("English name", "Hello");
    await pressButton("Save");
    await closeCategoryEditor();
    await pressByRole("tab", "Map");

    expect(screen.getByText("Hello")).toBeOnTheScreen();
  });

  it("zooms into a group on a press", async () => {
    const clusterPoints = range(80).map((index) => getPointNorth(index * 40));
    const distantPoints = range(71).map((index) => getPointNorth(500_000 + index * 40));
    await renderApp(await createPlacesJournal([...clusterPoints, ...distantPoints]));
    await pressByRole("tab", "Map");

    fireEvent.press(await screen.findByRole("button", { name: "80 places, zoom in" }));
    await flushUpdates();

    expect(await listPinLabels()).toEqual(Array(80).fill("Unnamed place, 1 encounter"));
  });
});

describe("filters", () => {
  it("filters by category", async () => {
    await openMap();
    await pressButton("All categories");
    await pressByRole("radio", "Bird");
    expect(await listPinLabels()).toEqual(["Porch, 1 encounter"]);
  });

  it("filters by period", async () => {
    await openMap();
    await pressButton("All time");
    await pressByRole("radio", "Today");
    expect(await listPinLabels()).toEqual(["Porch, 1 encounter"]);
  });

  it("draws the trail of a chosen profile", async () => {
    await openMap();
    await pressButton("All categories");
    await pressByRole("radio", "Cat");
    await pressButton("Everyone");
    await pressByRole("radio", "Ginger");
    expect(screen.getByTestId("map-trail")).toBeOnTheScreen();
  });

  it("offers to clear filters that match nothing", async () => {
    await openMap();
    await pressButton("All categories");
    await pressByRole("radio", "Dog");
    await pressButton("Clear filters");
    expect(await listPinLabels()).toHaveLength(2);
  });
});

describe("from a profile screen", () => {
  async function openGingerProfile() {
    await pressByRole("tab", "Collection");
    await pressButton(/^Cat/);
    await pressButton(/^Ginger/);
  }

  it("opens on the profile each time Trail is pressed", async () => {
    await openMap();
    for (const _visit of range(2)) {
      await openGingerProfile();
      await pressButton("Trail");
      expect(await listPinLabels()).toEqual(["Bakery, 1 encounter", "Porch, 1 encounter"]);
      expect(screen.getByTestId("map-trail")).toBeOnTheScreen();
      await pressButton("Ginger’s trail");
    }
  });

  it("opens the pager of the favourite place", async () => {
    await openMap();
    await openGingerProfile();
    await pressButton(/^Favourite place/);
    expect(screen.getByRole("heading", { name: /^(Porch|Bakery)$/ })).toBeOnTheScreen();
  });

  it("drops the profile filter when the profile is deleted", async () => {
    await openMap();
    await openGingerProfile();
    await pressButton("Trail");
    await openGingerProfile();
    await pressButton("Profile settings");
    await pressButton("Delete profile");
    await pressButton("Delete, keep encounters");
    await pressButton("Back");
    await pressByRole("tab", "Map");
    expect(await listPinLabels()).toEqual(["Bakery, 1 encounter", "Porch, 2 encounters"]);
  });
});

describe("the place list", () => {
  it("opens the pager from one tap beside the map", async () => {
    await openMap();
    await pressButton("Place list");
    await pressButton("Porch, Xuhui District · 2 encounters");
    expect(screen.getByText("1 of 2")).toBeOnTheScreen();
  });

  it("omits the dates while a category filter is set", async () => {
    await openMap();
    await pressButton("Place list");
    expect(screen.getByText("Today, 08:00")).toBeOnTheScreen();
    await pressButton("All categories");
    await pressByRole("radio", "Bird");
    expect(screen.getByRole("button", { name: /^Porch/ })).not.toHaveTextContent(/Today/);
  });

  it("replaces an unavailable map", async () => {
    await openMap({ map: "unavailable" });
    await pressButton("Porch, Xuhui District · 2 encounters");
    expect(screen.getByText("1 of 2")).toBeOnTheScreen();
  });
});

describe("Locate me", () => {
  it("asks for permission and marks the position", async () => {
    await openMap({ locationPermission: "undetermined" });
    await pressButton("Locate me");
    expect(screen.getByTestId("map-user-position")).toBeOnTheScreen();
  });

  it("explains that location services are off while the pins stay", async () => {
    await openMap({ locationService: "off" });
    await pressButton("Locate me");
    expect(screen.getByRole("alert")).toHaveTextContent(/Location is off on this phone/);
    expect(await listPinLabels()).toHaveLength(2);
  });

  it("clears the banner on return from the settings with access allowed", async () => {
    const { settings } = await openMap({ locationPermission: "denied" });
    await pressButton("Locate me");
    settings.locationPermission = "granted";
    await setAppState("active");
    expect(screen.queryByRole("alert")).toBeNull();
  });
});

describe("the geocoding retry", () => {
  it.each([
    ["on return to the foreground", () => setAppState("active")],
    ["after a permission grant", () => pressButton("Locate me")],
  ])("names a place %s", async (_description, triggerRetry) => {
    const journal = await createPlacesJournal([DEVICE_POSITION]);
    journal.environment.settings.locationPermission = "undetermined";
    const { settings } = await renderApp(journal);
    await pressByRole("tab", "Map");
    settings.geocoder = "resolve";
    expect(await listPinLabels()).toEqual(["Unnamed place, 1 encounter"]);

    await triggerRetry();

    expect(await listPinLabels()).toEqual([expect.stringMatching(/ Road, 1 encounter$/)]);
  });
});
