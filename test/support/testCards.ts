import type { CardFonts, CardModel } from "@oftmet/graphics/cards";
import { en } from "../../apps/mobile/src/i18n/en";
import { loadCardFonts } from "./loadCardFonts";
import { addSighting, createTestEnvironment, openTestJournal } from "./testJournal";

export const TEST_CARD_MODEL: CardModel = {
  title: "Ginger",
  greeting: "Ginger, again!",
  categoryName: "Cat",
  district: "Xuhui District",
  date: { numeric: "2027-01-09", long: "9 January 2027", dayMonth: "9 Jan", year: "2027" },
  meetNumber: 21,
  meetCount: 21,
  meetCountText: "21 meetings",
  progress: { text: "Lv 5", ratio: 5 / 9 },
  checkedFieldNames: ["Fed"],
  labels: { appName: en.common.appName, ...en.sharing.cardLabels },
};

/** Matches what `createJournalWithPrivateDetails` stores and no card may show. */
export const PRIVATE_DETAILS_PATTERN = /Elm Street|blue door|16:25|31\.2|121\.4/i;

/** One sighting of the cat Ginger at 12 Elm Street in Xuhui District, with a time and a note. */
export async function createJournalWithPrivateDetails(district = "Xuhui District") {
  const environment = await createTestEnvironment();
  environment.ports.geocoder = { lookup: async () => ({ name: "12 Elm Street", district }) };
  const journal = await openTestJournal(environment);
  const { sightingId } = await addSighting(journal, {
    profileName: "Ginger",
    coordinates: { lat: 31.2076, lng: 121.4381 },
    takenAt: "2026-06-01T16:25:35",
    note: "Sleeps behind the blue door.",
  });
  await journal.waitUntilIdle();
  return { journal, sightingId };
}

/** Returns real fonts that also append every text that they lay out to `drawnTexts`. */
export async function createRecordingFonts() {
  const realFonts = await loadCardFonts();
  const drawnTexts: string[] = [];
  const fonts: CardFonts = {
    ...realFonts,
    layOutParagraph(text, width, options) {
      drawnTexts.push(text);
      return realFonts.layOutParagraph(text, width, options);
    },
  };
  return { fonts, drawnTexts };
}
