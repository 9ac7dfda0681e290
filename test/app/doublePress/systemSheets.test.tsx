import type { FakeOutputs, FakeSettings } from "../../../dev/fakes/fakeEnvironment";
import {
  doublePress,
  launchAndPerform,
  type Step,
  TO_ENTRY_FORM,
  TO_NEGATIVES,
  TO_PROFILE,
  TO_SIGHTING,
} from "../../support/doublePress";
import type { Name } from "../../support/renderApp";
import { displayCapturedImage } from "../../support/shareScreen";

const TO_ABOUT: Step[] = [["tab", "Me"], "About Oftmet"];
const TO_BACKUP: Step[] = [["tab", "Me"], /^Backup/];
const TO_PHOTO_EXPORT: Step[] = [...TO_SIGHTING, "Edit", "Save to Photos"];

it.each<[Name, keyof FakeOutputs, Step[]]>([
  ["Share the app", "sharedTexts", TO_ABOUT],
  ["Leave a review", "openedUrls", TO_ABOUT],
  [/^Literata/, "openedUrls", [...TO_ABOUT, "Acknowledgements"]],
  [/^Location Access/, "openedUrls", [["tab", "Me"], /^Privacy/]],
  ["Create backup", "sharedFiles", TO_BACKUP],
  ["Create a backup first", "sharedFiles", [["tab", "Me"], "Erase all data"]],
  ["Export as transparent PNG", "sharedFiles", [...TO_SIGHTING, "Sticker"]],
  ["Save a copy", "savedImages", TO_PHOTO_EXPORT],
])("makes one system call for a double press on %s", async (buttonName, outputName, steps) => {
  const { outputs } = await launchAndPerform(steps, { cutout: "resolve" });
  await doublePress(buttonName);
  expect(outputs[outputName]).toHaveLength(1);
});

it.each<[string, Partial<FakeSettings>, Step[]]>([
  ["camera notice", { cameraPermission: "denied" }, [["tab", "Capture"]]],
  ["location card", { locationPermission: "denied" }, TO_ENTRY_FORM],
  ["map banner", { locationPermission: "denied" }, [["tab", "Map"], "Locate me"]],
  ["library sheet", { photoLibraryPermission: "denied" }, [...TO_NEGATIVES, "Import film roll"]],
  ["toast", { photoLibraryPermission: "denied" }, [...TO_PHOTO_EXPORT, "Save a copy"]],
])("opens the system settings once from the %s", async (_description, settings, steps) => {
  const { outputs } = await launchAndPerform(steps, settings);
  await doublePress("Open Settings");
  expect(outputs.openedUrls).toEqual(["app-settings:"]);
});

it.each<[string, Step[]]>([
  ["Choose from library", [["tab", "Capture"]]],
  ["Import film roll", TO_NEGATIVES],
  ["Restore from a backup", TO_BACKUP],
])("opens one picker for a double press on %s", async (buttonName, steps) => {
  const environment = await launchAndPerform(steps);
  const pickFiles = jest.spyOn(environment, "pickFiles");

  await doublePress(buttonName);

  expect(pickFiles).toHaveBeenCalledTimes(1);
});

it("shares one card", async () => {
  const { outputs } = await launchAndPerform([...TO_PROFILE, "Share"]);

  await doublePress("Share card");
  await displayCapturedImage();

  expect(outputs.sharedFiles).toHaveLength(1);
});

it("shares the stored archive once more", async () => {
  const { outputs } = await launchAndPerform(TO_BACKUP);
  await doublePress("Create backup");

  await doublePress("Share this phone’s last backup");

  expect(outputs.sharedFiles).toHaveLength(2);
});

it("requests one position fix", async () => {
  const { ports } = await launchAndPerform([["tab", "Map"]]);
  const getCurrentPosition = jest.spyOn(ports.locationProvider, "getCurrentPosition");

  await doublePress("Locate me");

  expect(getCurrentPosition).toHaveBeenCalledTimes(1);
});
