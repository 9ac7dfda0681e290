import { getLevelProgress, getLocalizedLabel } from "@oftmet/domain";
import type { CardFonts, CardModel } from "@oftmet/graphics/cards";
import type { ShareableSighting } from "@oftmet/use-cases";
import type { TFunction } from "i18next";
import type { Formatter } from "../../i18n/createFormatter";

interface CardModelOptions {
  t: TFunction;
  formatter: Formatter;
  fonts: CardFonts;
  isDistrictHidden: boolean;
}

function getProgress(
  { profileName, meetCount, setProgress }: ShareableSighting,
  t: TFunction,
): CardModel["progress"] {
  if (profileName !== null) {
    const { level, ratio } = getLevelProgress(meetCount);
    return { text: t("sharing.level", { level }), ratio };
  }
  if (!setProgress || setProgress.optionCount === 0) return null;
  const { filledCount, optionCount } = setProgress;
  return {
    text: t("sharing.setProgress", { filledCount, optionCount }),
    ratio: filledCount / optionCount,
  };
}

export function createCardModel(
  sighting: ShareableSighting,
  { t, formatter, fonts, isDistrictHidden }: CardModelOptions,
): CardModel {
  const { formatDate, formatName, language } = formatter;
  const { profileName, setOption, date, meetNumber, meetCount } = sighting;
  const categoryName = formatName(sighting.category);
  const subjectName = profileName ?? (setOption ? getLocalizedLabel(setOption, language) : "");
  const title = fonts.removeMissingGlyphs(subjectName) || categoryName;

  return {
    title,
    greeting: t(meetNumber === 1 ? "sharing.firstGreeting" : "sharing.repeatGreeting", { title }),
    categoryName,
    district: isDistrictHidden ? null : sighting.district,
    date: {
      numeric: date,
      long: formatDate(date, "long"),
      dayMonth: formatDate(date, "dayMonth"),
      year: date.slice(0, 4),
    },
    meetNumber,
    meetCount,
    meetCountText: t("profiles.meetCount", { count: meetCount }),
    progress: getProgress(sighting, t),
    checkedFieldNames: sighting.checkedFields.map(formatName),
    labels: { appName: t("common.appName"), ...t("sharing.cardLabels", { returnObjects: true }) },
  };
}
