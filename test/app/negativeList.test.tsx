import { EMPTY_DRAFT } from "@oftmet/domain";
import { screen, within } from "@testing-library/react-native";
import { delay } from "es-toolkit";
import { interceptSteps, isPageQuery } from "../support/faultInjection";
import { importFromNegativeList, openNegativeList } from "../support/negativeListActions";
import {
  advanceTime,
  pressButton,
  pressByRole,
  renderApp,
  restartApp,
  selectOption,
  setAppState,
  takePhoto,
  typeText,
} from "../support/renderApp";
import { addNegative, addSighting, createTestJournal } from "../support/testJournal";

const EXIF_TIMES = ["2027:01:09 11:02:00", "2027:01:09 11:15:00", "2027:01:03 16:04:00"];

/** An undefined entry of `dateTimes` adds an undated negative. */
async function openListWithNegatives(dateTimes: (string | undefined)[]) {
  const journal = await createTestJournal();
  for (const dateTime of dateTimes) await addNegative(journal, { dateTime });
  await renderApp(journal);
  await openNegativeList();
}

function queryNegatives() {
  return screen.queryAllByRole("button", { name: /^Negative, / });
}

describe("closing the entry form", () => {
  it("leaves a negative with the typed note when the app closes mid-form", async () => {
    const environment = await renderApp();
    await takePhoto();
    await typeText("Note", "Half a");
    await typeText("Note", "Half a thought");

    await setAppState("background");
    await restartApp(environment);

    await openNegativeList();
    await pressButton("Negative, Today, 17:40");
    expect(screen.getByDisplayValue("Half a thought")).toBeOnTheScreen();
  });

  it("deletes a new shot on Discard photo", async () => {
    await renderApp();
    await takePhoto();

    await pressButton("Close");
    await pressButton("Discard photo");

    await pressButton("Darkroom");
    expect(screen.getByText("The Darkroom is empty")).toBeOnTheScreen();
  });

  it("counts a kept negative on the badge", async () => {
    await renderApp();
    await takePhoto();

    await pressButton("Close");
    await pressButton("Keep in Darkroom");

    expect(
      within(screen.getByRole("button", { name: "Darkroom" })).getByText("1"),
    ).toBeOnTheScreen();
  });

  it("closes a reopened negative without a confirmation", async () => {
    await openListWithNegatives(EXIF_TIMES);
    await pressButton("Negative, Today, 11:02");

    await pressButton("Close");

    expect(queryNegatives()).toHaveLength(3);
  });
});

describe("list", () => {
  it("groups negatives by day, with the name of a saved place", async () => {
    const journal = await createTestJournal();
    const coordinates = { lat: 31.25, lng: 121.5 };
    const location = { point: { kind: "original" }, placeName: "Willow Park" } as const;
    await addSighting(journal, { coordinates, location });
    await addNegative(journal);
    await addNegative(journal, { dateTime: "2027:01:03 16:04:00" });
    await addNegative(journal, { dateTime: "2027:01:09 11:02:00", coordinates });
    await renderApp(journal);

    await openNegativeList();

    const headings = screen.getAllByRole("heading").map(({ props }) => props.children);
    expect(headings).toEqual(["Darkroom", "Today · Willow Park", "3 Jan", "No date"]);
  });

  it("deletes the selected day after a confirmation", async () => {
    await openListWithNegatives(EXIF_TIMES);
    await pressButton("Select day, Today");

    await pressButton("Delete");
    expect(screen.getByText("Delete 2 negatives?")).toBeOnTheScreen();
    await pressButton("Delete");

    expect(queryNegatives()).toEqual([screen.getByLabelText("Negative, 3 Jan, 16:04")]);
  });
});

it("moves a negative to the day that its form sets", async () => {
  await openListWithNegatives([undefined]);
  await pressButton("Negative, No date");

  await pressButton(/^When, /);
  await typeText("System date picker", "2019-03-01T08:00:00");
  await pressButton("Done");
  await pressButton("Close");

  expect(queryNegatives()).toEqual([screen.getByLabelText("Negative, 1 Mar 2019, 08:00")]);
});

describe("list with more negatives than a page holds", () => {
  const UNDATED_TIMES = Array<undefined>(61).fill(undefined);

  it("selects the unloaded negatives of a day", async () => {
    await openListWithNegatives(UNDATED_TIMES);

    await pressButton("Select day, No date");

    expect(screen.getByRole("button", { name: "Quick develop 61" })).toBeOnTheScreen();
  });

  it("selects the unloaded negatives with Select all", async () => {
    await openListWithNegatives([...EXIF_TIMES, ...UNDATED_TIMES]);
    await pressButton("Select");

    await pressButton("Select all");

    expect(screen.getByRole("button", { name: "Quick develop 64" })).toBeOnTheScreen();
  });
});

