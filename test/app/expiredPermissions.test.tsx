import { screen } from "@testing-library/react-native";
import type { PermissionKind } from "../../apps/mobile/src/services/permissions";
import { createFakePermissions } from "../../dev/fakes/createFakePermissions";
import { pressButton, pressByRole, renderApp, setAppState, takePhoto } from "../support/renderApp";
import { addProfile, createTestJournal } from "../support/testJournal";

/** Android reports an expired "Only this time" grant as denied, yet prompts again on a request. */
async function renderWithExpiredGrant(kind: PermissionKind, response: "granted" | "denied") {
  const settingName = `${kind}Permission` as const;
  const journal = await createTestJournal({ [settingName]: "denied" });
  await addProfile(journal, "Ginger");
  const { environment } = journal;
  const requestAccess = jest.fn(async () => (environment.settings[settingName] = response));
  await renderApp(journal, {
    permissions: { ...createFakePermissions(environment), requestAccess },
  });
  return requestAccess;
}

it("asks for the camera again and offers the shutter", async () => {
  await renderWithExpiredGrant("camera", "granted");
  await pressByRole("tab", "Capture");
  expect(screen.getByRole("button", { name: "Take photo" })).toBeOnTheScreen();
});

it("asks for the location again and gives a shot its place", async () => {
  await renderWithExpiredGrant("location", "granted");
  await takePhoto();
  expect(screen.getByText("Xuhui District")).toBeOnTheScreen();
});

it("asks for the location again and gives a sighting without a photo its place", async () => {
  await renderWithExpiredGrant("location", "granted");
  await pressButton(/^Cat/);
  await pressButton(/^Ginger/);

  await pressButton("+1 meeting without a photo");

  expect(screen.getByText("Favourite place · 1 meeting")).toBeOnTheScreen();
});

it.each(["camera", "location"] as const)("does not repeat a refused %s prompt", async (kind) => {
  const requestAccess = await renderWithExpiredGrant(kind, "denied");

  await pressByRole("tab", "Capture");
  await setAppState("active");

  expect(requestAccess).toHaveBeenCalledTimes(1);
});
