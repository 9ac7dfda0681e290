import { screen } from "@testing-library/react-native";
import { advanceTime, pressButton, pressByRole, renderApp, takePhoto } from "../support/renderApp";
import { createTestJournal } from "../support/testJournal";

it("keeps the sighting and offers Cut out again after a cutout hangs for 10 s", async () => {
  await renderApp(await createTestJournal({ cutout: "hang" }));

  await takePhoto();
  await pressByRole("radio", "Cat");
  await pressByRole("radio", "New");
  await pressButton("Save");
  expect(screen.getByText("1 meeting")).toBeOnTheScreen();

  await pressButton(/^Today, 17:40/);
  await pressButton("Edit");
  expect(screen.getByText("Cutting out…")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Cut out again" })).not.toBeOnTheScreen();

  await advanceTime(10_000);
  expect(screen.getByText("The cutout took too long.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Cut out again" })).toBeOnTheScreen();
});
