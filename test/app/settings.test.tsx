import { screen } from "@testing-library/react-native";
import type { FakeSettings } from "../../dev/fakes/fakeEnvironment";
import { pressButton, pressByRole, renderApp, setAppState } from "../support/renderApp";
import { addProfile, createTestJournal, type TestJournal } from "../support/testJournal";

const STORE_URL = "https://play.google.com/store/apps/details?id=app.oftmet.journal";

async function openSettingsMenu(journal?: TestJournal) {
  const environment = await renderApp(journal);
  await pressByRole("tab", "Me");
  return environment;
}

async function openPrivacyScreen(settings?: Partial<FakeSettings>) {
  const environment = await openSettingsMenu(await createTestJournal(settings));
  await pressButton(/^Privacy & location/);
  return environment;
}

async function openAboutScreen() {
  const environment = await openSettingsMenu();
  await pressButton("About Oftmet");
  return environment;
}

describe("SettingsMenuScreen", () => {
  it("shows the journal's totals", async () => {
    const journal = await createTestJournal();
    await addProfile(journal, "Ginger", 2);
    await openSettingsMenu(journal);

    expect(screen.getByLabelText("encounters, 2")).toBeOnTheScreen();
    expect(screen.getByLabelText("friend, 1")).toBeOnTheScreen();
    expect(screen.getByLabelText("places, 0")).toBeOnTheScreen();
  });

  it("shows the age of lastBackupAt", async () => {
    const journal = await createTestJournal();
    await journal.useCases.updatePreferences({
      lastBackupAt: new Date("2026-12-28T12:00").toISOString(),
    });
    await openSettingsMenu(journal);

    expect(screen.getByRole("button", { name: "Backup, 12 days ago" })).toBeOnTheScreen();
  });

  it("formats dates in the selected language instead of the device's", async () => {
    const journal = await createTestJournal({ localeTag: "en-GB" });
    await addProfile(journal, "Ginger");
    await openSettingsMenu(journal);

    await pressButton("Language, English");
    await pressByRole("radio", "简体中文");
    await pressByRole("tab", "时间线");

    expect(screen.getAllByText("2026年6月1日 星期一")[0]).toBeOnTheScreen();
  });
});

describe("PrivacyScreen", () => {
  it("requests an undetermined location permission", async () => {
    await openPrivacyScreen({ locationPermission: "undetermined" });
    await pressButton("Location Access, Not asked");

    expect(screen.getByRole("button", { name: "Location Access, Allowed" })).toBeOnTheScreen();
  });

  it("opens the system settings for a denied location permission", async () => {
    const { outputs } = await openPrivacyScreen({ locationPermission: "denied" });
    await pressButton("Location Access, Denied");

    expect(outputs.openedUrls).toEqual(["app-settings:"]);
  });

  it("rereads the location permission on return to the foreground", async () => {
    const { settings } = await openPrivacyScreen({ locationPermission: "denied" });

    await setAppState("background");
    settings.locationPermission = "approximate";
    await setAppState("active");

    expect(screen.getByRole("button", { name: "Location Access, Approximate" })).toBeOnTheScreen();
  });

  it("warns when the location service is off", async () => {
    await openPrivacyScreen({ locationService: "off" });

    expect(screen.getByText(/^Location is switched off for the whole phone/)).toBeOnTheScreen();
  });

  it("states what the map, the geocoder and the cutout service receive", async () => {
    await openPrivacyScreen();

    expect(screen.getByText(/receives the area you’re looking at/)).toBeOnTheScreen();
    expect(screen.getByText(/sends its exact coordinates/)).toBeOnTheScreen();
    expect(screen.getByText(/downloads the cutout model/)).toBeOnTheScreen();
  });
});

describe("AboutScreen", () => {
  it("shows the version", async () => {
    await openAboutScreen();

    expect(screen.getByText("Version 1.0.0")).toBeOnTheScreen();
  });

  it("shares the store URL", async () => {
    const { outputs } = await openAboutScreen();
    await pressButton("Share the app");

    expect(outputs.sharedTexts).toEqual([expect.stringContaining(STORE_URL)]);
  });

  it("opens the store URL for a review", async () => {
    const { outputs } = await openAboutScreen();
    await pressButton("Leave a review");

    expect(outputs.openedUrls).toEqual([STORE_URL]);
  });

  it("links an acknowledged library to its repository", async () => {
    const { outputs } = await openAboutScreen();
    await pressButton("Acknowledgements");
    await pressButton("ExifReader, MPL-2.0");

    expect(outputs.openedUrls).toEqual(["https://github.com/mattiasw/ExifReader"]);
  });
});
