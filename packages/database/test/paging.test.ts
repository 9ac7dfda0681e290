import {
  categoryRepository,
  openDatabase,
  type PageCursor,
  profileRepository,
} from "@oftmet/database";
import { type ProfileFilter, selectProfilePage } from "@oftmet/database/queries/profileSummaries";
import { PROFILE_SORT_ORDERS } from "@oftmet/domain";
import { range } from "es-toolkit";
import { describe, expect, it } from "vitest";
import { openNodeSqlConnection } from "../../../test/support/openNodeSqlConnection";

const ROW_COUNT = 130;

/** Every row has the same sort key, so only the id separates the pages. */
async function createProfileList(sortOrder: ProfileFilter["sortOrder"]) {
  const database = await openDatabase(openNodeSqlConnection(":memory:"));
  await database.runTransaction(async (executor) => {
    await categoryRepository.insert(executor, {
      id: "cat",
      nameEn: "Cat",
      nameZh: "",
      mode: "bond",
      icon: "cat",
      builtIn: true,
      sort: 0,
    });
    await profileRepository.insertMany(
      executor,
      range(ROW_COUNT).map((index) => ({
        id: `p${index}`,
        categoryId: "cat",
        name: "Tom",
        coverPhotoId: null,
        coverFollowsLatest: true,
        createdAt: "",
      })),
    );
  });
  const readPage = (cursor: PageCursor | null) =>
    database.runQuery((executor) =>
      selectProfilePage(executor, { categoryId: "cat", sortOrder }, cursor),
    );
  return { database, readPage };
}

async function readAllPages({ readPage }: Awaited<ReturnType<typeof createProfileList>>) {
  const pages = [await readPage(null)];
  while (pages.at(-1)!.nextCursor) pages.push(await readPage(pages.at(-1)!.nextCursor));
  return pages;
}

describe.each(PROFILE_SORT_ORDERS)("paging by %s", (sortOrder) => {
  it("returns every row once", async () => {
    const pages = await readAllPages(await createProfileList(sortOrder));
    const ids = pages.flatMap(({ items }) => items.map(({ id }) => id));
    expect([ids.length, new Set(ids).size]).toEqual([ROW_COUNT, ROW_COUNT]);
  });

  it("links each page to the start of the preceding one", async () => {
    const pages = await readAllPages(await createProfileList(sortOrder));
    expect(pages.map(({ previousPage }) => previousPage)).toEqual([
      null,
      { cursor: null },
      { cursor: pages[0]!.nextCursor },
      { cursor: pages[1]!.nextCursor },
    ]);
  });

  it("returns the last remaining page when every row from the cursor on is deleted", async () => {
    const list = await createProfileList(sortOrder);
    const [remainingPage, deletedPage] = (await readAllPages(list)).slice(-2);
    const deletedIds = deletedPage!.items.map(({ id }) => id);

    await list.database.runTransaction((executor) =>
      profileRepository.deleteByIds(executor, deletedIds),
    );

    expect(await list.readPage(remainingPage!.nextCursor)).toEqual({
      ...remainingPage,
      nextCursor: null,
    });
  });
});
