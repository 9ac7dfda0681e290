import { fieldOptionRepository, openDatabase } from "@oftmet/database";
import { screen } from "@testing-library/react-native";
import { pressButton, pressByRole, renderApp, selectOption, takePhoto } from "../support/renderApp";
import { createTestJournal } from "../support/testJournal";

async function createJournalWithFourCloudOptions() {
  const journal = await createTestJournal();
  await journal.close();
  const database = await openDatabase(await journal.environment.ports.openSqlConnection());
  await database.runTransaction(async (executor) => {
    const options = await fieldOptionRepository.listByField(executor, "cloud-genus");
    await fieldOptionRepository.deleteByIds(
      executor,
      options.slice(4).map(({ id }) => id),
    );
  });
  await database.close();
  return journal;
}

async function logCloud(genus: string) {
  await takePhoto();
  await pressByRole("radio", "Cloud");
  await selectOption("Genus", genus);
  await pressButton("Save");
}

it("shows 50% after 2 of a box's 4 options are logged", async () => {
  await renderApp(await createJournalWithFourCloudOptions());

  await logCloud("Cirrus");
  await pressButton("Back");
  await logCloud("Altocumulus");

  expect(screen.getByText("50%")).toBeOnTheScreen();
});
