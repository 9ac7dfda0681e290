import { expect, it } from "vitest";
import { addSighting, createTestJournal } from "../../../test/support/testJournal";

async function searchNotes(notes: string[], searchText: string) {
  const journal = await createTestJournal();
  for (const note of notes) await addSighting(journal, { note });
  const { sightings } = await journal.useCases.searchJournal(searchText);
  return sightings.matches.map(({ noteExcerpt }) => noteExcerpt);
}

it.each([
  ["ignores letter case", "CAFÉ", "At the café"],
  ["ignores character width", "ｄｏｏｒ", "By the door"],
  ["finds a two-character Chinese word", "橘猫", "一只橘猫在晒太阳"],
  ["treats a percent sign as text", "%", "100% fluff"],
  ["treats an underscore as text", "_", "snake_case"],
  ["treats a backslash as text", "\\", "\\o/"],
  ["treats a quote as text", "'", "Tom's"],
])("%s", async (_name, searchText, note) => {
  expect(await searchNotes([note, "unrelated"], searchText)).toEqual([note]);
});

it("matches nothing for blank input", async () => {
  expect(await searchNotes(["two words"], " ")).toEqual([]);
});

it("finds a profile by name", async () => {
  const journal = await createTestJournal();
  await addSighting(journal, { profileName: "大橘 Ginger" });
  expect((await journal.useCases.searchJournal("ging")).profiles.matches).toMatchObject([
    { name: "大橘 Ginger", category: { id: "cat" } },
  ]);
});

it("finds a place by name", async () => {
  const journal = await createTestJournal();
  await addSighting(journal, {
    coordinates: { lat: 1, lng: 2 },
    location: { point: { kind: "original" }, placeName: "Corner bakery" },
  });
  expect((await journal.useCases.searchJournal("bakery")).places.matches).toMatchObject([
    { name: "Corner bakery", sightingCount: 1 },
  ]);
});

it.each(["kingfisher", "翠鸟"])("finds an option by its label %s", async (searchText) => {
  const journal = await createTestJournal();
  await addSighting(journal, {
    categoryId: "bird",
    values: { "bird-kind": "bird-kind-kingfisher" },
  });
  expect((await journal.useCases.searchJournal(searchText)).options.matches).toMatchObject([
    { id: "bird-kind-kingfisher" },
  ]);
});

it("finds a sighting by a text field", async () => {
  const journal = await createTestJournal();
  await addSighting(journal, { categoryId: "dog", values: { "dog-breed": "Border Collie" } });
  expect((await journal.useCases.searchJournal("collie")).sightings.matches[0]!.texts).toContain(
    "Border Collie",
  );
});

it("marks a group with more than 30 matches as truncated", async () => {
  const journal = await createTestJournal({ cutout: "reject" });
  for (let index = 0; index < 31; index++) await addSighting(journal, { note: "asleep" });
  expect((await journal.useCases.searchJournal("asleep")).sightings).toMatchObject({
    isTruncated: true,
    matches: { length: 30 },
  });
});
