import { screen } from "@testing-library/react-native";
import { pressButton, pressByRole, renderApp, takePhoto } from "../support/renderApp";
import { addProfile, createTestJournal } from "../support/testJournal";

it("unlocks the meetCount 10 milestone with a toast on the tenth sighting", async () => {
  const journal = await createTestJournal();
  await addProfile(journal, "Ginger", 9);
  await renderApp(journal);

  await takePhoto();
  await pressByRole("radio", "Cat");
  await pressByRole("radio", "Ginger");
  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent("Milestone unlockedGinger · Regulars");
  expect(screen.getByLabelText("Regulars, 9 Jan 2027")).toBeOnTheScreen();
});
