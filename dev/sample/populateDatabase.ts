import {
  milestoneDefRepository,
  milestoneUnlockRepository,
  openDatabase,
  type SqlExecutor,
} from "@oftmet/database";
import { openJournal, type Ports } from "@oftmet/use-cases";

/** Seeds an empty database, runs `insertRows`, and stores the unlocks that the rows earn. */
export async function populateDatabase<Result>(
  ports: Ports,
  insertRows: (executor: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  const { createId } = ports;
  const seededJournal = await openJournal(ports);
  await seededJournal.close();

  const database = await openDatabase(await ports.openSqlConnection());
  const result = await database.runTransaction(insertRows);
  await database.runTransaction(async (executor) => {
    for (const milestone of await milestoneDefRepository.list(executor))
      await milestoneUnlockRepository.insertDueForCategory(executor, { milestone, createId });
  });
  await database.close();
  return result;
}
