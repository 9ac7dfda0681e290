import { screen } from "@testing-library/react-native";
import { addProfileOnDates, ORIGIN } from "../support/profileFixtures";
import { pressButton, pressByRole, renderApp, restartApp, typeText } from "../support/renderApp";
import { addSighting, createTestJournal, type TestJournal } from "../support/testJournal";

async function createJournalWithGinger() {
  const journal = await createTestJournal();
  const ginger = await addProfileOnDates(journal, "Ginger", ["2026-03-04", "2026-06-01"]);
  return { journal, ...ginger };
}

async function openProfile(journal: TestJournal, name = "Ginger") {
  await renderApp(journal);
  await pressButton(/^Cat/);
  await pressButton(new RegExp(`^${name}`));
}

async function openProfileSettings() {
  const { journal } = await createJournalWithGinger();
  await openProfile(journal);
  await pressButton("Profile settings");
}

describe("ProfileDetailScreen", () => {
  it("shows the dates of the first and the last sighting", async () => {
    const { journal } = await createJournalWithGinger();

    await openProfile(journal);

    expect(screen.getByLabelText("First met, 4 Mar 2026")).toBeOnTheScreen();
    expect(screen.getByLabelText("Last met, 1 Jun 2026")).toBeOnTheScreen();
  });

  it("shows the favourite place", async () => {
    const { journal, profileId } = await createJournalWithGinger();
    await addSighting(journal, {
      profileId,
      takenAt: "2026-08-02T07:30:00",
      coordinates: ORIGIN,
      location: { point: { kind: "original" }, placeName: "Corner bakery" },
    });

    await openProfile(journal);

    expect(screen.getByHintText("Favourite place · 1 meeting")).toHaveAccessibleName(
      "Corner bakery",
    );
  });

  it("shows the hour with the most sightings", async () => {
    const { journal, profileId } = await createJournalWithGinger();
    await addSighting(journal, { profileId, takenAt: "2026-08-02T07:30:00" });

    await openProfile(journal);

    expect(screen.getByText("You meet most from 12:00 to 13:00")).toBeOnTheScreen();
  });

  it("shows a profile without sightings at Level 1 with its unlocks", async () => {
    const { journal, sightingIds } = await createJournalWithGinger();
    for (const sightingId of sightingIds) await journal.useCases.deleteSighting(sightingId);

    await openProfile(journal);

    expect(screen.getByText("Level 1")).toBeOnTheScreen();
    expect(screen.getByText("1 more to Level 2")).toBeOnTheScreen();
    expect(screen.getByLabelText("First meeting, 4 Mar 2026")).toBeOnTheScreen();
  });
});

describe("ProfileListScreen", () => {
  function listProfileNames() {
    return screen.getAllByText(/^(Apricot|Ginger)$/).map(({ props }) => props.children);
  }

  it.each([
    ["the day of a last sighting within a year", "2026-06-01", /meeting1 Jun$/],
    ["the year of an older last sighting", "2025-01-01", /meeting2025$/],
  ])("shows %s", async (_description, date, expectedText) => {
    const journal = await createTestJournal();
    await addProfileOnDates(journal, "Ginger", [date]);
    await renderApp(journal);

    await pressButton(/^Cat/);

    expect(screen.getByRole("button", { name: /^Ginger/ })).toHaveTextContent(expectedText);
  });

  it("keeps the chosen sort order after a restart", async () => {
    const { journal } = await createJournalWithGinger();
    await addProfileOnDates(journal, "Apricot", ["2025-01-01"]);
    const environment = await renderApp(journal);
    await pressButton(/^Cat/);
    expect(listProfileNames()).toEqual(["Ginger", "Apricot"]);

    await pressButton("Sort by");
    await pressByRole("radio", "Name");
    await restartApp(environment);
    await pressButton(/^Cat/);

    expect(listProfileNames()).toEqual(["Apricot", "Ginger"]);
  });
});

describe("ProfileSettingsScreen", () => {
  it("renames the profile", async () => {
    await openProfileSettings();

    await pressButton("Name, Ginger");
    await typeText("Name", "Marmalade");
    await pressButton("Save");
    await pressButton("Back");

    expect(screen.getByRole("heading", { name: "Marmalade" })).toBeOnTheScreen();
  });

  it("offers the other photos once the cover stops following the latest", async () => {
    await openProfileSettings();

    await pressByRole("checkbox", "Cover follows latest photo");
    await pressByRole("radio", "Photo from 4 Mar 2026, 12:00");

    expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName(
      "Photo from 4 Mar 2026, 12:00",
    );
  });

  it("deletes the profile and keeps its sightings under Not assigned yet", async () => {
    await openProfileSettings();
    await pressButton("Delete profile");
    expect(screen.getByText(/Its 2 encounters can stay/)).toBeOnTheScreen();

    await pressButton("Delete, keep encounters");
    await pressButton("Not assigned yet");

    expect(screen.getAllByRole("button", { name: /2026, 12:00/ })).toHaveLength(2);
  });

  it("deletes the profile with its sightings", async () => {
    await openProfileSettings();

    await pressButton("Delete profile");
    await pressButton("Delete encounters too");

    expect(screen.getByText("No one here yet")).toBeOnTheScreen();
    expect(screen.queryByText("Not assigned yet")).not.toBeOnTheScreen();
  });

  it("does not return to the screen of a sighting that was deleted with the profile", async () => {
    const { journal } = await createJournalWithGinger();
    await addProfileOnDates(journal, "Smoke", ["2026-12-01"]);
    await renderApp(journal);
    await pressByRole("tab", "Timeline");
    await pressButton(/^Smoke/);
    await pressButton("Smoke’s bond card");
    await pressButton("Profile settings");

    await pressButton("Delete profile");
    await pressButton("Delete encounters too");

    expect(screen.getByRole("heading", { name: "Timeline" })).toBeOnTheScreen();
  });
});

describe("ProfileMergeScreen", () => {
  /** Starts from "Stray", who was met once, before Ginger. */
  async function openMergePreview() {
    const { journal } = await createJournalWithGinger();
    await addProfileOnDates(journal, "Stray", ["2019-05-01"]);
    await openProfile(journal, "Stray");
    await pressButton("Profile settings");
    await pressButton("Merge with another bond card");
    await pressButton("Choose the other card");
    await pressByRole("radio", "Ginger");
  }

  async function confirmMerge() {
    await pressButton("Merge");
    await pressButton("Merge for good");
  }

  it("previews the combined count and the earlier unlock", async () => {
    await openMergePreview();

    expect(screen.getByText("3 meetings")).toBeOnTheScreen();
    expect(screen.getByLabelText("First meeting, 1 May 2019")).toBeOnTheScreen();
  });

  it("merges into the profile with more sightings and opens it", async () => {
    await openMergePreview();

    await confirmMerge();

    expect(screen.getByRole("heading", { name: "Bond card" })).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Ginger" })).toBeOnTheScreen();
    expect(screen.getByText("3 meetings")).toBeOnTheScreen();
  });

  it("leaves one profile with the chosen name in the list that Back returns to", async () => {
    await openMergePreview();
    await pressByRole("radio", "Stray");

    await confirmMerge();
    await pressButton("Back");

    expect(screen.getByRole("button", { name: /meetings?$/ })).toHaveAccessibleName(
      "Stray, 3 meetings",
    );
  });

  it("explains that a category's only profile cannot be merged", async () => {
    await openProfileSettings();

    await pressButton("Merge with another bond card");

    expect(screen.getByText("No one to merge with")).toBeOnTheScreen();
  });
});
