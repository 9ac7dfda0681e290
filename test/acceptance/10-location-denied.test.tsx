import { screen } from "@testing-library/react-native";
import { pressButton, pressByRole, renderApp } from "../support/renderApp";
import { createTestJournal } from "../support/testJournal";

it("explains a denied location permission in a banner that links to the system settings", async () => {
  const { outputs } = await renderApp(await createTestJournal({ locationPermission: "denied" }));

  await pressByRole("tab", "Map");
  await pressButton("Locate me");
  expect(screen.getByRole("alert")).toHaveTextContent(/Location access is off/);

  await pressButton("Open Settings");
  expect(outputs.openedUrls).toEqual(["app-settings:"]);
});
