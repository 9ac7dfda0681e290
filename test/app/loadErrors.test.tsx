import { fireEvent, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import {
  launchAndPerform,
  performSteps,
  type Step,
  TO_NEGATIVES,
  TO_SIGHTING,
} from "../support/doublePress";
import { interceptSteps } from "../support/faultInjection";
import {
  advanceTime,
  flushUpdates,
  pressButton,
  pressByRole,
  renderApp,
  takePhoto,
  typeText,
} from "../support/renderApp";
import { createTestJournal } from "../support/testJournal";

it("shows a placeholder for a photo that fails to load", async () => {
  await renderApp();
  await takePhoto();
  const photoButton = screen.getByRole("button", { name: "View photo full screen" });

  fireEvent(photoButton.findByType(Image), "error");

  expect(screen.getByLabelText("Photo missing")).toBeOnTheScreen();
});

it("keeps the editor's changes when a refetch fails", async () => {
  const journal = await createTestJournal({ cutout: "hang" });
  const { environment } = journal;
  let failsReads = false;
  environment.ports = interceptSteps(environment.ports, (stepName) => {
    if (failsReads && stepName.includes("json_object")) throw new Error("injected read failure");
  });
  await renderApp(journal);
  await takePhoto();
  await pressByRole("radio", "Cat");
  await pressByRole("radio", "New");
  await pressButton("Save");
  await pressButton(/^Today, 17:40/);
  await pressButton("Edit");
  await typeText("Note", "By the door");

  failsReads = true;
  // The cutout's timeout updates the photo, which refetches the sighting.
  await advanceTime(10_000);
  await flushUpdates();

  expect(environment.reportedErrors.splice(0)).not.toEqual([]);
  expect(screen.getByDisplayValue("By the door")).toBeOnTheScreen();
});

it("opens the journal on a retry after the database failed to open", async () => {
  const journal = await createTestJournal();
  const { ports, reportedErrors } = journal.environment;
  const error = new Error("injected open failure");
  jest.spyOn(ports, "openSqlConnection").mockRejectedValueOnce(error);
  await renderApp(journal);
  expect(screen.getByText("Your journal won’t open")).toBeOnTheScreen();

  await pressButton("Try again");

  expect(screen.getByText("No encounters yet")).toBeOnTheScreen();
  expect(reportedErrors.splice(0)).toEqual([error]);
});

it.each<[string, Step[], Step, string | RegExp]>([
  ["profile sheet", [...TO_SIGHTING, "Edit"], /^Belongs to/, /Smoke/],
  ["negative selection", TO_NEGATIVES, "Select", "Select all"],
])("loads the %s on a retry after its query failed", async (_name, steps, failingStep, text) => {
  const { settings, reportedErrors } = await launchAndPerform(steps);
  settings.query = "reject";
  await performSteps([failingStep]);
  reportedErrors.length = 0;
  settings.query = "resolve";

  await pressButton("Try again");

  expect(screen.getByText(text)).toBeOnTheScreen();
});
