import { screen } from "@testing-library/react-native";
import { pressButton, pressByRole, renderApp, takePhoto, typeText } from "../support/renderApp";

it("restores the draft of an entry that was kept as a negative", async () => {
  await renderApp();
  await takePhoto();
  await pressByRole("radio", "Cat");
  await pressByRole("radio", "New");
  await typeText("Name", "Ginger");
  await pressByRole("checkbox", "Fed");
  await typeText("Note", "Under the bakery van");

  await pressButton("Keep in Darkroom");
  await pressButton("Darkroom");
  await pressButton("Negative, Today, 17:40");

  expect(screen.getByRole("radio", { name: "Cat" })).toBeChecked();
  expect(screen.getByRole("checkbox", { name: "Fed" })).toBeChecked();
  expect(screen.getByDisplayValue("Ginger")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Under the bakery van")).toBeOnTheScreen();
});
