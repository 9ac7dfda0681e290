import {
  type BilingualLabel,
  type BilingualName,
  countDaysBetween,
  type ErrorDetails,
  getLocalDate,
  getLocalizedLabel,
  getLocalizedName,
  type Language,
  type LocalDate,
  type LocalDateTime,
  parseAsUtcDate,
} from "@oftmet/domain";
import { memoize } from "es-toolkit";
import type { TFunction } from "i18next";
import { errors } from "./en/errors";

const LOCALE_TAGS: Record<Language, string> = { en: "en-GB", zh: "zh-CN" };

const DATE_STYLES = {
  dayMonth: { day: "numeric", month: "short" },
  medium: { day: "numeric", month: "short", year: "numeric" },
  long: { day: "numeric", month: "long", year: "numeric" },
  longDayMonth: { day: "numeric", month: "long" },
  monthYear: { month: "long", year: "numeric" },
  weekday: { weekday: "long" },
  narrowWeekday: { weekday: "narrow" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** A `value` is a `LocalDate` or a `LocalDateTime`, and is shown as it is in every time zone. */
interface CodedError {
  code?: string;
  details?: ErrorDetails;
}

export interface Formatter {
  language: Language;
  localeTag: string;
  today: LocalDate;
  formatName: (name: BilingualName) => string;
  /** "Unnamed place" for an empty name. */
  formatPlaceName: (place: { name: string }) => string;
  /** Marks a removed option. */
  formatOption: (option: BilingualLabel & { deletedAt?: string | null }) => string;
  formatNumber: (value: number) => string;
  formatDate: (value: string, style?: DateStyle) => string;
  formatTime: (value: LocalDateTime) => string;
  /** "Today", "Yesterday", "3 Jan" or "3 Jan 2025". */
  formatRelativeDate: (value: string) => string;
  /** "Today, 08:12". */
  formatRelativeDateTime: (value: LocalDateTime) => string;
  /** "Today", "Yesterday" or "Thursday, 7 January". */
  formatDayHeading: (value: string) => string;
  formatError: (error: CodedError) => string;
  /** As `formatError`, with a fallback that suits a failed read. */
  formatLoadError: (error: CodedError) => string;
}

export function createFormatter(t: TFunction, language: Language, today: LocalDate): Formatter {
  const localeTag = LOCALE_TAGS[language];
  const numberFormat = new Intl.NumberFormat(localeTag, { maximumFractionDigits: 10 });
  const getDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(localeTag, { ...DATE_STYLES[style], timeZone: "UTC" }),
  );

  const formatDate = (value: string, style: DateStyle = "medium"): string =>
    getDateFormat(style).format(parseAsUtcDate(value));
  const formatTime = (value: LocalDateTime): string => value.slice(11, 16);
  const isCurrentYear = (value: string): boolean => value.startsWith(today.slice(0, 4));

  function findDayName(value: string): string | null {
    const dayCount = countDaysBetween(getLocalDate(value), today);
    if (dayCount === 0) return t("common.today");
    return dayCount === 1 ? t("common.yesterday") : null;
  }

  function formatRelativeDate(value: string): string {
    return findDayName(value) ?? formatDate(value, isCurrentYear(value) ? "dayMonth" : "medium");
  }

  function formatKnownError({ code = "", details }: CodedError): string | null {
    if (code === "unexpected" || !(code in errors)) return null;
    return t(`errors.${code as keyof typeof errors}`, { replace: details });
  }

  return {
    language,
    localeTag,
    today,
    formatDate,
    formatTime,
    formatRelativeDate,
    formatName: (name) => getLocalizedName(name, language),
    formatPlaceName: ({ name }) => name || t("places.unnamed"),
    formatNumber: (value) => numberFormat.format(value),
    formatOption(option) {
      const label = getLocalizedLabel(option, language);
      return option.deletedAt ? t("common.removedOption", { label }) : label;
    },
    formatRelativeDateTime: (value) =>
      t("common.dateAndTime", { date: formatRelativeDate(value), time: formatTime(value) }),
    formatDayHeading: (value) =>
      findDayName(value) ??
      t("common.weekdayAndDate", {
        weekday: formatDate(value, "weekday"),
        date: formatDate(value, isCurrentYear(value) ? "longDayMonth" : "long"),
      }),
    formatError: (error) => formatKnownError(error) ?? t("errors.unexpected"),
    formatLoadError: (error) => formatKnownError(error) ?? t("common.loadErrorMessage"),
  };
}
