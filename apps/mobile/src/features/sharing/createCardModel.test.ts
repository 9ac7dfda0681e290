import { type Language, SHARE_TEMPLATES } from "@oftmet/domain";
import { createCardRenderer } from "@oftmet/graphics/cards";
import type { ShareableSighting } from "@oftmet/use-cases";
import { expect, it } from "vitest";
import { loadCardFonts } from "../../../../../test/support/loadCardFonts";
import {
  createJournalWithPrivateDetails,
  createRecordingFonts,
  PRIVATE_DETAILS_PATTERN,
} from "../../../../../test/support/testCards";
import { createFormatter } from "../../i18n/createFormatter";
import { createI18n } from "../../i18n/createI18n";
import { createCardModel } from "./createCardModel";

const SIGHTING: ShareableSighting = {
  category: { nameEn: "Cat", nameZh: "猫" },
  profileName: "Ginger",
  setOption: null,
  setProgress: null,
  date: "2027-01-09",
  district: "徐汇区",
  meetNumber: 1,
  meetCount: 4,
  checkedFields: [],
  photo: null,
};

async function buildModel(changes: Partial<ShareableSighting>, language: Language = "en") {
  const { t } = createI18n(language);
  const formatter = createFormatter(t, language, "2027-01-09");
  return createCardModel(
    { ...SIGHTING, ...changes },
    { t, formatter, fonts: await loadCardFonts(), isDistrictHidden: false },
  );
}

it.each(SHARE_TEMPLATES)("draws the district on %s, and no private detail", async (name) => {
  const { journal, sightingId } = await createJournalWithPrivateDetails();
  const sighting = await journal.useCases.getShareableSighting(sightingId);
  const files = await journal.useCases.readPhotoFiles(sighting.photo);
  const { fonts, drawnTexts } = await createRecordingFonts();

  createCardRenderer(journal.environment.skia, fonts, files).renderCard(
    name,
    await buildModel(sighting),
  );

  expect(drawnTexts.join("\n")).toMatch(/Xuhui District/i);
  expect(drawnTexts.join("\n")).not.toMatch(PRIVATE_DETAILS_PATTERN);
});

it.each([
  [1, "Hello, Ginger!"],
  [2, "Ginger, again!"],
])("greets meeting %i with “%s”", async (meetNumber, greeting) => {
  expect(await buildModel({ meetNumber })).toMatchObject({ greeting });
});

it("shows a profile's level as the progress", async () => {
  expect((await buildModel({ meetCount: 5 })).progress).toEqual({ text: "Lv 3", ratio: 0.2 });
});

it("shows a box sighting's option and completion", async () => {
  const model = await buildModel({
    profileName: null,
    setOption: { labelEn: "Kingfisher", labelZh: "翠鸟" },
    setProgress: { filledCount: 3, optionCount: 12 },
  });

  expect(model).toMatchObject({ title: "Kingfisher", progress: { text: "3/12", ratio: 0.25 } });
});

it("uses the category's name when no font can draw the profile's name", async () => {
  expect(await buildModel({ profileName: "🐈" })).toMatchObject({ title: "Cat" });
});

it("writes the card in the app's language", async () => {
  expect(await buildModel({ meetNumber: 2, profileName: "大橘" }, "zh")).toMatchObject({
    greeting: "又见大橘！",
    categoryName: "猫",
    date: { long: "2027年1月9日" },
    labels: { appName: "又见", receiptHeading: "相遇小票" },
  });
});
