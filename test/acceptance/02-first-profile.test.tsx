import { screen } from "@testing-library/react-native";
import { pressButton, pressByRole, renderApp, takePhoto, typeText } from "../support/renderApp";

it("shows a new profile at Level 2 with its first sighting dated today", async () => {
  await renderApp();

  await takePhoto();
  await pressByRole("radio", "Cat");
  await pressByRole("radio", "New");
  await typeText("Name", "Ginger");
  await pressButton("Save");

  expect(screen.getByRole("heading", { name: "Ginger" })).toBeOnTheScreen();
  expect(screen.getByText("Level 2")).toBeOnTheScreen();
  expect(screen.getByText("1 meeting")).toBeOnTheScreen();
  expect(screen.getByLabelText("First meeting, 9 Jan 2027")).toBeOnTheScreen();
});
