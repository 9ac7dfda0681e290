import { screen } from "@testing-library/react-native";
import { pressButton, pressByRole, renderApp, takePhoto, typeText } from "../support/renderApp";
import { createTestJournal } from "../support/testJournal";

async function openFormForCategory(categoryName: string) {
  const environment = await renderApp();
  await takePhoto();
  await pressByRole("radio", categoryName);
  return environment;
}

it("says what is missing when Save is pressed without a profile", async () => {
  await openFormForCategory("Cat");
  await pressButton("Save");
  expect(screen.getByRole("alert")).toHaveTextContent("Choose who it is, or tap New.");
});

it("shows the error of an invalid number beside its field", async () => {
  await openFormForCategory("Bird");
  await typeText("How many", "a few");
  expect(screen.getByRole("alert")).toHaveTextContent("Enter a number, such as 3 or 2.5.");
});

it("lists a box sighting without a set option below the box", async () => {
  await openFormForCategory("Cloud");
  await pressButton("Save");
  expect(screen.getByRole("heading", { name: "Not in a slot" })).toBeOnTheScreen();
});

it("offers the library but no shutter when the camera is denied", async () => {
  await renderApp(
    await createTestJournal({ cameraPermission: "undetermined", promptResponse: "denied" }),
  );
  await pressByRole("tab", "Capture");
  expect(screen.getByRole("button", { name: "Choose from library" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Take photo" })).toBeNull();
});

it("keeps the name of a new profile when the category changes", async () => {
  await renderApp();
  await takePhoto();
  await pressByRole("radio", "Cat");
  await pressByRole("radio", "New");
  await typeText("Name", "Rex");

  await pressByRole("radio", "Dog");
  await pressButton("Save");

  expect(screen.getByRole("heading", { name: "Rex" })).toBeOnTheScreen();
});

it("creates no profile after a change to a box category", async () => {
  await renderApp();
  await takePhoto();
  await pressByRole("radio", "Cat");
  await pressByRole("radio", "New");

  await pressByRole("radio", "Bird");
  await pressButton("Save");

  expect(screen.getByRole("heading", { name: "Bird" })).toBeOnTheScreen();
});
