import { screen } from "@testing-library/react-native";
import { delay } from "es-toolkit";
import { performSteps, TO_CATEGORIES, waitUntilSettled } from "../../support/doublePress";
import { advanceTime, renderApp } from "../../support/renderApp";
import { createTestJournal } from "../../support/testJournal";

const DELETION_DURATION_MS = 3000;

it("ignores a press on Deleting… during a slow deletion", async () => {
  const journal = await createTestJournal();
  const { ports } = journal.environment;
  const { openSqlConnection } = ports;
  ports.openSqlConnection = async () => {
    const connection = await openSqlConnection();
    return {
      ...connection,
      async runStatement(sql, parameters) {
        if (sql.startsWith("DELETE FROM categories")) await delay(DELETION_DURATION_MS);
        return connection.runStatement(sql, parameters);
      },
    };
  };
  await renderApp(journal);
  await performSteps([...TO_CATEGORIES, /^Dog/, "Delete category", "Delete"]);

  await performSteps(["Deleting…"]);
  await advanceTime(2 * DELETION_DURATION_MS);
  await waitUntilSettled();

  expect(screen.getByRole("heading", { name: /^Categories/ })).toBeOnTheScreen();
});