describe("list reloads", () => {
  async function openListAndCountReloads() {
    const journal = await createTestJournal();
    await addNegative(journal);
    const { environment } = journal;
    const onListQuery = jest.fn();
    environment.ports = interceptSteps(environment.ports, (stepName) => {
      if (isPageQuery(stepName)) onListQuery();
    });
    await renderApp(journal);
    await openNegativeList();
    onListQuery.mockClear();
    return { environment, onListQuery };
  }

  it("reloads once for a form with several autosaves", async () => {
    const { onListQuery } = await openListAndCountReloads();
    await pressButton("Negative, No date");

    for (const note of ["a", "ab", "abc"]) {
      await typeText("Note", note);
      await advanceTime(600);
    }
    await pressButton("Close");

    expect(onListQuery).toHaveBeenCalledTimes(1);
  });

  it("reloads once for an import of several photos", async () => {
    const { environment, onListQuery } = await openListAndCountReloads();
    const sourceUris = await Promise.all([1, 2, 3].map((seed) => environment.writeJpeg({ seed })));
    // Without latency, the whole import finishes before React renders once.
    const { readBytes } = environment.ports.fileStore;
    environment.ports.fileStore.readBytes = (uri) => delay(100).then(() => readBytes(uri));

    await importFromNegativeList(environment, sourceUris);

    expect(onListQuery).toHaveBeenCalledTimes(1);
  });
});

describe("batch save", () => {
  it("puts the negatives selected one by one on one new profile", async () => {
    await openListWithNegatives(EXIF_TIMES);
    await pressButton("Select");
    await pressByRole("checkbox", "Negative, Today, 11:02");
    await pressByRole("checkbox", "Negative, 3 Jan, 16:04");

    await pressButton("Quick develop 2");
    await pressByRole("radio", "Cat");
    await pressByRole("radio", "New");
    await pressButton("Develop 2 negatives");

    await pressButton("Back");
    await pressByRole("tab", "Timeline");
    expect(screen.getAllByRole("button", { name: /^Cat 1, / })).toHaveLength(2);
  });

  it("offers the set option in place of the profile for a box category", async () => {
    await openListWithNegatives(EXIF_TIMES);
    await pressButton("Select day, Today");
    await pressButton("Quick develop 2");

    await pressByRole("radio", "Bird");
    expect(screen.queryByRole("radio", { name: "New" })).toBeNull();
    await selectOption("Kind", "Owl");
    await pressButton("Develop 2 negatives");

    expect(screen.getByRole("alert")).toHaveTextContent(/New in your box.*Owl/);
  });

  it.each([
    ["category", "dog"],
    ["profile", "cat"],
  ])("warns before it replaces the %s of a draft", async (_description, categoryId) => {
    const journal = await createTestJournal();
    await addNegative(journal, { dateTime: EXIF_TIMES[1] });
    await journal.useCases.updateNegativeDraft({
      negativeId: await addNegative(journal, { dateTime: EXIF_TIMES[0] }),
      draft: { ...EMPTY_DRAFT, categoryId, profile: { kind: "new", name: "Rex" } },
    });
    await renderApp(journal);
    await openNegativeList();
    await pressButton("Select day, Today");
    await pressButton("Quick develop 2");

    await pressByRole("radio", "Cat");
    await pressByRole("radio", "New");

    expect(screen.getByText("1 of these is already filled in for someone else.")).toBeOnTheScreen();
  });

  it("requires one date for the undated negatives", async () => {
    await openListWithNegatives([undefined, undefined]);
    await pressButton("Select day, No date");
    await pressButton("Quick develop 2");
    await pressByRole("radio", "Bird");

    await pressButton("Develop 2 negatives");
    expect(screen.getByRole("alert")).toHaveTextContent(/2 photos have no date/);

    await pressButton("Date for 2 undated photos, No date");
    await typeText("System date picker", "2019-03-01T08:00:00");
    await pressButton("Done");
    await pressButton("Develop 2 negatives");
    expect(screen.getByRole("alert")).toHaveTextContent("2 encounters saved");
  });

  it("opens the negative whose draft is invalid", async () => {
    const journal = await createTestJournal();
    await journal.useCases.updateNegativeDraft({
      negativeId: await addNegative(journal, { dateTime: EXIF_TIMES[0] }),
      draft: { ...EMPTY_DRAFT, categoryId: "bird", values: { "bird-how-many": "lots" } },
    });
    await renderApp(journal);
    await openNegativeList();
    await pressButton("Select day, Today");
    await pressButton("Quick develop 1");
    await pressByRole("radio", "Bird");

    await pressButton("Develop 1 negative");
    await pressButton("Open");

    expect(screen.getByDisplayValue("lots")).toBeOnTheScreen();
  });
});
